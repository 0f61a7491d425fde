import { createHash } from 'node:crypto';

import { appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createApplePrompt } from '../../../src/services/applePrompt';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuthAndroid: {
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    Scope: { EMAIL: 'EMAIL' },
  },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
    randomUUID: () => crypto.randomUUID(),
  };
});

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');
const createError = (code, message) => Object.assign(new Error(message), { code });
const promptApple = createApplePrompt({ servicesId: 'web-id', redirectUri: 'https://a.test/' });

// The fakes return the nonce that Apple would receive as the ID token.
function installIosFake(error) {
  signInAsync.mockImplementation(async ({ nonce }) => {
    if (error) throw error;
    return { identityToken: nonce, authorizationCode: 'code' };
  });
}

function installAndroidFake(error) {
  appleAuthAndroid.configure = ({ nonce }) => {
    appleAuthAndroid.signIn = async () => {
      if (error) throw error;
      return { id_token: computeSha256(nonce), code: 'code' };
    };
  };
}

describe.each([
  ['ios', installIosFake, createError('ERR_REQUEST_CANCELED', 'The user canceled')],
  ['android', installAndroidFake, createError('EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR')],
])('on %s', (platform, installFake, cancellationError) => {
  beforeEach(() => {
    Platform.OS = platform;
    installFake();
  });

  test('Apple receives the SHA-256 of the raw nonce', async () => {
    const { idToken, rawNonce } = await promptApple();

    expect(idToken).toBe(computeSha256(rawNonce));
  });

  test('each prompt has a new nonce', async () => {
    const first = await promptApple();
    const second = await promptApple();

    expect(second.rawNonce).not.toBe(first.rawNonce);
  });

  test('the authorization code comes with its platform', async () => {
    expect(await promptApple()).toMatchObject({ authorizationCode: 'code', platform });
  });

  test('a cancellation resolves to null', async () => {
    installFake(cancellationError);

    expect(await promptApple()).toBeNull();
  });

  test('any other failure rejects', async () => {
    installFake(createError('ERR_REQUEST_FAILED', 'The attempt failed'));

    await expect(promptApple()).rejects.toThrow('The attempt failed');
  });
});
