import { PHONE, TABLET } from './support/browser.mjs';
import { createTexts, expect, test } from './support/fixtures.mjs';

const OUTLINES = [
  { name: 'Groceries', open: ['Milk', 'Eggs', 'Basil'] },
  { name: 'Work', open: ['Budget'] },
];

test.use({ viewport: TABLET });

test('the right pane asks for a selection', async ({ openLists }) => {
  const device = await openLists(OUTLINES);

  await expect(device.getText('Choose a list to see its tasks.')).toBeVisible();
});

test('Settings opens beside the lists', async ({ openLists }) => {
  const device = await openLists(OUTLINES);

  await device.pressButton('Settings');

  await expect(device.getHeading('Settings')).toBeVisible();
  await expect(device.getList('Work')).toBeVisible();
});

test('the list under a dragged task is highlighted', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);

  await device.startDrag(device.getButton('Edit Basil'), device.getList('Work'));

  const highlight = device.page.getByTestId('drop-target');
  await expect(device.page.getByTestId('list-row').filter({ has: highlight })).toContainText(
    'Work',
  );
});

for (const text of ['Milk', 'Basil']) {
  test(`dropping ${text} on a list moves it there`, async ({ openFirstList }) => {
    const device = await openFirstList(OUTLINES);

    await device.drag(device.getButton(`Edit ${text}`), device.getList('Work'));

    await device.expectTasks(OUTLINES[0].open.filter((openText) => openText !== text));
    await device.getList('Work', 2).click();
    await device.expectTasks(['Budget', text]);
  });
}

test('dropping a task on a full list leaves it where it was', async ({ openFirstList }) => {
  const device = await openFirstList([OUTLINES[0], { name: 'Work', open: createTexts(2000) }]);

  await device.drag(device.getButton('Edit Basil'), device.getList('Work'));

  await expect(device.snackbar).toContainText('List is full');
  await device.expectTasks(OUTLINES[0].open);
});

test('resizing across the split width keeps the list, text and focus', async ({
  openFirstList,
}) => {
  const device = await openFirstList(OUTLINES);
  await device.entryField.fill('Book den');

  await device.page.setViewportSize(PHONE);

  await expect(device.getButton('Back')).toBeVisible();
  await expect(device.getHeading('Groceries')).toBeVisible();
  await expect(device.entryField).toHaveValue('Book den');
  await expect(device.entryField).toBeFocused();
});

test('resizing across the split width keeps a sheet and its text', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);
  await device.pressButton('Edit Milk');
  await device.getField('Task text').fill('Book den');

  await device.page.setViewportSize(PHONE);

  await expect(device.getField('Task text')).toHaveValue('Book den');
  await expect(device.getButton('Save')).toBeInViewport();
});

test('deleting the selected list clears the right pane', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);

  await device.deleteList('Groceries');

  await expect(device.getText('Choose a list to see its tasks.')).toBeVisible();
});
