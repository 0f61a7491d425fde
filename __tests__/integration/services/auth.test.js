import { getAdminAuth } from '../../../dev/backend/admin.mjs';
import { UNDELIVERABLE_DOMAIN, waitForCode } from '../../../dev/backend/inboxClient.mjs';
import { ErrorCode } from '../../../src/helpers/errors';
import {
  createDevice,
  createEmail,
  disconnectNetwork,
  disposeDevices,
  expectErrorCode,
  getUser,
  signIn,
} from './devices';

afterEach(() => jest.restoreAllMocks());
afterEach(disposeDevices);

test.each([
  ['email', 'google', 'apple'],
  ['google', 'apple', 'email'],
  ['apple', 'email', 'google'],
])('%s, %s and %s reach one account for one address', async (...methods) => {
  const email = createEmail();

  const users = [];
  for (const method of methods) users.push(await signIn(createDevice({ email }), method));

  const { uid } = await getAdminAuth().getUserByEmail(email);
  expect(users).toEqual(methods.map(() => ({ uid, email })));
});

test('signOut ends the session', async () => {
  const device = createDevice();
  await signIn(device, 'google');

  await device.auth.signOut();

  expect(await getUser(device)).toBeNull();
});

describe.each(['apple', 'google'])('signing in with %s', (provider) => {
  test('resolves without a session when cancelled', async () => {
    expect(await signIn(createDevice({ outcome: 'cancel' }), provider)).toBeNull();
  });

  test('is SIGN_IN_REFUSED with an invalid token', async () => {
    const device = createDevice({ outcome: 'refusal' });

    await expectErrorCode(signIn(device, provider), ErrorCode.SIGN_IN_REFUSED);
  });

  test('is SIGN_IN_REFUSED when the prompt fails', async () => {
    const prompts = { [provider]: () => Promise.reject(new Error('No activity.')) };

    await expectErrorCode(signIn(createDevice({ prompts }), provider), ErrorCode.SIGN_IN_REFUSED);
  });

  test('is UNREACHABLE offline', async () => {
    const device = createDevice({ checkIsOnline: async () => false });

    await expectErrorCode(signIn(device, provider), ErrorCode.UNREACHABLE);
  });
});

describe('signing in by email code', () => {
  test('a malformed address is INVALID_EMAIL', async () => {
    await expectErrorCode(signIn(createDevice({ email: 'ada' }), 'email'), ErrorCode.INVALID_EMAIL);
  });

  test('an SMTP failure is EMAIL_NOT_SENT', async () => {
    const device = createDevice({ email: `ada@${UNDELIVERABLE_DOMAIN}` });

    await expectErrorCode(signIn(device, 'email'), ErrorCode.EMAIL_NOT_SENT);
  });

  test('a wrong code is WRONG_CODE', async () => {
    const { auth, email } = createDevice();
    const { requestId } = await auth.requestEmailCode(email);
    const code = (await waitForCode(email)).replace(/\d/, (digit) => (Number(digit) + 1) % 10);

    await expectErrorCode(auth.signInWithEmailCode({ requestId, code }), ErrorCode.WRONG_CODE);
  });

  test('an immediate resend is RATE_LIMITED, with the delay', async () => {
    const { auth, email } = createDevice();
    await auth.requestEmailCode(email);

    await expect(auth.requestEmailCode(email)).rejects.toMatchObject({
      code: ErrorCode.RATE_LIMITED,
      retryAfterSeconds: expect.any(Number),
    });
  });

  test('a request while offline is UNREACHABLE', async () => {
    const device = createDevice({ checkIsOnline: async () => false });
    disconnectNetwork();

    await expectErrorCode(signIn(device, 'email'), ErrorCode.UNREACHABLE);
  });
});

describe('deleteAccount', () => {
  test.each(['email', 'apple', 'google'])('deletes an account that uses %s', async (method) => {
    const device = createDevice();
    const { uid } = await signIn(device, method);

    expect(await device.auth.deleteAccount()).toBe(true);
    await expect(getAdminAuth().getUser(uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test("keeps the account when Apple's prompt is cancelled", async () => {
    const device = createDevice();
    const { uid } = await signIn(device, 'apple');
    device.promptAnswer.outcome = 'cancel';

    expect(await device.auth.deleteAccount()).toBe(false);
    expect(await getAdminAuth().getUser(uid)).toMatchObject({ uid });
  });

  test('is UNAUTHENTICATED without a session', async () => {
    await expectErrorCode(createDevice().auth.deleteAccount(), ErrorCode.UNAUTHENTICATED);
  });
});
