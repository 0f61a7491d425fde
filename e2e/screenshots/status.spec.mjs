import { expect, OFFLINE_STATUS } from '../support/fixtures.mjs';
import { captureStates, createSampleAccount } from './variants.mjs';

const QUOTA_RESPONSE = {
  status: 429,
  headers: { 'access-control-allow-origin': '*' },
  json: { error: { code: 429, status: 'RESOURCE_EXHAUSTED', message: 'Quota exceeded.' } },
};

captureStates('settings', async ({ openDevice, capture }) => {
  const device = await openDevice(await createSampleAccount());
  await device.pressButton('Settings');
  await capture(device, 'settings');

  await device.page.getByRole('button', { name: /^Text size/ }).click();
  await capture(device, 'text-size');
  await device.page.keyboard.press('Escape');

  await device.pressButton('Delete account and data');
  await capture(device, 'delete-account');
  await device.pressButton('Cancel');

  await device.routeFirestore(':commit', (route) => route.fulfill(QUOTA_RESPONSE));
  await expect(async () => {
    await device.pressButton('Sync now');
    await expect(device.getText('Error')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await capture(device, 'settings-error');
  // The split view has no Back button and already shows the lists.
  for (const backButton of await device.getButton('Back').all()) await backButton.click();
  await capture(device, 'lists-error');
});

captureStates('offline', async ({ openDevice, capture }) => {
  const device = await openDevice(await createSampleAccount());
  await device.setOffline(true);
  await device.getButton(OFFLINE_STATUS).waitFor();
  await capture(device, 'lists-offline');

  await device.openList('Today');
  await device.addTask('Buy stamps');
  await capture(device, 'list-offline');
  await device.pressButton(OFFLINE_STATUS);
  await capture(device, 'settings-offline');
  await device.pressButton('Sign out');
  await device.dialog.waitFor();
  await capture(device, 'sign-out-warning');
});

captureStates('first pull', async ({ openDevice, capture }) => {
  const device = await openDevice();
  await device.routeFirestore(':runQuery', () => {});
  await device.signInWith('Google', await createSampleAccount());
  await device.getText('Loading your lists…').waitFor();
  await capture(device, 'first-pull');

  await device.setOffline(true);
  await device.getButton(OFFLINE_STATUS).waitFor();
  await capture(device, 'first-pull-offline');

  await device.routeFirestore(':runQuery', (route) =>
    route.request().postData().includes('"lists"') ? route.continue() : route.fallback(),
  );
  await device.setOffline(false);
  await device.getList('Today').waitFor();
  await capture(device, 'first-pull-progress');
});

captureStates('device failures', async ({ openDevice, capture }) => {
  const device = await openDevice(await createSampleAccount());
  const breakMethod = ([className, methodName]) => {
    window[className].prototype[methodName] = () => {
      throw new Error(`Simulated failure of ${className}.${methodName}.`);
    };
  };

  await device.page.evaluate(breakMethod, ['IDBObjectStore', 'put']);
  await device.deleteList('Today');
  await capture(device, 'storage-full');

  await device.page.evaluate(breakMethod, ['Date', 'getDate']);
  await device.pressButton('Archive');
  await device.getButton('Restart').waitFor();
  await capture(device, 'unexpected-error');

  await device.page.addInitScript(breakMethod, ['IDBObjectStore', 'getAllKeys']);
  await device.page.reload();
  await device.getButton('Retry').waitFor();
  await capture(device, 'storage-unreadable');
});
