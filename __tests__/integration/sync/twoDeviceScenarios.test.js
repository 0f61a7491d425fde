import { getAdminFirestore } from '../../../dev/backend/admin.mjs';
import { waitUntil } from '../../../dev/backend/waitUntil.mjs';
import { DAY_MS } from '../../../src/helpers/durations';
import { createFakeNetwork } from '../../support/fakeNetwork';
import { startDevice } from '../../support/testDevice';
import { describeTwoDeviceScenarios } from '../../support/twoDeviceScenarios';
import { createDevice, createEmail, disposeDevices, signIn } from '../services/devices';
import { createListenerLock } from './listenerLock';

const WAIT_OPTIONS = { timeoutMs: 30_000, timeoutMessage: 'The condition was not met.' };

let devices = [];

/** Puts the fake network's faults between the sync engine and the real `remote`. */
function routeThroughNetwork(remote, network) {
  const route =
    (name) =>
    (...args) =>
      network.sendRequest(name, () => remote[name](...args));
  return {
    fetchServerTime: route('fetchServerTime'),
    fetchRows: route('fetchRows'),
    writeRows: route('writeRows'),
    listen: ({ onRows, ...options }) =>
      remote.listen({ ...options, onRows: (...args) => network.sendEvent(() => onRows(...args)) }),
  };
}

async function startEmulatorDevice(email, applyLock) {
  const firebase = createDevice({ email });
  await signIn(firebase, 'google');
  const network = createFakeNetwork();
  const createRemote = (uid) => routeThroughNetwork(applyLock(firebase.createRemote(uid)), network);
  const device = await startDevice({ network }, { auth: firebase.auth, createRemote });
  await waitUntil(() => device.store, WAIT_OPTIONS);
  return device;
}

async function purgeAfterAbsence({ store }) {
  const tasks = getAdminFirestore().collection(`users/${store.uid}/tasks`);
  const tombstones = await tasks.where('deletedAt', '>=', 0).get();
  await Promise.all(tombstones.docs.map((document) => document.ref.delete()));
  store.updateSyncState({ lastPulledAt: Date.now() - 40 * DAY_MS });
}

afterEach(async () => {
  await Promise.all(devices.map(({ session }) => session.stop()));
  await disposeDevices();
});

describe('on the emulators', () => {
  describeTwoDeviceScenarios({
    async startDevices() {
      const email = createEmail();
      const applyLock = createListenerLock();
      devices = [
        await startEmulatorDevice(email, applyLock),
        await startEmulatorDevice(email, applyLock),
      ];
      return devices;
    },
    waitUntil: (condition) => waitUntil(condition, WAIT_OPTIONS),
    purgeAfterAbsence,
  });
});
