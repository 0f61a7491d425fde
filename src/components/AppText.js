import { Text } from 'react-native';
import { useTheme } from '../hooks/contexts';

/** All text. The theme applies the system font size together with the Text size setting. */
export function AppText({ variant = 'body', color = 'text', maxScale, style, ...props }) {
  const { colors, getTextStyle } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[getTextStyle(variant, maxScale), { color: colors[color] }, style]}
      {...props}
    />
  );
}
