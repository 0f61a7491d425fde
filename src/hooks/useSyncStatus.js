import { useStore } from 'zustand';
import { useWorkspace } from './contexts';

/** Returns one field of the sync state: 'status', 'lastError', 'lastSyncedAt' or 'pulledRowCount'. */
export function useSyncField(name) {
  return useStore(useWorkspace().sync.state, (state) => state[name]);
}

export function useHasSaveError() {
  return useStore(useWorkspace().store.state, (state) => state.saveError !== null);
}

/** True until this device has received all of the account's rows once. */
export function useIsFirstPullPending() {
  return useStore(useWorkspace().store.state, (state) => state.syncState.lastPulledAt === null);
}

/** True while the first pull is expected to finish, unlike when the device is offline. */
export function useIsFirstPullRunning() {
  const isPending = useIsFirstPullPending();
  return useStore(useWorkspace().sync.state, (state) => isPending && state.status === 'syncing');
}
