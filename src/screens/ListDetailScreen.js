import { DeleteListDialog } from '../components/DeleteListDialog';
import { ListNameSheet } from '../components/ListNameSheet';
import { OverflowMenu } from '../components/OverflowMenu';
import { Screen } from '../components/Screen';
import { SyncPill } from '../components/SyncPill';
import { TaskList } from '../components/TaskList';
import { formatNumber } from '../helpers/formatting';
import { isLiveRow } from '../helpers/rows';
import { useCommands } from '../hooks/useCommands';
import { useIsSplitView } from '../hooks/useLayout';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useCompletedCount, useList, usePendingCount } from '../hooks/useRows';
import { DeletedListScreen } from './DeletedListScreen';

export function ListDetailScreen({ router, listId, focusRequestId, onBack }) {
  const commands = useCommands();
  const openOverlay = useOpenOverlay();
  const isSplitView = useIsSplitView();
  const list = useList(listId);
  const pendingCount = usePendingCount(listId);
  const completedCount = useCompletedCount(listId);

  if (!isLiveRow(list))
    return <DeletedListScreen router={router} listId={listId} onBack={onBack} />;

  const menuItems = [
    {
      label: 'Archive completed',
      icon: 'archive-outline',
      isDisabled: completedCount === 0,
      onPress: () => commands.archiveCompletedTasks(list),
    },
    {
      label: 'Uncheck all',
      icon: 'refresh-outline',
      isDisabled: completedCount === 0,
      onPress: () => commands.uncheckAllTasks(list),
    },
    {
      label: 'Share list',
      icon: 'share-outline',
      isDisabled: pendingCount + completedCount === 0,
      onPress: () => commands.shareList(list),
    },
    { label: 'Rename', icon: 'pencil', onPress: () => openOverlay(ListNameSheet, { list }) },
    {
      label: 'Delete list',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => openOverlay(DeleteListDialog, { list, onDeleted: router.closeList }),
    },
  ];

  return (
    <Screen
      title={list.name}
      subtitle={`${formatNumber(pendingCount)} pending`}
      onBack={onBack}
      // The split view shows the pill once, in the sidebar.
      status={!isSplitView && <SyncPill onOpenSettings={router.pushSettings} />}
      action={
        <OverflowMenu
          label={`List actions for ${list.name}`}
          icon="ellipsis-horizontal-circle-outline"
          size={26}
          color="accent"
          items={menuItems}
        />
      }
    >
      <TaskList list={list} focusRequestId={focusRequestId} />
    </Screen>
  );
}
