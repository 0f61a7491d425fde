import { useCommands } from '../hooks/useCommands';
import { ListPickerSheet } from './ListPickerSheet';

/** Moves `task` out of the list `currentListId`, or without one restores it from the archive. */
export function MoveTaskSheet({ task, currentListId, onClose }) {
  const { tryMoveTask } = useCommands();
  return (
    <ListPickerSheet
      title="Move to…"
      text={task.text}
      currentListId={currentListId}
      onPick={(list) => tryMoveTask(task, list)}
      onClose={onClose}
    />
  );
}
