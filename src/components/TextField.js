import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { Icon } from './Icon';

/** A text input in its frame. `Input` replaces TextInput inside a sheet. */
export function TextField({
  label,
  icon,
  iconColor,
  trailingControl,
  isInvalid = false,
  variant = 'body',
  Input = TextInput,
  style,
  ...props
}) {
  const { tw, colors, colorScheme, getTextStyle } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { lineHeight, ...fontStyle } = getTextStyle(variant);
  return (
    <View
      style={tw.style(
        'flex-row items-center rounded-field border-[1.5px] border-background bg-background',
        isFocused && 'border-accent',
        isInvalid && 'border-danger',
      )}
    >
      {icon && <Icon name={icon} size={21} color={iconColor} style={tw`ml-3.5`} />}
      <Input
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        selectionColor={Platform.OS === 'ios' ? colors.accent : colors.accentSoft}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          tw`min-h-12 min-w-0 flex-1 px-3.5 py-3 text-text`,
          fontStyle,
          // On iOS a line height shifts the text of a single-line input.
          props.multiline && { lineHeight },
          style,
        ]}
        {...props}
      />
      {trailingControl}
    </View>
  );
}
