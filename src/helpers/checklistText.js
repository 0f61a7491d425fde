import { isBlankText, splitLines } from './validation';

const INDENTATION = /^[\s\u200B\u200E\u200F\u2060]*(?:>\s+)*/;
const HEADING = /^#{1,6}(?:\s|$)/;
const SEPARATOR = /^(?:[-*_=]\s*){3,}$|^```\w*$/;

// A character that can also start ordinary text ("-5 °C", "1.5 kg") is a marker only before a
// space. Word pastes its bullets as U+F0B7, U+F0A7, or "o" and a tab.
const SPACED_BULLET = /(?:[-*+–—→]|\d{1,4}[.)]|\(\d{1,4}\)|[a-z]\))(?:\s|$)|(?:o|[a-z]\.)\t/;
const SYMBOL_BULLET = /[•◦‣⁃∙·・●○■▪▫▸►➢➤\uF0B7\uF0A7]\uFE0F?|\d\uFE0F?\u20E3/;
const BULLET = new RegExp(`^(?:${SPACED_BULLET.source}|${SYMBOL_BULLET.source})\\s*`);

// "[x](address)" is a Markdown link, not a checkbox.
const CHECKED_BOX = /^(?:\[\s?[xXхХ✓✔]\s?\](?!\()|[☑☒✓✔✅]\uFE0F?)\s*/;
const UNCHECKED_BOX = /^(?:\[\s*\](?!\()|(?:[☐□◻⬜❏]|🔲)\uFE0F?)\s*/;

/** Removes at most one bullet and one checkbox, so that a task may itself begin with either. */
function parseLine(line) {
  const content = line.replace(BULLET, '');
  const isCompleted = CHECKED_BOX.test(content);
  return { text: content.replace(isCompleted ? CHECKED_BOX : UNCHECKED_BOX, ''), isCompleted };
}

/**
 * Parses typed or pasted `text` into `[{ text, isCompleted }]`. A single line is only trimmed.
 * Several lines lose their list markers, and headings and separators are skipped.
 */
export function parseChecklistText(text) {
  const lines = splitLines(text).filter((line) => !isBlankText(line));
  if (lines.length === 1) return [{ text: lines[0].trim(), isCompleted: false }];

  return lines
    .map((line) => line.replace(INDENTATION, '').trimEnd())
    .filter((line) => !HEADING.test(line) && !SEPARATOR.test(line))
    .map(parseLine)
    .filter((item) => !isBlankText(item.text));
}

export function formatChecklistLine({ text, isCompleted }) {
  return `- [${isCompleted ? 'x' : ' '}] ${text}`;
}

/** Formats a list so that `parseChecklistText` returns the same tasks, order and completion. */
export function formatChecklistText(listName, tasks) {
  const lines = tasks.map(({ text, status }) =>
    formatChecklistLine({ text, isCompleted: status === 'completed' }),
  );
  return [`# ${listName}`, ...lines].join('\n');
}
