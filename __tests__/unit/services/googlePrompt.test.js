import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGooglePrompt } from '../../../src/services/googlePrompt';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {},
  isCancelledResponse: (response) => response.type === 'cancelled',
}));

const promptGoogle = createGooglePrompt({ webClientId: 'web-id', iosClientId: 'ios-id' });

/** Like the native module, it skips the picker while an account is signed in. Null cancels. */
function installFake(pickedAccounts) {
  let audience;
  let account = null;
  Object.assign(GoogleSignin, {
    configure: ({ webClientId }) => (audience = webClientId),
    hasPlayServices: async () => true,
    signOut: async () => (account = null),
    async signIn() {
      account ??= pickedAccounts.shift();
      return account
        ? { type: 'success', data: { idToken: `${account} for ${audience}` } }
        : { type: 'cancelled', data: null };
    },
  });
}

test('the prompt resolves to an ID token for the web client', async () => {
  installFake(['ada']);

  expect(await promptGoogle()).toEqual({ idToken: 'ada for web-id' });
});

test('a cancellation resolves to null', async () => {
  installFake([null]);

  expect(await promptGoogle()).toBeNull();
});

test('the next prompt can pick another account', async () => {
  installFake(['ada', 'grace']);
  await promptGoogle();

  expect(await promptGoogle()).toEqual({ idToken: 'grace for web-id' });
});
