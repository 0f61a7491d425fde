import { createTaskRow } from '../../../dev/backend/rows.mjs';
import { DAY_MS, MINUTE_MS } from '../../../src/helpers/durations';
import { completeTask, editTaskText } from '../../../src/store/actions/tasks';
import { createRefusalError, interceptors } from '../../support/fakeNetwork';
import {
  advanceTime,
  advanceUntil,
  flushPromises,
  setUpFakeTimers,
  skipTime,
} from '../../support/fakeTimers';
import {
  addTexts,
  createTexts,
  findTaskId,
  getCompletedTexts,
  getOpenTexts,
} from '../../support/storeHelpers';
import { startDevice } from '../../support/testDevice';
import { getServerTexts, recordRequests, startSyncedDevice } from './syncedDevice';

let device, listId;

function uploadTask(text, syncedAt) {
  const row = createTaskRow({ ownerId: device.store.uid, listId, text, position: 9 });
  device.server.seedRows(row.ownerId, [{ table: 'tasks', row }], syncedAt);
}

setUpFakeTimers();
beforeEach(async () => {
  ({ device, listId } = await startSyncedDevice(['Milk', 'Eggs']));
});

describe('when the server refuses every push', () => {
  test('the queue outlasts Error and a restart, and is sent on recovery', async () => {
    device.network.setInterceptor(interceptors.refuseWrites);
    addTexts(device.store, listId, ['Tea']);
    await advanceUntil(() => device.getStatus() === 'error', MINUTE_MS);
    addTexts(device.store, listId, ['Jam', 'Salt', 'Rice']);
    await advanceTime(0);

    await device.restart();
    await advanceUntil(() => device.getStatus() === 'error', MINUTE_MS);
    expect(device.sync.state.getState().lastError).toBe(createRefusalError().message);
    expect(device.store.getPendingChangeCount()).toBe(4);

    device.network.setInterceptor(interceptors.pass);
    await advanceUntil(() => device.getStatus() === 'synced', MINUTE_MS);
    expect(getServerTexts(device).sort()).toEqual(['Eggs', 'Jam', 'Milk', 'Rice', 'Salt', 'Tea']);
  });

  test('one sync of 1,000 rows makes fewer than 30 requests', async () => {
    addTexts(device.store, listId, createTexts(1000));
    const requests = recordRequests(device, interceptors.refuseWrites);

    await device.sync.syncNow();

    expect(requests.length).toBeLessThan(30);
  });
});

describe('when the server refuses some rows', () => {
  async function startRefusingDevice() {
    const { server } = device;
    function writeRows(uid, entries) {
      if (entries.some(({ row }) => row.text.startsWith('Refused'))) throw createRefusalError();
      server.writeRows(uid, entries);
    }
    return startDevice({ server: { ...server, writeRows } });
  }

  test.each([1, 12])('%i of them stay queued and the others are sent', async (refusedCount) => {
    const { store } = await startRefusingDevice();

    addTexts(store, listId, [...createTexts(refusedCount, 'Refused'), 'Tea']);
    await advanceTime(MINUTE_MS);

    expect(getServerTexts(device)).toEqual(['Milk', 'Eggs', 'Tea']);
    expect(store.getPendingChangeCount()).toBe(refusedCount);
  });

  test('the device still receives changes at once', async () => {
    const refusingDevice = await startRefusingDevice();
    addTexts(refusingDevice.store, listId, ['Refused']);
    await advanceUntil(() => refusingDevice.getStatus() === 'error', MINUTE_MS);

    uploadTask('Tea');
    await advanceTime(0);

    expect(getOpenTexts(refusingDevice.store, listId)).toContain('Tea');
  });
});

test('with requests that hang, a cold start shows the lists and keeps changes', async () => {
  device.network.setInterceptor(interceptors.hang);
  await device.restart();
  expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Eggs']);

  completeTask(device.store, findTaskId(device.store, 'Milk'));
  completeTask(device.store, findTaskId(device.store, 'Eggs'));
  expect(device.getStatus()).toBe('syncing');
  await advanceTime(15_000);
  expect(device.getStatus()).toBe('offline');

  await device.restart();
  expect(getCompletedTexts(device.store, listId)).toEqual(['Milk', 'Eggs']);
});

test('an edit made while its row is being pushed is pushed too', async () => {
  const taskId = findTaskId(device.store, 'Milk');
  device.network.holdEvents();
  device.network.setInterceptor(({ execute }) => {
    device.network.setInterceptor(interceptors.pass);
    editTaskText(device.store, taskId, 'Soy milk');
    return execute();
  });

  editTaskText(device.store, taskId, 'Oat milk');
  await advanceTime(2000);

  expect(getServerTexts(device)).toEqual(['Soy milk', 'Eggs']);
});

test('a pull fetches a write that committed after the previous pull began', async () => {
  device.sync.setIsInForeground(false);
  await device.sync.syncNow();
  uploadTask('Tea', Date.now() - MINUTE_MS);

  await device.sync.syncNow();

  expect(getOpenTexts(device.store, listId)).toContain('Tea');
});

test('a row that the listener reports during a full pull is kept', async () => {
  device.network.setInterceptor(async ({ name, execute }) => {
    const response = execute();
    if (name === 'fetchRows' && response.rows[0]?.text) uploadTask('Tea');
    await flushPromises();
    return response;
  });
  skipTime(40 * DAY_MS);

  completeTask(device.store, findTaskId(device.store, 'Milk'));
  await advanceTime(1000);
  await advanceUntil(() => device.getStatus() === 'synced');

  expect(getOpenTexts(device.store, listId)).toEqual(['Eggs', 'Tea']);
});

test('a push waits for the storage write of its rows', async () => {
  device.storage.interruptAfter(0);

  addTexts(device.store, listId, ['Tea']);
  await advanceTime(5000);

  expect(getServerTexts(device)).toEqual(['Milk', 'Eggs']);
});

test('a pull corrects the time of a device whose clock is slow', async () => {
  device.clock.setSkew(-180 * MINUTE_MS);

  await device.sync.syncNow();
  device.network.setIsOnline(false);
  await device.restart();

  expect(device.store.getNow()).toBe(Date.now());
});

describe('when the disk is full', () => {
  beforeEach(() => device.storage.setIsDiskFull(true));

  test('the failure is reported, and the change is written once there is room', async () => {
    device.network.setIsOnline(false);
    addTexts(device.store, listId, ['Tea']);
    await advanceTime(MINUTE_MS);
    expect(device.store.state.getState().saveError.message).toMatch('full');

    device.storage.setIsDiskFull(false);
    await advanceTime(2000);
    expect(device.store.state.getState().saveError).toBeNull();
    await device.restart();
    expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Eggs', 'Tea']);
  });

  test('the change still reaches the server, and returns after a restart', async () => {
    addTexts(device.store, listId, ['Tea']);
    await advanceTime(1000);

    await device.restart();

    expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Eggs', 'Tea']);
  });

  test('a change by a fast clock is sent only after its clamp is stored', async () => {
    device.clock.setSkew(DAY_MS);
    addTexts(device.store, listId, ['Tea']);
    await advanceTime(MINUTE_MS);
    expect(getServerTexts(device)).not.toContain('Tea');

    device.storage.setIsDiskFull(false);
    await advanceUntil(() => device.getStatus() === 'synced', 2 * MINUTE_MS);

    expect(getServerTexts(device)).toContain('Tea');
  });
});

test('Offline ends with the first page of a pull', async () => {
  device.network.setIsOnline(false);
  await flushPromises();
  let pageCount = 0;
  device.network.setInterceptor((request) =>
    request.name === 'fetchRows' && (pageCount += 1) > 1 ? interceptors.hang() : request.execute(),
  );

  device.network.setIsOnline(true);
  await advanceTime(1000);

  expect(device.getStatus()).toBe('syncing');
});

describe('when the listener keeps failing', () => {
  beforeEach(async () => {
    function listen(_uid, { onError }) {
      onError(createRefusalError());
      return () => {};
    }
    device.kill();
    device = await startDevice({ server: { ...device.server, listen } });
    await advanceTime(5 * MINUTE_MS);
  });

  test('the device polls once a minute', async () => {
    const requests = recordRequests(device, interceptors.pass);

    uploadTask('Tea');
    await advanceTime(10 * MINUTE_MS);

    expect(getOpenTexts(device.store, listId)).toContain('Tea');
    expect(requests.filter(({ name }) => name === 'fetchServerTime')).toHaveLength(10);
  });

  test('changes are pushed as usual', async () => {
    addTexts(device.store, listId, ['Tea']);

    await advanceTime(1000);

    expect(device.getStatus()).toBe('synced');
    expect(getServerTexts(device)).toContain('Tea');
  });
});

test('no listener runs in the background', async () => {
  device.sync.setIsInForeground(false);

  await device.sync.syncNow();

  expect(device.server.getListenerCount()).toBe(0);
});
