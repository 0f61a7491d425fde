import { useState } from 'react';
import { Platform } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ErrorMessage } from '../components/ErrorMessage';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { TextField } from '../components/TextField';
import { EMAIL_CODE_LENGTH, formatEmailCode, parseEmailCode } from '../helpers/emailCode';
import { ErrorCode } from '../helpers/errors';
import { getErrorMessage } from '../helpers/messages';
import { useSession, useTheme } from '../hooks/contexts';
import { useRequest } from '../hooks/useRequest';
import { useDeviceField } from '../hooks/useSessionState';

const UNUSABLE_CODE_ERRORS = [ErrorCode.EXPIRED_CODE, ErrorCode.ATTEMPTS_EXHAUSTED];

export function EmailCodeScreen({ onBack }) {
  const { tw } = useTheme();
  const session = useSession();
  const [codeRequest] = useDeviceField('emailCodeRequest');
  const [code, setCode] = useState('');
  const { isPending, error, setError, sendRequest, retryRequest } = useRequest();

  // A successful sign-in clears the request just before this screen is replaced.
  if (!codeRequest) return null;

  const verifyCode = (digits) => sendRequest(() => session.signInWithEmailCode(digits));

  function changeCode(text) {
    const digits = parseEmailCode(text);
    if (digits === code) return;
    setCode(digits);
    setError(null);
    if (digits.length === EMAIL_CODE_LENGTH) verifyCode(digits);
  }

  function resendCode() {
    sendRequest(async () => {
      await session.requestEmailCode(codeRequest.email);
      setCode('');
    });
  }

  function submitCode() {
    if (UNUSABLE_CODE_ERRORS.includes(error?.code)) resendCode();
    else if (error && error.code !== ErrorCode.WRONG_CODE) retryRequest();
    else if (code.length === EMAIL_CODE_LENGTH) verifyCode(code);
  }

  return (
    <Screen title="Check your email" maxWidth="form" onBack={onBack}>
      <ScrollContent>
        <AppText variant="note" color="textMuted" style={tw`px-1 pb-5`}>
          We sent a code to <AppText variant="noteStrong">{codeRequest.email}</AppText>. It works
          for 10 minutes.
        </AppText>
        <TextField
          autoFocus
          label="Sign-in code"
          placeholder="0000 0000"
          variant="code"
          value={formatEmailCode(code)}
          isInvalid={error?.code === ErrorCode.WRONG_CODE}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
          style={[tw`py-4 text-center`, { letterSpacing: 4 }]}
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
        />
        <ErrorMessage message={error && getErrorMessage(error)} />
        <Button
          label={error ? 'Retry' : 'Sign in'}
          isBusy={isPending}
          disabled={!error && code.length < EMAIL_CODE_LENGTH}
          style={tw`mb-1.5 mt-4`}
          onPress={submitCode}
        />
        <ResendCodeButton resendAt={codeRequest.resendAt} onPress={resendCode} />
      </ScrollContent>
    </Screen>
  );
}
