import { getMessages, UNDELIVERABLE_DOMAIN, waitForCode } from '../dev/backend/inboxClient.mjs';
import { createAccount, createEmail, expect, test } from './support/fixtures.mjs';

const OUTLINES = [{ name: 'Groceries' }];

test('a newcomer signs in by email, and a second device receives the first list', async ({
  openDevice,
}) => {
  const email = createEmail();
  const phone = await openDevice();
  await phone.requestEmailCode(` ${email.toUpperCase()}`);
  await phone.getField('Sign-in code').fill(await waitForCode(email));
  const otherDevice = await openDevice({ email });

  await phone.pressButton('Create list');
  await phone.saveListName('Groceries');
  await phone.addTask('Milk 🥛');
  await phone.addTask('Eggs');

  await otherDevice.openList('Groceries');
  await otherDevice.expectTasks(['Milk 🥛', 'Eggs']);
});

for (const provider of ['Apple', 'Google']) {
  test(`signing in with ${provider} opens the account of that address`, async ({ openDevice }) => {
    const { email } = await createAccount(OUTLINES);
    const device = await openDevice();

    await device.signInWith(provider, { email });

    await expect(device.getList('Groceries')).toBeVisible();
    await device.pressButton('Settings');
    await expect(device.getText(`Signed in with ${provider}`)).toBeVisible();
  });
}

test('cancelling the prompt is not an error', async ({ openDevice }) => {
  const device = await openDevice();

  await device.signInWith('Apple', { outcome: 'cancel' });

  await expect(device.getButton('Sign in with Apple')).toHaveAttribute('aria-busy', 'false');
  await expect(device.page.getByRole('alert')).toBeHidden();
});

test('a refused sign-in shows an error, and Retry tries again', async ({ openDevice }) => {
  const device = await openDevice();
  await device.signInWith('Google', { outcome: 'refusal' });
  await expect(device.page.getByRole('alert')).toContainText('We couldn’t sign you in.');

  await device.answerNextPrompt({ email: createEmail() });
  await device.pressButton('Retry');

  await expect(device.getHeading('Lists')).toBeVisible();
});

test('a first launch without a connection says to connect', async ({ openDevice }) => {
  const device = await openDevice();

  await device.setOffline(true);

  await expect(device.getText('Connect to sign in for the first time.')).toBeVisible();
});

test('a wrong code is refused and the right one still works', async ({ openDevice }) => {
  const email = createEmail();
  const device = await openDevice();
  await device.requestEmailCode(email);
  const code = await waitForCode(email);

  await device
    .getField('Sign-in code')
    .fill(code.replace(/\d/, (digit) => (Number(digit) + 1) % 10));
  await expect(device.getText('That code isn’t right. Check it and try again.')).toBeVisible();
  await device.getField('Sign-in code').fill(code);

  await expect(device.getHeading('Lists')).toBeVisible();
});

test('the code can be entered after a restart', async ({ openDevice }) => {
  const email = createEmail();
  const device = await openDevice();
  await device.requestEmailCode(email);
  await device.waitUntilStored('requestId');

  await device.page.reload();
  await device.getField('Sign-in code').fill(await waitForCode(email));

  await expect(device.getHeading('Lists')).toBeVisible();
  expect(await getMessages(email)).toHaveLength(1);
});

test('an email that cannot be sent shows an error with Retry', async ({ openDevice }) => {
  const device = await openDevice();

  await device.requestEmailCode(`someone@${UNDELIVERABLE_DOMAIN}`);

  await expect(device.page.getByRole('alert')).toContainText('We couldn’t send the email.');
  await expect(device.getButton('Retry')).toBeVisible();
});
