import { createTexts, expect, test } from './support/fixtures.mjs';

const OUTLINES = [
  {
    name: 'Groceries',
    open: ['Milk'],
    archived: [
      { text: 'Crème fraîche', archivedAt: new Date(2025, 11, 18, 12).getTime() },
      { text: 'Eggs', archivedAt: new Date(2026, 0, 2, 12).getTime() },
    ],
  },
];

async function openArchive(openLists, outlines = OUTLINES) {
  const device = await openLists(outlines);
  await device.pressButton('Archive');
  return device;
}

test('an empty archive says so', async ({ openLists }) => {
  const device = await openArchive(openLists, []);

  await expect(device.getText('Archive is empty.')).toBeVisible();
});

test('tasks are listed newest first with their origin and date', async ({ openLists }) => {
  const device = await openArchive(openLists);

  await expect(device.archivedTasks).toContainText([
    'Eggsfrom Groceries · 2 Jan 2026',
    'Crème fraîchefrom Groceries · 18 Dec 2025',
  ]);
});

test('a search ignores accents and highlights the match', async ({ openLists }) => {
  const device = await openArchive(openLists);

  await device.searchField.fill('CREME');

  await expect(device.page.getByTestId('search-match')).toHaveText('Crème');
  await expect(device.getText('1 of 2 tasks')).toBeVisible();
});

test('a search starts at its first result', async ({ openLists }) => {
  const archived = createTexts(60).map((text, index) => ({ text, archivedAt: Date.now() - index }));
  const device = await openArchive(openLists, [{ name: 'Today', archived }]);
  await device.getText('Task 20').scrollIntoViewIfNeeded();

  await device.searchField.fill('task');

  await expect(device.archivedTasks.first()).toBeInViewport();
  await expect(device.searchField).toBeFocused();
});

test('"from" and the date keep their order around a right-to-left name', async ({ openLists }) => {
  const device = await openArchive(openLists, [{ ...OUTLINES[0], name: 'تسوق' }]);

  const offsets = await device.page.getByText('2 Jan 2026').evaluate(({ firstChild }) =>
    ['from', 'تسوق', '2 ', 'Jan'].map((word) => {
      const range = new Range();
      range.setStart(firstChild, firstChild.data.indexOf(word));
      range.setEnd(firstChild, firstChild.data.indexOf(word) + 1);
      return range.getBoundingClientRect().x;
    }),
  );

  expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
});

test('Restore appends the task to its list', async ({ openLists }) => {
  const device = await openArchive(openLists);

  await device.selectRowAction('Eggs', 'Restore');

  await device.pressButton('Back');
  await device.openList('Groceries');
  await device.expectTasks(['Milk', 'Eggs']);
});

test('Undo returns a restored task to the archive with its date', async ({ openLists }) => {
  const device = await openArchive(openLists);
  await device.selectRowAction('Eggs', 'Restore');
  await expect(device.snackbar).toContainText('Restored “Eggs” to “Groceries”');

  await device.pressButton('Undo');

  await expect(device.archivedTasks.first()).toContainText('Eggsfrom Groceries · 2 Jan 2026');
});

test('a task whose list is gone can be restored to a new list', async ({ openLists }) => {
  const device = await openLists(OUTLINES);
  await device.deleteList('Groceries');
  await device.pressButton('Archive');
  await device.selectRowAction('Eggs', 'Restore');

  await device.pressButton('New list');
  await device.saveListName('Market');

  await device.pressButton('Back');
  await expect(device.getButton('Market, 1 pending, Eggs')).toBeVisible();
});

test('Delete permanently removes the task only after a confirmation', async ({ openLists }) => {
  const device = await openArchive(openLists);
  await device.selectRowAction('Eggs', 'Delete permanently');
  await expect(device.archivedTasks).toHaveCount(2);

  await device.pressButton('Delete');

  await expect(device.archivedTasks).toHaveText([/^Crème fraîche/]);
});
