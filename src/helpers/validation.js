import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_LIST_COUNT = 200;
export const MAX_TASKS_PER_LIST = 2000;
export const MAX_PASTE_BYTES = 1_000_000;

// A grapheme can be arbitrarily long, so `maxCodeUnits` bounds the size of a stored page.
// firestore.rules holds the same two values.
export const LIST_NAME_LIMITS = { maxGraphemes: 60, maxCodeUnits: 1000 };
export const TASK_TEXT_LIMITS = { maxGraphemes: 500, maxCodeUnits: 8000 };

// U+2800 is the blank Braille pattern, and U+FFFC is what remains of an image in pasted text.
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800\uFFFC]/u;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.]+(?:\.[^\s@.]+)+$/;

export function isBlankText(text) {
  return !VISIBLE_CHARACTER.test(text);
}

export function splitLines(text) {
  return text.split(LINE_BREAK);
}

/** Returns `text` as it is stored: trimmed, on one line, and encodable as UTF-8. */
export function normalizeText(text) {
  return splitLines(text)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ')
    .replace(LONE_SURROGATE, '\uFFFD');
}

export function isTextTooLong(text, { maxGraphemes, maxCodeUnits }) {
  const storedText = normalizeText(text);
  // A grapheme has at least one code unit, so short text needs no segmentation.
  if (storedText.length <= maxGraphemes) return false;
  return storedText.length > maxCodeUnits || countGraphemes(storedText) > maxGraphemes;
}

export function isValidText(text, limits) {
  return !isBlankText(text) && !isTextTooLong(text, limits);
}

export function isValidTaskText(text) {
  return isValidText(text, TASK_TEXT_LIMITS);
}

export function isValidListName(name) {
  return isValidText(name, LIST_NAME_LIMITS);
}

/** Catches typing mistakes before a request is sent. The server has the complete check. */
export function isPlausibleEmail(email) {
  return EMAIL_ADDRESS.test(email.trim());
}

export function getByteLength(text) {
  return new TextEncoder().encode(text).length;
}
