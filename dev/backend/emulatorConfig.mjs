import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createFunctionParams, createFunctionSecrets } from './functionSettings.mjs';
import { getRunDirectory, ROOT_DIRECTORY } from './paths.mjs';

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

/** Recreates the run directory as a Firebase project whose emulators listen on `host`, `ports`. */
export async function writeEmulatorConfig({ ports, host }) {
  const runDirectory = getRunDirectory(ports);
  await rm(runDirectory, { recursive: true, force: true });
  await mkdir(runDirectory, { recursive: true });

  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: path.relative(runDirectory, FUNCTIONS_DIRECTORY), configDir: '.' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: '127.0.0.1', port: ports.hub },
      logging: { host: '127.0.0.1', port: ports.logging },
      eventarc: { host: '127.0.0.1', port: ports.eventarc },
      tasks: { host: '127.0.0.1', port: ports.tasks },
      ui: { enabled: false },
    },
  };
  await writeFile(path.join(runDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
  await writeDotenv(path.join(runDirectory, '.env.local'), createFunctionParams(ports));
  // The emulator reads secrets only from the source directory, so all backends share this file.
  await writeDotenv(path.join(FUNCTIONS_DIRECTORY, '.secret.local'), createFunctionSecrets());
}

function writeDotenv(filePath, values) {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${JSON.stringify(value)}\n`);
  return writeFile(filePath, lines.join(''));
}
