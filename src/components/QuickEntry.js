import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { TASK_TEXT_LIMITS } from '../helpers/validation';
import { useTheme } from '../hooks/contexts';
import { useAvailableHeight } from '../hooks/useLayout';
import { useQuickEntry } from '../hooks/useQuickEntry';
import { ErrorMessage } from './ErrorMessage';
import { LengthCounter } from './LengthCounter';
import { TextField } from './TextField';

/**
 * The field that adds tasks. It is the only component that a keystroke renders, and it takes focus
 * whenever `focusRequestId` changes.
 */
export function QuickEntry({ listId, focusRequestId, onTaskAdded }) {
  const { tw } = useTheme();
  const maxHeight = Math.max(48, useAvailableHeight() * 0.22);
  const { text, errorMessage, changeText, submitText } = useQuickEntry(listId, onTaskAdded);
  const inputRef = useRef(null);
  const [initialFocusRequestId] = useState(focusRequestId);

  // On Android, only `autoFocus` waits for a new view to be attached.
  useEffect(() => {
    if (focusRequestId && focusRequestId !== initialFocusRequestId) inputRef.current.focus();
  }, [focusRequestId, initialFocusRequestId]);

  return (
    <View style={tw`px-4 pb-2`}>
      <TextField
        ref={inputRef}
        autoFocus={Boolean(initialFocusRequestId)}
        // A single-line input would drop the line breaks of a pasted list.
        multiline
        label="Add a task"
        placeholder="Add a task"
        icon="add"
        value={text}
        isInvalid={errorMessage !== null}
        returnKeyType="next"
        submitBehavior="submit"
        style={{ maxHeight }}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <ErrorMessage message={errorMessage} />
      {!errorMessage && !text.includes('\n') && (
        <LengthCounter text={text} limits={TASK_TEXT_LIMITS} />
      )}
    </View>
  );
}
