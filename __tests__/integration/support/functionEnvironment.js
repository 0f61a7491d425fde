import {
  createFunctionParams,
  createFunctionSecrets,
} from '../../../dev/backend/functionSettings.mjs';
import { getPorts } from '../../../dev/ports.mjs';

/**
 * Registers a hook that resets every param and secret in `process.env` before each test. A test can
 * then call a function's `run` in this process, with its own clock or params.
 */
export function setUpFunctionEnvironment() {
  beforeEach(() => {
    const ports = getPorts(process.env.PREVIEW_PORT);
    Object.assign(process.env, createFunctionParams(ports), createFunctionSecrets());
  });
}

// The Firestore and SMTP clients need these to keep running.
const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Registers hooks that freeze `Date` in each test. Returns `advanceClock(durationMs)`. */
export function setUpFrozenClock() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: REAL_TIMER_APIS });
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  return (durationMs) => jest.setSystemTime(Date.now() + durationMs);
}
