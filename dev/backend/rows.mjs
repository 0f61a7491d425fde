import { randomUUID } from 'node:crypto';

// Rows lack `ownerId` and `syncedAt`, which their writer adds. Unless given, every timestamp
// equals `updatedAt`, which defaults to `deletedAt` or the current time.
function createRow({ deletedAt = null, updatedAt = deletedAt ?? Date.now() }) {
  return {
    id: randomUUID(),
    position: 1,
    createdAt: updatedAt,
    updatedAt,
    deletedAt,
    textUpdatedAt: updatedAt,
    positionUpdatedAt: updatedAt,
  };
}

/** Returns a valid list row with `fields` applied. */
export function createListRow(fields = {}) {
  return { ...createRow(fields), name: 'List', ...fields };
}

/** Returns an open task row with `fields` applied. It is valid once `fields` has a `listId`. */
export function createTaskRow(fields) {
  const row = createRow(fields);
  return {
    ...row,
    text: 'Task',
    status: 'open',
    listId: null,
    completedAt: null,
    archivedAt: null,
    originListId: null,
    originListName: null,
    stateUpdatedAt: row.updatedAt,
    ...fields,
  };
}

/**
 * Builds `{ lists, tasks }` from `outlines`, each `{ name, open, completed, archived }`. `open` and
 * `completed` are texts in display order; `archived` holds `{ text, archivedAt }`.
 */
export function createRows(outlines, now = Date.now()) {
  const lists = outlines.map(({ name }, index) =>
    createListRow({ name, position: index + 1, updatedAt: now }),
  );
  const tasks = outlines.flatMap((outline, index) => createListTasks(lists[index], outline, now));
  return { lists, tasks };
}

function createListTasks(list, { open = [], completed = [], archived = [] }, now) {
  const taskFields = [
    ...open.map((text) => ({ text, listId: list.id })),
    ...completed.map((text, index) => ({
      text,
      listId: list.id,
      status: 'completed',
      completedAt: now - completed.length + index,
    })),
    ...archived.map(({ text, archivedAt }) => ({
      text,
      status: 'archived',
      archivedAt,
      originListId: list.id,
      originListName: list.name,
    })),
  ];
  return taskFields.map((fields, index) =>
    createTaskRow({ ...fields, position: index + 1, updatedAt: now }),
  );
}
