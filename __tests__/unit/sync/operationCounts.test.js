import { MINUTE_MS } from '../../../src/helpers/durations';
import * as taskActions from '../../../src/store/actions/tasks';
import { createFakeStorage } from '../../support/fakeStorage';
import { advanceTime, setUpFakeTimers } from '../../support/fakeTimers';
import { addList, addTexts, createTexts } from '../../support/storeHelpers';
import { startDevice } from '../../support/testDevice';

const EDITS = {
  adding: (store, task) => addTexts(store, task.listId, ['Pick up the parcel before noon']),
  completing: (store, task) => taskActions.completeTask(store, task.id),
  moving: (store, task) => taskActions.moveTask(store, task.id, store.getLists().at(-1).id),
  reordering: (store, task) => taskActions.reorderTask(store, task.id, null),
};

/** Starts a device whose account is synced and whose uploads are older than the pull's overlap. */
async function startIdleDevice({ listCount, tasksPerList }) {
  const device = await startDevice({ storage: createFakeStorage({ maxTotalBytes: Infinity }) });
  for (const name of createTexts(listCount, 'List')) {
    addList(device.store, name, createTexts(tasksPerList, 'Call the dentist about the bill,'));
  }
  await advanceTime(10 * MINUTE_MS);
  await device.sync.syncNow();
  await advanceTime(0);
  device.server.takeOperationCounts();
  device.storage.takeWriteSizes();
  return device;
}

const SMALL = { listCount: 8, tasksPerList: 25 };
const LARGE = { listCount: 50, tasksPerList: 200 };
const getMiddleTask = (store) => store.getOpenTasks(store.getLists()[0].id)[10];

setUpFakeTimers();

test.each(Object.entries(EDITS))(
  '%s one of 10,000 tasks is one storage write of at most 40 KB',
  async (_, edit) => {
    const { store, storage } = await startIdleDevice(LARGE);

    edit(store, getMiddleTask(store));
    await store.flushWrites();

    const writeSizes = storage.takeWriteSizes();
    expect(writeSizes).toHaveLength(1);
    expect(writeSizes[0]).toBeLessThanOrEqual(40_000);
  },
);

test.each(Object.entries(EDITS))('%s a task is one server write', async (_, edit) => {
  const { store, server } = await startIdleDevice(SMALL);

  edit(store, getMiddleTask(store));
  await advanceTime(10 * MINUTE_MS);

  expect(server.takeOperationCounts().writes).toBe(1);
});

test('an idle device uses neither the server nor the storage', async () => {
  const { server, storage } = await startIdleDevice(SMALL);

  await advanceTime(60 * MINUTE_MS);

  expect(server.takeOperationCounts()).toEqual({ reads: 0, writes: 0 });
  expect(storage.takeWriteSizes()).toEqual([]);
});

test.each([
  ['small', SMALL],
  ['large', LARGE],
])('a foreground sync of a %s account is one read and one write', async (_, size) => {
  const { server, sync } = await startIdleDevice(size);

  sync.setIsInForeground(false);
  sync.setIsInForeground(true);
  await advanceTime(MINUTE_MS);

  expect(server.takeOperationCounts()).toEqual({ reads: 1, writes: 1 });
});
