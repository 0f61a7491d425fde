import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme, useWorkspace } from '../hooks/contexts';
import { useTaskOverSidebar } from '../hooks/useTaskDrag';
import { SHADOWS } from '../theme';
import { AppText } from './AppText';
import { CheckCircle } from './CheckCircle';

/** Follows the finger while a task is over the sidebar, where its own row cannot go. */
export function DraggedTaskPreview() {
  const { tw } = useTheme();
  const { pointer } = useWorkspace().taskDrag;
  const task = useTaskOverSidebar();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x - 24 }, { translateY: pointer.get().y - 8 }],
  }));

  if (!task) return null;
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[
        tw`absolute left-0 top-0 min-h-13 w-71 flex-row items-center gap-3 rounded-field bg-surfaceRaised px-3`,
        SHADOWS.floating,
        positionStyle,
      ]}
    >
      <CheckCircle isChecked={false} />
      <AppText numberOfLines={1} style={tw`flex-1`}>
        {task.text}
      </AppText>
    </Animated.View>
  );
}
