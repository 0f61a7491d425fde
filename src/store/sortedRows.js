const MAX_INSERTED_ROW_COUNT = 16;

function findInsertionIndex(sortedRows, row, compareRows) {
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareRows(sortedRows[middleIndex], row) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Inserts a few rows one by one, because Hermes's quicksort gains nothing from sorted input. */
function combineRows(sortedRows, addedRows, compareRows) {
  if (addedRows.length > MAX_INSERTED_ROW_COUNT) {
    return sortedRows.concat(addedRows).sort(compareRows);
  }
  const rows = sortedRows.slice();
  for (const row of addedRows) rows.splice(findInsertionIndex(rows, row, compareRows), 0, row);
  return rows;
}

/**
 * A set of immutable rows that is sorted when it is read, so that changing it takes constant time.
 * `getRows` returns the same array until the set changes.
 */
export function createSortedRows(compareRows) {
  let sortedRows = [];
  let addedRows = [];
  const removedRows = new Set();

  const omitRemovedRows = (rows) =>
    removedRows.size > 0 ? rows.filter((row) => !removedRows.has(row)) : rows;

  function getRows() {
    if (addedRows.length > 0 || removedRows.size > 0) {
      sortedRows = combineRows(
        omitRemovedRows(sortedRows),
        omitRemovedRows(addedRows),
        compareRows,
      );
      addedRows = [];
      removedRows.clear();
    }
    return sortedRows;
  }

  function addRow(row) {
    if (!removedRows.delete(row)) addedRows.push(row);
  }

  return {
    getRows,
    getCount: () => sortedRows.length + addedRows.length - removedRows.size,
    addRow,
    removeRow: (row) => removedRows.add(row),
  };
}
