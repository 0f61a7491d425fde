import { useState } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import googleLogo from '../../assets/google-logo.png';
import appLogo from '../../assets/logo.png';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ErrorMessage } from '../components/ErrorMessage';
import { Icon } from '../components/Icon';
import { ScrollContent } from '../components/ScrollContent';
import { TextButton } from '../components/TextButton';
import { getErrorMessage } from '../helpers/messages';
import { ErrorCode } from '../helpers/errors';
import { useSession, useTheme } from '../hooks/contexts';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRequest } from '../hooks/useRequest';
import { useDeviceField } from '../hooks/useSessionState';

/** The first screen, and the one that an expired session returns to with its data kept. */
export function WelcomeScreen({ onContinueWithEmail }) {
  const { tw, textScale } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const session = useSession();
  const [account] = useDeviceField('account');
  const isOnline = useIsOnline();
  const { isPending, error, sendRequest, retryRequest } = useRequest();
  const [lastProvider, setLastProvider] = useState(null);

  function getProviderProps(provider) {
    const onPress = () =>
      sendRequest(() => {
        setLastProvider(provider);
        return session.signInWithProvider(provider);
      });
    return { variant: provider, isBusy: isPending && lastProvider === provider, onPress };
  }

  function getMessage() {
    if (isOnline) return error && getErrorMessage(error);
    if (account) return getErrorMessage({ code: ErrorCode.UNREACHABLE });
    return 'Connect to sign in for the first time.';
  }

  return (
    <ScrollContent style={[tw`w-full max-w-form self-center px-6`, { paddingTop }]}>
      <View style={tw`grow justify-center px-1 pb-14 pt-8`}>
        <Image aria-hidden source={appLogo} style={tw`mb-7 h-22 w-22`} />
        <AppText role="heading" variant="brand">
          Nextmost
        </AppText>
        <AppText color="textMuted">Small lists. Always know what’s next.</AppText>
        {account && (
          <AppText variant="note" style={tw`mt-5`}>
            {`Sign in again as ${account.email ?? 'before'} to keep syncing. Your lists are safe on this device.`}
          </AppText>
        )}
      </View>
      <View style={tw`gap-3 pb-3`}>
        <View style={tw`-mx-4 flex-row flex-wrap items-center`}>
          <ErrorMessage
            message={getMessage()}
            style={[tw`shrink grow pl-5 pr-4 pt-0`, { flexBasis: 220 * textScale }]}
          />
          {error && <TextButton label="Retry" onPress={retryRequest} />}
        </View>
        <Button
          label="Continue with email link"
          icon={<Icon name="mail-outline" size={20} color="onAccent" />}
          onPress={onContinueWithEmail}
        />
        <Button
          label="Sign in with Apple"
          icon={<Icon name="logo-apple" size={20} color="onApple" />}
          {...getProviderProps('apple')}
        />
        <Button
          label="Sign in with Google"
          icon={<Image aria-hidden source={googleLogo} style={tw`h-5 w-5`} />}
          {...getProviderProps('google')}
        />
        {account && <TextButton label="Not now" onPress={session.cancelReauthentication} />}
      </View>
    </ScrollContent>
  );
}
