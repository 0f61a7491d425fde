import { createSampleData } from '../../dev/backend/sampleData.mjs';
import { seedAccount } from '../../dev/backend/seedAccount.mjs';
import { PHONE, SMALL_PHONE, TABLET } from '../support/browser.mjs';
import { createEmail, test } from '../support/fixtures.mjs';

const DEFAULT_FONT_SIZE = 16;

const VARIANTS = {
  'small-phone': { viewport: SMALL_PHONE, insets: { top: 24 }, fontScale: 1 },
  phone: { viewport: PHONE, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  tablet: { viewport: TABLET, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  'largest-text': { viewport: SMALL_PHONE, insets: { top: 24 }, fontScale: 2 },
};

export async function createSampleAccount() {
  const email = createEmail();
  return { email, uid: await seedAccount({ email, ...createSampleData() }) };
}

/** Waits until two screenshots in a row are equal, or a spinner has made that impossible. */
async function takeSettledScreenshot(page, path) {
  let previousImage = null;
  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/**
 * Runs `showStates({ openDevice, capture })` once per variant. `capture(device, name)` saves the
 * screen in both colour schemes as screenshots/<variant>/<name>-<scheme>.png.
 */
export function captureStates(title, showStates, variantNames = Object.keys(VARIANTS)) {
  for (const variantName of variantNames) {
    const { viewport, insets, fontScale } = VARIANTS[variantName];

    async function preparePage(page) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await session.send('Page.setFontSizes', {
        fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
      });
    }

    async function capture({ page }, name) {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await takeSettledScreenshot(page, `screenshots/${variantName}/${name}-${colorScheme}.png`);
      }
    }

    test(`${title} (${variantName})`, ({ openDevice }) =>
      showStates({
        capture,
        openDevice: (account) => openDevice(account, { viewport, preparePage }),
      }));
  }
}
