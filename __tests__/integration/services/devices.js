import { randomUUID } from 'node:crypto';

import { waitForCode } from '../../../dev/backend/inboxClient.mjs';
import { createEmulatorServices } from '../../../dev/emulatorServices';
import { createFakePrompts } from '../../../dev/fakes/prompts';

const devices = [];

export const createEmail = () => `${randomUUID()}@nextmost.test`;

export const disposeDevices = () => Promise.all(devices.splice(0).map(({ dispose }) => dispose()));

/** Returns a signed-out device. Changing `promptAnswer` changes how its prompts are answered. */
export function createDevice({ email = createEmail(), outcome, ...options } = {}) {
  const promptAnswer = { email, outcome };
  const services = createEmulatorServices({
    previewPort: process.env.PREVIEW_PORT,
    prompts: createFakePrompts(() => promptAnswer),
    ...options,
  });
  devices.push(services);
  return { ...services, email, promptAnswer };
}

export function getUser({ auth }) {
  return new Promise((resolve) => {
    const unsubscribe = auth.subscribe((user) => {
      unsubscribe();
      resolve(user);
    });
  });
}

/** Signs `device` in by 'email', 'apple' or 'google', and returns the user. */
export async function signIn(device, method) {
  if (method === 'email') {
    const { requestId } = await device.auth.requestEmailCode(device.email);
    await device.auth.signInWithEmailCode({ requestId, code: await waitForCode(device.email) });
  } else {
    await device.auth.signInWithProvider(method);
  }
  return getUser(device);
}

export const expectErrorCode = (promise, code) =>
  expect(promise).rejects.toMatchObject({ name: 'AppError', code });

/** Fails every request until `jest.restoreAllMocks` is called. */
export function disconnectNetwork() {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
}
