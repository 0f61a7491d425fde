import { ErrorCode } from '../../../src/helpers/errors';
import { deleteList, renameList } from '../../../src/store/actions/lists';
import * as actions from '../../../src/store/actions/tasks';
import { getArchive } from '../../../src/store/archive';
import {
  addList,
  addTexts,
  createTexts,
  findTask,
  findTaskId,
  getArchiveTexts,
  getCompletedTexts,
  getOpenTexts,
  openStore,
  withCode,
} from '../../support/storeHelpers';

let store, listId, now;

const getId = (text) => findTaskId(store, text);
const complete = (...texts) => texts.forEach((text) => actions.completeTask(store, getId(text)));

beforeEach(async () => {
  now = 1_000_000;
  store = await openStore({ clock: { now: () => now } });
  listId = addList(store, 'Groceries', ['A', 'B', 'C']);
});

describe('adding', () => {
  test('appends open and completed items, each in their order', () => {
    complete('A');

    actions.addTasks(store, listId, [
      { text: ' D ', isCompleted: false },
      { text: 'E', isCompleted: true },
      { text: 'F', isCompleted: true },
      { text: 'G', isCompleted: false },
    ]);

    expect(getOpenTexts(store, listId)).toEqual(['B', 'C', 'D', 'G']);
    expect(getCompletedTexts(store, listId)).toEqual(['A', 'E', 'F']);
  });

  test('returns the invalid items and adds the others', () => {
    const longText = 'a'.repeat(501);

    const { invalidItems } = addTexts(store, listId, [longText, 'D']);

    expect(invalidItems).toMatchObject([{ text: longText }]);
    expect(getOpenTexts(store, listId)).toEqual(['A', 'B', 'C', 'D']);
  });
});

describe('editing', () => {
  test('refuses a text of 501 characters', () => {
    const edit = () => actions.editTaskText(store, getId('A'), 'a'.repeat(501));

    expect(edit).toThrow(withCode(ErrorCode.INVALID_TEXT));
  });

  test('revives a task that was deleted while its text was being typed', () => {
    actions.deleteTask(store, getId('B'));

    actions.editTaskText(store, getId('B'), 'Butter');

    expect(getOpenTexts(store, listId)).toEqual(['A', 'Butter', 'C']);
  });
});

describe('completing', () => {
  test('puts the task last, even if the clock went back', () => {
    complete('C');
    now -= 5000;

    complete('A');

    expect(getCompletedTexts(store, listId)).toEqual(['C', 'A']);
  });

  test('a completed task changes nothing', () => {
    complete('A');

    expect(actions.completeTask(store, getId('A'))).toEqual([]);
  });

  test('a deleted task is refused', () => {
    actions.deleteTask(store, getId('A'));

    expect(() => complete('A')).toThrow(withCode(ErrorCode.ROW_NOT_FOUND));
  });

  test('is reversed by reopening, which puts the task last among the open ones', () => {
    complete('A');

    actions.reopenTask(store, getId('A'));

    expect(getOpenTexts(store, listId)).toEqual(['B', 'C', 'A']);
    expect(findTask(store, 'A').completedAt).toBeNull();
  });

  test('is reversed by Uncheck all, in the order that the tasks had while open', () => {
    complete('C', 'A');

    actions.reopenCompletedTasks(store, listId);

    expect(getOpenTexts(store, listId)).toEqual(['B', 'A', 'C']);
  });
});

test('Uncheck all orders tasks that had the same position by their creation', () => {
  const texts = createTexts(10);
  for (const text of texts) {
    now += 1000;
    addTexts(store, listId, [text]);
    complete(text);
  }

  actions.reopenCompletedTasks(store, listId);

  expect(getOpenTexts(store, listId)).toEqual(['A', 'B', 'C', ...texts]);
});

describe('reordering', () => {
  test('changes only the dropped task', () => {
    const changes = actions.reorderTask(store, getId('C'), getId('A'));

    expect(getOpenTexts(store, listId)).toEqual(['A', 'C', 'B']);
    expect(changes).toMatchObject([{ changedRow: { text: 'C', position: 1.5 } }]);
  });

  test('renumbers the list from 1 when a gap runs out', () => {
    const dropLastAfterFirst = () =>
      actions.reorderTask(store, store.getOpenTasks(listId).at(-1).id, getId('A'));

    const changeCounts = Array.from({ length: 20 }, () => dropLastAfterFirst().length);

    expect(changeCounts).toEqual([...Array(19).fill(1), 3]);
    expect(store.getOpenTasks(listId).map((task) => task.position)).toEqual([1, 2, 3]);
  });
});

describe('moving and archiving', () => {
  test('a moved task is open and last in its new list', () => {
    const workId = addList(store, 'Work', ['Report']);
    complete('A');

    actions.moveTask(store, getId('A'), workId);

    expect(getOpenTexts(store, workId)).toEqual(['Report', 'A']);
    expect(store.getTasks(listId)).toHaveLength(2);
  });

  test('a move to a deleted list is refused', () => {
    const workId = addList(store, 'Work');
    deleteList(store, workId);

    const move = () => actions.moveTask(store, getId('A'), workId);

    expect(move).toThrow(withCode(ErrorCode.ROW_NOT_FOUND));
  });

  test('an archived task keeps the name that its list had', () => {
    actions.archiveTask(store, getId('A'));
    renameList(store, listId, 'Shop');

    expect(getArchive(store)).toMatchObject([
      { listId: null, archivedAt: now, originListId: listId, originListName: 'Groceries' },
    ]);
  });

  test('Archive completed leaves the open tasks, and Archive shows the newest first', () => {
    complete('A', 'B');

    actions.archiveCompletedTasks(store, listId);

    expect(getOpenTexts(store, listId)).toEqual(['C']);
    expect(getArchiveTexts(store)).toEqual(['B', 'A']);
  });

  test('a restored task is open and last, and keeps its origin', () => {
    complete('A');
    actions.archiveTask(store, getId('A'));

    actions.moveTask(store, getId('A'), listId);

    expect(store.getOpenTasks(listId).at(-1)).toMatchObject({
      text: 'A',
      completedAt: null,
      archivedAt: null,
      originListName: 'Groceries',
    });
  });
});

describe('a task that is added to a deleted list', () => {
  beforeEach(() => {
    deleteList(store, listId);
    addTexts(store, listId, ['Orphan']);
  });

  test('is in Archive, from that list', () => {
    expect(getArchive(store)).toMatchObject([
      { text: 'Orphan', archivedAt: now, originListName: 'Groceries' },
    ]);
  });

  test('has no origin name once the list is purged', () => {
    store.removeRows('lists', [store.getList(listId)]);

    expect(getArchive(store)).toMatchObject([{ text: 'Orphan', originListName: null }]);
  });

  test('can be restored to another list', () => {
    const workId = addList(store, 'Work');

    actions.moveTask(store, getId('Orphan'), workId);

    expect([getOpenTexts(store, workId), getArchiveTexts(store)]).toEqual([['Orphan'], []]);
  });

  test('leaves Archive when the list is revived', () => {
    renameList(store, listId, 'Shop');

    expect([getOpenTexts(store, listId), getArchiveTexts(store)]).toEqual([['Orphan'], []]);
  });
});

describe('a list of 2,000 open and completed tasks', () => {
  let fullListId;
  beforeEach(() => {
    fullListId = addList(store, 'Full', createTexts(1999));
    addTexts(store, fullListId, ['Completed'], { isCompleted: true });
  });

  test('returns an added task as overflow', () => {
    expect(addTexts(store, fullListId, ['Extra'])).toMatchObject({
      changes: [],
      overflowItems: [{ text: 'Extra' }],
    });
  });

  test('takes as much of a paste as fits after one is archived', () => {
    actions.archiveTask(store, getId('Task 1'));

    const { overflowItems } = addTexts(store, fullListId, ['Fits', 'Extra']);

    expect(getOpenTexts(store, fullListId).at(-1)).toBe('Fits');
    expect(overflowItems).toMatchObject([{ text: 'Extra' }]);
  });

  test.each([
    ['moved', () => {}],
    ['restored', () => actions.archiveTask(store, getId('A'))],
  ])('refuses a %s task', (_, prepareTask) => {
    prepareTask();

    const move = () => actions.moveTask(store, getId('A'), fullListId);

    expect(move).toThrow(withCode(ErrorCode.TASK_LIMIT));
  });

  test('lets its own tasks be reopened', () => {
    actions.reopenTask(store, getId('Completed'));

    expect(store.getOpenTasks(fullListId)).toHaveLength(2000);
  });
});
