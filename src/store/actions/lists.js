import { AppError, ErrorCode } from '../../helpers/errors';
import { getNextPosition } from '../../helpers/ordering';
import {
  LISTS,
  TASKS,
  createRow,
  deleteRow,
  deleteTaskWithList,
  editRow,
} from '../../helpers/rows';
import { LIST_NAME_LIMITS, MAX_LIST_COUNT } from '../../helpers/validation';
import {
  commitReorder,
  commitRows,
  commitTableRows,
  requireLiveRow,
  requireRow,
  requireValidText,
} from './commit';

/** Returns the new list. */
export function createList(store, name) {
  const lists = store.getLists();
  if (lists.length >= MAX_LIST_COUNT) {
    throw new AppError(ErrorCode.LIST_LIMIT, `The account has ${lists.length} lists.`);
  }
  const fields = {
    id: store.createId(),
    ownerId: store.uid,
    name: requireValidText(name, LIST_NAME_LIMITS),
    position: getNextPosition(lists),
  };
  const list = createRow(LISTS, fields, store.getNow());
  commitTableRows(store, LISTS, [list]);
  return list;
}

/** Revives the list if another device deleted it while `name` was being typed. */
export function renameList(store, listId, name) {
  const list = requireRow(store, LISTS, listId);
  const fields = { name: requireValidText(name, LIST_NAME_LIMITS) };
  if (fields.name === list.name) return [];
  return commitTableRows(store, LISTS, [editRow(LISTS, list, fields, store.getNow())]);
}

/** Puts the list after the list `previousListId`, or first if that is null. */
export function reorderList(store, listId, previousListId) {
  return commitReorder(store, LISTS, {
    sortedRows: store.getLists(),
    movedRow: requireLiveRow(store, LISTS, listId),
    previousRowId: previousListId,
  });
}

export function deleteList(store, listId) {
  const list = requireLiveRow(store, LISTS, listId);
  return commitRows(store, [
    ...store.getTasks(listId).map((task) => ({ table: TASKS, row: deleteTaskWithList(task) })),
    { table: LISTS, row: deleteRow(list, store.getNow()) },
  ]);
}
