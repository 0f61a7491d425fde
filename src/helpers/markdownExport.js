import { formatChecklistLine } from './checklistText';
import { formatDate, formatOrigin } from './formatting';

// Inline markup, entities, and an underscore at the edge of a word. Inside a word, as in a URL, an
// underscore is not markup.
const INLINE_MARKUP = /[\\`*~[\]<>|$]|&(?=#?\w+;)|_(?![A-Za-z0-9])|(?<![A-Za-z0-9])_/g;
const BLOCK_MARKER = /^[-+#]|(?<=^\d+)[.)](?=\s|$)|(?<=\s)#(?=#*$)/g;

/** Makes `text` render as itself, never as a labelled link, an image, HTML or emphasis. */
export function escapeMarkdown(text) {
  return text.replace(INLINE_MARKUP, '\\$&').replace(BLOCK_MARKER, '\\$&');
}

function formatSection(title, lines) {
  return `## ${title}\n\n${lines.length > 0 ? lines.join('\n') : 'No tasks.'}`;
}

function formatTask({ text, status }) {
  return formatChecklistLine({ text: escapeMarkdown(text), isCompleted: status === 'completed' });
}

function formatArchivedTask({ text, originListName, archivedAt }) {
  const origin = formatOrigin(originListName && escapeMarkdown(originListName));
  return `- ${escapeMarkdown(text)} (${origin}, ${formatDate(archivedAt)})`;
}

/** Formats `lists`, each `{ name, tasks }`, and `archivedTasks` as one Markdown document. */
export function formatMarkdownExport({ lists, archivedTasks, exportedAt }) {
  const sections = [
    `# Nextmost\n\nExported on ${formatDate(exportedAt)}.`,
    ...lists.map(({ name, tasks }) => formatSection(escapeMarkdown(name), tasks.map(formatTask))),
    formatSection('Archive', archivedTasks.map(formatArchivedTask)),
  ];
  return `${sections.join('\n\n')}\n`;
}
