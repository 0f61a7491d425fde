import { View } from 'react-native';
import { formatNumber } from '../helpers/formatting';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

export function CompletedHeader({ completedCount, onArchive }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center pl-5 pr-1`}>
      <AppText role="heading" variant="captionStrong" color="textMuted" style={tw`flex-1`}>
        {`Completed · ${formatNumber(completedCount)}`}
      </AppText>
      <TextButton
        label="Archive"
        aria-label="Archive completed"
        variant="captionStrong"
        onPress={onArchive}
      />
    </View>
  );
}
