import { DEMO_EMAIL } from '../demoAccount.mjs';

// The Auth emulator accepts unsigned JSON claims as an ID token and refuses any other string.
function createIdToken(provider, email) {
  return JSON.stringify({ sub: `${provider}-${email}`, email, email_verified: true });
}

/**
 * Returns fake Apple and Google prompts. Each prompt calls `getAnswer` for `{ email, outcome }`,
 * where `outcome` is 'success', 'cancel' or 'refusal'. The default is success as the demo account.
 */
export function createFakePrompts(getAnswer = () => undefined) {
  function answerPrompt(provider, providerFields) {
    const { email = DEMO_EMAIL, outcome = 'success' } = getAnswer() ?? {};
    if (outcome === 'cancel') return null;
    const idToken = outcome === 'refusal' ? 'invalid-token' : createIdToken(provider, email);
    return { idToken, ...providerFields };
  }

  return {
    apple: async () =>
      answerPrompt('apple', {
        rawNonce: 'fake-nonce',
        authorizationCode: 'fake-authorization-code',
        platform: 'ios',
      }),
    google: async () => answerPrompt('google'),
  };
}
