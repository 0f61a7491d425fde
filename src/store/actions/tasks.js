import { partition, sortBy } from 'es-toolkit/array';
import { AppError, ErrorCode } from '../../helpers/errors';
import { getNextCompletedAt, getNextPosition } from '../../helpers/ordering';
import { LISTS, TASKS, deleteRow, editRow } from '../../helpers/rows';
import { createTask, markArchived, markCompleted, markOpen } from '../../helpers/taskTransitions';
import {
  MAX_TASKS_PER_LIST,
  TASK_TEXT_LIMITS,
  isValidTaskText,
  normalizeText,
} from '../../helpers/validation';
import {
  commitReorder,
  commitTableRows,
  requireLiveRow,
  requireRow,
  requireValidText,
} from './commit';

/** Two devices can together exceed the limit; the capacity is then 0. */
function getRemainingCapacity(store, listId) {
  const taskCount = store.getOpenTaskCount(listId) + store.getCompletedTaskCount(listId);
  return Math.max(0, MAX_TASKS_PER_LIST - taskCount);
}

function appendOpenTasks(store, listId, tasks) {
  const firstPosition = getNextPosition(store.getOpenTasks(listId));
  const now = store.getNow();
  const openTasks = tasks.map((task, index) =>
    markOpen(task, { listId, position: firstPosition + index }, now),
  );
  return commitTableRows(store, TASKS, openTasks);
}

function archiveTasks(store, listId, tasks) {
  const list = requireLiveRow(store, LISTS, listId);
  const now = store.getNow();
  const archivedTasks = tasks.map((task) => markArchived(task, list, now));
  return commitTableRows(store, TASKS, archivedTasks);
}

/**
 * Appends each of the `[{ text, isCompleted }]` `items` that is valid and fits. Returns the
 * `changes`, with the `invalidItems` and `overflowItems` that were not added.
 */
export function addTasks(store, listId, items) {
  const [validItems, invalidItems] = partition(items, (item) => isValidTaskText(item.text));
  const capacity = getRemainingCapacity(store, listId);
  const now = store.getNow();
  const firstPosition = getNextPosition(store.getOpenTasks(listId));
  const firstCompletedAt = getNextCompletedAt(store.getCompletedTasks(listId), now);

  const tasks = validItems.slice(0, capacity).map(({ text, isCompleted }, index) => {
    const fields = {
      id: store.createId(),
      ownerId: store.uid,
      listId,
      text: normalizeText(text),
      position: firstPosition + index,
      completedAt: isCompleted ? firstCompletedAt + index : null,
    };
    return createTask(fields, now);
  });
  const changes = commitTableRows(store, TASKS, tasks);
  return { changes, invalidItems, overflowItems: validItems.slice(capacity) };
}

/** Revives the task if another device deleted it while `text` was being typed. */
export function editTaskText(store, taskId, text) {
  const task = requireRow(store, TASKS, taskId);
  const fields = { text: requireValidText(text, TASK_TEXT_LIMITS) };
  if (fields.text === task.text) return [];
  return commitTableRows(store, TASKS, [editRow(TASKS, task, fields, store.getNow())]);
}

export function completeTask(store, taskId) {
  const task = requireLiveRow(store, TASKS, taskId);
  if (task.status !== 'open') return [];
  const now = store.getNow();
  const completedAt = getNextCompletedAt(store.getCompletedTasks(task.listId), now);
  return commitTableRows(store, TASKS, [markCompleted(task, completedAt, now)]);
}

export function reopenTask(store, taskId) {
  const task = requireLiveRow(store, TASKS, taskId);
  return task.status === 'completed' ? appendOpenTasks(store, task.listId, [task]) : [];
}

/** Reopens the list's completed tasks, in the order that they had while they were open. */
export function reopenCompletedTasks(store, listId) {
  // A task that is added after the last one is completed gets the same position.
  const tasks = sortBy(store.getCompletedTasks(listId), ['position', 'createdAt']);
  return appendOpenTasks(store, listId, tasks);
}

/** Puts the open task after the task `previousTaskId`, or first if that is null. */
export function reorderTask(store, taskId, previousTaskId) {
  const task = requireLiveRow(store, TASKS, taskId);
  if (task.status !== 'open') return [];
  return commitReorder(store, TASKS, {
    sortedRows: store.getOpenTasks(task.listId),
    completedTasks: store.getCompletedTasks(task.listId),
    movedRow: task,
    previousRowId: previousTaskId,
  });
}

/** Appends the task to the open tasks of the list `listId`. This also restores an archived task. */
export function moveTask(store, taskId, listId) {
  const task = requireLiveRow(store, TASKS, taskId);
  requireLiveRow(store, LISTS, listId);
  if (task.listId !== listId && getRemainingCapacity(store, listId) === 0) {
    throw new AppError(ErrorCode.TASK_LIMIT, `List ${listId} has ${MAX_TASKS_PER_LIST} tasks.`);
  }
  return appendOpenTasks(store, listId, [task]);
}

export function archiveTask(store, taskId) {
  const task = requireLiveRow(store, TASKS, taskId);
  return task.status === 'archived' ? [] : archiveTasks(store, task.listId, [task]);
}

export function archiveCompletedTasks(store, listId) {
  return archiveTasks(store, listId, store.getCompletedTasks(listId));
}

export function deleteTask(store, taskId) {
  const task = requireLiveRow(store, TASKS, taskId);
  return commitTableRows(store, TASKS, [deleteRow(task, store.getNow())]);
}
