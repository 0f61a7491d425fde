import { Switch, View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { useDeviceField } from '../hooks/useSessionState';
import { CardRow } from './CardRow';

/** The whole row is the switch, which gives it a full-size target. */
export function HapticsRow() {
  const { colors } = useTheme();
  const [isEnabled, setIsEnabled] = useDeviceField('isHapticsEnabled');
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
      <View aria-hidden pointerEvents="none">
        <Switch
          value={isEnabled}
          thumbColor={colors.switchThumb}
          trackColor={{ true: colors.accent, false: colors.outline }}
        />
      </View>
    </CardRow>
  );
}
