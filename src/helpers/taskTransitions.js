import { TASKS, createRow, editRow } from './rows';

/** A task is completed if `completedAt` is not null. */
export function createTask({ id, ownerId, listId, text, position, completedAt }, now) {
  const fields = {
    id,
    ownerId,
    listId,
    text,
    status: completedAt === null ? 'open' : 'completed',
    position,
    completedAt,
    archivedAt: null,
    originListId: null,
    originListName: null,
  };
  return createRow(TASKS, fields, now);
}

export function markCompleted(task, completedAt, now) {
  return editRow(TASKS, task, { status: 'completed', completedAt }, now);
}

/** Serves un-completing, moving and restoring, which all put an open task into a list. */
export function markOpen(task, { listId, position }, now) {
  const fields = { status: 'open', listId, position, completedAt: null, archivedAt: null };
  return editRow(TASKS, task, fields, now);
}

export function markArchived(task, list, now) {
  const fields = {
    status: 'archived',
    listId: null,
    archivedAt: now,
    originListId: list.id,
    originListName: list.name,
  };
  return editRow(TASKS, task, fields, now);
}

/** Presents a task as archived without changing it. `list` is deleted, or undefined if purged. */
export function toArchivedOrphan(task, list) {
  return {
    ...task,
    archivedAt: task.updatedAt,
    originListId: task.listId,
    originListName: list?.name ?? null,
  };
}
