import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Keeps the session across restarts. Only the React Native build of `firebase/auth` can. */
export function createAuthPersistence() {
  return getReactNativePersistence(AsyncStorage);
}
