import { appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

async function promptOnIos(rawNonce) {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    return { idToken: identityToken, rawNonce, authorizationCode, platform: 'ios' };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function promptOnAndroid(rawNonce, { servicesId, redirectUri }) {
  appleAuthAndroid.configure({
    clientId: servicesId,
    redirectUri,
    scope: appleAuthAndroid.Scope.EMAIL,
    // This library hashes the nonce itself.
    nonce: rawNonce,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    return {
      idToken: response.id_token,
      rawNonce,
      authorizationCode: response.code,
      platform: 'android',
    };
  } catch (error) {
    // The native module reports a cancellation in `message`, not in `code`.
    if (error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) return null;
    throw error;
  }
}

/**
 * Returns a function that shows Apple's prompt and resolves to
 * `{ idToken, rawNonce, authorizationCode, platform }`, or to null when the user cancels.
 * Apple signs the SHA-256 of `rawNonce` into `idToken`, and Firebase compares the two.
 */
export function createApplePrompt({ servicesId, redirectUri }) {
  return function promptApple() {
    const rawNonce = randomUUID();
    return Platform.OS === 'ios'
      ? promptOnIos(rawNonce)
      : promptOnAndroid(rawNonce, { servicesId, redirectUri });
  };
}
