// An unescaped "#" belongs to the text ("Call room #5"), so the link has no fragment.
const QUICK_ADD_LINK = /^nextmost:\/{0,3}add\/?(?:\?([^]*))?$/i;

/** Returns `{ listName, text }` for `nextmost://add?list=…&text=…`, or null for any other `url`. */
export function parseQuickAddLink(url) {
  const match = QUICK_ADD_LINK.exec(url);
  if (!match) return null;
  const parameters = new URLSearchParams(match[1] ?? '');
  return { listName: parameters.get('list') ?? '', text: (parameters.get('text') ?? '').trim() };
}

/** Puts `text` on its own line after `draft`, so that neither is lost and each becomes a task. */
export function appendToDraft(draft, text) {
  if (draft.split('\n').includes(text)) return draft;
  return [draft.trim(), text].filter(Boolean).join('\n');
}
