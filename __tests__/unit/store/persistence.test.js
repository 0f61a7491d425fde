import { DAY_MS } from '../../../src/helpers/durations';
import * as actions from '../../../src/store/actions/tasks';
import { PAGE_SIZE } from '../../../src/store/pagedTable';
import { createFakeStorage } from '../../support/fakeStorage';
import { flushPromises, setUpFakeTimers, skipTime } from '../../support/fakeTimers';
import {
  addList,
  addTexts,
  createTexts,
  findTask,
  findTaskId,
  getOpenTexts,
  openStore,
} from '../../support/storeHelpers';

let storage, store, listId;

/** Opens what the storage holds at this moment, as after a kill. */
async function reopenStore() {
  await flushPromises();
  storage = createFakeStorage({ initialValues: storage.getValues() });
  store = await openStore({ storage });
}

function markAllPushed() {
  store.putEntries(store.getPendingEntries().map((entry) => ({ ...entry, pendingChange: null })));
}

setUpFakeTimers();
beforeEach(async () => {
  storage = createFakeStorage();
  store = await openStore({ storage });
  listId = addList(store, 'Groceries', ['Milk']);
  await store.flushWrites();
});

test('rows and their pending changes outlast a restart', async () => {
  addTexts(store, listId, createTexts(3 * PAGE_SIZE));
  const entries = store.getPendingEntries();

  await reopenStore();

  expect(store.getPendingEntries()).toEqual(entries);
});

test('changes made during a write are coalesced into one more', async () => {
  storage.takeWriteSizes();
  addTexts(store, listId, ['Eggs']);
  await Promise.resolve();

  for (const text of createTexts(10)) addTexts(store, listId, [text]);
  await store.flushWrites();

  expect(storage.takeWriteSizes()).toHaveLength(2);
});

test('every stored value is too long for the iOS manifest', async () => {
  store.setDraft(listId, '');
  store.updateSyncState({ clockOffset: 5 });

  await store.flushWrites();

  const lengths = Object.values(storage.getValues()).map((value) => value.length);
  expect(Math.min(...lengths)).toBeGreaterThan(1024);
});

test('a page of the largest possible rows can be read on Android', async () => {
  const createGrapheme = (length) => `字${'\u20D7'.repeat(length - 1)}`;
  const largeListId = addList(store, createGrapheme(1000));
  const texts = Array(2 * PAGE_SIZE).fill(createGrapheme(8000));
  addTexts(store, largeListId, texts, { isCompleted: true });
  actions.archiveCompletedTasks(store, largeListId);

  await reopenStore();

  expect(store.getArchivedTasks()).toHaveLength(2 * PAGE_SIZE);
});

describe('a kill during a write', () => {
  test.each([0, 1, 2])('after %i pages neither loses nor duplicates a task', async (pageCount) => {
    addTexts(store, listId, createTexts(2 * PAGE_SIZE), { isCompleted: true });
    await store.flushWrites();
    storage.interruptAfter(pageCount);

    actions.archiveCompletedTasks(store, listId);
    await reopenStore();

    const tasks = [...store.getCompletedTasks(listId), ...store.getArchivedTasks()];
    expect(tasks.map((task) => task.text).sort()).toEqual(createTexts(2 * PAGE_SIZE).sort());
  });

  test('never leaves the cursor ahead of the rows', async () => {
    storage.interruptAfter(1);

    store.updateSyncState({ clockOffset: 5 });
    addTexts(store, listId, ['Eggs']);
    store.updateSyncState({ lastPulledAt: Date.now() });
    await reopenStore();

    expect(store.getSyncState().lastPulledAt).toBeNull();
  });

  test.each([0, 1, 2])('after %i values keeps a submitted text', async (valueCount) => {
    store.setDraft(listId, 'Eggs');
    await store.flushWrites();
    storage.interruptAfter(valueCount);

    store.setDraft(listId, '');
    addTexts(store, listId, ['Eggs']);
    await reopenStore();

    expect([store.getDraft(listId), ...getOpenTexts(store, listId)]).toContain('Eggs');
  });

  test('that leaves a row in two pages keeps its later version', async () => {
    const [pageKey, page] = Object.entries(storage.getValues()).find(([key]) => /tasks/.test(key));
    actions.editTaskText(store, findTaskId(store, 'Milk'), 'Oat milk');
    await store.flushWrites();
    await storage.multiSet([[pageKey.replace(/0$/, '1'), page]]);

    await reopenStore();

    expect(getOpenTexts(store, listId)).toEqual(['Oat milk']);
  });
});

test('a draft that is too large for Android is cut short, and the account still opens', async () => {
  store.setDraft(listId, '\u0001'.repeat(1_000_000));

  await reopenStore();

  expect(store.getDraft(listId)).toHaveLength(300_000);
});

describe('at start, a tombstone', () => {
  beforeEach(() => {
    actions.deleteTask(store, findTaskId(store, 'Milk'));
  });

  test('is dropped if it was pushed and is over 30 days old', async () => {
    markAllPushed();
    skipTime(31 * DAY_MS);

    await reopenStore();
    await store.flushWrites();

    expect(JSON.stringify(storage.getValues())).not.toContain('Milk');
  });

  test('is kept if it is 29 days old', async () => {
    markAllPushed();
    skipTime(29 * DAY_MS);

    await reopenStore();

    expect(findTask(store, 'Milk')).toBeDefined();
  });

  test('is kept if it is unsent', async () => {
    skipTime(31 * DAY_MS);

    await reopenStore();

    expect(findTask(store, 'Milk')).toBeDefined();
  });
});
