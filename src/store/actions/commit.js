import { AppError, ErrorCode } from '../../helpers/errors';
import { revertChange } from '../../helpers/revert';
import { isLiveRow, repositionRow } from '../../helpers/rows';
import { planReorder } from '../../helpers/ordering';
import { isValidText, normalizeText } from '../../helpers/validation';

/**
 * Stores `[{ table, row }]` as one user action and queues the rows for the next push.
 * Returns the action's changes, which `undoChanges` accepts.
 */
export function commitRows(store, updates) {
  const editChange = store.createPendingChange(true);
  const otherChange = { ...editChange, hasEdit: false };
  const changes = [];
  const entries = updates.map(({ table, row }) => {
    const previousEntry = store.getEntry(table, row.id);
    const isEdit = isLiveRow(row) && row.updatedAt !== previousEntry?.row.updatedAt;
    const hasEdit = isEdit || previousEntry?.pendingChange?.hasEdit;
    changes.push({ table, previousRow: previousEntry?.row, changedRow: row });
    return { table, row, pendingChange: hasEdit ? editChange : otherChange };
  });
  store.putEntries(entries);
  return changes;
}

export function commitTableRows(store, table, rows) {
  return commitRows(
    store,
    rows.map((row) => ({ table, row })),
  );
}

/** `reorder` is the argument of `planReorder`. */
export function commitReorder(store, table, reorder) {
  const now = store.getNow();
  const rows = planReorder(reorder).map(({ row, position }) => repositionRow(row, position, now));
  return commitTableRows(store, table, rows);
}

/** Reverts `changes` with a new edit. It ignores the limits: refusing an undo would lose rows. */
export function undoChanges(store, changes) {
  const now = store.getNow();
  const updates = changes.map(({ table, previousRow, changedRow }) => {
    const currentRow = store.getEntry(table, changedRow.id)?.row;
    return { table, row: revertChange(table, { previousRow, changedRow, currentRow }, now) };
  });
  return commitRows(
    store,
    updates.filter(({ row }) => row !== null),
  );
}

/** Returns the row, deleted or not. */
export function requireRow(store, table, id) {
  const entry = store.getEntry(table, id);
  if (!entry) throw new AppError(ErrorCode.ROW_NOT_FOUND, `No row ${id} in ${table}.`);
  return entry.row;
}

export function requireLiveRow(store, table, id) {
  const row = requireRow(store, table, id);
  if (!isLiveRow(row)) throw new AppError(ErrorCode.ROW_NOT_FOUND, `Row ${id} is deleted.`);
  return row;
}

/** Returns `text` as it is stored. */
export function requireValidText(text, limits) {
  if (!isValidText(text, limits)) {
    const message = `text must have 1 to ${limits.maxGraphemes} graphemes.`;
    throw new AppError(ErrorCode.INVALID_TEXT, message);
  }
  return normalizeText(text);
}
