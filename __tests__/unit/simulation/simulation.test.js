import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { MINUTE_MS } from '../../../src/helpers/durations';
import { setUpFakeTimers } from '../../support/fakeTimers';
import { runSimulation } from './runSimulation';
import { stepsArbitrary } from './steps';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 300);
const SEEDS_PER_TEST = 100;
// Shrinking a failure repeats the simulation thousands of times.
const TEST_TIMEOUT_MS = 10 * MINUTE_MS;

const END_SEED = FIRST_SEED + SEED_COUNT;
const seedRanges = range(FIRST_SEED, END_SEED, SEEDS_PER_TEST).map((firstSeed) => [
  firstSeed,
  Math.min(firstSeed + SEEDS_PER_TEST, END_SEED) - 1,
]);

function reportFailure({ failed, seed, counterexample, errorInstance }) {
  if (!failed) return;
  const steps = counterexample[0].map((step) => JSON.stringify(step)).join('\n');
  throw new Error(`Seed ${seed} failed. Shrunk steps:\n${steps}\n\n${errorInstance.stack}`);
}

setUpFakeTimers();

test.each(seedRanges)(
  'three devices lose nothing and converge with seeds %i to %i',
  async (firstSeed, lastSeed) => {
    for (const seed of range(firstSeed, lastSeed + 1)) {
      await fc.assert(fc.asyncProperty(stepsArbitrary, runSimulation), {
        seed,
        numRuns: 1,
        unbiased: true,
        reporter: reportFailure,
      });
    }
  },
  TEST_TIMEOUT_MS,
);
