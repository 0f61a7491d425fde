import { act } from '@testing-library/react-native';
import * as fakeTimers from '../../support/fakeTimers';

// React renders only when `act` returns, so a timer that a render starts needs a later step.
const STEP_MS = 100;
// Longer than a sheet, a menu or the keyboard takes, and shorter than the completion hold.
const TRANSITION_MS = 400;

export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    await act(async () => {
      await fakeTimers.flushPromises();
      jest.advanceTimersByTime(Math.min(STEP_MS, remainingMs));
      await fakeTimers.flushPromises();
    });
  }
}

/** Advances the fake timers until `condition()` is truthy, for at most `timeoutMs`. */
export async function advanceUntil(condition, timeoutMs = 10_000) {
  const deadline = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() >= deadline) throw new Error(`The condition was not met in ${timeoutMs} ms.`);
    await advanceTime(STEP_MS);
  }
}

export const finishTransitions = () => advanceTime(TRANSITION_MS);

/** Runs `action`, and everything that follows from it without a timer. */
export function runAction(action) {
  return act(async () => {
    action();
    await fakeTimers.flushPromises();
  });
}
