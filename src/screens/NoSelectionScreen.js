import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { useTheme } from '../hooks/contexts';
import { useLists } from '../hooks/useRows';

/** The split view's right pane while nothing is selected. */
export function NoSelectionScreen() {
  const { tw } = useTheme();
  const hasLists = useLists().length > 0;
  return (
    <View style={tw`flex-1 justify-center bg-surface pb-20`}>
      <EmptyState
        icon="checkmark-done-outline"
        title="What’s next?"
        message={hasLists ? 'Choose a list to see its tasks.' : 'Your tasks will appear here.'}
      />
    </View>
  );
}
