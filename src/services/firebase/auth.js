import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { ErrorCode } from '../../helpers/errors';
import { createServiceError, translateError, translateSignInError } from './errorTranslation';

const APPLE_PROVIDER_ID = 'apple.com';
const EMAIL_CODE_TIMEOUT_MS = 30_000;
const DELETE_ACCOUNT_TIMEOUT_MS = 120_000;

function createCredential(provider, { idToken, rawNonce }) {
  return provider === 'apple'
    ? new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce })
    : GoogleAuthProvider.credential(idToken);
}

function throwSignInError(error) {
  throw translateSignInError(error);
}

/**
 * Returns the sign-in and account operations, which reject only with an AppError.
 * `prompts.apple` and `prompts.google` resolve to the provider's tokens, or to null on cancel.
 */
export function createAuth({ firebaseAuth, prompts, checkIsOnline }) {
  const functions = getFunctions(firebaseAuth.app);

  async function callFunction(name, data, timeout) {
    try {
      const result = await httpsCallable(functions, name, { timeout })(data);
      return result.data;
    } catch (error) {
      // An offline call and a server crash both reject with `functions/internal`.
      const isOnline = await checkIsOnline();
      throw isOnline ? translateError(error) : createServiceError(ErrorCode.UNREACHABLE, error);
    }
  }

  async function showPrompt(provider) {
    // Offline, a prompt opens a browser error page that the user can only cancel.
    if (!(await checkIsOnline())) throw createServiceError(ErrorCode.UNREACHABLE);
    return prompts[provider]().catch(throwSignInError);
  }

  return {
    subscribe(listener) {
      return onAuthStateChanged(firebaseAuth, (user) =>
        listener(user && { uid: user.uid, email: user.email }),
      );
    },

    requestEmailCode(email) {
      return callFunction('requestEmailCode', { email }, EMAIL_CODE_TIMEOUT_MS);
    },

    async signInWithEmailCode({ requestId, code }) {
      const data = { requestId, code };
      const { token } = await callFunction('verifyEmailCode', data, EMAIL_CODE_TIMEOUT_MS);
      await signInWithCustomToken(firebaseAuth, token).catch(throwSignInError);
    },

    async signInWithProvider(provider) {
      const tokens = await showPrompt(provider);
      if (!tokens) return;
      const credential = createCredential(provider, tokens);
      await signInWithCredential(firebaseAuth, credential).catch(throwSignInError);
    },

    async signOut() {
      await signOut(firebaseAuth).catch((error) => {
        throw translateError(error);
      });
    },

    /** Resolves to false when the user cancels Apple's prompt. The caller signs out afterwards. */
    async deleteAccount() {
      await firebaseAuth.authStateReady();
      const user = firebaseAuth.currentUser;
      if (!user) throw createServiceError(ErrorCode.UNAUTHENTICATED);

      let data = {};
      if (user.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID)) {
        // The server needs a fresh authorization code to revoke Apple's token.
        const tokens = await showPrompt('apple');
        if (!tokens) return false;
        data = { appleAuthorizationCode: tokens.authorizationCode, applePlatform: tokens.platform };
      }
      await callFunction('deleteAccount', data, DELETE_ACCOUNT_TIMEOUT_MS);
      return true;
    },
  };
}
