import { SECOND_MS } from '../helpers/durations';
import { formatCountdown } from '../helpers/formatting';
import { useTheme } from '../hooks/contexts';
import { useNow } from '../hooks/useNow';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

/** Counts down to `resendAt`, then offers a new code. */
export function ResendCodeButton({ resendAt, onPress }) {
  const { tw } = useTheme();
  const remainingSeconds = Math.ceil((resendAt - useNow(SECOND_MS)) / SECOND_MS);
  if (remainingSeconds <= 0) return <TextButton label="Send a new code" onPress={onPress} />;
  return (
    <AppText variant="note" color="textMuted" style={tw`py-3.5 text-center`}>
      {`Send a new code in ${formatCountdown(remainingSeconds)}`}
    </AppText>
  );
}
