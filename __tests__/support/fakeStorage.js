const MEGABYTE = 1024 * 1024;

// Android cannot read a value that exceeds its cursor window.
const MAX_VALUE_BYTES = 2 * MEGABYTE;
// Android's default. app.config.js raises it, so tests with large data pass `maxTotalBytes`.
const DEFAULT_MAX_TOTAL_BYTES = 6 * MEGABYTE;

const getPairBytes = ([key, value]) => (value ? key.length + Buffer.byteLength(value) : 0);
const sumPairBytes = (pairs) => pairs.reduce((sum, pair) => sum + getPairBytes(pair), 0);

/**
 * An in-memory AsyncStorage with Android's size limits and iOS's non-atomic writes.
 * `initialValues` is an object like the one that `getValues` returns.
 */
export function createFakeStorage({
  initialValues = {},
  maxTotalBytes = DEFAULT_MAX_TOTAL_BYTES,
} = {}) {
  const values = new Map(Object.entries(initialValues));
  const writeSizes = [];
  let totalBytes = sumPairBytes([...values]);
  let isDiskFull = false;
  let isReadFailing = false;
  let interruption = null;

  /** A null value removes its key. After an interruption, no write settles. */
  async function writePairs(pairs) {
    for (const [key, value] of pairs) {
      if (interruption?.remainingCount === 0) {
        interruption.onInterrupt();
        await new Promise(() => {});
      }
      if (interruption) interruption.remainingCount -= 1;
      totalBytes += getPairBytes([key, value]) - getPairBytes([key, values.get(key)]);
      if (value === null) values.delete(key);
      else values.set(key, value);
    }
  }

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (isReadFailing) throw new Error('disk I/O error');
    if (value && Buffer.byteLength(value) > MAX_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: (keys) => writePairs(keys.map((key) => [key, null])),
    async multiSet(pairs) {
      const writtenBytes = sumPairBytes(pairs);
      const replacedBytes = sumPairBytes(pairs.map(([key]) => [key, values.get(key)]));
      if (isDiskFull || totalBytes + writtenBytes - replacedBytes > maxTotalBytes) {
        throw new Error('database or disk is full');
      }
      writeSizes.push(writtenBytes);
      await writePairs(pairs);
    },

    getValues: () => Object.fromEntries(values),
    /** Returns the byte count of each `multiSet` since the previous call. */
    takeWriteSizes: () => writeSizes.splice(0),
    setIsDiskFull(nextIsDiskFull) {
      isDiskFull = nextIsDiskFull;
    },
    setIsReadFailing(nextIsReadFailing) {
      isReadFailing = nextIsReadFailing;
    },
    /** Writes `valueCount` more values, then calls `onInterrupt` and stops, as in a killed app. */
    interruptAfter(valueCount, onInterrupt = () => {}) {
      interruption = { remainingCount: valueCount, onInterrupt };
    },
  };
}
