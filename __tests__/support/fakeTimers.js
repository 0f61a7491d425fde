const START_TIME = Date.UTC(2026, 0, 1);

/** Resolves when every promise that needs no timer has settled. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Discards all timers and restarts `Date.now()` at a fixed time. */
export function resetFakeTimers() {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['setImmediate', 'nextTick'] });
}

/** Registers hooks that run each test of the file with fake timers. */
export function setUpFakeTimers() {
  beforeEach(resetFakeTimers);
  afterEach(() => jest.useRealTimers());
}

/** Unlike `jest.advanceTimersByTimeAsync`, this waits for no real timer, so it is much faster. */
export async function advanceTime(durationMs) {
  await flushPromises();
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

/** Moves the clock without firing timers, as while the app is suspended. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Advances the fake timers until `condition()` is true, for at most `timeoutMs`. */
export async function advanceUntil(condition, timeoutMs = 10_000) {
  const deadline = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() >= deadline) throw new Error(`The condition was not met in ${timeoutMs} ms.`);
    await advanceTime(100);
  }
}
