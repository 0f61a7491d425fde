import { expect, test } from './support/fixtures.mjs';

const OUTLINES = [
  {
    name: 'Groceries',
    open: ['Milk 🥛', '- a dash'],
    completed: ['Salt'],
    archived: [{ text: 'Eggs', archivedAt: new Date(2026, 0, 2, 12).getTime() }],
  },
  { name: 'Copy' },
];

test('a shared list pastes into another list unchanged', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);

  await device.selectListAction('Share list');
  const { text } = await device.waitForSharedItem();
  await device.pressButton('Back');
  await device.openList('Copy');
  await device.pasteText(text);

  expect(text).toBe('# Groceries\n- [ ] Milk 🥛\n- [ ] - a dash\n- [x] Salt');
  await device.expectTasks(['Milk 🥛', '- a dash', '✓ Salt']);
});

test('Export everything shares the lists and the archive while offline', async ({ openLists }) => {
  const device = await openLists(OUTLINES);
  await device.setOffline(true);
  await device.pressButton('Settings');

  await device.pressButton('Export everything');

  const { fileName, content } = await device.waitForSharedItem();
  expect(fileName).toMatch(/^Nextmost-\d{4}-\d\d-\d\d\.md$/);
  expect(content).toContain('## Groceries\n\n- [ ] Milk 🥛');
  expect(content).toContain('- Eggs (from Groceries, 2 Jan 2026)');
});
