import { View, useWindowDimensions } from 'react-native';
import { formatCount } from '../helpers/formatting';
import { OFFLINE_STATUS_MESSAGE } from '../helpers/messages';
import { useSession, useTheme } from '../hooks/contexts';
import { useIsHeightCompact } from '../hooks/useLayout';
import { useHasSaveError, useIsFirstPullPending, useSyncField } from '../hooks/useSyncStatus';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_WIDTH_BESIDE_TITLE = 600;

const PILLS = {
  saveError: { icon: 'alert-circle-outline', label: 'Can’t save – free up storage' },
  offline: { icon: 'cloud-offline-outline', label: OFFLINE_STATUS_MESSAGE },
  error: { icon: 'alert-circle-outline', label: 'Sync error – tap for details' },
  signInRequired: { icon: 'log-in-outline', label: 'Sign in again to sync' },
};

/** Shows sync in the top bar when it needs attention or is loading for the first time. */
export function SyncPill({ onOpenSettings }) {
  const { tw } = useTheme();
  const { startReauthentication } = useSession();
  const status = useSyncField('status');
  const pulledRowCount = useSyncField('pulledRowCount');
  const isFirstPullPending = useIsFirstPullPending();
  const { width } = useWindowDimensions();
  // A compact top bar also holds the title, which leaves a narrow one room only for the icon.
  const isIconOnly = useIsHeightCompact() && width < MIN_WIDTH_BESIDE_TITLE;
  const pillName = useHasSaveError() ? 'saveError' : status;

  const progressPill = isFirstPullPending &&
    pulledRowCount > 0 && {
      icon: 'cloud-download-outline',
      label: `Loading… ${formatCount(pulledRowCount, 'item')} so far`,
      color: 'accent',
    };
  const pill = PILLS[pillName] ?? progressPill;
  if (!pill) return null;

  const { icon, label, color = 'warning' } = pill;
  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      style={tw`shrink items-start justify-center`}
      onPress={pillName === 'signInRequired' ? startReauthentication : onOpenSettings}
    >
      <View
        style={tw`min-h-7.5 max-w-full flex-row items-center gap-1.5 rounded-2xl bg-${color}Soft px-2.5 py-0.5`}
      >
        <Icon name={icon} size={16} color={color} />
        {!isIconOnly && (
          <AppText variant="pill" color={color} style={tw`shrink`}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
