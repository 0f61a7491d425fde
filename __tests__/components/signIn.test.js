import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../../src/helpers/durations';
import { AppError, ErrorCode } from '../../src/helpers/errors';
import { EMAIL_CODE } from '../support/fakeAuth';
import { interceptors } from '../support/fakeNetwork';
import { createFakeServices } from '../support/fakeServices';
import { skipTime } from '../support/fakeTimers';
import { renderApp, restartApp } from './support/launchApp';
import { getField, getFocusedFieldLabel, queryHeading } from './support/queries';
import { advanceTime, finishTransitions, runAction } from './support/time';
import { changeText, pressButton, pressReturn } from './support/userActions';

const EMAIL_FIELD = 'Email address';
const CODE_FIELD = 'Sign-in code';
const OFFLINE_MESSAGE = 'You’re offline. Connect and try again.';

let services;

function failNextRequest(code) {
  services.network.setInterceptor(() => {
    services.network.setInterceptor(interceptors.pass);
    throw new AppError(code, 'The request failed.', { retryAfterSeconds: 120 });
  });
}

async function submitEmail(email) {
  await pressButton('Continue with email link');
  await changeText(EMAIL_FIELD, email);
  await pressReturn(EMAIL_FIELD);
  await finishTransitions();
}

beforeEach(async () => {
  services = await renderApp(createFakeServices({ user: null }));
});

describe('Welcome', () => {
  it('asks for a connection on a first launch offline', async () => {
    await runAction(() => services.network.setIsOnline(false));

    expect(screen.getByText('Connect to sign in for the first time.')).toBeOnTheScreen();
  });

  it('retries a refused sign-in', async () => {
    failNextRequest(ErrorCode.SIGN_IN_REFUSED);
    await pressButton('Sign in with Apple');
    expect(screen.getByText(/^We couldn’t sign you in/)).toBeOnTheScreen();

    await pressButton('Retry');
    expect(queryHeading('Lists')).toBeOnTheScreen();
  });
});

describe('the address screen', () => {
  it('keeps an incomplete address, with the reason', async () => {
    await submitEmail('ada@example');

    expect(screen.getByText('Enter an email address, like you@example.com.')).toBeOnTheScreen();
    expect(getField(EMAIL_FIELD)).toHaveDisplayValue('ada@example');
  });

  it.each([
    [ErrorCode.RATE_LIMITED, 'Too many requests. Try again in 2 minutes.'],
    [ErrorCode.EMAIL_NOT_SENT, 'We couldn’t send the email. Check the address and try again.'],
    [ErrorCode.UNREACHABLE, OFFLINE_MESSAGE],
  ])('explains %s, and Retry sends the code', async (code, message) => {
    failNextRequest(code);
    await submitEmail('ada@example.com');
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('Retry');
    expect(queryHeading('Check your email')).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  beforeEach(() => submitEmail(' Ada@Example.com '));

  it('focuses a field that the system can fill', () => {
    const autoComplete = Platform.select({ ios: 'one-time-code', android: 'email-otp' });

    expect(getFocusedFieldLabel()).toBe(CODE_FIELD);
    expect(getField(CODE_FIELD)).toHaveProp('autoComplete', autoComplete);
  });

  it('signs in with the last digit', async () => {
    await changeText(CODE_FIELD, EMAIL_CODE);

    expect(queryHeading('Lists')).toBeOnTheScreen();
    expect(services.auth.getUser().email).toBe('ada@example.com');
  });

  it('keeps a wrong code for correction', async () => {
    await changeText(CODE_FIELD, '12345679');

    expect(screen.getByText('That code isn’t right. Check it and try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(getField(CODE_FIELD)).toHaveDisplayValue('1234 5679');
  });

  it.each([
    [ErrorCode.EXPIRED_CODE, 'That code has expired. Retry to get a new one.'],
    [ErrorCode.ATTEMPTS_EXHAUSTED, 'Too many wrong codes. Retry to get a new one.'],
  ])('explains %s, and Retry sends a new code', async (code, message) => {
    skipTime(MINUTE_MS);
    failNextRequest(code);
    await changeText(CODE_FIELD, EMAIL_CODE);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('Retry');
    expect(getField(CODE_FIELD)).toHaveDisplayValue('');
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  it('explains a lost connection, and Retry sends the same code', async () => {
    failNextRequest(ErrorCode.UNREACHABLE);
    await changeText(CODE_FIELD, EMAIL_CODE);
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await pressButton('Retry');
    expect(queryHeading('Lists')).toBeOnTheScreen();
  });

  it('offers a new code after the cooldown', async () => {
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    skipTime(29_000);
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  it('accepts the code after a restart', async () => {
    await restartApp(services);
    await changeText(CODE_FIELD, EMAIL_CODE);

    expect(queryHeading('Lists')).toBeOnTheScreen();
  });

  it('gives way to Welcome if the code expired before the restart', async () => {
    skipTime(10 * MINUTE_MS);
    await restartApp(services);

    expect(queryHeading('Nextmost')).toBeOnTheScreen();
  });
});
