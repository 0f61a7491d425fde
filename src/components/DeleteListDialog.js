import { formatCount, quoteListName } from '../helpers/formatting';
import { useCommands } from '../hooks/useCommands';
import { useCompletedCount, usePendingCount } from '../hooks/useRows';
import { ConfirmationDialog } from './ConfirmationDialog';

export function DeleteListDialog({ list, onDeleted, onClose }) {
  const { deleteList } = useCommands();
  const pendingCount = usePendingCount(list.id);
  const completedCount = useCompletedCount(list.id);
  const completedClause =
    completedCount > 0 ? `, along with ${formatCount(completedCount, 'completed task')}` : '';
  return (
    <ConfirmationDialog
      title={`Delete ${quoteListName(list)}?`}
      message={`${formatCount(pendingCount, 'open task')} will be removed${completedClause}. Archived tasks stay in your archive.`}
      confirmLabel="Delete"
      onConfirm={() => {
        onDeleted(list.id);
        deleteList(list);
      }}
      onClose={onClose}
    />
  );
}
