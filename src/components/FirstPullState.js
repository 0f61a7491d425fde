import { useIsFirstPullRunning } from '../hooks/useSyncStatus';
import { EmptyState } from './EmptyState';

/**
 * Replaces an empty state until the first pull has shown whether there really is nothing.
 * `children` is offered while that pull cannot run.
 */
export function FirstPullState({ children }) {
  if (useIsFirstPullRunning()) return <EmptyState isLoading message="Loading your lists…" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      message="Your lists will appear as soon as this device can sync."
    >
      {children}
    </EmptyState>
  );
}
