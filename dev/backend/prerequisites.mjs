import { once } from 'node:events';
import net from 'node:net';

import { execa } from 'execa';

import { waitUntil } from './waitUntil.mjs';

// The emulators of a run that was killed need a few seconds to export their data and exit.
const PORT_RELEASE_TIMEOUT_MS = 10_000;

/** Throws a one-line explanation if a required program is missing or one of `ports` is in use. */
export async function checkPrerequisites(ports) {
  await Promise.all([
    checkProgram('firebase', 'Install the Firebase CLI: npm install --global firebase-tools@14'),
    checkProgram('java', 'Install Java 17 or later, which the Firestore emulator needs.'),
    ...Object.entries(ports).map(([service, port]) =>
      waitUntil(() => isPortFree(port), {
        timeoutMs: PORT_RELEASE_TIMEOUT_MS,
        timeoutMessage: `Port ${port} (${service}) is in use. Free it, or set PREVIEW_PORT=${ports.preview + 100}.`,
      }),
    ),
  ]);
}

async function checkProgram(program, advice) {
  const { failed } = await execa(program, ['--version'], { reject: false });
  if (failed) throw new Error(`"${program} --version" failed. ${advice}`);
}

async function isPortFree(port) {
  const socket = net.connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return false;
  } catch {
    return true;
  } finally {
    socket.destroy();
  }
}
