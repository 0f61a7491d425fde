import { expect } from '@playwright/test';

import { getPorts } from '../../dev/ports.mjs';

const ports = getPorts(process.env.PREVIEW_PORT);
const DRAG_STEP_COUNT = 20;

/** Drives the app in one browser profile, by the roles and labels that a user perceives. */
export class Device {
  constructor(page) {
    this.page = page;
    this.entryField = page.getByRole('textbox', { name: 'Add a task' });
    this.searchField = page.getByRole('searchbox');
    this.snackbar = page.getByRole('status');
    this.sheet = page.getByRole('dialog');
    this.dialog = page.getByRole('alertdialog');
    this.tasks = page.getByRole('checkbox');
    this.archivedTasks = page.getByTestId('archived-task-row');
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getTask(text) {
    return this.page.getByRole('checkbox', { name: text, exact: true });
  }

  /** Finds a list on the Lists screen or in a picker. Its label starts "Work, 3 pending". */
  getList(title, pendingCount = '[\\d,]+') {
    return this.page.getByRole('button', {
      name: new RegExp(`^${title}, ${pendingCount} pending`),
    });
  }

  /** Returns the mounted tasks in order. A completed one starts with "✓ ". */
  getTaskTexts() {
    return this.tasks.evaluateAll((tasks) =>
      tasks.map(
        ({ ariaChecked, ariaLabel }) => `${ariaChecked === 'true' ? '✓ ' : ''}${ariaLabel}`,
      ),
    );
  }

  expectTasks(texts, options) {
    return expect.poll(() => this.getTaskTexts(), options).toEqual(texts);
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  /** `answer` is `{ email, outcome }`, the user's answer to the Apple or Google prompt. */
  answerNextPrompt(answer) {
    return this.page.evaluate((nextPrompt) => {
      window.nextmost.nextPrompt = nextPrompt;
    }, answer);
  }

  async signInWith(provider, answer) {
    await this.getButton(`Sign in with ${provider}`).waitFor();
    await this.answerNextPrompt(answer);
    await this.pressButton(`Sign in with ${provider}`);
  }

  async requestEmailCode(email) {
    await this.pressButton('Continue with email link');
    await this.getField('Email address').fill(email);
    await this.pressButton('Send code');
  }

  async openList(title) {
    await this.getList(title).click();
    await this.entryField.waitFor();
  }

  async saveListName(name) {
    await this.getField('List name').fill(name);
    await this.pressButton('Save');
    await expect(this.page.locator('[role="dialog"]')).toHaveCount(0);
  }

  async addTask(text) {
    await this.entryField.fill(text);
    await this.entryField.press('Enter');
  }

  async pasteText(text) {
    await this.entryField.focus();
    await this.page.keyboard.insertText(text);
  }

  openRowMenu(rowName) {
    return this.pressButton(`More actions for ${rowName}`);
  }

  openListMenu() {
    return this.page.getByRole('button', { name: /^List actions for/ }).click();
  }

  /** The menu fades in while it grows, and it is still moving until it is opaque. */
  waitForMenu() {
    return expect(this.page.getByRole('menu').locator('../..')).toHaveCSS('opacity', '1');
  }

  async selectMenuItem(name) {
    await this.waitForMenu();
    await this.page.getByRole('menuitem', { name, exact: true }).click();
  }

  async selectRowAction(rowName, itemName) {
    await this.openRowMenu(rowName);
    await this.selectMenuItem(itemName);
  }

  async selectListAction(itemName) {
    await this.openListMenu();
    await this.selectMenuItem(itemName);
  }

  async deleteList(title) {
    await this.selectRowAction(title, 'Delete');
    await this.pressButton('Delete');
  }

  /** Long-presses `source` and drags it to the centre of `target`, without releasing it. */
  async startDrag(source, target) {
    await source.hover();
    const from = await getCenter(source);
    const to = await getCenter(target);
    await this.page.mouse.down();
    // The library scales the row once the long press has lifted it.
    await expect
      .poll(async () => (await source.boundingBox()).width)
      .toBeGreaterThan(from.width * 1.02);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const ratio = step / DRAG_STEP_COUNT;
      await this.page.mouse.move(
        from.x + (to.x - from.x) * ratio,
        from.y + (to.y - from.y) * ratio,
      );
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
  }

  async drag(source, target) {
    await this.startDrag(source, target);
    await this.page.mouse.up();
  }

  async swipeLeft(row) {
    await row.hover();
    const { x, y } = await getCenter(row);
    await this.page.mouse.down();
    await this.page.mouse.move(x - 140, y, { steps: 8 });
    await this.page.mouse.up();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Handles the requests to Firestore whose URL contains `urlPart`, while the device is online. */
  routeFirestore(urlPart, handler) {
    const matchesRequest = (url) =>
      url.port === String(ports.firestore) && url.href.includes(urlPart);
    return this.page.route(matchesRequest, handler);
  }

  /** Makes every request to the backend hang. The app itself can still be loaded again. */
  stallBackend() {
    return this.page.route(
      (url) => url.port !== String(ports.preview),
      () => {},
    );
  }

  /** Waits until a stored value matches `pattern`, a string or a RegExp, so that a restart must find it. */
  async waitUntilStored(pattern) {
    await expect.poll(async () => (await this.readStoredValues()).join('')).toMatch(pattern);
  }

  readStoredValues() {
    return this.page.evaluate(async () => {
      const getResult = (request) =>
        new Promise((resolve) =>
          request.addEventListener('success', () => resolve(request.result)),
        );
      const database = await getResult(indexedDB.open('nextmost'));
      return getResult(database.transaction('storage').objectStore('storage').getAll());
    });
  }

  openLink(url) {
    return this.page.evaluate((link) => window.nextmost.openLink(link), url);
  }

  async waitForSharedItem() {
    const item = await this.page.waitForFunction(() => window.nextmost.sharedItems[0]);
    return item.jsonValue();
  }
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2, width };
}
