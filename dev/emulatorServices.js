import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createAuth } from '../src/services/firebase/auth';
import { createRemoteFactory } from '../src/services/firebase/remote';
import { createFakePrompts } from './fakes/prompts';
import { PROJECT_ID, getPorts } from './ports.mjs';

let appCount = 0;

/**
 * Returns the real `auth` and `createRemote` services, connected to the emulators that belong to
 * `previewPort`. Each call is an independent device. In Node, call `dispose` to let the process exit.
 */
export function createEmulatorServices({
  previewPort,
  host = '127.0.0.1',
  prompts = createFakePrompts(),
  persistence = inMemoryPersistence,
  checkIsOnline = async () => true,
}) {
  const ports = getPorts(previewPort);
  appCount += 1;
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-key' }, `device-${appCount}`);

  const firebaseAuth = initializeAuth(app, { persistence });
  connectAuthEmulator(firebaseAuth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(app), host, ports.functions);
  const firestoreSettings = { host: `${host}:${ports.firestore}`, ssl: false };

  return {
    auth: createAuth({ firebaseAuth, prompts, checkIsOnline }),
    createRemote: createRemoteFactory({ firebaseAuth, firestoreSettings }),
    dispose: () => deleteApp(app),
  };
}
