import { getPorts } from '../ports.mjs';
import { waitUntil } from './waitUntil.mjs';

/** The inbox refuses every address at this domain, which produces a real SMTP failure. */
export const UNDELIVERABLE_DOMAIN = 'undeliverable.test';

/** Returns the `{ from, to, subject, text, html, code }` of each email to `email`, oldest first. */
export async function getMessages(email) {
  const { inbox } = getPorts(process.env.PREVIEW_PORT);
  const response = await fetch(`http://127.0.0.1:${inbox}/?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Waits until the latest code sent to `email` differs from `previousCode`, and returns it. */
export function waitForCode(email, { previousCode } = {}) {
  return waitUntil(
    async () => {
      const code = (await getMessages(email)).at(-1)?.code;
      return code !== previousCode && code;
    },
    { timeoutMs: 30_000, timeoutMessage: `No new code arrived for ${email}.` },
  );
}
