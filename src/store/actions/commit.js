import { AppError, ErrorCode } from '../../helpers/errors';
import { revertChange } from '../../helpers/revert';
import { LISTS, editRow, isLiveRow, repositionRow } from '../../helpers/rows';
import { getReturnPosition, planReorder } from '../../helpers/ordering';
import { isValidText, normalizeText } from '../../helpers/validation';

/** Returns the rows that `position` orders together with `row`. */
function getSiblings(store, table, row) {
  if (table === LISTS) return store.getLists();
  return row?.status === 'open' ? store.getOpenTasks(row.listId) : [];
}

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
    const previousRow = previousEntry?.row;
    const isEdit = isLiveRow(row) && row.updatedAt !== previousRow?.updatedAt;
    const hasEdit = isEdit || previousEntry?.pendingChange?.hasEdit;
    const previousSiblings = getSiblings(store, table, previousRow);
    changes.push({ table, previousRow, changedRow: row, previousSiblings });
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
  const updates = changes.flatMap(({ table, previousRow, changedRow, previousSiblings }) => {
    const currentRow = store.getEntry(table, changedRow.id)?.row;
    const row = revertChange(table, { previousRow, changedRow, currentRow }, now);
    if (!row) return [];
    if (previousSiblings.length === 0 || !isLiveRow(row)) return { table, row };
    const position = getReturnPosition(row, getSiblings(store, table, row), previousSiblings);
    return { table, row: position === row.position ? row : editRow(table, row, { position }, now) };
  });
  return commitRows(store, updates);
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
