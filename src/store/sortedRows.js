/**
 * A set of immutable rows that is sorted when it is read, so that changing it takes constant time.
 * `getRows` returns the same array until the set changes.
 */
export function createSortedRows(compareRows) {
  let sortedRows = [];
  let addedRows = [];
  const removedRows = new Set();

  function getRows() {
    if (addedRows.length > 0 || removedRows.size > 0) {
      const rows = sortedRows.concat(addedRows);
      sortedRows = removedRows.size > 0 ? rows.filter((row) => !removedRows.has(row)) : rows;
      if (addedRows.length > 0) sortedRows.sort(compareRows);
      addedRows = [];
      removedRows.clear();
    }
    return sortedRows;
  }

  function addRow(row) {
    if (!removedRows.delete(row)) addedRows.push(row);
  }

  return { getRows, addRow, removeRow: (row) => removedRows.add(row) };
}
