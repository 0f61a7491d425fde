import { isEqual } from 'es-toolkit/predicate';
import { DAY_MS, MINUTE_MS } from '../helpers/durations';
import { mergeRows } from '../helpers/merge';
import { TABLES, clampTimestamps } from '../helpers/rows';

// The server purges tombstones after 30 days, so an older cursor may have missed deletions.
const MAX_CURSOR_AGE_MS = 29 * DAY_MS;
// `syncedAt` is the time of a request, which can commit after a later one.
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;
// firestore.rules refuses timestamps that are further ahead of the server's clock.
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

/** Returns the `syncedAt` from which to fetch changes, or null if everything must be fetched. */
export function getPullStart(store) {
  const { lastPulledAt } = store.getSyncState();
  const isCurrent =
    lastPulledAt !== null && Math.abs(store.getNow() - lastPulledAt) <= MAX_CURSOR_AGE_MS;
  return isCurrent ? lastPulledAt - CURSOR_OVERLAP_MS : null;
}

/** The only way that server rows enter the store, for the pull and the listener alike. */
export function mergeServerRows(store, table, serverRows) {
  const entries = serverRows.flatMap((serverRow) => {
    const localEntry = store.getEntry(table, serverRow.id);
    if (!localEntry) return { table, row: serverRow, pendingChange: null };

    const mergedRow = mergeRows(table, localEntry.row, serverRow);
    const row = isEqual(mergedRow, localEntry.row) ? localEntry.row : mergedRow;
    const pendingChange = isEqual(mergedRow, serverRow)
      ? null
      : (localEntry.pendingChange ?? store.createPendingChange(false));
    const isUnchanged = row === localEntry.row && pendingChange === localEntry.pendingChange;
    return isUnchanged ? [] : { table, row, pendingChange };
  });
  store.putEntries(entries);
}

function clampPendingRows(store, maxTimestamp) {
  const entries = store.getPendingEntries().flatMap((entry) => {
    const row = clampTimestamps(entry.table, entry.row, maxTimestamp);
    return row === entry.row ? [] : { ...entry, row };
  });
  store.putEntries(entries);
  // After a restart an unstored clamp would repeat, to a later time that overrides newer edits.
  if (entries.length > 0) store.requireWriteBeforePush();
}

/** A row that the server lacks was purged, unless this device has yet to upload an edit of it. */
function removePurgedRows(store, table, serverIds) {
  const purgedRows = store
    .getEntries(table)
    .filter(({ row, pendingChange }) => !serverIds.has(row.id) && !pendingChange?.hasEdit)
    .map(({ row }) => row);
  store.removeRows(table, purgedRows);
}

/** Merges the server's changes into `store`. `onProgress` receives the number of rows fetched. */
export async function pullChanges(store, remote, onProgress) {
  const serverTime = await remote.fetchServerTime();
  const clockError = serverTime - store.getNow();
  store.updateSyncState({ clockOffset: store.getSyncState().clockOffset + clockError });
  clampPendingRows(store, serverTime + MAX_CLOCK_LEAD_MS);

  const since = getPullStart(store);
  let rowCount = 0;
  for (const table of TABLES) {
    const serverIds = new Set();
    let cursor;
    do {
      const { rows, nextCursor } = await remote.fetchRows(table, { since, cursor });
      mergeServerRows(store, table, rows);
      for (const row of rows) serverIds.add(row.id);
      rowCount += rows.length;
      onProgress(rowCount);
      cursor = nextCursor;
    } while (cursor);
    if (since === null) removePurgedRows(store, table, serverIds);
  }
  store.updateSyncState({ lastPulledAt: serverTime });
}
