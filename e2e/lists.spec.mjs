import { createTexts, expect, test } from './support/fixtures.mjs';

const OUTLINES = [
  { name: 'Today', open: ['Call Sam', 'Pay rent'], completed: ['Run'] },
  { name: '💼 Work', completed: ['Email'] },
  { name: 'Ideas' },
];

test('each list shows its next task, and the total follows', async ({ openLists }) => {
  const device = await openLists(OUTLINES);

  await expect(device.getButton('Today, 2 pending, Call Sam')).toBeVisible();
  await expect(device.getButton('Work, 0 pending, All done')).toBeVisible();
  await expect(device.getButton('Ideas, 0 pending, No tasks')).toBeVisible();
  await expect(device.getText('2 tasks pending')).toBeVisible();
});

test('dragging reorders the lists', async ({ openLists }) => {
  const device = await openLists(OUTLINES);

  await device.drag(device.getList('Ideas'), device.getList('Today'));

  await expect(device.page.getByTestId('list-row')).toHaveText([/Ideas/, /Today/, /Work/]);
});

test('a swipe reveals Rename and Delete and deletes nothing', async ({ openLists }) => {
  const device = await openLists(OUTLINES);

  await device.swipeLeft(device.getList('Today'));

  await expect(device.getButton('Rename')).toBeVisible();
  await expect(device.getButton('Delete')).toBeVisible();
  await expect(device.page.getByTestId('list-row')).toHaveCount(3);
});

test('deleting a list states how many open tasks go with it', async ({ openLists }) => {
  const device = await openLists(OUTLINES);

  await device.selectRowAction('Today', 'Delete');

  await expect(device.dialog).toContainText('Delete “Today”?');
  await expect(device.dialog).toContainText('2 open tasks will be removed');
});

test('Undo returns a deleted list with its tasks', async ({ openLists }) => {
  const device = await openLists(OUTLINES);
  await device.deleteList('Today');
  await expect(device.getList('Today')).toBeHidden();

  await device.pressButton('Undo');

  await device.openList('Today');
  await device.expectTasks(['Call Sam', 'Pay rent', '✓ Run']);
});

test('an emoji suggestion replaces the leading emoji', async ({ openLists }) => {
  const device = await openLists(OUTLINES);
  await device.selectRowAction('Work', 'Rename');

  await device.page.getByRole('radio', { name: 'Start the name with 🏠' }).click();

  await expect(device.getField('List name')).toHaveValue('🏠 Work');
});

test('the picker reaches the last of 199 other lists', async ({ openFirstList }) => {
  const otherLists = createTexts(199, 'List').map((name) => ({ name }));
  const device = await openFirstList([{ name: 'Today', open: ['Eggs'] }, ...otherLists]);
  await device.selectRowAction('Eggs', 'Move to…');
  await device.getList('List 1').hover();

  await expect(async () => {
    await device.page.mouse.wheel(0, 4000);
    await expect(device.getList('List 199')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await device.getList('List 199').click();

  await expect(device.snackbar).toContainText('Moved “Eggs” to “List 199”');
});

test('with no other list, Move to… offers a new one', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: ['Eggs'] }]);
  await device.selectRowAction('Eggs', 'Move to…');

  await device.pressButton('New list');
  await device.saveListName('Groceries');

  await device.pressButton('Back');
  await expect(device.getButton('Groceries, 1 pending, Eggs')).toBeVisible();
});
