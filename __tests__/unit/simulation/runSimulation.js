import { MINUTE_MS } from '../../../src/helpers/durations';
import { createFakeServer } from '../../support/fakeServer';
import { advanceTime, resetFakeTimers } from '../../support/fakeTimers';
import { startDevice } from '../../support/testDevice';
import { assertConverged, assertMatchesServer, assertUnsentRowsAreQueued } from './convergence';
import { faults, removeFaults } from './faults';
import { createOracle } from './oracle';
import { DEVICE_COUNT } from './steps';
import { userActions } from './userActions';

// Longer than the longest request timeout and the longest backoff together, twice.
const RECOVERY_TIME_MS = 4 * MINUTE_MS;
// Gives the devices rows to disagree about from the first generated step.
const SETUP_STEPS = ['createList', 'createList', 'pasteTasks'].map((name) => ({
  deviceIndex: 0,
  name,
  first: 0,
  delayMs: 1100,
}));

async function createWorld() {
  let serialNumber = 0;
  // Reversing the digits keeps the order of ids apart from the order of creation.
  const createId = () => [...String((serialNumber += 1))].reverse().join('');
  const server = createFakeServer({ pageRowCount: 5 });
  const devices = [];
  while (devices.length < DEVICE_COUNT) {
    const device = await startDevice({ server, createId });
    device.undoableChanges = [];
    device.crash = () => {
      device.hasCrashed = true;
      device.kill();
    };
    devices.push(device);
  }
  return { server, devices, oracle: createOracle(server), createText: () => `Text ${createId()}` };
}

function runUserAction(context) {
  const { device, oracle, name } = context;
  const { store, undoableChanges } = device;
  oracle.recordAction(device, name, () => {
    const changes = userActions[name].run({ ...context, store, undoableChanges });
    if (changes || name === 'undo') device.undoableChanges = changes ?? [];
  });
}

async function restartAfterCrash(device, oracle) {
  oracle.recordCrash(device);
  Object.assign(device, { hasCrashed: false, isDiskFull: false, undoableChanges: [] });
  await device.restart();
}

async function runStep(world, step) {
  const context = { ...world, ...step, device: world.devices[step.deviceIndex] };
  if (step.name in faults) await faults[step.name].run(context);
  else runUserAction(context);
  await advanceTime(step.delayMs);

  for (const device of world.devices) {
    if (device.hasCrashed) await restartAfterCrash(device, world.oracle);
    world.oracle.recordProgress(device);
    assertUnsentRowsAreQueued(device, world.server, world.oracle.purgedRowIds);
  }
}

/** Runs `steps`, removes the faults, lets the devices recover by themselves, and checks them. */
export async function runSimulation(steps) {
  resetFakeTimers();
  const world = await createWorld();
  const { server, devices, oracle } = world;
  for (const step of [...SETUP_STEPS, ...steps]) await runStep(world, step);

  for (const { storage } of devices) storage.interruptAfter(Infinity);
  for (const device of devices) await removeFaults(device);
  await advanceTime(RECOVERY_TIME_MS);
  for (const device of devices) oracle.recordProgress(device);

  for (const device of devices) assertConverged(device, server);
  oracle.assertOutcome();

  for (const device of devices) {
    device.network.setIsOnline(false);
    await device.restart();
    assertMatchesServer(device, server);
  }
}
