import { compact } from 'es-toolkit/array';
import * as fc from 'fast-check';
import { faults } from './faults';
import { userActions } from './userActions';

export const DEVICE_COUNT = 3;
const STEP_COUNT = 80;

// Short delays leave a sync in progress; long ones let timeouts and retries happen.
const DELAYS_MS = [50, 50, 50, 400, 1100, 1100, 3000, 20_000];

const nameArbitrary = fc.oneof(
  ...Object.entries({ ...userActions, ...faults }).map(([name, { weight }]) => ({
    weight,
    arbitrary: fc.constant(name),
  })),
);

/** `first` and `second` select among whatever the step can choose from, such as tasks and lists. */
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  name: nameArbitrary,
  first: fc.nat(59),
  second: fc.nat(59),
  delayMs: fc.constantFrom(...DELAYS_MS),
});

// Generates STEP_COUNT steps, each of which can shrink to null and so be removed.
export const stepsArbitrary = fc
  .array(fc.option(stepArbitrary, { freq: 1e9 }), { minLength: STEP_COUNT, maxLength: STEP_COUNT })
  .map(compact);
