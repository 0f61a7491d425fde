import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/contexts';
import { useIsHeightCompact, useKeyboardHeight } from '../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * A screen's frame: a top bar with Back, a `status` and an `action`, a large title, and content that
 * ends above the keyboard. When height is scarce, the title moves into the top bar.
 */
export function Screen({
  title,
  subtitle,
  onBack,
  status,
  action,
  background = 'surface',
  maxWidth = 'content',
  children,
}) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isCompact = useIsHeightCompact();
  const padding = {
    paddingTop: Math.max(insets.top, 8),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: keyboardHeight,
  };
  return (
    <View style={[tw`flex-1 bg-${background}`, padding]}>
      <View style={tw`w-full max-w-${maxWidth} flex-1 self-center`}>
        <View style={tw`min-h-12 flex-row items-center px-1.5`}>
          {onBack && <IconButton icon="chevron-back" label="Back" size={27} onPress={onBack} />}
          <View style={tw.style('flex-1 flex-row items-center gap-2', !onBack && 'pl-2.5')}>
            {isCompact && (
              <AppText role="heading" variant="heading" numberOfLines={1} style={tw`shrink`}>
                {title}
              </AppText>
            )}
            {isCompact && subtitle && (
              <AppText variant="caption" color="textMuted" maxScale={1.2} style={tw`shrink-0`}>
                {subtitle}
              </AppText>
            )}
            {status}
          </View>
          {action}
        </View>
        {!isCompact && (
          <View style={tw`items-start px-5 pb-3`}>
            <AppText role="heading" variant="title" numberOfLines={2} style={tw`max-w-full`}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="note" color="textMuted">
                {subtitle}
              </AppText>
            )}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}
