import { ActivityIndicator } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classNames: 'bg-accent', color: 'onAccent' },
  secondary: { classNames: 'bg-background', color: 'text' },
  danger: { classNames: 'bg-danger', color: 'onDanger' },
  apple: { classNames: 'bg-apple', color: 'onApple' },
  google: { classNames: 'bg-google border border-googleOutline', color: 'onGoogle' },
};

/** A filled button. While `isBusy`, a spinner replaces the `icon` element. */
export function Button({ label, variant = 'primary', icon, isBusy = false, style, ...props }) {
  const { tw, colors } = useTheme();
  const { classNames, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        tw`min-h-[54px] flex-row items-center justify-center gap-2.5 rounded-field px-4 py-2`,
        tw.style(classNames),
        style,
      ]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon}
      <AppText variant="bodyStrong" color={color} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
