import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../hooks/contexts';
import { useDeviceField } from '../hooks/useSessionState';
import { CardRow } from './CardRow';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, which gives it a full-size target. */
export function HapticsRow() {
  const { tw } = useTheme();
  const [isEnabled, setIsEnabled] = useDeviceField('isHapticsEnabled');
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isEnabled ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <CardRow
      hasDivider
      role="switch"
      aria-label="Haptics"
      aria-checked={isEnabled}
      icon="phone-portrait-outline"
      label="Haptics"
      onPress={() => setIsEnabled(!isEnabled)}
    >
      <View style={tw`w-[50px] rounded-full p-0.5 bg-${isEnabled ? 'accent' : 'outline'}`}>
        <Animated.View style={[tw`h-6.5 w-6.5 rounded-full bg-switchThumb`, thumbStyle]} />
      </View>
    </CardRow>
  );
}
