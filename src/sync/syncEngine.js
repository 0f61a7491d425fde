import { debounce } from 'es-toolkit/function';
import { SECOND_MS } from '../helpers/durations';
import { AppError, ErrorCode } from '../helpers/errors';
import { createBackoff } from './backoff';
import { createChangeListener } from './changeListener';
import { getPullStart, pullChanges } from './pull';
import { pushChanges } from './push';
import { createSyncRun } from './syncRun';
import { createSyncStatus } from './syncStatus';

const PUSH_DEBOUNCE_MS = SECOND_MS;

/** Keeps `store` and `remote` in sync until `stop`. It decides when to sync, one run at a time. */
export function startSyncEngine({ store, remote, connectivity, clock }) {
  const status = createSyncStatus();
  const syncBackoff = createBackoff();
  // A successful sync does not reset this one, so a listener that keeps failing becomes a slow poll.
  const listenerBackoff = createBackoff();
  const listener = createChangeListener(store, remote, () => scheduleRetry(listenerBackoff));
  const schedulePush = debounce(requestSync, PUSH_DEBOUNCE_MS);
  let activeRun = null;
  let retryTimer;
  let isInForeground = true;
  let isPullRequired = true;
  let isRerunRequired = false;
  let isStopped = false;

  /** Resolves to the error of a refused row, or to null. Rejects if the sync as a whole fails. */
  async function pullAndPush(run) {
    const pull = () => pullChanges(store, run, status.recordProgress);
    if (isPullRequired || getPullStart(store) === null) {
      isPullRequired = false;
      await pull();
    }
    return pushChanges(store, run, pull);
  }

  /** Starts a run, or queues one behind the active run. */
  async function requestSync() {
    isRerunRequired = activeRun !== null;
    if (activeRun || isStopped) return;
    clearTimeout(retryTimer);
    const run = createSyncRun(remote, clock);
    activeRun = run;
    listener.pause();
    status.recordActivity();

    const outcome = await pullAndPush(run).then(
      (refusal) => ({ error: refusal, isServerUsable: true }),
      (error) => ({ error, isServerUsable: false }),
    );
    if (run === activeRun) await finishRun(outcome);
  }

  async function finishRun({ error, isServerUsable }) {
    activeRun = null;
    // A refused row must not keep this device from receiving changes.
    if (isServerUsable && isInForeground) listener.resume();
    else listener.stop();
    if (error) return handleFailure(error);

    syncBackoff.reset();
    const hasPendingChanges = store.getPendingChangeCount() > 0;
    status.recordSuccess({ hasPendingChanges, now: clock.now() });
    if (isRerunRequired) await requestSync();
  }

  function handleFailure(error) {
    status.recordFailure(error);
    if (error.code === ErrorCode.UNAUTHENTICATED) isPullRequired = true;
    else scheduleRetry(syncBackoff);
  }

  function scheduleRetry(backoff) {
    clearTimeout(retryTimer);
    isPullRequired = true;
    retryTimer = setTimeout(requestSync, backoff.takeDelay());
  }

  /** The listener stops too, because the SDK does not notice a new connection. */
  function abandonSync() {
    clearTimeout(retryTimer);
    listener.stop();
    activeRun?.abandon();
    activeRun = null;
  }

  /** Pulls and pushes at once. Resolves when that has succeeded or failed. */
  function syncNow() {
    abandonSync();
    syncBackoff.reset();
    listenerBackoff.reset();
    isPullRequired = true;
    return requestSync();
  }

  function setIsInForeground(nextIsInForeground) {
    if (nextIsInForeground === isInForeground) return;
    isInForeground = nextIsInForeground;
    schedulePush.cancel();
    listener.stop();
    if (isInForeground) syncNow();
    else if (store.getPendingChangeCount() > 0) requestSync();
  }

  const unsubscribeFromStore = store.state.subscribe((state, previousState) => {
    if (state.queueRevision === previousState.queueRevision) return;
    status.recordActivity();
    schedulePush();
  });

  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
    if (isOnline) return syncNow();
    abandonSync();
    handleFailure(new AppError(ErrorCode.UNREACHABLE, 'The device has no connection.'));
  });

  function stop() {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromConnectivity();
    schedulePush.cancel();
    abandonSync();
  }

  requestSync();
  return { state: status.state, syncNow, setIsInForeground, stop };
}
