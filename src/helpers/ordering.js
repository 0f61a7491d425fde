import { takeRightWhile } from 'es-toolkit/array';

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
  const isPreviousRowMissing = previousRowId !== null && targetIndex === 0;
  if (isPreviousRowMissing || sortedRows[targetIndex] === movedRow) return [];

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

/**
 * Returns the position at which `row` returns to `sortedRows`. That is its own, unless a row that
 * was appended since `earlierRows` would come first: appending reuses the last row's position.
 */
export function getReturnPosition(row, sortedRows, earlierRows) {
  const appendedRows = takeRightWhile(sortedRows, ({ id }) =>
    earlierRows.every((earlierRow) => earlierRow.id !== id),
  );
  const [nextRow] = appendedRows;
  if (!nextRow || row.position < nextRow.position) return row.position;
  const previousRow = sortedRows.at(-appendedRows.length - 1);
  return previousRow ? (previousRow.position + nextRow.position) / 2 : nextRow.position - 1;
}
