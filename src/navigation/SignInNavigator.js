import { useState } from 'react';
import { useServices } from '../hooks/contexts';
import { useDeviceField } from '../hooks/useSessionState';
import { EmailAddressScreen } from '../screens/EmailAddressScreen';
import { EmailCodeScreen } from '../screens/EmailCodeScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { Stack, StackContainer } from './StackContainer';

const CODE_ENTRY_STATE = {
  routes: [{ name: 'Welcome' }, { name: 'EmailAddress' }, { name: 'EmailCode' }],
};

export function SignInNavigator() {
  const { clock } = useServices();
  const [codeRequest] = useDeviceField('emailCodeRequest');
  // The app may have been killed while the user was reading the email.
  const [isCodeAwaited] = useState(() => codeRequest?.expiresAt > clock.now());
  return (
    <StackContainer initialState={isCodeAwaited ? CODE_ENTRY_STATE : undefined}>
      <Stack.Screen name="Welcome">
        {({ navigation }) => (
          <WelcomeScreen onContinueWithEmail={() => navigation.navigate('EmailAddress')} />
        )}
      </Stack.Screen>
      <Stack.Screen name="EmailAddress">
        {({ navigation }) => (
          <EmailAddressScreen
            onCodeSent={() => navigation.navigate('EmailCode')}
            onBack={navigation.goBack}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="EmailCode">
        {({ navigation }) => <EmailCodeScreen onBack={navigation.goBack} />}
      </Stack.Screen>
    </StackContainer>
  );
}
