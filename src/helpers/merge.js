import { pick } from 'es-toolkit/object';
import { FIELD_GROUPS } from './rows';

/**
 * Merges two versions of one row. In each field group the greater timestamp wins and `serverRow`
 * wins a tie. A deletion wins unless an edit is strictly later.
 */
export function mergeRows(table, localRow, serverRow) {
  const updatedAt = Math.max(localRow.updatedAt, serverRow.updatedAt);
  const isDeleted = localRow.deletedAt === updatedAt || serverRow.deletedAt === updatedAt;
  const mergedRow = { ...serverRow, updatedAt, deletedAt: isDeleted ? updatedAt : null };
  for (const { timestampField, fields } of FIELD_GROUPS[table]) {
    if (localRow[timestampField] > serverRow[timestampField]) {
      Object.assign(mergedRow, pick(localRow, [timestampField, ...fields]));
    }
  }
  return mergedRow;
}
