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

/**
 * Returns `sortedRows` with `addedRows`, sorted. A few rows are inserted one by one, because Hermes's
 * quicksort gains nothing from sorted input.
 */
export function insertRows(sortedRows, addedRows, compareRows) {
  if (addedRows.length > MAX_INSERTED_ROW_COUNT) {
    return sortedRows.concat(addedRows).sort(compareRows);
  }
  const rows = sortedRows.slice();
  for (const row of addedRows) rows.splice(findInsertionIndex(rows, row, compareRows), 0, row);
  return rows;
}
