import { ScrollView } from 'react-native-gesture-handler';
import { splitListName, toggleLeadingEmoji } from '../helpers/listName';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SUGGESTED_EMOJIS = ['☀️', '🛒', '💼', '🏠', '💡', '🧳', '📞'];

/** Sets or removes the leading emoji of a list's `name`. */
export function EmojiSuggestions({ name, onChangeName }) {
  const { tw } = useTheme();
  const selectedEmoji = splitListName(name).emoji;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={tw`grow gap-[3px] px-4 pt-3`}
    >
      {SUGGESTED_EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          role="radio"
          aria-label={`Start the name with ${emoji}`}
          aria-checked={emoji === selectedEmoji}
          style={tw.style(
            'grow items-center justify-center rounded-field',
            emoji === selectedEmoji ? 'bg-accentSoft' : 'bg-background',
          )}
          onPress={() => onChangeName(toggleLeadingEmoji(name, emoji))}
        >
          <AppText variant="heading" maxScale={1.2}>
            {emoji}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}
