import { insertRows } from '../helpers/insertRows';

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
      sortedRows = insertRows(omitRemovedRows(sortedRows), omitRemovedRows(addedRows), compareRows);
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
