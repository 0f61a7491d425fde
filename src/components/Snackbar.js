import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND_MS } from '../helpers/durations';
import { useTheme, useWorkspace } from '../hooks/contexts';
import { useIsScreenReaderEnabled } from '../hooks/useIsScreenReaderEnabled';
import { useKeyboardHeight } from '../hooks/useLayout';
import { useNotice } from '../hooks/useSnackbar';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const DURATION_MS = 6 * SECOND_MS;
const SCREEN_READER_DURATION_MS = 30 * SECOND_MS;
const ENTERING_ANIMATION = FadeInDown.duration(160);

export function Snackbar() {
  const { tw } = useTheme();
  const { snackbar } = useWorkspace();
  const notice = useNotice();
  const bottom = Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom) + 12;
  const durationMs = useIsScreenReaderEnabled() ? SCREEN_READER_DURATION_MS : DURATION_MS;

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(snackbar.hideNotice, durationMs);
    return () => clearTimeout(timer);
  }, [notice, snackbar, durationMs]);

  if (!notice) return null;
  return (
    <View pointerEvents="box-none" style={[tw`absolute inset-x-4 items-center`, { bottom }]}>
      <Animated.View
        role="status"
        entering={ENTERING_ANIMATION}
        style={tw`min-h-13 w-full max-w-140 flex-row items-center rounded-field bg-text px-0.5`}
        onLayout={(event) => snackbar.setHeight(event.nativeEvent.layout.height)}
      >
        <AppText variant="note" color="background" numberOfLines={3} style={tw`flex-1 px-4 py-2.5`}>
          {notice.message}
        </AppText>
        {notice.onUndo && <TextButton label="Undo" color="accentSoft" onPress={notice.onUndo} />}
      </Animated.View>
    </View>
  );
}
