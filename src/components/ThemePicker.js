import { View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { useDeviceField } from '../hooks/useSessionState';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function ThemePicker() {
  const { tw } = useTheme();
  const [theme, setTheme] = useDeviceField('theme');
  return (
    <View
      role="radiogroup"
      aria-label="Theme"
      style={tw`m-3 mb-1 flex-row flex-wrap rounded-field bg-background`}
    >
      {Object.entries(THEME_LABELS).map(([name, label]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === theme}
          style={tw`grow p-[3px]`}
          onPress={() => setTheme(name)}
        >
          <View
            style={tw.style(
              'grow items-center justify-center rounded-xl px-2 py-1',
              name === theme && 'bg-accentSoft',
            )}
          >
            <AppText variant="noteStrong" color={name === theme ? 'accent' : 'textMuted'}>
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
