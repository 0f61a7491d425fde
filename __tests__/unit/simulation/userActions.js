import { undoChanges } from '../../../src/store/actions/commit';
import * as listActions from '../../../src/store/actions/lists';
import * as taskActions from '../../../src/store/actions/tasks';
import { getArchive } from '../../../src/store/archive';
import { PAGE_SIZE } from '../../../src/store/pagedTable';
import { selectItem } from './select';

// Few candidates make devices change the same rows, even after a large paste.
const MAX_CANDIDATE_COUNT = 3;
// Enough to halve a gap of 1 until the list is renumbered.
const DROP_COUNT = 22;

const getOpenTasks = (store) => store.getLists().flatMap(({ id }) => store.getOpenTasks(id));
const getCompletedTasks = (store) =>
  store.getLists().flatMap(({ id }) => store.getCompletedTasks(id));
const getListedTasks = (store) => store.getLists().flatMap(({ id }) => store.getTasks(id));
// A sheet stays open when another device deletes its row, so deleted rows can be edited too.
const getAllRows = (table) => (store) => store.getEntries(table).map(({ row }) => row);
const getLists = (store) => store.getLists();

/** Defines an action on one of `getRows(store)`. `run` returns the changes that Undo accepts. */
function defineAction(weight, getRows, run) {
  return {
    weight,
    run(context) {
      const row = selectItem(getRows(context.store).slice(0, MAX_CANDIDATE_COUNT), context.first);
      return row && run({ ...context, row });
    },
  };
}

function pasteTasks(taskCount) {
  return ({ store, row, createText }) => {
    const items = Array.from({ length: taskCount }, (_, index) => ({
      text: createText(),
      isCompleted: index % 3 === 2,
    }));
    return taskActions.addTasks(store, row.id, items).changes;
  };
}

function moveTask({ store, row, second }) {
  const list = selectItem(store.getLists(), second);
  return list && taskActions.moveTask(store, row.id, list.id);
}

function dropIntoOneGap({ store, row }) {
  for (let dropIndex = 0; dropIndex < DROP_COUNT; dropIndex += 1) {
    const tasks = store.getOpenTasks(row.listId);
    taskActions.reorderTask(store, tasks.at(-1).id, tasks[0].id);
  }
}

const selectPreviousId = (rows, index) => selectItem([null, ...rows], index)?.id ?? null;
const withRowId =
  (action) =>
  ({ store, row }) =>
    action(store, row.id);

export const userActions = {
  createList: {
    weight: 3,
    run: ({ store, createText }) => void listActions.createList(store, createText()),
  },
  renameList: defineAction(4, getAllRows('lists'), ({ store, row, createText }) => {
    listActions.renameList(store, row.id, createText());
  }),
  reorderList: defineAction(2, getLists, ({ store, row, second }) => {
    listActions.reorderList(store, row.id, selectPreviousId(store.getLists(), second));
  }),
  deleteList: defineAction(2, getLists, withRowId(listActions.deleteList)),

  addTask: defineAction(8, getLists, pasteTasks(1)),
  pasteTasks: defineAction(2, getLists, pasteTasks(4)),
  pastePage: defineAction(1, getLists, pasteTasks(PAGE_SIZE)),
  editTask: defineAction(12, getAllRows('tasks'), ({ store, row, createText }) => {
    taskActions.editTaskText(store, row.id, createText());
  }),
  completeTask: defineAction(7, getOpenTasks, withRowId(taskActions.completeTask)),
  reopenTask: defineAction(3, getCompletedTasks, withRowId(taskActions.reopenTask)),
  uncheckAll: defineAction(1, getLists, withRowId(taskActions.reopenCompletedTasks)),
  reorderTask: defineAction(6, getOpenTasks, ({ store, row, second }) => {
    const previousId = selectPreviousId(store.getOpenTasks(row.listId), second);
    taskActions.reorderTask(store, row.id, previousId);
  }),
  dropIntoOneGap: defineAction(1, getOpenTasks, dropIntoOneGap),
  moveTask: defineAction(4, getListedTasks, moveTask),
  archiveTask: defineAction(4, getListedTasks, withRowId(taskActions.archiveTask)),
  archiveCompleted: defineAction(2, getLists, withRowId(taskActions.archiveCompletedTasks)),
  restoreTask: defineAction(3, getArchive, moveTask),
  deleteTask: defineAction(5, getListedTasks, withRowId(taskActions.deleteTask)),
  deleteArchivedTask: defineAction(1, getArchive, withRowId(taskActions.deleteTask)),
  undo: {
    weight: 7,
    run: ({ store, undoableChanges }) => void undoChanges(store, undoableChanges),
  },
};
