import { PHONE } from './support/browser.mjs';
import { createAccount, createTexts, expect, getServerTasks, test } from './support/fixtures.mjs';

const OUTLINES = [{ name: 'Today', open: ['A', 'B', 'C'], completed: ['D'] }, { name: 'Work' }];
const ORIGINAL_ORDER = ['A', 'B', 'C', '✓ D'];

test('tapping a task’s text edits it', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);

  await device.pressButton('Edit B');
  await device.getField('Task text').fill(' Buy\nbread ');
  await device.pressButton('Save');

  await device.expectTasks(['A', 'Buy bread', 'C', '✓ D']);
});

test('un-completing appends the task to the open tasks', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: ['A'], completed: ['B', 'C'] }]);

  await device.getTask('C').click();

  await device.expectTasks(['A', 'C', '✓ B']);
});

test('a drag past the completed tasks ends last among the open ones', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);

  await device.drag(device.getButton('Edit A'), device.getButton('Edit D'));

  await device.expectTasks(['B', 'C', 'A', '✓ D']);
});

test('a drag to the edge scrolls the list', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: createTexts(30) }]);

  await device.startDrag(device.getButton('Edit Task 1'), device.getButton('Edit Task 12'));
  // The list scrolls only if the finger is still moving towards the edge.
  await device.page.mouse.move(PHONE.width / 2, PHONE.height - 5, { steps: 20 });
  await expect(device.getTask('Task 30')).toBeInViewport();
  await device.page.mouse.up();

  await expect
    .poll(async () => (await device.getTaskTexts()).indexOf('Task 1'))
    .toBeGreaterThan(12);
});

const UNDOABLE_ACTIONS = {
  'Completed “B”': (device) => device.getTask('B').click(),
  'Archived “B”': (device) => device.selectRowAction('B', 'Archive'),
  'Deleted “B”': (device) => device.selectRowAction('B', 'Delete'),
  'Archived 1 task from “Today”': (device) => device.selectListAction('Archive completed'),
  'Unchecked 1 task in “Today”': (device) => device.selectListAction('Uncheck all'),
  'Moved “B” to “Work”': async (device) => {
    await device.selectRowAction('B', 'Move to…');
    await device.getList('Work').click();
  },
};

for (const [message, performAction] of Object.entries(UNDOABLE_ACTIONS)) {
  test(`Undo reverts ${message}`, async ({ openFirstList }) => {
    const device = await openFirstList(OUTLINES);
    await performAction(device);
    await expect(device.snackbar).toContainText(message);
    await expect.poll(() => device.getTaskTexts()).not.toEqual(ORIGINAL_ORDER);

    await device.pressButton('Undo');

    await device.expectTasks(ORIGINAL_ORDER);
  });
}

test('Undo works after the change has synced and the screen was left', async ({ openDevice }) => {
  const account = await createAccount(OUTLINES);
  const device = await openDevice(account);
  const getStatus = async () =>
    (await getServerTasks(account)).find(({ text }) => text === 'B').status;
  await device.openList('Today');
  await device.selectRowAction('B', 'Archive');
  await device.pressButton('Back');
  await expect.poll(getStatus, { intervals: [100] }).toBe('archived');

  await device.pressButton('Undo');

  await expect.poll(getStatus).toBe('open');
  await device.openList('Today');
  await device.expectTasks(ORIGINAL_ORDER);
});

test('Uncheck all appends the completed tasks in their earlier order', async ({
  openFirstList,
}) => {
  const device = await openFirstList([{ name: 'Packing', open: ['Socks', 'Charger', 'Passport'] }]);
  await device.getTask('Charger').click();
  await device.getTask('Socks').click();
  await device.expectTasks(['Passport', '✓ Charger', '✓ Socks']);

  await device.selectListAction('Uncheck all');

  await device.expectTasks(['Passport', 'Socks', 'Charger']);
});

test('in landscape a menu opens wholly on the screen', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES, { viewport: { width: 800, height: 360 } });

  await device.openRowMenu('A');
  await device.waitForMenu();

  await expect(device.page.getByRole('menuitem').first()).toBeInViewport({ ratio: 1 });
  await expect(device.page.getByRole('menuitem').last()).toBeInViewport({ ratio: 1 });
});
