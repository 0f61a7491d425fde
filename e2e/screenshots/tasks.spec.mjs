import { createAccount } from '../support/fixtures.mjs';
import { captureStates, createSampleAccount } from './variants.mjs';

captureStates('list detail', async ({ openDevice, capture }) => {
  const device = await openDevice(await createSampleAccount());
  await device.openList('Groceries');
  await capture(device, 'list');

  await device.openListMenu();
  await capture(device, 'list-header-menu');
  await device.page.keyboard.press('Escape');

  await device.openRowMenu('Eggs');
  await capture(device, 'task-menu');
  await device.selectMenuItem('Move to…');
  await device.sheet.waitFor();
  await capture(device, 'move-to');
  await device.page.keyboard.press('Escape');

  await device.pressButton('Edit Eggs');
  await capture(device, 'edit-task');
  await device.pressButton('Cancel');

  await device.startDrag(device.getButton('Edit Eggs'), device.getButton('Edit Milk 🥛'));
  await capture(device, 'task-drag');
  await device.page.mouse.up();

  await device.selectRowAction('Eggs', 'Archive');
  await device.snackbar.waitFor();
  await capture(device, 'list-undo');
});

captureStates(
  'dropping on a list',
  async ({ openDevice, capture }) => {
    const device = await openDevice(await createSampleAccount());
    await device.openList('Groceries');
    await device.startDrag(device.getButton('Edit Basil 🌿'), device.getList('Work'));
    await capture(device, 'task-drop');
  },
  ['tablet'],
);

captureStates('paste and links', async ({ openDevice, capture }) => {
  const device = await openDevice(await createSampleAccount());
  await device.openLink('nextmost://add?list=Shop&text=Oat%20milk');
  await device.sheet.waitFor();
  await capture(device, 'quick-add-picker');
  await device.getList('Groceries').click();
  await capture(device, 'quick-add');

  await device.entryField.clear();
  await device.pasteText(`- Flour\n- [x] Salt\n${'A line that is too long. '.repeat(21)}`);
  await capture(device, 'paste-with-long-line');
  await device.entryField.clear();
  await device.pasteText('word '.repeat(200_001));
  await capture(device, 'paste-too-large');
});

captureStates('unusual text and a remote deletion', async ({ openDevice, capture }) => {
  const name = 'Things to sort out before the house move at the end of March';
  const open = ['שלום 2 AA!', `https://example.com/${'a'.repeat(180)}`, '明天买牛奶'];
  const account = await createAccount([{ name, open }]);
  const device = await openDevice(account);
  await capture(device, 'lists-long-name');
  await device.openList(name);
  await device.entryField.fill('Book the van');
  await capture(device, 'list-long-text');

  await (await openDevice(account)).deleteList(name);
  await device.getHeading('This list was deleted').waitFor();
  await capture(device, 'list-deleted-elsewhere');
});

captureStates('archive', async ({ openDevice, capture }) => {
  const device = await openDevice(await createSampleAccount());
  await device.deleteList('Groceries');
  await device.pressButton('Archive');
  await device.snackbar.waitFor({ state: 'hidden' });
  await capture(device, 'archive');

  await device.searchField.fill('zzz');
  await capture(device, 'archive-no-results');
  await device.searchField.fill('egg');
  await capture(device, 'archive-search');

  await device.openRowMenu('Eggs');
  await capture(device, 'archive-menu');
  await device.selectMenuItem('Delete permanently');
  await device.dialog.waitFor();
  await capture(device, 'delete-permanently');
  await device.pressButton('Cancel');
  await device.selectRowAction('Eggs', 'Restore');
  await device.sheet.waitFor();
  await capture(device, 'restore-picker');

  const newDevice = await openDevice(await createAccount());
  await newDevice.pressButton('Archive');
  await capture(newDevice, 'archive-empty');
});
