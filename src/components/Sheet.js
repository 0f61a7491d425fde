import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/contexts';
import { useBackHandler } from '../hooks/useBackHandler';
import { SHEET_ANIMATION_MS } from '../hooks/useSheet';
import { LAYOUT } from '../theme';

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const MAX_HEIGHT_RATIO = 0.85;

// The library's own background and handle are screen-reader stops that do nothing.
function SheetBackground({ style }) {
  const { tw } = useTheme();
  return <View pointerEvents="none" style={[style, tw`rounded-t-sheet bg-surface`]} />;
}

function SheetHandle() {
  const { tw } = useTheme();
  return <View style={tw`my-2.5 h-[5px] w-10 self-center rounded-full bg-divider`} />;
}

/**
 * A bottom sheet as tall as its content. `controller` comes from `useSheet`. With `onDismiss`, Back
 * and the backdrop call it instead of closing the sheet, and it cannot be swiped away.
 */
export function Sheet({ controller, label, onDismiss, children }) {
  const { tw } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  const { isClosing, close } = controller;
  const dismiss = onDismiss ?? close;

  useBackHandler(dismiss);
  useEffect(() => {
    if (isClosing) sheetRef.current.forceClose();
  }, [isClosing]);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label={label}
      style={[tw`absolute inset-0`, { pointerEvents: isClosing ? 'none' : 'auto' }]}
      onAccessibilityEscape={dismiss}
    >
      <Animated.View style={[tw`absolute inset-0 bg-scrim`, backdropStyle]}>
        <Pressable role="button" aria-label="Close" style={tw`flex-1`} onPress={dismiss} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // An accessible sheet hides its content from VoiceOver.
        accessible={false}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!onDismiss}
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
        topInset={insets.top}
        style={{ marginHorizontal: Math.max(0, (width - LAYOUT.sheetWidth) / 2) }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={close}
      >
        {children}
      </BottomSheet>
    </View>
  );
}
