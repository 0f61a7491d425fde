import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An inline error. It renders nothing while `message` is null. */
export function ErrorMessage({ message, style }) {
  const { tw, getTextStyle } = useTheme();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" style={[tw`flex-row gap-2 px-1 pt-2.5`, style]}>
      <View style={[tw`justify-center`, { height: getTextStyle('note').lineHeight }]}>
        <Icon name="alert-circle" size={18} color="danger" />
      </View>
      <AppText variant="note" color="danger" style={tw`flex-1`}>
        {message}
      </AppText>
    </View>
  );
}
