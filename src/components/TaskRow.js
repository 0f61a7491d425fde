import { memo } from 'react';
import { View } from 'react-native';
import { getReorderActionProps } from '../helpers/reorderActions';
import { useTheme } from '../hooks/contexts';
import { useCommands } from '../hooks/useCommands';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useIsOverSidebar } from '../hooks/useTaskDrag';
import { SHADOWS } from '../theme';
import { AppText } from './AppText';
import { CheckCircle } from './CheckCircle';
import { EditTaskSheet } from './EditTaskSheet';
import { MoveTaskSheet } from './MoveTaskSheet';
import { OverflowMenu } from './OverflowMenu';
import { Touchable } from './Touchable';

export const TaskRow = memo(function TaskRow({ task, isDragged, onStartDrag, onToggle, onShift }) {
  const { tw, getTextStyle } = useTheme();
  const { archiveTask, deleteTask } = useCommands();
  const openOverlay = useOpenOverlay();
  const isOverSidebar = useIsOverSidebar(task.id);
  const isCompleted = task.status === 'completed';
  const editTask = () => openOverlay(EditTaskSheet, { task });
  const menuItems = [
    { label: 'Edit', icon: 'pencil', onPress: editTask },
    {
      label: 'Move to…',
      icon: 'arrow-forward',
      onPress: () => openOverlay(MoveTaskSheet, { task, currentListId: task.listId }),
    },
    { label: 'Archive', icon: 'archive-outline', onPress: () => archiveTask(task) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteTask(task),
    },
  ];
  const reorderProps = !isCompleted && {
    onLongPress: onStartDrag,
    ...getReorderActionProps((offset) => onShift(task, offset)),
  };
  // Both controls stay level with the first line of a task that wraps.
  const controlStyle = [tw`justify-center`, { height: getTextStyle('body').lineHeight + 29 }];

  return (
    <View
      testID="task-row"
      collapsable={false}
      style={[
        tw`mx-2 flex-row rounded-field bg-surface`,
        isDragged && (isOverSidebar ? tw`opacity-30` : [tw`bg-surfaceRaised`, SHADOWS.raised]),
      ]}
    >
      <Touchable
        role="checkbox"
        aria-label={task.text}
        aria-checked={isCompleted}
        style={[tw`items-center`, controlStyle]}
        onPress={() => onToggle(task.id)}
        {...reorderProps}
      >
        <CheckCircle isChecked={isCompleted} />
      </Touchable>
      <Touchable
        aria-label={`Edit ${task.text}`}
        style={tw`flex-1 py-[14.5px]`}
        onPress={editTask}
        {...reorderProps}
      >
        <AppText color={isCompleted ? 'textMuted' : 'text'} style={isCompleted && tw`line-through`}>
          {task.text}
        </AppText>
      </Touchable>
      <View style={[tw`-mr-1`, controlStyle]}>
        <OverflowMenu label={`More actions for ${task.text}`} items={menuItems} />
      </View>
    </View>
  );
});
