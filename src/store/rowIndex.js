import { compareByArchival, compareByCompletion, compareByPosition } from '../helpers/ordering';
import { LISTS } from '../helpers/rows';
import { createSortedRows } from './sortedRows';

/** Indexes live rows in display order, by list, so that a change costs nothing in other lists. */
export function createRowIndex() {
  const lists = createSortedRows(compareByPosition);
  const archivedTasks = createSortedRows(compareByArchival);
  const taskGroupsByListId = new Map();

  function getTaskGroups(listId) {
    let taskGroups = taskGroupsByListId.get(listId);
    if (!taskGroups) {
      taskGroups = {
        open: createSortedRows(compareByPosition),
        completed: createSortedRows(compareByCompletion),
      };
      taskGroupsByListId.set(listId, taskGroups);
    }
    return taskGroups;
  }

  function getGroup(table, row) {
    if (table === LISTS) return lists;
    return row.status === 'archived' ? archivedTasks : getTaskGroups(row.listId)[row.status];
  }

  const getOpenTasks = (listId) => getTaskGroups(listId).open.getRows();
  const getCompletedTasks = (listId) => getTaskGroups(listId).completed.getRows();
  const getTasks = (listId) => getOpenTasks(listId).concat(getCompletedTasks(listId));

  /** Returns the live tasks whose list is deleted or missing. */
  function getOrphanTasks() {
    const liveListIds = new Set(lists.getRows().map((list) => list.id));
    return [...taskGroupsByListId.keys()].filter((id) => !liveListIds.has(id)).flatMap(getTasks);
  }

  return {
    addRow(table, row) {
      if (row.deletedAt === null) getGroup(table, row).addRow(row);
    },
    removeRow(table, row) {
      if (row.deletedAt === null) getGroup(table, row).removeRow(row);
    },
    queries: {
      getLists: lists.getRows,
      getArchivedTasks: archivedTasks.getRows,
      getOpenTasks,
      getCompletedTasks,
      getOpenTaskCount: (listId) => getTaskGroups(listId).open.getCount(),
      getCompletedTaskCount: (listId) => getTaskGroups(listId).completed.getCount(),
      getTasks,
      getOrphanTasks,
    },
  };
}
