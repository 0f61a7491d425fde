import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import App from './src/App';
import { createApplePrompt } from './src/services/applePrompt';
import { readConfiguration } from './src/services/configuration';
import { deviceServices } from './src/services/deviceServices';
import { createAuth } from './src/services/firebase/auth';
import { createAuthPersistence } from './src/services/firebase/persistence';
import { createRemoteFactory } from './src/services/firebase/remote';
import { createGooglePrompt } from './src/services/googlePrompt';

const configuration = readConfiguration();

const firebaseAuth = initializeAuth(initializeApp(configuration.firebase), {
  persistence: createAuthPersistence(),
});

const services = {
  ...deviceServices,
  auth: createAuth({
    firebaseAuth,
    prompts: {
      apple: createApplePrompt(configuration.apple),
      google: createGooglePrompt(configuration.google),
    },
    checkIsOnline: deviceServices.connectivity.checkIsOnline,
  }),
  createRemote: createRemoteFactory({ firebaseAuth }),
};

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
