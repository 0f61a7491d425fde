import { isEqual } from 'es-toolkit/predicate';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { formatChecklistLine, parseChecklistText } from './checklistText';
import { SECOND_MS } from './durations';
import { ErrorCode } from './errors';
import { formatNumber } from './formatting';
import { getErrorMessage } from './messages';
import { TASK_TEXT_LIMITS, splitLines } from './validation';

const LATE_EVENT_WINDOW_MS = SECOND_MS;

/**
 * Native code ignores the update that clears a field if a newer keystroke exists, so "Milk", Return,
 * "E" can arrive as "MilkE". A single grapheme is always a new keystroke in the cleared field.
 */
export function isLateChange(text, submission, now) {
  return (
    submission !== null &&
    now - submission.time < LATE_EVENT_WINDOW_MS &&
    text.startsWith(submission.text) &&
    countGraphemes(text) > 1
  );
}

/**
 * Returns the text that the change from `previousText` to `text` submits, or null if it adds no
 * line break. A lone line break is the Return key, which must not split the task at the cursor.
 */
export function getSubmittedText(previousText, text) {
  const lines = splitLines(text);
  const previousLines = splitLines(previousText);
  if (lines.length <= previousLines.length) return null;
  return lines.join('') === previousLines.join('') ? previousText : text;
}

/** Formats the items that were not added, so that submitting them again gives the same items. */
export function formatRemainingItems(items) {
  const plainText = items.map((item) => item.text).join('\n');
  // A single line is never parsed, so a marker would become part of its text.
  if (items.length === 1 || isEqual(parseChecklistText(plainText), items)) return plainText;
  return items.map(formatChecklistLine).join('\n');
}

export function getRejectionMessage({ invalidItems, overflowItems }) {
  const { maxGraphemes } = TASK_TEXT_LIMITS;
  const subject =
    invalidItems.length === 1 ? 'This is' : `${formatNumber(invalidItems.length)} lines are`;
  const messages = [
    overflowItems.length > 0 && getErrorMessage({ code: ErrorCode.TASK_LIMIT }),
    invalidItems.length > 0 && `${subject} too long. A task has up to ${maxGraphemes} characters.`,
  ];
  return messages.filter(Boolean).join(' ') || null;
}
