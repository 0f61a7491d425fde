import { TABLET } from './support/browser.mjs';
import { createAccount, expect, OFFLINE_STATUS, test } from './support/fixtures.mjs';

const createArchived = (...texts) => texts.map((text) => ({ text, archivedAt: Date.now() }));

test('1. a first list appears empty, with a pending count of 0', async ({ openLists }) => {
  const device = await openLists([]);
  await expect(device.getHeading('No lists yet')).toBeVisible();

  await device.pressButton('Create list');
  await device.saveListName('Groceries');

  await expect(device.getHeading('Groceries')).toBeVisible();
  await expect(device.getText('0 pending')).toBeVisible();
  await expect(device.getText('Nothing here. Add your first task above.')).toBeVisible();
});

test('2. quick entry adds tasks in order and keeps focus', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Groceries' }]);

  await device.entryField.click();
  await device.page.keyboard.type('Milk 🥛\nEggs\n');

  await device.expectTasks(['Milk 🥛', 'Eggs']);
  await expect(device.getText('2 pending')).toBeVisible();
  await expect(device.entryField).toBeFocused();
});

test('3. completing a task moves it to the end', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: ['A', 'B', 'C'] }]);

  await device.getTask('A').click();

  await device.expectTasks(['B', 'C', '✓ A']);
  await expect(device.getText('2 pending')).toBeVisible();
});

test('4. a dragged order survives a restart', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: ['B', 'C'] }]);
  await device.stallBackend();

  await device.drag(device.getButton('Edit C'), device.getButton('Edit B'));
  await device.waitUntilStored('"position":0');
  await device.page.reload();

  await device.expectTasks(['C', 'B']);
});

test('5. a moved task is last in its new list, and both counts update', async ({
  openFirstList,
}) => {
  const device = await openFirstList([
    { name: 'Groceries', open: ['Milk', 'Eggs'] },
    { name: 'Work', open: ['Budget'], completed: ['Email'] },
  ]);

  await device.selectRowAction('Eggs', 'Move to…');
  await device.getList('Work').click();
  await device.pressButton('Back');

  await expect(device.getList('Groceries', 1)).toBeVisible();
  await device.getList('Work', 2).click();
  await device.expectTasks(['Budget', 'Eggs', '✓ Email']);
});

test('6. an archived task keeps its origin', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Groceries', open: ['Milk', 'Eggs'] }]);

  await device.selectRowAction('Eggs', 'Archive');
  await expect(device.getText('1 pending')).toBeVisible();
  await device.pressButton('Back');
  await device.pressButton('Archive');

  await expect(device.archivedTasks).toHaveText([/^Eggs\s*from Groceries · Today/]);
});

test('7. archive search shows only matches, or the no-results text', async ({ openLists }) => {
  const device = await openLists([
    { name: 'Groceries', archived: createArchived('Eggs', 'Milk', 'Tea') },
  ]);
  await device.pressButton('Archive');

  await device.searchField.fill('egg');
  await expect(device.archivedTasks).toHaveText([/^Eggs/]);

  await device.searchField.fill('zzz');
  await expect(device.getText('No archived tasks match.')).toBeVisible();
});

test('8. restoring a task of a deleted list asks for a list', async ({ openLists }) => {
  const device = await openLists([
    { name: 'Groceries', archived: createArchived('Eggs') },
    { name: 'Work' },
  ]);
  await device.deleteList('Groceries');
  await device.pressButton('Archive');

  await device.selectRowAction('Eggs', 'Restore');
  await device.getList('Work').click();

  await device.pressButton('Back');
  await device.openList('Work');
  await device.expectTasks(['Eggs']);
});

test('9. a task added offline reaches the tablet after reconnecting', async ({ openDevice }) => {
  const account = await createAccount([{ name: 'Groceries' }]);
  const phone = await openDevice(account);
  const tablet = await openDevice(account, { viewport: TABLET });
  await tablet.openList('Groceries');
  await phone.openList('Groceries');

  await phone.setOffline(true);
  await phone.addTask('Stamps');
  await expect(phone.getButton(OFFLINE_STATUS)).toBeVisible();
  await phone.setOffline(false);

  await tablet.expectTasks(['Stamps'], { timeout: 10_000 });
});

for (const firstToReconnect of ['earlier', 'later']) {
  test(`10. the later rename wins when the ${firstToReconnect} one reconnects first`, async ({
    openDevice,
  }) => {
    const account = await createAccount([{ name: 'Groceries' }]);
    const devices = { earlier: await openDevice(account), later: await openDevice(account) };
    for (const [name, device] of Object.entries(devices)) {
      await device.setOffline(true);
      await device.selectRowAction('Groceries', 'Rename');
      await device.saveListName(`The ${name} name`);
    }

    for (const name of new Set([firstToReconnect, 'earlier', 'later'])) {
      await devices[name].setOffline(false);
      await devices[name].pressButton('Settings');
      await expect(devices[name].getText('Synced')).toBeVisible();
      await devices[name].pressButton('Back');
    }

    await expect(devices.earlier.getList('The later name')).toBeVisible();
    await expect(devices.later.getList('The later name')).toBeVisible();
  });
}

test('11. a name of only spaces cannot be saved', async ({ openLists }) => {
  const device = await openLists([]);
  await device.pressButton('Create list');

  await device.getField('List name').fill('    ');

  await expect(device.getButton('Save')).toBeDisabled();
});
