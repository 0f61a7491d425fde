import { isBlankText, splitLines } from './validation';

// Chat apps pad their markers with invisible characters: WhatsApp writes "•\u2060  \u2060Milk".
const PADDING = /[\s\u200B\u200E\u200F\u202A-\u202C\u2060]/.source;
const INDENTATION = new RegExp(`^${PADDING}*(?:>\\s+)*`);
const HEADING = /^#{1,6}(?:\s|$)/;
const SEPARATOR = /^(?:[-*_=—─]\s*){3,}$|^```\w*\s*$/;

const BULLET_PATTERNS = [
  // These can also start ordinary text ("-5 °C", "1.5 kg"), so what follows them decides.
  new RegExp(`(?:[-*+–—→]|\\d{1,4}[.)]|\\(\\d{1,4}\\)|[a-z]\\))(?=${PADDING}|$)`),
  /(?:[-–]|\d{1,4}[.)])(?=\p{L})/u,
  // Word pastes its symbol fonts as letters, and a tab after every marker.
  /(?:[o§Øü]|[a-zA-Z][.)]|[ivxIVX]{2,5}\.|(?:\d{1,2}\.){2,4})\t/,
  /[•◦‣⁃∙·・●○■▪▫▸►➢➤①-⑳\uF0A7\uF0B7\uF0D8\uF0FC]\uFE0F?/,
  /\d\uFE0F?\u20E3|🔟|[\d０-９]{1,4}[、．）](?![\d０-９])/,
];
const BULLET = new RegExp(
  `^(?:${BULLET_PATTERNS.map((pattern) => pattern.source).join('|')})${PADDING}*`,
  'u',
);

// "[x](address)" is a Markdown link, not a checkbox.
const CHECKED_BOX = /^(?:\[\s?[xXхХ✓✔]\s?\](?!\()|[☑☒✓✔✅]\uFE0F?)\s*/;
const UNCHECKED_BOX = /^(?:\[\s*\](?!\()|(?:[☐□◻⬜❏]|🔲)\uFE0F?)\s*/;

/** Removes at most one bullet and one checkbox, so that a task may itself begin with either. */
function parseLine(line) {
  const content = line.replace(BULLET, '').trimEnd();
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
    .map((line) => line.replace(INDENTATION, ''))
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
