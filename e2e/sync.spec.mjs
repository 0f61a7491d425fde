import { createAccount, expect, OFFLINE_STATUS, test as baseTest } from './support/fixtures.mjs';

const OUTLINES = [{ name: 'Groceries', open: ['Milk', 'Eggs'] }, { name: 'Work' }];

const test = baseTest.extend({
  /** Two devices of one account. The phone shows Groceries and the other shows Lists. */
  devices: async ({ openDevice }, provide) => {
    const account = await createAccount(OUTLINES);
    const [phone, otherDevice] = await Promise.all([openDevice(account), openDevice(account)]);
    await phone.openList('Groceries');
    await provide({ phone, otherDevice });
  },
});

test('a remote change keeps the typed text and its focus', async ({
  devices: { phone, otherDevice },
}) => {
  await phone.entryField.fill('Lem');

  await otherDevice.openList('Groceries');
  await otherDevice.addTask('Tea');

  await phone.expectTasks(['Milk', 'Eggs', 'Tea']);
  await expect(phone.entryField).toHaveValue('Lem');
  await expect(phone.entryField).toBeFocused();
});

test('text typed in a list that is deleted elsewhere can go to another list', async ({
  devices: { phone, otherDevice },
}) => {
  await phone.entryField.fill('Lemons');

  await otherDevice.deleteList('Groceries');
  await phone.pressButton('Add it to another list');
  await phone.getList('Work').click();

  await expect(phone.getHeading('Work')).toBeVisible();
  await expect(phone.entryField).toHaveValue('Lemons');
});

test('saving a task that was deleted elsewhere brings it back', async ({
  devices: { phone, otherDevice },
}) => {
  await phone.pressButton('Edit Milk');
  await phone.getField('Task text').fill('Oat milk');
  await otherDevice.openList('Groceries');
  await otherDevice.selectRowAction('Milk', 'Delete');
  await expect(phone.page.getByTestId('task-row')).toHaveCount(1);

  await phone.pressButton('Save');

  await otherDevice.expectTasks(['Oat milk', 'Eggs']);
});

test('an open archive menu keeps its task when another one arrives', async ({
  devices: { phone, otherDevice },
}) => {
  await phone.selectRowAction('Milk', 'Archive');
  await otherDevice.pressButton('Archive');
  await otherDevice.openRowMenu('Milk');
  await phone.selectRowAction('Eggs', 'Archive');
  await expect(otherDevice.archivedTasks).toHaveCount(2);

  await otherDevice.selectMenuItem('Restore');

  await phone.expectTasks(['Milk']);
});

test('Settings counts the unsent changes while offline', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);
  await device.setOffline(true);
  await device.addTask('Tea');
  await device.addTask('Jam');

  await device.pressButton(OFFLINE_STATUS);

  await expect(device.getText('2 unsent changes')).toBeVisible();
});

test('a cold start on a stalled network shows the lists, then reads Offline', async ({
  openFirstList,
}) => {
  const device = await openFirstList(OUTLINES);
  await device.stallBackend();

  await device.page.reload();

  await device.expectTasks(['Milk', 'Eggs']);
  await expect(device.getButton(OFFLINE_STATUS)).toBeVisible({ timeout: 30_000 });
});
