import { hasAccount } from '../dev/backend/seedAccount.mjs';
import {
  createAccount,
  expect,
  expireSession,
  getServerTexts,
  test as baseTest,
} from './support/fixtures.mjs';

const test = baseTest.extend({
  account: ({}, provide) => createAccount([{ name: 'Groceries', open: ['Milk'] }]).then(provide),
  device: async ({ openDevice, account }, provide) => {
    const device = await openDevice(account);
    await device.openList('Groceries');
    await provide(device);
  },
});

async function selectSetting(device, name) {
  await device.pressButton('Back');
  await device.pressButton('Settings');
  await device.pressButton(name);
}

test.describe('after the session has expired and a task was added', () => {
  test.beforeEach(async ({ device, account }) => {
    await expireSession(device, account);
    await device.addTask('Batteries');
    await device.pressButton('Sign in again to sync');
  });

  test('the lists stay usable without signing in', async ({ device }) => {
    await device.pressButton('Not now');

    await device.expectTasks(['Milk', 'Batteries']);
  });

  test('signing in again uploads the task', async ({ device, account }) => {
    await device.signInWith('Google', account);

    await expect.poll(() => getServerTexts(account)).toEqual(['Batteries', 'Milk']);
  });

  test('declining the warning about another account keeps the task', async ({ device }) => {
    await device.signInWith('Google', await createAccount());
    await expect(device.dialog).toContainText('1 unsent change');

    await device.pressButton('Cancel');
    await device.pressButton('Not now');

    await device.expectTasks(['Milk', 'Batteries']);
  });

  test('another account neither sees nor uploads the task', async ({ device, account }) => {
    const otherAccount = await createAccount();
    await device.signInWith('Google', otherAccount);

    await device.pressButton('Discard and continue');

    await expect(device.getHeading('No lists yet')).toBeVisible();
    expect(await getServerTexts(otherAccount)).toEqual([]);
    expect(await getServerTexts(account)).toEqual(['Milk']);
  });
});

test('signing out sends the unsent changes first', async ({ device, account }) => {
  await device.routeFirestore(':commit', (route) => route.abort());
  await device.addTask('Batteries');
  await device.pressButton('Back');
  await device.pressButton('Settings');
  await device.page.unrouteAll();

  await device.pressButton('Sign out');

  await expect(device.getHeading('Nextmost')).toBeVisible();
  expect(await getServerTexts(account)).toEqual(['Batteries', 'Milk']);
});

test('signing out removes the tasks and drafts from the device', async ({ device }) => {
  await device.entryField.fill('A draft');
  await device.waitUntilStored('A draft');

  await selectSetting(device, 'Sign out');

  await expect
    .poll(async () => (await device.readStoredValues()).join(''))
    .not.toMatch(/Milk|A draft|@/);
});

test('signing out offline warns about unsent changes first', async ({ device }) => {
  await device.setOffline(true);
  await device.addTask('Batteries');

  await selectSetting(device, 'Sign out');
  await expect(device.dialog).toContainText('1 change couldn’t be synced');
  await device.pressButton('Sign out anyway');

  await expect(device.getHeading('Nextmost')).toBeVisible();
});

test('deleting the account removes it and its data', async ({ device, account }) => {
  await selectSetting(device, 'Delete account and data');

  await device.pressButton('Delete');

  await expect(device.getHeading('Nextmost')).toBeVisible({ timeout: 30_000 });
  expect(await hasAccount(account.email)).toBe(false);
  expect(await getServerTexts(account)).toEqual([]);
});

test('deleting the account offline explains why it failed', async ({ device, account }) => {
  await selectSetting(device, 'Delete account and data');
  await device.setOffline(true);

  await device.pressButton('Delete');

  await expect(device.dialog).toContainText('You’re offline.');
  expect(await getServerTexts(account)).toEqual(['Milk']);
});
