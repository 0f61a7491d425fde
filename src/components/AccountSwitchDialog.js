import { formatCount } from '../helpers/formatting';
import { useSession } from '../hooks/contexts';
import { useUnsentChangeCount } from '../hooks/useRows';
import { useDeviceField } from '../hooks/useSessionState';
import { RequestDialog } from './RequestDialog';

/** Warns before `user` replaces an account that has unsent changes on this device. */
export function AccountSwitchDialog({ user }) {
  const { confirmAccountSwitch, cancelAccountSwitch } = useSession();
  const [account] = useDeviceField('account');
  const unsentChanges = formatCount(useUnsentChangeCount(), 'unsent change');
  return (
    <RequestDialog
      title="Discard unsent changes?"
      message={`This device has ${unsentChanges} from ${account.email ?? 'another account'}, which you will lose if you continue as ${user.email ?? 'someone else'}.`}
      confirmLabel="Discard and continue"
      request={() => confirmAccountSwitch(user)}
      onClose={cancelAccountSwitch}
    />
  );
}
