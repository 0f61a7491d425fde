import { omit } from 'es-toolkit/object';
import { MINUTE_MS } from '../../../src/helpers/durations';
import { undoChanges } from '../../../src/store/actions/commit';
import { deleteList } from '../../../src/store/actions/lists';
import * as actions from '../../../src/store/actions/tasks';
import { createFakeServer } from '../../support/fakeServer';
import { advanceTime, setUpFakeTimers } from '../../support/fakeTimers';
import {
  addList,
  addTexts,
  createTexts,
  findTaskId,
  getArchiveTexts,
  getListNames,
  getOpenTexts,
} from '../../support/storeHelpers';
import { startDevice } from '../../support/testDevice';

const TIMESTAMP_FIELDS = ['updatedAt', 'textUpdatedAt', 'stateUpdatedAt', 'positionUpdatedAt'];

let phone, tablet, store, listId, workId;

const getId = (text) => findTaskId(store, text);
const waitForPush = () => advanceTime(2000);

/** Returns everything that the device shows, in order, with all fields but the timestamps. */
function readContent(device) {
  const lists = device.store.getLists();
  const tasks = lists.flatMap(({ id }) => device.store.getTasks(id));
  const rows = [...lists, ...tasks, ...device.store.getArchivedTasks()];
  return rows.map((row) => omit(row, TIMESTAMP_FIELDS));
}

const ACTIONS = {
  complete: () => actions.completeTask(store, getId('B')),
  reopen: () => actions.reopenTask(store, getId('Done 1')),
  'Uncheck all': () => actions.reopenCompletedTasks(store, listId),
  archive: () => actions.archiveTask(store, getId('B')),
  'Archive completed': () => actions.archiveCompletedTasks(store, listId),
  move: () => actions.moveTask(store, getId('B'), workId),
  restore: () => actions.moveTask(store, getId('Archived'), workId),
  paste: () => addTexts(store, listId, ['D', 'E']).changes,
  'delete a task': () => actions.deleteTask(store, getId('B')),
  'delete a list': () => deleteList(store, listId),
};

setUpFakeTimers();
beforeEach(async () => {
  const server = createFakeServer();
  [phone, tablet] = [await startDevice({ server }), await startDevice({ server })];
  store = phone.store;
  workId = addList(store, 'Work', ['Report']);
  listId = addList(store, 'Groceries', ['A', 'B', 'C', 'Archived']);
  addTexts(store, listId, ['Done 1', 'Done 2'], { isCompleted: true });
  actions.archiveTask(store, getId('Archived'));
  await waitForPush();
});

describe.each(Object.entries(ACTIONS))('Undo of %s', (_, runAction) => {
  test('returns every field and position', () => {
    const content = readContent(phone);
    const changes = runAction();
    expect(readContent(phone)).not.toEqual(content);

    undoChanges(store, changes);

    expect(readContent(phone)).toEqual(content);
  });

  test.each([
    ['has synced', 0],
    ['was clamped and has synced', 180 * MINUTE_MS],
  ])('reaches the other device after the action %s', async (_, skewMs) => {
    const content = readContent(phone);
    phone.clock.setSkew(skewMs);
    const changes = runAction();
    await waitForPush();
    expect(readContent(tablet)).not.toEqual(content);

    undoChanges(store, changes);
    await waitForPush();

    expect([readContent(phone), readContent(tablet)]).toEqual([content, content]);
  });
});

describe('after a change on another device, Undo', () => {
  async function undoAfter(changes, changeOnTablet) {
    await waitForPush();
    changeOnTablet(tablet.store);
    await waitForPush();
    undoChanges(store, changes);
  }

  test.each(['complete', 'archive', 'move', 'delete a task'])(
    'of %s keeps the edited text',
    async (name) => {
      await undoAfter(ACTIONS[name](), (other) => actions.editTaskText(other, getId('B'), 'Bread'));

      expect(getOpenTexts(store, listId)).toEqual(['A', 'Bread', 'C']);
    },
  );

  test('of a completion leaves a task that was archived', async () => {
    await undoAfter(ACTIONS.complete(), (other) => actions.archiveTask(other, getId('B')));

    expect(getArchiveTexts(store)).toContain('B');
  });

  test('of a move leaves a task that was deleted', async () => {
    await undoAfter(ACTIONS.move(), (other) => actions.deleteTask(other, getId('B')));

    expect(getOpenTexts(store, listId)).toEqual(['A', 'C']);
  });

  test('of a paste keeps a task that was edited', async () => {
    await undoAfter(ACTIONS.paste(), (other) => actions.editTaskText(other, getId('D'), 'Dates'));

    expect(getOpenTexts(store, listId)).toEqual(['A', 'B', 'C', 'Dates']);
  });

  test('of a list deletion leaves a task that was deleted by itself', async () => {
    tablet.network.setIsOnline(false);

    await undoAfter(deleteList(store, listId), (other) => {
      actions.deleteTask(other, getId('B'));
      tablet.network.setIsOnline(true);
    });

    expect(getOpenTexts(store, listId)).toEqual(['A', 'C']);
  });
});

describe('after rows were appended, Undo', () => {
  test.each([
    ['a completion', (id) => actions.completeTask(store, id)],
    ['an archival', (id) => actions.archiveTask(store, id)],
    ['a move', (id) => actions.moveTask(store, id, workId)],
    ['a deletion', (id) => actions.deleteTask(store, id)],
  ])('of %s returns the task ahead of them', (_, runAction) => {
    actions.deleteTask(store, getId('B'));
    const changes = runAction(getId('C'));
    addTexts(store, listId, ['D', 'E']);

    undoChanges(store, changes);

    expect(getOpenTexts(store, listId)).toEqual(['A', 'C', 'D', 'E']);
  });

  test('of a list deletion returns the list ahead of them', () => {
    deleteList(store, workId);
    addList(store, 'Temporary');
    deleteList(store, listId);
    const changes = deleteList(store, store.getLists()[0].id);
    addList(store, 'Home');

    undoChanges(store, changes);

    expect(getListNames(store)).toEqual(['Temporary', 'Home']);
  });
});

test('Undo returns a task to a list that has become full', () => {
  const changes = actions.deleteTask(store, getId('Report'));
  addTexts(store, workId, createTexts(2000));

  undoChanges(store, changes);

  expect(store.getOpenTasks(workId)).toHaveLength(2001);
});
