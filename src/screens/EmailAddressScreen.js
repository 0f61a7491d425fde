import { useState } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ErrorMessage } from '../components/ErrorMessage';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { TextField } from '../components/TextField';
import { ErrorCode } from '../helpers/errors';
import { getErrorMessage } from '../helpers/messages';
import { isPlausibleEmail } from '../helpers/validation';
import { useServices, useSession, useTheme } from '../hooks/contexts';
import { useRequest } from '../hooks/useRequest';
import { useDeviceField } from '../hooks/useSessionState';

export function EmailAddressScreen({ onCodeSent, onBack }) {
  const { tw } = useTheme();
  const { clock } = useServices();
  const { requestEmailCode } = useSession();
  const [account] = useDeviceField('account');
  const [codeRequest] = useDeviceField('emailCodeRequest');
  const [email, setEmail] = useState(codeRequest?.email ?? account?.email ?? '');
  const { isPending, error, setError, sendRequest } = useRequest();
  const isEmailInvalid = error?.code === ErrorCode.INVALID_EMAIL;

  function sendCode() {
    if (!isPlausibleEmail(email)) return setError({ code: ErrorCode.INVALID_EMAIL });
    const address = email.trim().toLowerCase();
    // The server would refuse a second code this soon, and the first one is still valid.
    const wasJustSent = codeRequest?.email === address && clock.now() < codeRequest.resendAt;
    sendRequest(async () => {
      if (!wasJustSent) await requestEmailCode(address);
      onCodeSent();
    });
  }

  function changeEmail(text) {
    setEmail(text);
    setError(null);
  }

  return (
    <Screen title="Your email" maxWidth="form" onBack={onBack}>
      <ScrollContent>
        <AppText variant="note" color="textMuted" style={tw`px-1 pb-5`}>
          We’ll send you a code to sign in. No password needed.
        </AppText>
        <TextField
          autoFocus={!codeRequest}
          label="Email address"
          placeholder="you@example.com"
          value={email}
          isInvalid={isEmailInvalid}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          submitBehavior="submit"
          onChangeText={changeEmail}
          onSubmitEditing={sendCode}
        />
        <ErrorMessage message={error && getErrorMessage(error)} />
        <Button
          label={error && !isEmailInvalid ? 'Retry' : 'Send code'}
          isBusy={isPending}
          style={tw`mt-4`}
          onPress={sendCode}
        />
      </ScrollContent>
    </Screen>
  );
}
