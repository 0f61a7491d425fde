import { Pressable } from 'react-native';
import { useTheme } from '../hooks/contexts';

const LONG_PRESS_DELAY_MS = 300;

/** Anything that can be tapped: at least 48 points each way, and dimmed while pressed. */
export function Touchable({ style, disabled = false, ...props }) {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({ pressed }) => [
        tw`min-h-12 min-w-12`,
        style,
        pressed && tw`opacity-60`,
        disabled && tw`opacity-40`,
      ]}
      {...props}
    />
  );
}
