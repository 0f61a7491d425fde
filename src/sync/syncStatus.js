import { createStore } from 'zustand/vanilla';
import { ErrorCode } from '../helpers/errors';

const FAILURES_BEFORE_ERROR = 5;
const OFFLINE_CODES = [ErrorCode.UNREACHABLE, ErrorCode.TIMEOUT];

/**
 * Derives the status from the outcomes of syncs: 'synced', 'syncing', 'offline', 'error' or
 * 'signInRequired'. The last three remain when a retry starts.
 */
export function createSyncStatus() {
  const state = createStore(() => ({
    status: 'syncing',
    lastError: null,
    lastSyncedAt: null,
    pulledRowCount: 0,
  }));
  let failureCount = 0;

  function recordActivity() {
    if (state.getState().status === 'synced') state.setState({ status: 'syncing' });
  }

  function recordSuccess({ hasPendingChanges, now }) {
    failureCount = 0;
    const status = hasPendingChanges ? 'syncing' : 'synced';
    state.setState({ status, lastError: null, lastSyncedAt: now });
  }

  function recordFailure(error) {
    if (error.code === ErrorCode.UNAUTHENTICATED) {
      state.setState({ status: 'signInRequired' });
    } else if (OFFLINE_CODES.includes(error.code)) {
      state.setState({ status: 'offline' });
    } else {
      failureCount += 1;
      const status = failureCount >= FAILURES_BEFORE_ERROR ? 'error' : 'syncing';
      state.setState({ status, lastError: error.message });
    }
  }

  /** A response shows that the server is reachable again, long before a large pull ends. */
  function recordProgress(pulledRowCount) {
    const { status } = state.getState();
    state.setState({ pulledRowCount, status: status === 'offline' ? 'syncing' : status });
  }

  return {
    state,
    recordActivity,
    recordSuccess,
    recordFailure,
    recordProgress,
  };
}
