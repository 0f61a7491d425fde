/* eslint-disable jest/no-export -- One suite runs against the fake and the real remote. */
import { MINUTE_MS } from '../../src/helpers/durations';
import { deleteList, renameList } from '../../src/store/actions/lists';
import * as taskActions from '../../src/store/actions/tasks';
import { getArchive } from '../../src/store/archive';
import { interceptors } from './fakeNetwork';
import {
  addList,
  addTexts,
  createTexts,
  findTaskId,
  getArchiveTexts,
  getCompletedTexts,
  getListNames,
  getOpenTexts,
} from './storeHelpers';

/**
 * `startDevices` resolves to two devices of a new account. `waitUntil(condition)` lets time pass.
 * `purgeAfterAbsence(device)` purges all tombstones, as if `device` had been away for 40 days.
 */
export function describeTwoDeviceScenarios({ startDevices, waitUntil, purgeAfterAbsence }) {
  let phone, tablet, listId;

  const goOffline = (...devices) => devices.forEach(({ network }) => network.setIsOnline(false));
  const waitUntilSynced = (device) => waitUntil(() => device.getStatus() === 'synced');
  const readBoth = (read) => [phone, tablet].map(({ store }) => read(store, listId));
  const runOnTask = ({ store }, action, text, ...args) =>
    action(store, findTaskId(store, text), ...args);

  async function reconnect(...devices) {
    for (const device of devices) {
      device.network.setIsOnline(true);
      await waitUntilSynced(device);
    }
  }

  /** Waits until `read(store, listId)` equals `expected` on both devices and nothing is queued. */
  async function expectOnBoth(read, expected) {
    await waitUntil(() => {
      const values = readBoth(read).map((value) => JSON.stringify(value));
      const isSynced = [phone, tablet].every((device) => device.getStatus() === 'synced');
      return isSynced && values.every((value) => value === JSON.stringify(expected));
    }).catch(() => {});
    expect(readBoth(read)).toEqual([expected, expected]);
    expect(readBoth((store) => store.getPendingChangeCount())).toEqual([0, 0]);
  }

  function waitUntilTabletIsLater() {
    const phoneTime = phone.store.getNow();
    // A few changes in one millisecond are stamped a few milliseconds ahead.
    return waitUntil(() => tablet.store.getNow() > phoneTime + 10);
  }

  beforeEach(async () => {
    [phone, tablet] = await startDevices();
    listId = addList(phone.store, 'Work', ['Milk', 'Old bill']);
    await phone.sync.syncNow();
    await tablet.sync.syncNow();
  });

  test('an idle device receives an edit', async () => {
    addTexts(phone.store, listId, ['Eggs']);

    await expectOnBoth(getOpenTexts, ['Milk', 'Old bill', 'Eggs']);
  });

  test('a task added offline reaches a device that has synced since', async () => {
    goOffline(phone);
    addTexts(phone.store, listId, ['Stamps']);
    await waitUntilTabletIsLater();
    addTexts(tablet.store, listId, ['Tape']);
    await tablet.sync.syncNow();

    await reconnect(phone);

    const getSortedTexts = (store) => getOpenTexts(store, listId).sort();
    await expectOnBoth(getSortedTexts, ['Milk', 'Old bill', 'Stamps', 'Tape']);
  });

  test.each([
    ['earlier', () => [phone, tablet]],
    ['later', () => [tablet, phone]],
  ])('the later rename wins when the %s one is uploaded first', async (_, getReconnectOrder) => {
    goOffline(phone, tablet);
    renameList(phone.store, listId, 'Earlier');
    await waitUntilTabletIsLater();
    renameList(tablet.store, listId, 'Later');

    await reconnect(...getReconnectOrder());

    await expectOnBoth(getListNames, ['Later']);
  });

  test('a rename overrides one from a clock that is an hour fast, and pulls go on', async () => {
    phone.clock.setSkew(60 * MINUTE_MS);
    renameList(phone.store, listId, 'Shop');
    await expectOnBoth(getListNames, ['Shop']);

    renameList(tablet.store, listId, 'Market');
    await expectOnBoth(getListNames, ['Market']);

    goOffline(phone);
    addList(tablet.store, 'Home');
    await tablet.sync.syncNow();
    await reconnect(phone);
    await expectOnBoth(getListNames, ['Market', 'Home']);
  });

  test('a task whose response was lost exists once after a restart', async () => {
    phone.network.holdEvents();
    phone.network.setInterceptor(async ({ name, execute }) => {
      const response = await execute();
      return name === 'writeRows' ? interceptors.hang() : response;
    });
    addTexts(phone.store, listId, ['Rice']);
    await waitUntil(() => getOpenTexts(tablet.store, listId).includes('Rice'));
    expect(phone.store.getPendingChangeCount()).toBe(1);

    phone.network.setInterceptor(interceptors.pass);
    await phone.restart();

    await expectOnBoth(getOpenTexts, ['Milk', 'Old bill', 'Rice']);
  });

  test('a device that missed a purge keeps its unsent task and drops the purged one', async () => {
    goOffline(tablet);
    addTexts(tablet.store, listId, ['Paint']);
    runOnTask(tablet, taskActions.reorderTask, 'Old bill', null);
    runOnTask(phone, taskActions.deleteTask, 'Old bill');
    await phone.sync.syncNow();
    await purgeAfterAbsence(tablet);
    await phone.restart();

    await reconnect(tablet);

    await expectOnBoth(getOpenTexts, ['Milk', 'Paint']);
  });

  describe('an offline text edit', () => {
    beforeEach(async () => {
      goOffline(phone);
      runOnTask(phone, taskActions.editTaskText, 'Milk', 'Oat milk');
      await waitUntilTabletIsLater();
    });

    test('is kept together with a later completion', async () => {
      runOnTask(tablet, taskActions.completeTask, 'Milk');
      await tablet.sync.syncNow();

      await reconnect(phone);

      await expectOnBoth(getCompletedTexts, ['Oat milk']);
    });

    test('is kept together with a later drag', async () => {
      runOnTask(tablet, taskActions.reorderTask, 'Milk', findTaskId(tablet.store, 'Old bill'));
      await tablet.sync.syncNow();

      await reconnect(phone);

      await expectOnBoth(getOpenTexts, ['Old bill', 'Oat milk']);
    });

    test('survives a later deletion of its list, in Archive', async () => {
      deleteList(tablet.store, listId);
      await tablet.sync.syncNow();

      await reconnect(phone);

      await expectOnBoth(getArchiveTexts, ['Oat milk']);
    });
  });

  test('a task added offline to a deleted list is in Archive, from that list', async () => {
    goOffline(phone);
    addTexts(phone.store, listId, ['Report']);
    deleteList(tablet.store, listId);
    await tablet.sync.syncNow();

    await reconnect(phone);

    const getOrigins = (store) => getArchive(store).map((task) => [task.text, task.originListName]);
    await expectOnBoth(getOrigins, [['Report', 'Work']]);
  });

  test('drops hold between two tasks of one position, and 25 times in one gap', async () => {
    goOffline(phone, tablet);
    addTexts(phone.store, listId, ['Stamps']);
    addTexts(tablet.store, listId, ['Tape']);
    await reconnect(phone, tablet);
    await waitUntil(() => phone.store.getOpenTasks(listId).length === 4);
    const [, , firstText, secondText] = getOpenTexts(phone.store, listId);
    const droppedTexts = createTexts(26);
    addTexts(phone.store, listId, droppedTexts);

    for (const text of droppedTexts) {
      runOnTask(phone, taskActions.reorderTask, text, findTaskId(phone.store, firstText));
    }

    const expectedTexts = ['Milk', 'Old bill', firstText, ...droppedTexts.reverse(), secondText];
    await expectOnBoth(getOpenTexts, expectedTexts);
  });

  describe('with 600 completed tasks, which the phone archives offline', () => {
    const texts = createTexts(600);
    const archiveOneOnTablet = async () => {
      runOnTask(tablet, taskActions.archiveTask, 'Task 300');
      await tablet.sync.syncNow();
    };

    async function expectEachArchivedOnce() {
      await expectOnBoth((store) => getArchiveTexts(store).sort(), [...texts].sort());
      await expectOnBoth(getOpenTexts, ['Milk', 'Old bill', 'Soap']);
    }

    beforeEach(async () => {
      addTexts(phone.store, listId, texts, { isCompleted: true });
      await phone.sync.syncNow();
      await tablet.sync.syncNow();
      goOffline(phone);
      taskActions.archiveCompletedTasks(phone.store, listId);
      addTexts(phone.store, listId, ['Soap']);
      await waitUntilTabletIsLater();
    });

    test('each is archived once if the tablet archives one first', async () => {
      await archiveOneOnTablet();

      await reconnect(phone);

      await expectEachArchivedOnce();
    });

    test('each is archived once if the tablet makes the batch stale on its way', async () => {
      phone.network.setInterceptor(async ({ name, execute }) => {
        if (name === 'writeRows') await archiveOneOnTablet();
        return execute();
      });

      await reconnect(phone);

      await expectEachArchivedOnce();
    });
  });
}
