import { chunk, partition, sortBy } from 'es-toolkit/array';
import { ErrorCode } from '../helpers/errors';
import { LISTS, isLiveRow } from '../helpers/rows';
import { getByteLength } from '../helpers/validation';

const MAX_BATCH_ROW_COUNT = 2000;
const MAX_BATCH_BYTES = 2_000_000;
// Bounds the requests of one sync when the server refuses every row.
const MAX_REFUSED_ROW_COUNT = 5;

// The SDK reports a refused large batch and a lost connection alike. A pull tells them apart.
const POSSIBLE_REFUSAL_CODES = [ErrorCode.PERMISSION_DENIED, ErrorCode.UNREACHABLE];

/**
 * Live lists, then tasks, then deleted lists, so that no task is an orphan in between. Rows that
 * were refused before come last, so that they cannot keep the others from being sent.
 */
function sortForPush(entries) {
  const [lists, tasks] = partition(entries, ({ table }) => table === LISTS);
  const [liveLists, deletedLists] = partition(lists, ({ row }) => isLiveRow(row));
  return sortBy(
    [...liveLists, ...tasks, ...deletedLists],
    [(entry) => entry.pendingChange.attempts],
  );
}

function splitIntoBatches(entries) {
  const batches = [];
  let batchBytes = Infinity;
  for (const entry of entries) {
    const rowBytes = getByteLength(JSON.stringify(entry.row));
    if (batchBytes + rowBytes > MAX_BATCH_BYTES || batches.at(-1).length === MAX_BATCH_ROW_COUNT) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1).push(entry);
    batchBytes += rowBytes;
  }
  return batches;
}

/** Replaces each sent pending change with `getNextChange(it)`, unless the row has changed since. */
function settlePendingChanges(store, sentEntries, getNextChange) {
  const entries = sentEntries.flatMap(({ table, row, pendingChange }) => {
    const entry = store.getEntry(table, row.id);
    if (entry?.pendingChange?.id !== pendingChange.id) return [];
    return { table, row: entry.row, pendingChange: getNextChange(pendingChange) };
  });
  store.putEntries(entries);
}

/** Sends the current version of the rows in `batch`. Returns a possible refusal, or null. */
async function sendBatch(store, remote, batch) {
  await store.prepareForPush();
  const entries = batch
    .map(({ table, row }) => ({ table, ...store.getEntry(table, row.id) }))
    .filter((entry) => entry.pendingChange);
  if (entries.length === 0) return null;
  try {
    await remote.writeRows(entries);
  } catch (error) {
    if (!POSSIBLE_REFUSAL_CODES.includes(error.code)) throw error;
    return error;
  }
  settlePendingChanges(store, entries, () => null);
  return null;
}

/** Sends the rows of `batch` that the server accepts. Appends the others' errors to `refusals`. */
async function bisectBatch(store, remote, batch, refusals) {
  if (refusals.length >= MAX_REFUSED_ROW_COUNT) return;
  const error = await sendBatch(store, remote, batch);
  if (!error) return;
  if (batch.length > 1) {
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
      await bisectBatch(store, remote, half, refusals);
    }
    return;
  }
  if (error.code === ErrorCode.UNREACHABLE) throw error;
  settlePendingChanges(store, batch, (change) => ({ ...change, attempts: change.attempts + 1 }));
  refusals.push(error);
}

/**
 * Uploads the pending changes. The rules refuse a stale row, so after a refusal `pull` merges the
 * server's version and the batch is sent again. A row that is refused even alone stays queued.
 * Resolves to the error of such a row, or to null.
 */
export async function pushChanges(store, remote, pull) {
  const refusals = [];
  for (const batch of splitIntoBatches(sortForPush(store.getPendingEntries()))) {
    if (refusals.length < MAX_REFUSED_ROW_COUNT && (await sendBatch(store, remote, batch))) {
      await pull();
      await bisectBatch(store, remote, batch, refusals);
    }
  }
  return refusals[0] ?? null;
}
