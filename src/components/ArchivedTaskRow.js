import { memo } from 'react';
import { View } from 'react-native';
import { formatOrigin, formatRelativeDate, quoteText } from '../helpers/formatting';
import { getListTitle } from '../helpers/listName';
import { useServices, useTheme } from '../hooks/contexts';
import { useCommands } from '../hooks/useCommands';
import { useOpenOverlay } from '../hooks/useOverlays';
import { AppText } from './AppText';
import { ConfirmationDialog } from './ConfirmationDialog';
import { HighlightedText } from './HighlightedText';
import { MoveTaskSheet } from './MoveTaskSheet';
import { OverflowMenu } from './OverflowMenu';

export const ArchivedTaskRow = memo(function ArchivedTaskRow({ task, query }) {
  const { tw } = useTheme();
  const { clock } = useServices();
  const commands = useCommands();
  const openOverlay = useOpenOverlay();

  function restoreTask() {
    if (commands.hasOriginList(task)) commands.moveTask(task, task.originListId);
    else openOverlay(MoveTaskSheet, { task });
  }

  function confirmDeletion() {
    openOverlay(ConfirmationDialog, {
      title: `Delete ${quoteText(task.text)} permanently?`,
      message: 'It will be removed from your archive on all your devices.',
      confirmLabel: 'Delete',
      onConfirm: () => commands.deleteTask(task),
    });
  }

  const menuItems = [
    { label: 'Restore', icon: 'arrow-undo-outline', onPress: restoreTask },
    {
      label: 'Delete permanently',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  const origin = formatOrigin(task.originListName && getListTitle(task.originListName));
  return (
    <View testID="archived-task-row" style={tw`min-h-16 flex-row items-center pl-5 pr-1`}>
      <View accessible style={tw`flex-1 py-2.5`}>
        <HighlightedText text={task.text} query={query} />
        <AppText variant="caption" color="textMuted">
          {`${origin} · ${formatRelativeDate(task.archivedAt, clock.now())}`}
        </AppText>
      </View>
      <OverflowMenu label={`More actions for ${task.text}`} items={menuItems} />
    </View>
  );
});
