const MIN_POSITION_GAP = 1e-6;

// Every comparison ends with the id, so that all devices show the same order.
function compareIds(first, second) {
  return first.id < second.id ? -1 : 1;
}

export function compareByPosition(first, second) {
  return first.position - second.position || compareIds(first, second);
}

export function compareByCompletion(first, second) {
  return first.completedAt - second.completedAt || compareIds(first, second);
}

/** Newest first. Tasks that were archived together are ordered by their completion. */
export function compareByArchival(first, second) {
  return (
    second.archivedAt - first.archivedAt ||
    second.completedAt - first.completedAt ||
    compareIds(first, second)
  );
}

export function getNextPosition(sortedRows) {
  return (sortedRows.at(-1)?.position ?? 0) + 1;
}

/** Exceeds the last `completedAt`, so that the task is last even if `now` is behind. */
export function getNextCompletedAt(sortedCompletedTasks, now) {
  return Math.max(now, (sortedCompletedTasks.at(-1)?.completedAt ?? 0) + 1);
}

/**
 * Returns the `{ row, position }` updates that put `movedRow` after the row with `previousRowId`,
 * or first if that is null. When the gap is too small, all rows are renumbered from 1, together
 * with `completedTasks`, whose positions Undo and Uncheck all rely on.
 */
export function planReorder({ sortedRows, completedTasks = [], movedRow, previousRowId }) {
  const otherRows = sortedRows.filter((row) => row !== movedRow);
  const targetIndex = otherRows.findIndex((row) => row.id === previousRowId) + 1;
  if (sortedRows[targetIndex] === movedRow) return [];

  const previousRow = otherRows[targetIndex - 1];
  const nextRow = otherRows[targetIndex];
  if (!previousRow) return [{ row: movedRow, position: nextRow.position - 1 }];
  if (!nextRow) return [{ row: movedRow, position: previousRow.position + 1 }];

  const midpoint = (previousRow.position + nextRow.position) / 2;
  if (midpoint - previousRow.position >= MIN_POSITION_GAP) {
    return [{ row: movedRow, position: midpoint }];
  }

  const allRows = [...otherRows, ...completedTasks].sort(compareByPosition);
  allRows.splice(allRows.indexOf(previousRow) + 1, 0, movedRow);
  return allRows.map((row, index) => ({ row, position: index + 1 }));
}
