import { createAccount, createEmail, expireSession } from '../support/fixtures.mjs';
import { captureStates, createSampleAccount } from './variants.mjs';

captureStates('first sign-in', async ({ openDevice, capture }) => {
  const device = await openDevice();
  const errorMessage = device.page.getByRole('alert');
  await device.getHeading('Nextmost').waitFor();
  await capture(device, 'welcome');

  await device.setOffline(true);
  await errorMessage.waitFor();
  await capture(device, 'welcome-offline');
  await device.setOffline(false);

  await device.signInWith('Apple', { outcome: 'refusal' });
  await device.getButton('Retry').waitFor();
  await capture(device, 'welcome-refused');

  await device.pressButton('Continue with email link');
  await capture(device, 'email-address');
  await device.getField('Email address').fill('you@example');
  await device.pressButton('Send code');
  await capture(device, 'email-address-invalid');

  await device.getField('Email address').fill(createEmail());
  await device.pressButton('Send code');
  await device.getField('Sign-in code').waitFor();
  await capture(device, 'email-code');
  await device.getField('Sign-in code').fill('48291375');
  await errorMessage.waitFor();
  await capture(device, 'email-code-refused');
});

captureStates('expired session', async ({ openDevice, capture }) => {
  const account = await createSampleAccount();
  const device = await openDevice(account);
  await expireSession(device, account);
  await capture(device, 'lists-session-expired');

  await device.deleteList('Today');
  await device.pressButton('Sign in again to sync');
  await capture(device, 'welcome-session-expired');

  await device.signInWith('Google', await createAccount());
  await device.dialog.waitFor();
  await capture(device, 'account-switch');
});
