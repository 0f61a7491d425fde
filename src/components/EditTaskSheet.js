import { TASK_TEXT_LIMITS } from '../helpers/validation';
import { useCommands } from '../hooks/useCommands';
import { TextSheet } from './TextSheet';

export function EditTaskSheet({ task, onClose }) {
  const { tryEditTask } = useCommands();
  return (
    <TextSheet
      multiline
      title="Edit task"
      label="Task text"
      initialText={task.text}
      limits={TASK_TEXT_LIMITS}
      onSave={(text) => tryEditTask(task, text)}
      onClose={onClose}
    />
  );
}
