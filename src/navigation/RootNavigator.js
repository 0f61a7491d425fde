import { useEffect } from 'react';
import { View } from 'react-native';
import { AccountSwitchDialog } from '../components/AccountSwitchDialog';
import { WorkspaceProvider } from '../components/WorkspaceProvider';
import { useServices, useSession, useTheme } from '../hooks/contexts';
import { useQuickAddRequest } from '../hooks/useQuickAddRequest';
import { useSessionState } from '../hooks/useSessionState';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';
import { MainNavigator } from './MainNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Chooses between sign-in and the account's lists. The splash screen stays until it can. */
export function RootNavigator({ areFontsSettled }) {
  const { tw } = useTheme();
  const { splashScreen } = useServices();
  const session = useSession();
  const { isLoaded, storageError, workspace, isReauthenticating, conflictingUser } =
    useSessionState();
  const quickAdd = useQuickAddRequest();
  const isReady = isLoaded && areFontsSettled;

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  if (!isReady) return null;
  if (storageError) return <StorageErrorScreen error={storageError} onRetry={session.start} />;
  if (!workspace) return <SignInNavigator />;
  return (
    <WorkspaceProvider key={workspace.store.uid} {...workspace}>
      <View collapsable={false} aria-hidden={conflictingUser !== null} style={tw`flex-1`}>
        {isReauthenticating ? <SignInNavigator /> : <MainNavigator quickAdd={quickAdd} />}
      </View>
      {conflictingUser && <AccountSwitchDialog user={conflictingUser} />}
    </WorkspaceProvider>
  );
}
