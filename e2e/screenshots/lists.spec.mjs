import { createAccount, createTexts } from '../support/fixtures.mjs';
import { captureStates, createSampleAccount } from './variants.mjs';

captureStates('lists', async ({ openDevice, capture }) => {
  const device = await openDevice(await createSampleAccount());
  await capture(device, 'lists');

  await device.openRowMenu('Groceries');
  await capture(device, 'list-menu');
  await device.selectMenuItem('Rename');
  await device.sheet.waitFor();
  await capture(device, 'rename-list');
  await device.pressButton('Cancel');

  await device.swipeLeft(device.getList('Groceries'));
  await capture(device, 'list-swipe');
  await device.pressButton('Delete');
  await capture(device, 'delete-list');
  await device.pressButton('Delete');
  await capture(device, 'lists-undo');

  await device.startDrag(device.getList('Work'), device.getList('Today'));
  await capture(device, 'list-drag');
});

captureStates('a new account', async ({ openDevice, capture }) => {
  const device = await openDevice(await createAccount());
  await capture(device, 'lists-empty');

  await device.pressButton('Create list');
  await device
    .getField('List name')
    .fill('A name that runs on for far longer than sixty characters allow');
  await capture(device, 'new-list-too-long');
  await device.getField('List name').fill('🧳 Weekend trip');
  await capture(device, 'new-list');
  await device.page.keyboard.press('Escape');
  await capture(device, 'discard-changes');
  await device.pressButton('Keep editing');
  await device.saveListName('🧳 Weekend trip');
  await device.entryField.fill('Passp');
  await capture(device, 'list-empty');

  await device.addTask('Passport');
  await device.selectRowAction('Passport', 'Move to…');
  await device.sheet.waitFor();
  await capture(device, 'move-to-no-other-list');
});

captureStates('the limits', async ({ openDevice, capture }) => {
  const otherLists = createTexts(199, 'List').map((name) => ({ name }));
  const device = await openDevice(
    await createAccount([{ name: 'Full', open: createTexts(2000) }, ...otherLists]),
  );
  await device.pressButton('New list');
  await device.getField('List name').fill('One more');
  await device.pressButton('Save');
  await capture(device, 'too-many-lists');
  await device.pressButton('Cancel');

  await device.openList('Full');
  await device.selectRowAction('Task 1', 'Move to…');
  await device.sheet.waitFor();
  await capture(device, 'move-to-199-lists');
  await device.page.keyboard.press('Escape');
  await device.sheet.waitFor({ state: 'hidden' });
  await device.addTask('Lemons');
  await capture(device, 'list-full');
});
