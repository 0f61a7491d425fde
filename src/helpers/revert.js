import { pick } from 'es-toolkit/object';
import { FIELD_GROUPS, deleteRow, editRow, isLiveRow } from './rows';

/**
 * Returns `currentRow` with the change from `previousRow` to `changedRow` reverted, or null if a
 * later change has superseded it. Field groups that the change did not stamp keep their values.
 */
export function revertChange(table, { previousRow, changedRow, currentRow }, now) {
  if (!isLiveRow(changedRow)) {
    return isLiveRow(currentRow) ? null : editRow(table, currentRow ?? changedRow, {}, now);
  }
  if (!isLiveRow(currentRow)) return null;
  if (!previousRow) return deleteRow(currentRow, now);

  const changedFields = FIELD_GROUPS[table]
    .filter(({ timestampField }) => changedRow[timestampField] !== previousRow[timestampField])
    .flatMap((group) => group.fields);
  // A renumber changes `position` without superseding anything.
  const isSuperseded = changedFields.some(
    (field) => field !== 'position' && currentRow[field] !== changedRow[field],
  );
  return isSuperseded ? null : editRow(table, currentRow, pick(previousRow, changedFields), now);
}
