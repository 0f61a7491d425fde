import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/contexts';

/** The scrolling body of a screen that is not a list. */
export function ScrollContent({ style, children }) {
  const { tw } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + 20;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow px-4`, { paddingBottom }, style]}
    >
      {children}
    </ScrollView>
  );
}
