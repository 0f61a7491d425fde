import { getPullStart, mergeServerRows } from './pull';

/**
 * Merges other devices' changes as they happen. It never advances the cursor, so the next pull
 * fetches anything that it misses. It stops when it fails, and then calls `onError`.
 */
export function createChangeListener(store, remote, onError) {
  let unsubscribe = null;
  let deferredSnapshots = null;

  function handleRows(table, rows) {
    if (deferredSnapshots) deferredSnapshots.push({ table, rows });
    else mergeServerRows(store, table, rows);
  }

  function handleError() {
    stop();
    onError();
  }

  /** Defers snapshots during a sync, because a full pull removes the rows that it did not fetch. */
  function pause() {
    deferredSnapshots = [];
  }

  /** Merges the deferred snapshots, and starts listening if the listener is stopped. */
  function resume() {
    for (const { table, rows } of deferredSnapshots ?? []) mergeServerRows(store, table, rows);
    deferredSnapshots = null;
    unsubscribe ??= remote.listen({
      since: getPullStart(store),
      onRows: handleRows,
      onError: handleError,
    });
  }

  function stop() {
    unsubscribe?.();
    unsubscribe = null;
    deferredSnapshots = null;
  }

  return { pause, resume, stop };
}
