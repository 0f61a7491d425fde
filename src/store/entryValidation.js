import { LISTS } from '../helpers/rows';

function isValidRow(row) {
  return (
    typeof row?.id === 'string' &&
    typeof row.position === 'number' &&
    typeof row.updatedAt === 'number' &&
    typeof row.textUpdatedAt === 'number' &&
    typeof row.positionUpdatedAt === 'number' &&
    (row.deletedAt === null || row.deletedAt === row.updatedAt)
  );
}

function isValidTask({ text, status, listId, stateUpdatedAt }) {
  return (
    typeof text === 'string' &&
    typeof stateUpdatedAt === 'number' &&
    (status === 'open' || status === 'completed'
      ? typeof listId === 'string'
      : status === 'archived')
  );
}

/** Checks the fields of a stored entry that the screens and the merge rely on. */
export function isValidEntry(table, entry) {
  return (
    isValidRow(entry?.row) &&
    (table === LISTS ? typeof entry.row.name === 'string' : isValidTask(entry.row)) &&
    (entry.pendingChange === null || typeof entry.pendingChange?.id === 'string')
  );
}
