import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { View, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeContext } from '../hooks/contexts';
import { useDeviceField } from '../hooks/useSessionState';
import { createTheme } from '../theme';

export function ThemeProvider({ children }) {
  const [themeSetting] = useDeviceField('theme');
  const [textSize] = useDeviceField('textSize');
  const { fontScale } = useWindowDimensions();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;
  const theme = useMemo(
    () => createTheme({ colorScheme, fontScale, textSize }),
    [colorScheme, fontScale, textSize],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View style={theme.tw`flex-1 bg-background`}>{children}</View>
    </ThemeContext>
  );
}
