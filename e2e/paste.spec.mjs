import { expect, test } from './support/fixtures.mjs';

const OUTLINES = [{ name: 'Groceries', open: ['Milk'] }];
const PASTED_TEXT = '- Flour\r\n\r\n• Sugar\n- [ ] Yeast\n- [x] Salt\n2. Butter\n1.5 kg apples';

test('each pasted line becomes a task', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);

  await device.pasteText(PASTED_TEXT);

  await device.expectTasks([
    'Milk',
    'Flour',
    'Sugar',
    'Yeast',
    'Butter',
    '1.5 kg apples',
    '✓ Salt',
  ]);
  await expect(device.entryField).toBeEmpty();
});

test('one Undo removes a whole paste', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);
  await device.pasteText(PASTED_TEXT);
  await expect(device.snackbar).toContainText('Added 6 tasks');

  await device.pressButton('Undo');

  await device.expectTasks(['Milk']);
});

test('a line that is too long stays in the field with the reason', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);
  const longLine = 'x'.repeat(501);

  await device.pasteText(`Tea\n${longLine}\nJam`);

  await device.expectTasks(['Milk', 'Tea', 'Jam']);
  await expect(device.entryField).toHaveValue(longLine);
  await expect(device.page.getByRole('alert')).toContainText('too long');
});

test('a paste over 1 MB is refused and keeps what was typed', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);
  await device.entryField.fill('Tea');

  await device.pasteText('word '.repeat(200_001));

  await expect(device.page.getByRole('alert')).toContainText('The limit is 1 MB.');
  await expect(device.entryField).toHaveValue('Tea');
});
