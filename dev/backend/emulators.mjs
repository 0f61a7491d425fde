import { existsSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { PROJECT_ID } from '../ports.mjs';
import { writeEmulatorConfig } from './emulatorConfig.mjs';
import { getRunDirectory } from './paths.mjs';
import { waitUntil } from './waitUntil.mjs';

const READY_FILE_NAME = 'ready';
const START_TIMEOUT_SECONDS = 240;

/**
 * Starts the Auth, Firestore and Functions emulators. With `dataDirectory`, they import their data
 * from it and export to it on exit. Returns `{ logPath, waitUntilReady, stop }`; `signal` cancels
 * `waitUntilReady`.
 *
 * The CLI runs in its own process group, where no signal interrupts the export, and stops when the
 * pipe to its standard input closes. That also happens when this process is killed.
 */
export async function startEmulators({ ports, host, dataDirectory, signal }) {
  await writeEmulatorConfig({ ports, host });
  const runDirectory = getRunDirectory(ports);
  const logPath = path.join(runDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');

  // The CLI finds its hub through a file in the temporary directory, named only by the project id.
  const temporaryDirectory = path.join(os.tmpdir(), `nextmost-${ports.preview}`);
  await mkdir(temporaryDirectory, { recursive: true });

  const holdScript = path.join(import.meta.dirname, 'holdEmulators.mjs');
  const cliArguments = [
    'emulators:exec',
    `--project=${PROJECT_ID}`,
    '--only=auth,firestore,functions',
    ...(dataDirectory ? [`--import=${dataDirectory}`, `--export-on-exit=${dataDirectory}`] : []),
    `node "${holdScript}" ${READY_FILE_NAME}`,
  ];
  const cli = execa('firebase', cliArguments, {
    cwd: runDirectory,
    env: {
      TMPDIR: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_SECONDS),
      // Discovery otherwise listens on a random port from 8000 to 9000, which may be one of ours.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
    stdio: ['pipe', logFile.fd, logFile.fd],
    detached: true,
    reject: false,
  });
  await logFile.close();

  async function waitUntilReady() {
    await waitUntil(
      () => {
        signal.throwIfAborted();
        if (cli.exitCode !== null) throw new Error(`The emulators failed to start: see ${logPath}`);
        return existsSync(path.join(runDirectory, READY_FILE_NAME));
      },
      {
        timeoutMs: START_TIMEOUT_SECONDS * 1000,
        timeoutMessage: `The emulators did not start in ${START_TIMEOUT_SECONDS} s: see ${logPath}`,
      },
    );
    if (!(await hasLoadedFunctions(ports))) {
      throw new Error(`The Cloud Functions failed to load: see ${logPath}`);
    }
  }

  async function stop() {
    cli.stdin.end();
    await cli;
  }

  return { logPath, waitUntilReady, stop };
}

// The CLI reports success even when the functions' source throws on import.
async function hasLoadedFunctions(ports) {
  const response = await fetch(`http://127.0.0.1:${ports.functions}/backends`);
  const { backends } = await response.json();
  return backends.some(({ functionTriggers }) => functionTriggers.length > 0);
}
