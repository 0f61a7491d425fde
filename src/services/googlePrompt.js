import { GoogleSignin, isCancelledResponse } from '@react-native-google-signin/google-signin';

/**
 * Returns a function that shows Google's account picker and resolves to `{ idToken }`, or to null
 * when the user cancels.
 */
export function createGooglePrompt({ webClientId, iosClientId }) {
  return async function promptGoogle() {
    GoogleSignin.configure({ webClientId, iosClientId });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    if (isCancelledResponse(response)) return null;

    // Firebase holds the session. A Google session would make the next prompt skip the picker.
    await GoogleSignin.signOut();
    return { idToken: response.data.idToken };
  };
}
