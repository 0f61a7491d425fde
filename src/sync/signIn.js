import { MINUTE_MS, SECOND_MS } from '../helpers/durations';

const EMAIL_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** The three ways to sign in. A success is reported through `auth.subscribe`. */
export function createSignIn({ auth, clock }, device) {
  let lastMethod = null;

  return {
    /** Returns 'email', 'apple' or 'google', or null if no sign-in was tried since the start. */
    getLastMethod: () => lastMethod,

    async requestEmailCode(email) {
      const { requestId, resendDelaySeconds } = await auth.requestEmailCode(email);
      const resendAt = clock.now() + resendDelaySeconds * SECOND_MS;
      const expiresAt = clock.now() + EMAIL_CODE_LIFETIME_MS;
      device.update({ emailCodeRequest: { email, requestId, resendAt, expiresAt } });
    },

    signInWithEmailCode(code) {
      lastMethod = 'email';
      const { requestId } = device.state.getState().emailCodeRequest;
      return auth.signInWithEmailCode({ requestId, code });
    },

    signInWithProvider(provider) {
      lastMethod = provider;
      return auth.signInWithProvider(provider);
    },
  };
}
