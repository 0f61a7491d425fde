import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { parseChecklistText } from '../helpers/checklistText';
import { formatCount } from '../helpers/formatting';
import {
  formatRemainingItems,
  getRejectionMessage,
  getSubmittedText,
  isLateChange,
} from '../helpers/quickEntryText';
import { MAX_PASTE_BYTES, getByteLength, isBlankText } from '../helpers/validation';
import { addTasks } from '../store/actions/tasks';
import { useServices, useWorkspace } from './contexts';
import { useCommands } from './useCommands';

export function useDraft(listId) {
  return useStore(useWorkspace().store.drafts, (drafts) => drafts[listId] ?? '');
}

/** Drives a list's quick-entry field. `onTaskAdded` receives the last task of each submission. */
export function useQuickEntry(listId, onTaskAdded) {
  const { store } = useWorkspace();
  const { clock } = useServices();
  const { offerUndo } = useCommands();
  const text = useDraft(listId);
  const [errorMessage, setErrorMessage] = useState(null);
  // What the native field held at the last submission, while late events may still repeat it.
  const submission = useRef(null);

  function updateField(nextText, nextErrorMessage) {
    store.setDraft(listId, nextText);
    setErrorMessage(nextErrorMessage);
  }

  function submitItems(submittedText, nativeText) {
    if (isBlankText(submittedText))
      return updateField('', submittedText ? 'Type a task first.' : null);
    const items = parseChecklistText(submittedText);
    if (items.length === 0) return updateField(submittedText, 'There are no tasks in this text.');

    const { changes, ...rejection } = addTasks(store, listId, items);
    const rejectedItems = new Set([...rejection.invalidItems, ...rejection.overflowItems]);
    const remainingItems = items.filter((item) => rejectedItems.has(item));
    updateField(formatRemainingItems(remainingItems), getRejectionMessage(rejection));
    if (changes.length === 0) return;

    submission.current = { text: nativeText, time: clock.now() };
    onTaskAdded(changes.at(-1).changedRow);
    if (items.length > 1) offerUndo(changes, `Added ${formatCount(changes.length, 'task')}`);
  }

  function changeText(nativeText) {
    if (getByteLength(nativeText) > MAX_PASTE_BYTES) {
      return setErrorMessage('That’s too much to paste at once. The limit is 1 MB.');
    }
    if (!isLateChange(nativeText, submission.current, clock.now())) submission.current = null;
    const nextText = nativeText.slice(submission.current?.text.length);
    const submittedText = getSubmittedText(store.getDraft(listId), nextText);
    if (submittedText === null) updateField(nextText, null);
    else submitItems(submittedText, nativeText);
  }

  function submitText() {
    const draft = store.getDraft(listId);
    submitItems(draft, (submission.current?.text ?? '') + draft);
  }

  return { text, errorMessage, changeText, submitText };
}
