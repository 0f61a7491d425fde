import { View } from 'react-native';
import { MINUTE_MS } from '../helpers/durations';
import { formatCount, formatElapsedTime } from '../helpers/formatting';
import { OFFLINE_STATUS_MESSAGE } from '../helpers/messages';
import { useSession, useTheme, useWorkspace } from '../hooks/contexts';
import { useNow } from '../hooks/useNow';
import { useUnsentChangeCount } from '../hooks/useRows';
import { useHasSaveError, useSyncField } from '../hooks/useSyncStatus';
import { CardRow } from './CardRow';
import { TextButton } from './TextButton';

const STATUS_ROWS = {
  synced: { icon: 'cloud-done-outline', label: 'Synced' },
  syncing: { icon: 'sync-outline', label: 'Syncing' },
  offline: { icon: 'cloud-offline-outline', label: OFFLINE_STATUS_MESSAGE, iconColor: 'warning' },
  error: { icon: 'alert-circle-outline', label: 'Error', iconColor: 'danger' },
  signInRequired: { icon: 'log-in-outline', label: 'Session expired', iconColor: 'warning' },
};

export function SyncStatusRow() {
  const { tw } = useTheme();
  const { sync } = useWorkspace();
  const { startReauthentication } = useSession();
  const status = useSyncField('status');
  const lastError = useSyncField('lastError');
  const lastSyncedAt = useSyncField('lastSyncedAt');
  const unsentChangeCount = useUnsentChangeCount();
  const hasSaveError = useHasSaveError();
  const now = useNow(MINUTE_MS);

  const details = [
    status === 'synced' && formatElapsedTime(now - lastSyncedAt),
    status === 'error' && lastError,
    unsentChangeCount > 0 && formatCount(unsentChangeCount, 'unsent change'),
  ];
  return (
    <>
      <CardRow
        hasDivider
        {...STATUS_ROWS[status]}
        detail={details.filter(Boolean).join('\n') || null}
        style={tw`min-h-16`}
      >
        <View style={tw`-mx-4`}>
          {status === 'signInRequired' ? (
            <TextButton label="Sign in again" onPress={startReauthentication} />
          ) : (
            <TextButton label="Sync now" onPress={() => sync.syncNow()} />
          )}
        </View>
      </CardRow>
      {hasSaveError && (
        <CardRow
          hasDivider
          icon="alert-circle-outline"
          color="danger"
          label="Can’t save on this device"
          detail="Free up some storage. Your changes will be saved as soon as there is room."
        />
      )}
    </>
  );
}
