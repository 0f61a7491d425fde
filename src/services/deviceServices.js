import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import uuid from 'react-native-uuid';

import { connectivity } from './connectivity';
import { haptics } from './haptics';
import { links } from './links';
import { sharing } from './sharing';

/** The services that need neither a server nor a vendor account. */
export const deviceServices = {
  appVersion: Constants.expoConfig.version,
  storage: AsyncStorage,
  clock: { now: () => Date.now() },
  createId: () => uuid.v4(),
  connectivity,
  haptics,
  sharing,
  links,
  splashScreen: { hide: () => SplashScreen.hide() },
};
