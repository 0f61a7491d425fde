import { View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';

export function Card({ title, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`mb-4`}>
      {title && (
        <AppText
          role="heading"
          variant="captionStrong"
          color="textMuted"
          style={tw`px-4 pb-1.5 pt-1`}
        >
          {title}
        </AppText>
      )}
      <View style={tw`overflow-hidden rounded-card bg-surface`}>{children}</View>
    </View>
  );
}
