import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../hooks/contexts';

export const ICON_FONT_ASSETS = Ionicons.font;

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 22, color = 'accent', style }) {
  const { colors, iconScale } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size * iconScale} color={colors[color]} style={style} />
  );
}
