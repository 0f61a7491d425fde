import { DAY_MS } from '../helpers/durations';
import { AppError, ErrorCode } from '../helpers/errors';
import { LISTS, TABLES, TASKS } from '../helpers/rows';
import { isValidEntry } from './entryValidation';
import {
  FORMAT_VERSION,
  findAccountKeys,
  getAccountKey,
  parseValue,
  serializeValue,
} from './storageFormat';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

function parseSyncState(serializedValue) {
  const { lastPulledAt, clockOffset } = parseValue(serializedValue) ?? {};
  return {
    lastPulledAt: Number.isInteger(lastPulledAt) ? lastPulledAt : null,
    clockOffset: Number.isInteger(clockOffset) ? clockOffset : 0,
  };
}

/** Keeps the valid entries, except pushed tombstones from before `expiryTime`. */
function parsePage(table, serializedPage, expiryTime) {
  const entries = parseValue(serializedPage);
  if (!Array.isArray(entries)) return { page: [], isDamaged: true, isDirty: true };

  let isDamaged = false;
  const page = entries.filter((entry) => {
    if (!isValidEntry(table, entry)) {
      isDamaged = true;
      return false;
    }
    const { deletedAt } = entry.row;
    return deletedAt === null || deletedAt >= expiryTime || entry.pendingChange !== null;
  });
  return { page, isDamaged, isDirty: page.length < entries.length };
}

/**
 * Reads the account's pages, sync state and drafts. Rejects if they cannot be read or have a newer
 * format, because an empty store would overwrite them. A damaged page is copied to another key,
 * and `lastPulledAt` is reset so that a full pull recovers its synced rows.
 */
export async function loadAccountData(storage, uid, deviceTime) {
  const allKeys = await findAccountKeys(storage, uid);
  const newerKey = allKeys.find(({ version }) => version > FORMAT_VERSION);
  if (newerKey) {
    const message = `Stored format version ${newerKey.version} is newer than ${FORMAT_VERSION}.`;
    throw new AppError(ErrorCode.UNSUPPORTED_FORMAT, message);
  }

  const keys = allKeys.filter(({ kind }) => kind !== 'damaged');
  const syncStateKey = getAccountKey(uid, 'syncState');
  const valueByKey = new Map(await storage.multiGet(keys.map(({ key }) => key)));
  const syncState = parseSyncState(valueByKey.get(syncStateKey));
  const expiryTime = deviceTime + syncState.clockOffset - TOMBSTONE_RETENTION_MS;
  const pagesByTable = { [LISTS]: [], [TASKS]: [] };
  const drafts = {};
  const damagedPairs = [];

  for (const { key, kind, id } of keys) {
    const serializedValue = valueByKey.get(key) ?? '';
    if (TABLES.includes(kind)) {
      const { page, isDamaged, isDirty } = parsePage(kind, serializedValue, expiryTime);
      pagesByTable[kind].push({ pageIndex: Number(id), page, isDirty });
      if (isDamaged) {
        const backupKey = getAccountKey(uid, 'damaged', `${kind}-${id}-${deviceTime}`);
        damagedPairs.push([backupKey, serializedValue]);
      }
    } else if (kind === 'drafts') {
      const draft = parseValue(serializedValue);
      if (typeof draft === 'string') drafts[id] = draft;
    }
  }

  const hasDamagedPages = damagedPairs.length > 0;
  if (hasDamagedPages) {
    syncState.lastPulledAt = null;
    await storage.multiSet([...damagedPairs, [syncStateKey, serializeValue(syncState)]]);
  }
  return { pagesByTable, syncState, drafts, hasDamagedPages };
}

export async function removeAccountData(storage, uid) {
  // Without the sync state, an interrupted removal is followed by a full pull.
  await storage.multiRemove([getAccountKey(uid, 'syncState')]);
  const keys = await findAccountKeys(storage, uid);
  if (keys.length > 0) await storage.multiRemove(keys.map(({ key }) => key));
}
