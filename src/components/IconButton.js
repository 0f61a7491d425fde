import { useTheme } from '../hooks/contexts';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, size = 25, color, ...props }) {
  const { tw } = useTheme();
  return (
    <Touchable aria-label={label} style={tw`items-center justify-center`} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
