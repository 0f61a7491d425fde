import { LISTS, TABLES, TASKS } from '../helpers/rows';
import { createPagedTable } from './pagedTable';
import { createRowIndex } from './rowIndex';

/**
 * Holds an account's rows and their pending changes in memory.
 * `onPageChange(table, pageIndex, page)` persists a page. `onChange` follows each update, with
 * `isChangeQueued` set if the update left something new to push.
 */
export function createRowStore(storedPagesByTable, { onPageChange, onChange }) {
  const rowIndex = createRowIndex();
  const pagedTables = {};
  const pendingIds = {};

  for (const table of TABLES) {
    pagedTables[table] = createPagedTable((...args) => onPageChange(table, ...args));
    pagedTables[table].loadPages(storedPagesByTable[table]);
    pendingIds[table] = new Set();
    pagedTables[table].forEachEntry(({ row, pendingChange }) => {
      rowIndex.addRow(table, row);
      if (pendingChange) pendingIds[table].add(row.id);
    });
  }

  const getEntry = (table, id) => pagedTables[table].getEntry(id);

  /** Stores `[{ table, row, pendingChange }]` as one update. */
  function putEntries(entries) {
    if (entries.length === 0) return;
    let isChangeQueued = false;
    for (const { table, row, pendingChange } of entries) {
      const previousEntry = pagedTables[table].putEntry({ row, pendingChange });
      if (previousEntry) rowIndex.removeRow(table, previousEntry.row);
      rowIndex.addRow(table, row);
      if (pendingChange) {
        pendingIds[table].add(row.id);
        isChangeQueued ||= pendingChange.id !== previousEntry?.pendingChange?.id;
      } else {
        pendingIds[table].delete(row.id);
      }
    }
    onChange({ isChangeQueued });
  }

  /** Removes `rows` from this device only. */
  function removeRows(table, rows) {
    if (rows.length === 0) return;
    for (const row of rows) {
      pagedTables[table].removeEntry(row.id);
      rowIndex.removeRow(table, row);
      pendingIds[table].delete(row.id);
    }
    onChange({ isChangeQueued: false });
  }

  /** Returns `[{ table, row, pendingChange }]` for every row with an unsent change. */
  function getPendingEntries() {
    return TABLES.flatMap((table) =>
      [...pendingIds[table]].map((id) => ({ table, ...getEntry(table, id) })),
    );
  }

  return {
    ...rowIndex.queries,
    getList: (id) => getEntry(LISTS, id)?.row,
    getTask: (id) => getEntry(TASKS, id)?.row,
    getEntry,
    getEntries: (table) => pagedTables[table].getEntries(),
    getPendingEntries,
    getPendingChangeCount: () => pendingIds[LISTS].size + pendingIds[TASKS].size,
    putEntries,
    removeRows,
  };
}
