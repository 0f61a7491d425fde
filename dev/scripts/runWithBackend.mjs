// Usage: runWithBackend.mjs [--preview] <command> [arguments…]
// Runs the command against an empty local backend. --preview also builds and serves the preview.
import path from 'node:path';

import { execa } from 'execa';
import sirv from 'sirv';

import { startHttpServer } from '../backend/httpServer.mjs';
import { getRunDirectory, ROOT_DIRECTORY } from '../backend/paths.mjs';
import { runBackend } from '../backend/runBackend.mjs';
import { getPorts, TEST_PREVIEW_PORT } from '../ports.mjs';

const hasPreview = process.argv[2] === '--preview';
const [command, ...commandArguments] = process.argv.slice(hasPreview ? 3 : 2);
const ports = getPorts(process.env.PREVIEW_PORT ?? TEST_PREVIEW_PORT);

async function startPreview(signal) {
  console.log('Building the preview…');
  const outputDirectory = path.join(getRunDirectory(ports), 'preview');
  await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    preferLocal: true,
    cancelSignal: signal,
  });
  await startHttpServer(ports.preview, sirv(outputDirectory, { single: true }));
  console.log(`Preview: http://localhost:${ports.preview}`);
}

await runBackend({ ports }, async ({ signal, waitUntilReady }) => {
  await Promise.all([waitUntilReady(), hasPreview && startPreview(signal)]);
  console.log('The backend is ready.');

  const result = await execa(command, commandArguments, {
    stdio: 'inherit',
    preferLocal: true,
    cancelSignal: signal,
    reject: false,
  });
  if (result.exitCode === undefined) throw new Error(result.shortMessage);
  return result.exitCode;
});
