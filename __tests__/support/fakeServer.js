import { DAY_MS } from '../../src/helpers/durations';
import { createRefusalError } from './fakeNetwork';
import { isWriteAllowed } from './fakeRules';

const TABLES = ['lists', 'tasks'];
const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

function compareDocuments(first, second) {
  if (first.syncedAt !== second.syncedAt) return first.syncedAt - second.syncedAt;
  return first.row.id === second.row.id ? 0 : first.row.id < second.row.id ? -1 : 1;
}

/** An in-memory Firestore with the app's rules and purge. Its clock is `Date.now()`. */
export function createFakeServer({ pageRowCount = 500 } = {}) {
  const accounts = new Map();
  const listeners = new Set();
  let operationCounts = { reads: 0, writes: 0 };

  /** Returns a map from row id to `{ row, syncedAt }`. */
  function getDocuments(uid, table) {
    if (!accounts.has(uid)) accounts.set(uid, { lists: new Map(), tasks: new Map() });
    return accounts.get(uid)[table];
  }

  function queryDocuments(uid, table, since) {
    return [...getDocuments(uid, table).values()].filter(({ syncedAt }) => syncedAt >= since);
  }

  function readRows(documents) {
    operationCounts.reads += documents.length;
    return documents.map(({ row }) => ({ ...row }));
  }

  function notifyListener({ onRows }, table, documents) {
    if (documents.length > 0) onRows(table, readRows(documents));
  }

  /** Stores `[{ table, row }]` without checking the rules. */
  function seedRows(uid, entries, syncedAt = Date.now()) {
    for (const table of TABLES) {
      const documents = entries
        .filter((entry) => entry.table === table)
        .map(({ row }) => ({ row: { ...row }, syncedAt }));
      for (const document of documents) getDocuments(uid, table).set(document.row.id, document);
      for (const listener of listeners) {
        if (listener.uid === uid && syncedAt >= listener.since) {
          notifyListener(listener, table, documents);
        }
      }
    }
  }

  return {
    fetchServerTime() {
      operationCounts.reads += 1;
      operationCounts.writes += 1;
      return Date.now();
    },

    fetchRows(uid, table, { since, cursor }) {
      const documents = queryDocuments(uid, table, since ?? 0)
        .filter((document) => !cursor || compareDocuments(document, cursor) > 0)
        .sort(compareDocuments)
        .slice(0, pageRowCount);
      const nextCursor = documents.length === pageRowCount ? documents.at(-1) : null;
      return { rows: readRows(documents), nextCursor };
    },

    /** `requestTime` is earlier than `Date.now()` for a request that was slow to commit. */
    writeRows(uid, entries, requestTime = Date.now()) {
      const isBatchAllowed = entries.every(({ table, row }) => {
        const storedRow = getDocuments(uid, table).get(row.id)?.row;
        return isWriteAllowed({ table, row, storedRow, uid, requestTime });
      });
      if (!isBatchAllowed) throw createRefusalError();
      operationCounts.writes += entries.length;
      seedRows(uid, entries, requestTime);
    },

    listen(uid, { since, onRows, onError }) {
      const listener = { uid, since: since ?? 0, onRows, onError };
      listeners.add(listener);
      for (const table of TABLES) {
        notifyListener(listener, table, queryDocuments(uid, table, listener.since));
      }
      return () => listeners.delete(listener);
    },

    seedRows,
    getRows: (uid, table) => queryDocuments(uid, table, 0).map(({ row }) => row),
    getListenerCount: () => listeners.size,
    failListeners(error) {
      for (const listener of [...listeners]) listener.onError(error);
    },
    /** Removes the expired tombstones and returns their ids. */
    purgeTombstones(uid) {
      return TABLES.flatMap((table) => {
        const expiredIds = queryDocuments(uid, table, 0)
          .filter(({ row }) => row.deletedAt !== null)
          .filter(({ syncedAt }) => syncedAt < Date.now() - TOMBSTONE_RETENTION_MS)
          .map(({ row }) => row.id);
        for (const id of expiredIds) getDocuments(uid, table).delete(id);
        return expiredIds;
      });
    },
    deleteAccount: (uid) => accounts.delete(uid),
    /** Returns the document `reads` and `writes` since the previous call. */
    takeOperationCounts() {
      const counts = operationCounts;
      operationCounts = { reads: 0, writes: 0 };
      return counts;
    },
  };
}
