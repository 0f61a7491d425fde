import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { getAdminAuth, getAdminFirestore } from '../../dev/backend/admin.mjs';
import { createRows } from '../../dev/backend/rows.mjs';
import { seedAccount } from '../../dev/backend/seedAccount.mjs';
import { Device } from './Device.mjs';

export { expect };

export const OFFLINE_STATUS = 'Offline – changes saved on this device';

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const createTexts = (count, prefix = 'Task') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

/** Creates an account from list outlines (see `createRows`), and returns `{ email, uid }`. */
export async function createAccount(outlines = []) {
  const email = createEmail();
  return { email, uid: await seedAccount({ email, ...createRows(outlines) }) };
}

export async function getServerTasks({ uid }) {
  const { docs } = await getAdminFirestore().collection(`users/${uid}/tasks`).get();
  return docs.map((document) => document.data());
}

export async function getServerTexts(account) {
  return (await getServerTasks(account)).map((task) => task.text).sort();
}

/** Ends the account's session on `device`, as a revoked token does, and leaves it usable. */
export async function expireSession(device, { uid }) {
  await getAdminAuth().updateUser(uid, { disabled: true });
  await device.page.reload();
  await device.getButton('Sign in again to sync').waitFor();
  await getAdminAuth().updateUser(uid, { disabled: false });
}

export const test = baseTest.extend({
  /** Opens the app in a new browser profile, signed in to `account` if one is given. */
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (account, { path = '/', preparePage, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const device = new Device(await context.newPage());
      device.page.on('pageerror', (error) => pageErrors.push(error));
      await preparePage?.(device.page);
      await device.page.goto(path);
      if (account) {
        await device.signInWith('Google', { email: account.email });
        await device.waitUntilStored(/"lastPulledAt":\d/);
      }
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** Opens a device on a new account that holds `outlines`, showing the Lists screen. */
  openLists: async ({ openDevice }, provide) => {
    await provide(async (outlines, options) => openDevice(await createAccount(outlines), options));
  },

  /** The same, showing the first list. */
  openFirstList: async ({ openLists }, provide) => {
    await provide(async (outlines, options) => {
      const device = await openLists(outlines, options);
      await device.openList(outlines[0].name);
      return device;
    });
  },
});
