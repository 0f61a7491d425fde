import Constants from 'expo-constants';

import { deviceServices } from '../src/services/deviceServices';
import { createAuthPersistence } from '../src/services/firebase/persistence';
import { createEmulatorServices } from './emulatorServices';

/** Returns the services for Expo Go, with the emulators on the host that served the bundle. */
export function createExpoGoServices() {
  const [host, previewPort] = Constants.expoConfig.hostUri.split(':');
  const { auth, createRemote } = createEmulatorServices({
    host,
    previewPort,
    persistence: createAuthPersistence(),
    checkIsOnline: deviceServices.connectivity.checkIsOnline,
  });
  return { ...deviceServices, auth, createRemote };
}
