import { debounce } from 'es-toolkit/function';
import { SECOND_MS } from '../helpers/durations';
import { AppError, ErrorCode } from '../helpers/errors';
import { createChangeListener } from './changeListener';
import { getPullStart, pullChanges } from './pull';
import { pushChanges } from './push';
import { createSyncRun } from './syncRun';
import { createSyncStatus } from './syncStatus';

const PUSH_DEBOUNCE_MS = SECOND_MS;

/** Keeps `store` and `remote` in sync until `stop`. It decides when to sync, one run at a time. */
export function startSyncEngine({ store, remote, connectivity, clock }) {
  const status = createSyncStatus();
  const listener = createChangeListener({ store, remote, onError: interruptSync });
  const schedulePush = debounce(requestSync, PUSH_DEBOUNCE_MS);
  let activeRun = null;
  let retryTimer;
  let isInForeground = true;
  let isPullRequired = true;
  let isSyncRequested = false;

  async function executeRun(run) {
    const pull = () => pullChanges(store, run, status.recordProgress);
    listener.pause();
    status.recordActivity();
    try {
      while (isSyncRequested && !run.isAbandoned) {
        isSyncRequested = false;
        if (isPullRequired || getPullStart(store) === null) await pull();
        if (run.isAbandoned) return;
        isPullRequired = false;
        if (isInForeground) listener.start();
        await pushChanges(store, run, pull);
      }
      if (run.isAbandoned) return;
      finishRun();
      const hasPendingChanges = store.getPendingChangeCount() > 0;
      status.recordSuccess({ hasPendingChanges, now: clock.now() });
    } catch (error) {
      if (run.isAbandoned) return;
      // A refused row must not keep this device from receiving changes.
      if (error.code !== ErrorCode.PERMISSION_DENIED) listener.stop();
      finishRun();
      scheduleRetry(error);
    }
  }

  function finishRun() {
    activeRun = null;
    listener.resume();
  }

  function scheduleRetry(error) {
    isPullRequired = true;
    const delayMs = status.recordFailure(error);
    if (delayMs !== null) retryTimer = setTimeout(requestSync, delayMs);
  }

  /** Starts a run, or makes the active run repeat. */
  async function requestSync() {
    clearTimeout(retryTimer);
    isSyncRequested = true;
    if (activeRun) return;
    activeRun = createSyncRun(remote, clock);
    await executeRun(activeRun);
  }

  /** The listener is replaced too, because the SDK does not notice a new connection. */
  function abandonSync() {
    clearTimeout(retryTimer);
    listener.stop();
    if (activeRun) activeRun.isAbandoned = true;
    finishRun();
  }

  function interruptSync(error) {
    abandonSync();
    scheduleRetry(error);
  }

  /** Pulls and pushes at once. Resolves when that has succeeded or failed. */
  function syncNow() {
    abandonSync();
    isPullRequired = true;
    return requestSync();
  }

  function setIsInForeground(nextIsInForeground) {
    if (nextIsInForeground === isInForeground) return;
    isInForeground = nextIsInForeground;
    if (isInForeground) {
      syncNow();
    } else {
      listener.stop();
      schedulePush.flush();
    }
  }

  const unsubscribeFromStore = store.state.subscribe((state, previousState) => {
    if (state.queueRevision === previousState.queueRevision) return;
    status.recordActivity();
    schedulePush();
  });

  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
    if (isOnline) syncNow();
    else interruptSync(new AppError(ErrorCode.UNREACHABLE, 'The device has no connection.'));
  });

  function stop() {
    unsubscribeFromStore();
    unsubscribeFromConnectivity();
    schedulePush.cancel();
    abandonSync();
  }

  requestSync();
  return { state: status.state, syncNow, setIsInForeground, stop };
}
