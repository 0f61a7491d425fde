import { ActivityIndicator } from 'react-native';
import { formatCount } from '../helpers/formatting';
import { useSession, useTheme, useWorkspace } from '../hooks/contexts';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useRequest } from '../hooks/useRequest';
import { CardRow } from './CardRow';
import { RequestDialog } from './RequestDialog';

/** Sends the unsent changes and signs out, or warns if some cannot be sent. */
export function SignOutRow() {
  const { colors } = useTheme();
  const { store, sync } = useWorkspace();
  const { signOut } = useSession();
  const openOverlay = useOpenOverlay();
  const { isPending, error, sendRequest } = useRequest();

  async function flushAndSignOut() {
    if (store.getPendingChangeCount() > 0) await sync.syncNow();
    const unsentChangeCount = store.getPendingChangeCount();
    if (unsentChangeCount === 0) return signOut();
    openOverlay(RequestDialog, {
      title: 'Sign out with unsent changes?',
      message: `${formatCount(unsentChangeCount, 'change')} couldn’t be synced and will be lost if you sign out now.`,
      confirmLabel: 'Sign out anyway',
      request: signOut,
    });
  }

  return (
    <CardRow
      hasDivider
      aria-busy={isPending}
      icon="log-out-outline"
      label="Sign out"
      detail={error && 'That didn’t work. Please try again.'}
      onPress={() => sendRequest(flushAndSignOut)}
    >
      {isPending && <ActivityIndicator color={colors.accent} />}
    </CardRow>
  );
}
