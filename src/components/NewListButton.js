import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/contexts';
import { useIsSplitView } from '../hooks/useLayout';
import { useSnackbarHeight } from '../hooks/useSnackbar';
import { SHADOWS } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating add button. It rises above the snackbar, which in split view is in the other pane. */
export function NewListButton({ onPress }) {
  const { tw } = useTheme();
  const bottom = useSafeAreaInsets().bottom + 24;
  const snackbarHeight = useSnackbarHeight();
  const offset = useIsSplitView() ? 0 : -snackbarHeight;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: 160 }) }],
  }));
  return (
    <Animated.View style={[tw`absolute right-5`, { bottom }, offsetStyle]}>
      <Touchable
        aria-label="New list"
        style={[tw`h-15 w-15 items-center justify-center rounded-full bg-accent`, SHADOWS.raised]}
        onPress={onPress}
      >
        <Icon name="add" size={32} color="onAccent" />
      </Touchable>
    </Animated.View>
  );
}
