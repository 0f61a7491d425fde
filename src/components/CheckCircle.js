import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../hooks/contexts';
import { Icon } from './Icon';

const DIAMETER = 23;
const FILL_TIMING = { duration: 140 };

export function CheckCircle({ isChecked }) {
  const { tw, iconScale } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, FILL_TIMING),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.5, FILL_TIMING) }],
  }));
  return (
    <View style={{ width: DIAMETER * iconScale, aspectRatio: 1 }}>
      <View style={tw`flex-1 rounded-full border-[1.5px] border-outline`} />
      <Animated.View
        style={[tw`absolute inset-0 items-center justify-center rounded-full bg-accent`, fillStyle]}
      >
        {isChecked && <Icon name="checkmark" size={16} color="onAccent" />}
      </Animated.View>
    </View>
  );
}
