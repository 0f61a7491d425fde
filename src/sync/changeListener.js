import { getPullStart, mergeServerRows } from './pull';

/**
 * Merges other devices' changes as they happen. It never advances the cursor, so the next pull
 * fetches anything that it misses. While it is paused, snapshots wait until `resume`.
 */
export function createChangeListener({ store, remote, onError }) {
  let subscription = null;
  let deferredSnapshots = null;

  function handleRows(table, rows) {
    if (deferredSnapshots) deferredSnapshots.push({ table, rows });
    else mergeServerRows(store, table, rows);
  }

  function start() {
    if (subscription) return;
    const newSubscription = {};
    subscription = newSubscription;
    subscription.stop = remote.listen({
      since: getPullStart(store),
      onRows: (table, rows) => subscription === newSubscription && handleRows(table, rows),
      onError: (error) => subscription === newSubscription && onError(error),
    });
  }

  function stop() {
    subscription?.stop();
    subscription = null;
    deferredSnapshots &&= [];
  }

  function pause() {
    deferredSnapshots ??= [];
  }

  function resume() {
    const snapshots = deferredSnapshots ?? [];
    deferredSnapshots = null;
    for (const { table, rows } of snapshots) mergeServerRows(store, table, rows);
  }

  return { start, stop, pause, resume };
}
