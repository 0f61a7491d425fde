import { PROJECT_ID } from '../ports.mjs';
import { startAppleStub } from './appleStub.mjs';
import { startEmulators } from './emulators.mjs';
import { startInbox } from './inbox.mjs';
import { checkPrerequisites } from './prerequisites.mjs';

/**
 * Starts the local backend, awaits `runTask({ signal, logPath, waitUntilReady })`, stops the
 * backend and exits the process with the task's result as the exit code. The task is called while
 * the emulators are still starting. `signal` aborts on SIGINT, SIGTERM and SIGHUP.
 */
export async function runBackend({ ports, host = '127.0.0.1', dataDirectory, onEmail }, runTask) {
  Object.assign(process.env, getEnvironment(ports));
  const controller = new AbortController();
  const { signal } = controller;
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }

  let emulators;
  try {
    await checkPrerequisites(ports);
    signal.throwIfAborted();
    console.log('Starting the Firebase emulators…');
    await startInbox(ports, onEmail);
    await startAppleStub(ports.appleStub);
    emulators = await startEmulators({ ports, host, dataDirectory, signal });
    const { logPath, waitUntilReady } = emulators;
    process.exitCode = await runTask({ signal, logPath, waitUntilReady });
  } catch (error) {
    if (!signal.aborted) console.error(error.message);
    process.exitCode = 1;
  }

  controller.abort();
  if (emulators) {
    console.log('Stopping the emulators…');
    await emulators.stop();
  }
  process.exit();
}

// Points this process and its children at the backend, and keeps their tools off the internet.
function getEnvironment(ports) {
  return {
    PREVIEW_PORT: ports.preview,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  };
}
