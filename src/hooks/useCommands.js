import { useMemo } from 'react';
import { formatChecklistText } from '../helpers/checklistText';
import { AppError } from '../helpers/errors';
import { formatCount, quoteListName, quoteText } from '../helpers/formatting';
import { getErrorMessage } from '../helpers/messages';
import { isLiveRow } from '../helpers/rows';
import { undoChanges } from '../store/actions/commit';
import * as lists from '../store/actions/lists';
import * as tasks from '../store/actions/tasks';
import { useServices, useWorkspace } from './contexts';

/** Runs `action`. Returns the user's message if the store refuses it, and null otherwise. */
function tryAction(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return getErrorMessage(error);
  }
}

function createCommands({ store, snackbar }, sharing) {
  /** The one Undo mechanism. Returns the function that the snackbar's Undo button calls. */
  function offerUndo(changes, message) {
    function undo() {
      snackbar.hideNotice();
      undoChanges(store, changes);
    }
    if (changes.length > 0) snackbar.showNotice(message, undo);
    return undo;
  }

  /** Runs `action` and shows a refusal in the snackbar. */
  function runAction(action) {
    const errorMessage = tryAction(action);
    if (errorMessage) snackbar.showNotice(errorMessage);
  }

  const runWithUndo = (action, message) => runAction(() => offerUndo(action(), message));
  const formatCompletedCount = (list) => formatCount(store.getCompletedTaskCount(list.id), 'task');

  function moveTask(task, list) {
    const verb = isLiveRow(store.getList(task.listId)) ? 'Moved' : 'Restored';
    const message = `${verb} ${quoteText(task.text)} to ${quoteListName(list)}`;
    offerUndo(tasks.moveTask(store, task.id, list.id), message);
  }

  function shareList(list) {
    sharing
      .shareText(formatChecklistText(list.name, store.getTasks(list.id)))
      .catch(() => snackbar.showNotice('The list couldn’t be shared. Please try again.'));
  }

  return {
    offerUndo,
    shareList,

    // A sheet shows a refusal beside the typed text, so these return the message.
    tryCreateList: (name, onCreated) => tryAction(() => onCreated(lists.createList(store, name))),
    tryRenameList: (list, name) => tryAction(() => lists.renameList(store, list.id, name)),
    tryEditTask: (task, text) => tryAction(() => tasks.editTaskText(store, task.id, text)),
    tryMoveTask: (task, list) => tryAction(() => moveTask(task, list)),

    moveTask: (task, listId) => runAction(() => moveTask(task, store.getList(listId))),
    reorderList: (list, previousId) =>
      runAction(() => lists.reorderList(store, list.id, previousId)),
    reorderTask: (task, previousId) =>
      runAction(() => tasks.reorderTask(store, task.id, previousId)),
    deleteList: (list) =>
      runWithUndo(() => lists.deleteList(store, list.id), `Deleted ${quoteListName(list)}`),
    deleteTask: (task) =>
      runWithUndo(() => tasks.deleteTask(store, task.id), `Deleted ${quoteText(task.text)}`),
    archiveTask: (task) =>
      runWithUndo(() => tasks.archiveTask(store, task.id), `Archived ${quoteText(task.text)}`),
    archiveCompletedTasks: (list) =>
      runWithUndo(
        () => tasks.archiveCompletedTasks(store, list.id),
        `Archived ${formatCompletedCount(list)} from ${quoteListName(list)}`,
      ),
    uncheckAllTasks: (list) =>
      runWithUndo(
        () => tasks.reopenCompletedTasks(store, list.id),
        `Unchecked ${formatCompletedCount(list)} in ${quoteListName(list)}`,
      ),
    hasOriginList: (task) => isLiveRow(store.getList(task.originListId)),
  };
}

/** Returns the store's actions with their feedback: a snackbar with Undo, or a refusal. */
export function useCommands() {
  const workspace = useWorkspace();
  const { sharing } = useServices();
  return useMemo(() => createCommands(workspace, sharing), [workspace, sharing]);
}
