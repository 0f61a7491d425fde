import { openAccountStore } from '../../src/store/accountStore';
import { createList } from '../../src/store/actions/lists';
import { addTasks } from '../../src/store/actions/tasks';
import { getArchive } from '../../src/store/archive';
import { TEST_USER } from './fakeAuth';
import { createFakeServices } from './fakeServices';

/** Opens TEST_USER's store, without sync, on `createFakeServices(options)`. */
export const openStore = (options) => openAccountStore(createFakeServices(options), TEST_USER.uid);

export const createTexts = (count, prefix = 'Task') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

export function addTexts(store, listId, texts, { isCompleted = false } = {}) {
  const items = texts.map((text) => ({ text, isCompleted }));
  return addTasks(store, listId, items);
}

/** Creates a list with an open task for each of `texts`, and returns the list's id. */
export function addList(store, name, texts = []) {
  const { id } = createList(store, name);
  addTexts(store, id, texts);
  return id;
}

export const findTask = (store, text) =>
  store.getEntries('tasks').find(({ row }) => row.text === text)?.row;
export const findTaskId = (store, text) => findTask(store, text).id;

export const getTexts = (tasks) => tasks.map((task) => task.text);
export const getOpenTexts = (store, listId) => getTexts(store.getOpenTasks(listId));
export const getCompletedTexts = (store, listId) => getTexts(store.getCompletedTasks(listId));
export const getArchiveTexts = (store) => getTexts(getArchive(store));
export const getListNames = (store) => store.getLists().map((list) => list.name);

/** Matches an AppError in `toThrow`. */
export const withCode = (code) => expect.objectContaining({ code });
