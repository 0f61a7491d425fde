import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../hooks/contexts';
import { useBackHandler } from '../hooks/useBackHandler';
import { SHADOWS } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorMessage } from './ErrorMessage';

const ENTERING_ANIMATION = FadeIn.duration(120);

/** Asks before something destructive. It cannot be dismissed while `isBusy`. */
export function Dialog({
  title,
  message,
  errorMessage,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy = false,
  onConfirm,
  onClose,
}) {
  const { tw } = useTheme();
  const dismiss = () => !isBusy && onClose();
  useBackHandler(dismiss);
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const buttonStyle = tw`min-h-12 min-w-[45%] max-w-full grow`;
  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={dismiss}
      entering={ENTERING_ANIMATION}
      style={tw`absolute inset-0 items-center justify-center bg-scrim px-6 py-12`}
    >
      <Pressable aria-hidden tabIndex={-1} style={tw`absolute inset-0`} onPress={dismiss} />
      <View
        role="alertdialog"
        aria-label={title}
        style={[tw`max-h-full w-full max-w-100 rounded-sheet bg-surfaceRaised`, SHADOWS.floating]}
      >
        <ScrollView alwaysBounceVertical={false} style={tw`grow-0`} contentContainerStyle={tw`p-5`}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="note" color="textMuted" style={tw`mt-1.5`}>
            {message}
          </AppText>
          <ErrorMessage message={errorMessage} style={tw`px-0`} />
          <View style={tw`mt-5 flex-row flex-wrap gap-2.5`}>
            <Button
              label={cancelLabel}
              variant="secondary"
              disabled={isBusy}
              style={buttonStyle}
              onPress={onClose}
            />
            <Button
              label={confirmLabel}
              variant="danger"
              isBusy={isBusy}
              style={buttonStyle}
              onPress={onConfirm}
            />
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}
