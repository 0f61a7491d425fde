import { View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A row of a Card, with `children` at its end. With `onPress` the whole row is a button. */
export function CardRow({
  icon,
  label,
  detail,
  color = 'text',
  iconColor = color === 'text' ? 'accent' : color,
  hasDivider = false,
  style,
  children,
  ...props
}) {
  const { tw, textScale } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[tw`min-h-[54px] flex-row items-center gap-3.5 px-4`, style]} {...props}>
      {hasDivider && <View style={tw`absolute left-13 right-0 top-0 h-px bg-divider`} />}
      <Icon name={icon} color={iconColor} />
      {/* Large text leaves no room beside the label, and `children` wraps below it. */}
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2`}>
        <View style={[tw`shrink grow py-2.5`, { flexBasis: 110 * textScale }]}>
          <AppText color={color}>{label}</AppText>
          {detail && (
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </Container>
  );
}
