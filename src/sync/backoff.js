import { SECOND_MS } from '../helpers/durations';

const FIRST_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 60 * SECOND_MS;

/** `takeDelay` returns 2, 4, 8, … up to 60 seconds, in milliseconds, until `reset`. */
export function createBackoff() {
  let nextDelayMs = FIRST_DELAY_MS;

  return {
    takeDelay() {
      const delayMs = nextDelayMs;
      nextDelayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
      return delayMs;
    },
    reset() {
      nextDelayMs = FIRST_DELAY_MS;
    },
  };
}
