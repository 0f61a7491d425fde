export const PAGE_SIZE = 64;

/**
 * Holds one table's `{ row, pendingChange }` entries in pages, the unit of storage. A row keeps its
 * page for life, so a change rewrites one value and can neither lose nor duplicate the row.
 * `onPageChange(pageIndex, page)` is called for each page that must be written.
 */
export function createPagedTable(onPageChange) {
  const pages = [];
  const pageIndexById = new Map();
  let firstOpenPageIndex = 0;

  function findOffset(pageIndex, id) {
    return pages[pageIndex].findIndex((entry) => entry.row.id === id);
  }

  function findOpenPageIndex() {
    while (pages[firstOpenPageIndex]?.length >= PAGE_SIZE) firstOpenPageIndex += 1;
    pages[firstOpenPageIndex] ??= [];
    return firstOpenPageIndex;
  }

  function getEntry(id) {
    const pageIndex = pageIndexById.get(id);
    return pageIndex === undefined ? undefined : pages[pageIndex][findOffset(pageIndex, id)];
  }

  /** Returns the entry that `entry` replaced, if any. */
  function putEntry(entry) {
    const { id } = entry.row;
    const isNew = !pageIndexById.has(id);
    if (isNew) pageIndexById.set(id, findOpenPageIndex());
    const pageIndex = pageIndexById.get(id);
    const page = pages[pageIndex];
    const offset = isNew ? page.length : findOffset(pageIndex, id);
    const previousEntry = page[offset];
    page[offset] = entry;
    onPageChange(pageIndex, page);
    return previousEntry;
  }

  function removeEntry(id) {
    const pageIndex = pageIndexById.get(id);
    pageIndexById.delete(id);
    pages[pageIndex].splice(findOffset(pageIndex, id), 1);
    onPageChange(pageIndex, pages[pageIndex]);
  }

  /**
   * An interrupted write can leave a removed row in its old page and, after a pull has added it
   * again, in a new page. The later edit is kept.
   */
  function removeDuplicates() {
    const latestEntryById = new Map();
    for (const entry of pages.flat()) {
      const { id, updatedAt } = entry.row;
      if (!(latestEntryById.get(id)?.row.updatedAt > updatedAt)) latestEntryById.set(id, entry);
    }
    pages.forEach((page, pageIndex) => {
      const uniquePage = page.filter((entry) => latestEntryById.get(entry.row.id) === entry);
      loadPage(pageIndex, uniquePage);
      if (uniquePage.length < page.length) onPageChange(pageIndex, uniquePage);
    });
  }

  function loadPage(pageIndex, page) {
    pages[pageIndex] = page;
    for (const entry of page) pageIndexById.set(entry.row.id, pageIndex);
  }

  /** Fills the empty table from `[{ pageIndex, page, isDirty }]`. */
  function loadPages(storedPages) {
    let entryCount = 0;
    for (const { pageIndex, page, isDirty } of storedPages) {
      loadPage(pageIndex, page);
      entryCount += page.length;
      if (isDirty) onPageChange(pageIndex, page);
    }
    if (entryCount > pageIndexById.size) removeDuplicates();
  }

  return {
    loadPages,
    getEntry,
    getEntries: () => pages.flat(),
    forEachEntry: (visitEntry) => pages.forEach((page) => page.forEach(visitEntry)),
    putEntry,
    removeEntry,
  };
}
