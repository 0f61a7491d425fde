import { SMALL_PHONE } from './support/browser.mjs';
import { createAccount, createTexts, expect, getServerTexts, test } from './support/fixtures.mjs';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const EMPTY_LIST = [{ name: 'Today' }];

test('a task added after 40 others is scrolled into view', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: createTexts(40) }]);

  await device.addTask('Lemons');

  await expect(device.getTask('Lemons')).toBeInViewport({ ratio: 0.9 });
  await expect(device.entryField).toBeEmpty();
  await expect(device.entryField).toBeFocused();
});

test('a task added far below the screen is confirmed in the snackbar', async ({
  openFirstList,
}) => {
  const device = await openFirstList([{ name: 'Today', open: createTexts(200) }]);

  await device.addTask('Lemons');

  await expect(device.snackbar).toHaveText('Added “Lemons”');
});

test('ten tasks typed without a pause arrive whole and in order', async ({ openFirstList }) => {
  const device = await openFirstList(EMPTY_LIST);
  const texts = ['a', 'a', 'ab', 'abc', ...createTexts(6)];

  await device.entryField.pressSequentially(`${texts.join('\n')}\n`);

  await device.expectTasks(texts);
});

test('a double tap on a circle never ticks the next task', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: ['A', 'B', 'C'] }]);

  await device.getTask('A').dblclick();

  await device.expectTasks(['A', 'B', 'C']);
  await expect(device.getText('3 pending')).toBeVisible();
});

test('500 family emoji reach the server', async ({ openDevice }) => {
  const account = await createAccount(EMPTY_LIST);
  const device = await openDevice(account);
  await device.openList('Today');

  await device.addTask(FAMILY_EMOJI.repeat(500));

  await expect.poll(() => getServerTexts(account)).toEqual([FAMILY_EMOJI.repeat(500)]);
});

test('501 family emoji are refused and stay in the field', async ({ openFirstList }) => {
  const device = await openFirstList(EMPTY_LIST);

  await device.addTask(FAMILY_EMOJI.repeat(501));

  await expect(device.page.getByRole('alert')).toContainText('up to 500 characters');
  await expect(device.entryField).toHaveValue(FAMILY_EMOJI.repeat(501));
});

for (const [name, text] of Object.entries({
  spaces: '   ',
  'zero-width characters': '\u200B\u200D',
})) {
  test(`only ${name} add nothing`, async ({ openFirstList }) => {
    const device = await openFirstList(EMPTY_LIST);

    await device.addTask(text);

    await expect(device.page.getByRole('alert')).toContainText('Type a task first.');
    await expect(device.tasks).toHaveCount(0);
  });
}

test('the 2,001st task is refused and stays in the field', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: createTexts(2000) }]);

  await device.addTask('Lemons');

  await expect(device.page.getByRole('alert')).toContainText('List is full');
  await expect(device.entryField).toHaveValue('Lemons');
});

for (const [name, text] of Object.entries({
  'a 500-character task': 'word '.repeat(100).trim(),
  'a 200-character URL': `https://example.com/${'a'.repeat(180)}`,
})) {
  test(`${name} wraps at the largest text size`, async ({ openLists }) => {
    const device = await openLists([{ name: 'Today', open: [text] }], { viewport: SMALL_PHONE });
    await device.pressButton('Settings');
    await device.page.getByRole('button', { name: /^Text size/ }).click();
    await device.page.getByRole('radio', { name: 'Largest' }).click();
    await device.pressButton('Back');

    await device.openList('Today');

    await expect(device.getTask(text)).toBeInViewport({ ratio: 1 });
    await expect(device.getButton(`More actions for ${text}`)).toBeInViewport({ ratio: 1 });
    const isClipped = await device
      .getText(text)
      .last()
      .evaluate((node) => node.scrollWidth > node.clientWidth);
    expect(isClipped).toBe(false);
  });
}

test('a right-to-left task takes its own direction', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today', open: ['Milk', 'שלום 2 AA!'] }]);

  await expect(device.getButton('Edit שלום 2 AA!').getByText('שלום')).toHaveCSS('direction', 'rtl');
  await expect(device.getButton('Edit Milk').getByText('Milk')).toHaveCSS('direction', 'ltr');
});

test('a draft is kept per list across navigation', async ({ openFirstList }) => {
  const device = await openFirstList([{ name: 'Today' }, { name: 'Work' }]);
  await device.entryField.fill('Book den');

  await device.pressButton('Back');
  await device.openList('Work');
  await expect(device.entryField).toBeEmpty();
  await device.pressButton('Back');
  await device.openList('Today');

  await expect(device.entryField).toHaveValue('Book den');
});

test('a cold start returns to the open list and its draft, with Lists behind it', async ({
  openFirstList,
}) => {
  const device = await openFirstList(EMPTY_LIST);
  await device.entryField.fill('Book den');
  await device.waitUntilStored('Book den');

  await device.page.reload();

  await expect(device.entryField).toHaveValue('Book den');
  await device.pressButton('Back');
  await expect(device.getHeading('Lists')).toBeVisible();
});
