import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { WorkspaceContext } from '../hooks/contexts';
import { createOverlayStore } from '../hooks/useOverlays';
import { createSnackbarStore } from '../hooks/useSnackbar';
import { createTaskDragStore } from '../hooks/useTaskDrag';

/** Provides one account's `store` and `sync`, with interface state that ends at sign-out. */
export function WorkspaceProvider({ store, sync, children }) {
  const [workspace] = useState(() => ({
    store,
    sync,
    snackbar: createSnackbarStore(),
    overlays: createOverlayStore(),
    taskDrag: createTaskDragStore(),
  }));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      sync.setIsInForeground(appState === 'active'),
    );
    return () => subscription.remove();
  }, [sync]);

  useEffect(() => {
    if (!store.hasDamagedPages) return;
    workspace.snackbar.showNotice(
      'Some data on this device was damaged. Restoring it from your account.',
    );
  }, [store, workspace]);

  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}
