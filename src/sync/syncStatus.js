import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../helpers/durations';
import { ErrorCode } from '../helpers/errors';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;
const FAILURES_BEFORE_ERROR = 5;
const OFFLINE_CODES = [ErrorCode.UNREACHABLE, ErrorCode.TIMEOUT];

/**
 * Derives the status and the backoff from the outcomes of syncs. The status is 'synced',
 * 'syncing', 'offline', 'error' or 'signInRequired'. The last three remain during a retry.
 */
export function createSyncStatus() {
  const state = createStore(() => ({
    status: 'syncing',
    lastError: null,
    lastSyncedAt: null,
    pulledRowCount: 0,
  }));
  let retryCount = 0;
  let failureCount = 0;

  function recordActivity() {
    if (state.getState().status === 'synced') state.setState({ status: 'syncing' });
  }

  function recordSuccess({ hasPendingChanges, now }) {
    retryCount = 0;
    failureCount = 0;
    const status = hasPendingChanges ? 'syncing' : 'synced';
    state.setState({ status, lastError: null, lastSyncedAt: now });
  }

  /** Returns the delay before the retry in milliseconds, or null if only a sign-in can help. */
  function recordFailure(error) {
    if (error.code === ErrorCode.UNAUTHENTICATED) {
      state.setState({ status: 'signInRequired' });
      return null;
    }
    if (OFFLINE_CODES.includes(error.code)) {
      state.setState({ status: 'offline' });
    } else {
      failureCount += 1;
      const status = failureCount >= FAILURES_BEFORE_ERROR ? 'error' : 'syncing';
      state.setState({ status, lastError: error.message });
    }
    retryCount += 1;
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (retryCount - 1), MAX_RETRY_DELAY_MS);
  }

  return {
    state,
    recordActivity,
    recordSuccess,
    recordFailure,
    recordProgress: (pulledRowCount) => state.setState({ pulledRowCount }),
  };
}
