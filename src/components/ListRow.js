import { memo } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../helpers/formatting';
import { getListTitle } from '../helpers/listName';
import { getReorderActionProps } from '../helpers/reorderActions';
import { useTheme, useWorkspace } from '../hooks/contexts';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useListSummary, usePendingCount } from '../hooks/useRows';
import { useIsDropTarget } from '../hooks/useTaskDrag';
import { SHADOWS } from '../theme';
import { AppText } from './AppText';
import { DeleteListDialog } from './DeleteListDialog';
import { ListNameSheet } from './ListNameSheet';
import { ListTile } from './ListTile';
import { OverflowMenu } from './OverflowMenu';
import { SwipeActions } from './SwipeActions';
import { Touchable } from './Touchable';

export const ListRow = memo(function ListRow({
  list,
  isFirst,
  isLast,
  isSelected,
  isDragged,
  onStartDrag,
  onOpen,
  onDeleted,
  onShift,
}) {
  const { tw } = useTheme();
  const { taskDrag } = useWorkspace();
  const openOverlay = useOpenOverlay();
  const isDropTarget = useIsDropTarget(list.id);
  const pendingCount = formatNumber(usePendingCount(list.id));
  const summary = useListSummary(list.id);
  const title = getListTitle(list.name);
  const actions = [
    { label: 'Rename', icon: 'pencil', onPress: () => openOverlay(ListNameSheet, { list }) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => openOverlay(DeleteListDialog, { list, onDeleted }),
    },
  ];
  const background = isDragged ? 'surfaceRaised' : 'surface';

  return (
    <View
      ref={(view) => taskDrag.setRowView(list.id, view)}
      testID="list-row"
      style={[
        tw.style('mx-4 overflow-hidden', isFirst && 'rounded-t-card', isLast && 'rounded-b-card'),
        isDragged && [tw`rounded-card`, SHADOWS.raised],
      ]}
    >
      <SwipeActions items={actions}>
        <View style={tw`flex-row items-center bg-${isSelected ? 'accentSoft' : background}`}>
          <Touchable
            aria-label={`${title}, ${pendingCount} pending, ${summary}`}
            aria-selected={isSelected}
            style={tw`min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-3.5`}
            onPress={() => onOpen(list.id)}
            onLongPress={onStartDrag}
            {...getReorderActionProps((offset) => onShift(list, offset))}
          >
            <ListTile name={list.name} />
            <View style={tw`flex-1 items-start`}>
              <AppText variant="bodyStrong" numberOfLines={2} style={tw`max-w-full`}>
                {title}
              </AppText>
              <AppText variant="caption" color="textMuted" numberOfLines={1} style={tw`max-w-full`}>
                {summary}
              </AppText>
            </View>
            <AppText color="textMuted">{pendingCount}</AppText>
          </Touchable>
          <OverflowMenu label={`More actions for ${title}`} items={actions} />
        </View>
      </SwipeActions>
      {!isFirst && !isDragged && (
        <View style={tw`absolute left-16.5 right-0 top-0 h-px bg-divider`} />
      )}
      {isDropTarget && (
        <View
          testID="drop-target"
          style={tw`absolute inset-0 rounded-card border-2 border-accent`}
        />
      )}
    </View>
  );
});
