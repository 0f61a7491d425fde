import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` and returns its first truthy result. Throws `timeoutMessage` on timeout. */
export async function waitUntil(getValue, { timeoutMs, timeoutMessage }) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(timeoutMessage);
}
