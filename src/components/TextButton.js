import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  variant = 'noteStrong',
  color = 'accent',
  maxScale,
  ...props
}) {
  const { tw } = useTheme();
  return (
    <Touchable style={tw`items-center justify-center px-4`} {...props}>
      <AppText variant={variant} color={color} maxScale={maxScale} style={tw`text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
