import { useCallback } from 'react';
import { View } from 'react-native';
import { ArchiveLink } from '../components/ArchiveLink';
import { Button } from '../components/Button';
import { DraggableList } from '../components/DraggableList';
import { DraggableRow } from '../components/DraggableRow';
import { EmptyState } from '../components/EmptyState';
import { FirstPullState } from '../components/FirstPullState';
import { IconButton } from '../components/IconButton';
import { ListNameSheet } from '../components/ListNameSheet';
import { ListRow } from '../components/ListRow';
import { NewListButton } from '../components/NewListButton';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { SyncPill } from '../components/SyncPill';
import { TotalPendingCount } from '../components/TotalPendingCount';
import { getRowsBeforeShift } from '../helpers/reorderActions';
import { useTheme, useWorkspace } from '../hooks/contexts';
import { useCommands } from '../hooks/useCommands';
import { useIsSplitView } from '../hooks/useLayout';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useLists } from '../hooks/useRows';
import { useStableCallback } from '../hooks/useStableCallback';
import { useIsFirstPullPending } from '../hooks/useSyncStatus';

/** The home screen, and the sidebar of the split view, where it marks the selection. */
export function ListsScreen({ router, selectedListId, isArchiveSelected = false }) {
  const { tw } = useTheme();
  const { taskDrag } = useWorkspace();
  const commands = useCommands();
  const openOverlay = useOpenOverlay();
  const lists = useLists();
  const isSplitView = useIsSplitView();
  const isFirstPullPending = useIsFirstPullPending();

  const createList = () =>
    openOverlay(ListNameSheet, { onCreated: (list) => router.openListForEntry(list.id) });
  const reorderList = (list, previousLists) =>
    commands.reorderList(list, previousLists.at(-1)?.id ?? null);
  const shiftList = useStableCallback((list, offset) =>
    reorderList(list, getRowsBeforeShift(lists, list, offset)),
  );

  const renderRow = useCallback(
    ({ item, index }) => (
      <DraggableRow
        Row={ListRow}
        list={item}
        isFirst={index === 0}
        isLast={index === lists.length - 1}
        isSelected={item.id === selectedListId}
        onOpen={router.openList}
        onDeleted={router.closeList}
        onShift={shiftList}
      />
    ),
    [lists.length, selectedListId, router, shiftList],
  );

  const archiveLink = <ArchiveLink isSelected={isArchiveSelected} onPress={router.openArchive} />;
  const createButton = <Button label="Create list" onPress={createList} />;

  return (
    <Screen
      title="Lists"
      background="background"
      status={<SyncPill onOpenSettings={router.openSettings} />}
      action={<IconButton icon="settings-outline" label="Settings" onPress={router.openSettings} />}
    >
      {lists.length === 0 ? (
        <ScrollContent style={tw`justify-between pt-10`}>
          {isFirstPullPending ? (
            <FirstPullState>{createButton}</FirstPullState>
          ) : (
            <EmptyState
              icon="list"
              title="No lists yet"
              message="Start with one: today, groceries, work."
            >
              {createButton}
            </EmptyState>
          )}
          {archiveLink}
        </ScrollContent>
      ) : (
        <View
          ref={isSplitView ? taskDrag.setSidebarView : undefined}
          collapsable={false}
          style={tw`flex-1`}
        >
          <DraggableList
            rows={lists}
            renderItem={renderRow}
            onDrop={reorderList}
            ListFooterComponent={
              <View style={tw`px-4`}>
                <TotalPendingCount />
                {archiveLink}
              </View>
            }
          />
          <NewListButton onPress={createList} />
        </View>
      )}
    </Screen>
  );
}
