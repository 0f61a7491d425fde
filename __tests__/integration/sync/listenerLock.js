import { Mutex } from 'es-toolkit/promise';
import { TABLES } from '../../../src/helpers/rows';

/**
 * The Firestore emulator can miss a write that commits while a listener is starting. Returns a
 * function that wraps the remotes of one account so that the two do not overlap.
 */
export function createListenerLock() {
  const mutex = new Mutex();
  let hasRows = false;

  async function runExclusively(operation) {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  }

  function listen(remote, { onRows, ...options }) {
    let isStopped = false;
    let stopListener;
    let finishStart;
    runExclusively(
      () =>
        isStopped ||
        new Promise((resolve) => {
          // A listener has started once it has reported both tables. Without rows it reports none.
          const awaitedTables = new Set(TABLES);
          finishStart = resolve;
          if (!hasRows) resolve();
          stopListener = remote.listen({
            ...options,
            onRows(table, rows) {
              awaitedTables.delete(table);
              if (awaitedTables.size === 0) resolve();
              onRows(table, rows);
            },
          });
        }),
    );
    return function stop() {
      isStopped = true;
      stopListener?.();
      finishStart?.();
    };
  }

  async function writeRows(remote, entries) {
    await runExclusively(() => remote.writeRows(entries));
    hasRows = true;
  }

  return (remote) => ({
    ...remote,
    listen: (options) => listen(remote, options),
    writeRows: (entries) => writeRows(remote, entries),
  });
}
