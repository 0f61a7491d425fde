import { pick } from 'es-toolkit/object';
import { FIELD_GROUPS, deleteRow, editRow, isLiveRow } from './rows';

function revertDeletion(table, { previousRow, changedRow, currentRow = changedRow }, now) {
  const wasDeletedWithList = changedRow.updatedAt === previousRow.updatedAt;
  // Another device deleted this task itself, which the return of its list does not revert.
  const isDeletedAgain = wasDeletedWithList && currentRow.deletedAt > changedRow.deletedAt;
  return isLiveRow(currentRow) || isDeletedAgain ? null : editRow(table, currentRow, {}, now);
}

/**
 * Returns `currentRow` with the change from `previousRow` to `changedRow` reverted, or null if a
 * later change has superseded it. Field groups that the change did not stamp keep their values.
 */
export function revertChange(table, { previousRow, changedRow, currentRow }, now) {
  if (!isLiveRow(changedRow)) {
    return revertDeletion(table, { previousRow, changedRow, currentRow }, now);
  }
  if (!isLiveRow(currentRow)) return null;

  const changedFields = FIELD_GROUPS[table]
    .filter(({ timestampField }) => changedRow[timestampField] !== previousRow?.[timestampField])
    .flatMap((group) => group.fields);
  // A renumber changes `position` without superseding anything.
  const isSuperseded = changedFields.some(
    (field) => field !== 'position' && currentRow[field] !== changedRow[field],
  );
  if (isSuperseded) return null;
  return previousRow
    ? editRow(table, currentRow, pick(previousRow, changedFields), now)
    : deleteRow(currentRow, now);
}
