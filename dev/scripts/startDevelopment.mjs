// Usage: startDevelopment.mjs [--lan]
// Runs the local backend and Expo. --lan makes both reachable from the local network.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { ROOT_DIRECTORY } from '../backend/paths.mjs';
import { runBackend } from '../backend/runBackend.mjs';
import { createSampleData } from '../backend/sampleData.mjs';
import { hasAccount, seedAccount } from '../backend/seedAccount.mjs';
import { DEMO_EMAIL } from '../demoAccount.mjs';
import { DEVELOPMENT_PREVIEW_PORT, getPorts } from '../ports.mjs';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
const ports = getPorts(process.env.PREVIEW_PORT ?? DEVELOPMENT_PREVIEW_PORT);

function printInstructions(logPath) {
  console.log(`
  Nextmost preview: http://localhost:${ports.preview}

  Sign in with any email address; the code is printed here.
  The Apple and Google buttons sign in to ${DEMO_EMAIL}, which has sample lists.

  Server log: ${path.relative(ROOT_DIRECTORY, logPath)}
  Ctrl-C saves the data and stops everything.
`);
}

const backendOptions = {
  ports,
  host: options.lan ? '0.0.0.0' : '127.0.0.1',
  dataDirectory: path.join(ROOT_DIRECTORY, '.emulator-data'),
  onEmail: ({ to, code }) => console.log(`\n  Sign-in code for ${to}: ${code}\n`),
};

await runBackend(backendOptions, async ({ signal, logPath, waitUntilReady }) => {
  await waitUntilReady();
  if (!(await hasAccount(DEMO_EMAIL))) {
    await seedAccount({ email: DEMO_EMAIL, ...createSampleData() });
  }
  printInstructions(logPath);

  const expoArguments = ['--port', String(ports.preview), options.lan ? '--lan' : '--localhost'];
  const expo = await execa('expo', ['start', 'dev', ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    preferLocal: true,
    cancelSignal: signal,
    reject: false,
  });
  return signal.aborted ? 0 : (expo.exitCode ?? 1);
});
