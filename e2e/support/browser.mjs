import which from 'which';

export const PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT}`;

export const SMALL_PHONE = { width: 360, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Returns Playwright's launch options for the installed Chromium. */
export function getLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('No "chromium" on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic'] };
}
