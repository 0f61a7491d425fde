import { formatCount } from '../helpers/formatting';
import { useTheme } from '../hooks/contexts';
import { useTotalPendingCount } from '../hooks/useRows';
import { AppText } from './AppText';

export function TotalPendingCount() {
  const { tw } = useTheme();
  return (
    <AppText variant="caption" color="textMuted" style={tw`px-3.5 pb-5 pt-2.5`}>
      {`${formatCount(useTotalPendingCount(), 'task')} pending`}
    </AppText>
  );
}
