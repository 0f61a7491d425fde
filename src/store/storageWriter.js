import { partition } from 'es-toolkit/array';
import { SECOND_MS } from '../helpers/durations';
import { serializeValue } from './storageFormat';

const RETRY_DELAY_MS = 2 * SECOND_MS;

/**
 * Writes values to `storage`, one write at a time. Changes made meanwhile are coalesced, and a
 * failed write stays dirty and is retried. `onWriteSettled` receives its error, or null.
 */
export function createStorageWriter(storage, onWriteSettled) {
  let dirtyItems = new Map();
  let activeWrite = null;
  let retryTimer;
  let isClosed = false;

  async function writeItems(items) {
    // Both phases are serialized now, so the second never describes rows that the first lacks.
    const phases = partition(items, (item) => !item.dependsOnPages)
      .filter((phase) => phase.length > 0)
      .map((phase) => phase.map(({ key, value }) => [key, serializeValue(value)]));
    for (const pairs of phases) await storage.multiSet(pairs);
  }

  async function writeUntilClean() {
    // Lets the caller finish marking the values of one change.
    await Promise.resolve();
    let error = null;
    while (dirtyItems.size > 0 && !error && !isClosed) {
      const writtenItems = dirtyItems;
      dirtyItems = new Map();
      try {
        await writeItems([...writtenItems.values()]);
      } catch (writeError) {
        error = writeError;
        dirtyItems = new Map([...writtenItems, ...dirtyItems]);
      }
      onWriteSettled(error);
    }
    if (error) retryTimer = setTimeout(flush, RETRY_DELAY_MS);
    activeWrite = null;
  }

  /** Resolves when everything is written or a write has failed. */
  function flush() {
    clearTimeout(retryTimer);
    activeWrite ??= writeUntilClean();
    return activeWrite;
  }

  /**
   * Marks `key` dirty. `value` is serialized when it is written, so it may be mutated until then.
   * With `dependsOnPages`, it is written only after every other dirty value has been.
   */
  function scheduleWrite(key, value, { dependsOnPages = false } = {}) {
    dirtyItems.set(key, { key, value, dependsOnPages });
    flush();
  }

  /** Resolves when no write is in flight. Nothing is written afterwards. */
  async function close() {
    isClosed = true;
    await activeWrite;
    clearTimeout(retryTimer);
  }

  return { scheduleWrite, flush, close };
}
