import { expect, test } from './support/fixtures.mjs';

const OUTLINES = [{ name: 'Work' }, { name: '🛒 Groceries' }];
const QUERY = 'add?list=Groceries&text=Oat%20milk';

async function expectFilledGroceries(device, text = 'Oat milk') {
  await expect(device.getHeading('🛒 Groceries')).toBeVisible();
  await expect(device.entryField).toHaveValue(text);
  await expect(device.entryField).toBeFocused();
  await expect(device.tasks).toHaveCount(0);
}

test('a link fills the field of a running app without saving', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);

  await device.openLink(`nextmost://${QUERY}`);

  await expectFilledGroceries(device);
});

test('a link fills the field on a cold start', async ({ openFirstList }) => {
  const device = await openFirstList(OUTLINES);

  await device.page.goto(`/${QUERY}`);

  await expectFilledGroceries(device);
});

test('a link waits for the sign-in', async ({ openLists }) => {
  const device = await openLists(OUTLINES, { path: `/${QUERY}` });

  await expectFilledGroceries(device);
});

test('a link keeps the draft that was in the field', async ({ openLists }) => {
  const device = await openLists(OUTLINES);
  await device.openList('Groceries');
  await device.entryField.fill('Tea');

  await device.openLink(`nextmost://${QUERY}`);

  await expectFilledGroceries(device, 'Tea\nOat milk');
});

for (const [name, query] of Object.entries({ unknown: 'list=Shop&', missing: '' })) {
  test(`a link whose list is ${name} opens the picker`, async ({ openLists }) => {
    const device = await openLists(OUTLINES);

    await device.openLink(`nextmost://add?${query}text=Oat+milk`);
    await device.sheet.getByRole('button', { name: /^Groceries/ }).click();

    await expectFilledGroceries(device);
  });
}
