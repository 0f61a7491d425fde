import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { HapticsRow } from '../components/HapticsRow';
import { Icon } from '../components/Icon';
import { RequestDialog } from '../components/RequestDialog';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { SignOutRow } from '../components/SignOutRow';
import { SyncStatusRow } from '../components/SyncStatusRow';
import { TextSizeSheet } from '../components/TextSizeSheet';
import { ThemePicker } from '../components/ThemePicker';
import { useServices, useSession, useTheme } from '../hooks/contexts';
import { useExport } from '../hooks/useExport';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useDeviceField } from '../hooks/useSessionState';
import { TEXT_SIZES } from '../theme';

const SIGN_IN_DETAILS = {
  email: 'Signed in with email',
  apple: 'Signed in with Apple',
  google: 'Signed in with Google',
};

export function SettingsScreen({ onBack }) {
  const { tw } = useTheme();
  const { appVersion } = useServices();
  const { deleteAccount } = useSession();
  const openOverlay = useOpenOverlay();
  const exportEverything = useExport();
  const [account] = useDeviceField('account');
  const [textSize] = useDeviceField('textSize');

  function confirmAccountDeletion() {
    openOverlay(RequestDialog, {
      title: 'Delete account and data?',
      message: 'Your account, lists and archive will be deleted for good. This can’t be undone.',
      confirmLabel: 'Delete',
      request: deleteAccount,
    });
  }

  return (
    <Screen title="Settings" background="background" onBack={onBack}>
      <ScrollContent>
        <Card title="Account">
          <CardRow
            icon="person-circle-outline"
            label={account.email ?? 'Your account'}
            detail={SIGN_IN_DETAILS[account.signInMethod]}
          />
          <SyncStatusRow />
        </Card>
        <Card title="Appearance">
          <ThemePicker />
          <CardRow icon="text-outline" label="Text size" onPress={() => openOverlay(TextSizeSheet)}>
            <View style={tw`flex-row items-center gap-2`}>
              <AppText variant="note" color="textMuted">
                {TEXT_SIZES[textSize].label}
              </AppText>
              <Icon name="chevron-forward" size={18} color="outline" />
            </View>
          </CardRow>
          <HapticsRow />
        </Card>
        <Card title="Your data">
          <CardRow icon="share-outline" label="Export everything" onPress={exportEverything} />
          <SignOutRow />
          <CardRow
            hasDivider
            icon="trash-outline"
            color="danger"
            label="Delete account and data"
            onPress={confirmAccountDeletion}
          />
        </Card>
        <AppText variant="caption" color="textMuted" style={tw`text-center`}>
          {`Nextmost ${appVersion}`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
