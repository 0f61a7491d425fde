import { ErrorCode } from '../../../src/helpers/errors';
import { createList, deleteList, renameList, reorderList } from '../../../src/store/actions/lists';
import { archiveTask, completeTask } from '../../../src/store/actions/tasks';
import { getArchive } from '../../../src/store/archive';
import {
  addList,
  createTexts,
  findTaskId,
  getListNames,
  openStore,
  withCode,
} from '../../support/storeHelpers';

let store;

beforeEach(async () => {
  store = await openStore();
});

test('a new list is last, and its name is trimmed', () => {
  createList(store, 'Work');
  createList(store, '  🛒 Shop ');

  expect(store.getLists()).toMatchObject([
    { name: 'Work', position: 1 },
    { name: '🛒 Shop', position: 2 },
  ]);
});

test.each(['   ', 'a'.repeat(61)])('the name "%s" is refused', (name) => {
  const listId = addList(store, 'Work');

  expect(() => createList(store, name)).toThrow(withCode(ErrorCode.INVALID_TEXT));
  expect(() => renameList(store, listId, name)).toThrow(withCode(ErrorCode.INVALID_TEXT));
  expect(getListNames(store)).toEqual(['Work']);
});

describe('with 200 lists', () => {
  beforeEach(() => createTexts(200).forEach((name) => createList(store, name)));

  test('another is refused', () => {
    expect(() => createList(store, 'Extra')).toThrow(withCode(ErrorCode.LIST_LIMIT));
  });

  test('deleting one makes room', () => {
    deleteList(store, store.getLists()[0].id);

    createList(store, 'Extra');

    expect(store.getLists()).toHaveLength(200);
  });
});

test('a rename to the same name changes nothing', () => {
  expect(renameList(store, addList(store, 'Work'), 'Work ')).toEqual([]);
});

test('a rename revives a list that was deleted while its name was being typed', () => {
  const listId = addList(store, 'Work');
  deleteList(store, listId);

  renameList(store, listId, 'Office');

  expect(getListNames(store)).toEqual(['Office']);
});

test('a list is dropped after another', () => {
  const [firstId, , thirdId] = ['A', 'B', 'C'].map((name) => addList(store, name));

  reorderList(store, thirdId, firstId);

  expect(getListNames(store)).toEqual(['A', 'C', 'B']);
});

test('deleting a list deletes its open and completed tasks, but not its archived ones', () => {
  const listId = addList(store, 'Work', ['Open', 'Completed', 'Archived']);
  completeTask(store, findTaskId(store, 'Completed'));
  archiveTask(store, findTaskId(store, 'Archived'));

  deleteList(store, listId);

  expect(store.getLists()).toEqual([]);
  expect(store.getTasks(listId)).toEqual([]);
  expect(getArchive(store)).toMatchObject([{ text: 'Archived', originListName: 'Work' }]);
});
