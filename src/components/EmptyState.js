import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says why there is nothing to show, with `children` as the way forward. */
export function EmptyState({ icon, isLoading = false, title, message, children }) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`w-full max-w-form items-center self-center px-4 pb-6 pt-13`}>
      <View style={tw`mb-5 h-21 w-21 items-center justify-center rounded-full bg-accentSoft`}>
        {isLoading ? (
          <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
        ) : (
          <Icon name={icon} size={40} />
        )}
      </View>
      {title && (
        <AppText role="heading" variant="heading" style={tw`mb-1.5 text-center`}>
          {title}
        </AppText>
      )}
      <AppText variant="note" color="textMuted" style={tw`text-center`}>
        {message}
      </AppText>
      {children && <View style={tw`mt-6 min-w-50 max-w-full gap-2`}>{children}</View>}
    </View>
  );
}
