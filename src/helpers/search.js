import { memoize } from 'es-toolkit/function';
import { deburr } from 'es-toolkit/string';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const NON_ASCII = /[^ -~]/;
// Hebrew points, and Arabic vowel marks, hamza and tatweel, which are rarely typed in a query.
const OPTIONAL_MARKS = /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u064B-\u0655\u0670]|\u0640/g;
// Emoji selectors, the soft hyphen, and zero-width and direction marks.
const INVISIBLE_CHARACTERS = /[\uFE0E\uFE0F]|[\u00AD\u200B\u200E\u200F\u2060]/g;

/** Folds case, accents and typographic quotes. Marks that change a letter, as in かぎ, remain. */
export function normalizeSearchText(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/ς/g, 'σ')
    .normalize('NFC');
}

export function getSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** True if `text` contains every word of `query`, in any order. */
export function matchesSearchQuery(text, query) {
  return searchTasks([{ text }], query).length === 1;
}

// `normalize` is slow on Android. Rows are immutable, so each is normalized once.
const searchTextByTask = new WeakMap();

function getSearchText(task) {
  let searchText = searchTextByTask.get(task);
  if (searchText === undefined) {
    searchText = normalizeSearchText(task.text);
    searchTextByTask.set(task, searchText);
  }
  return searchText;
}

/** Returns the `tasks` that match `query`, in their given order. An empty query costs nothing. */
export function searchTasks(tasks, query) {
  return getSearchTerms(query).reduce(
    (matches, term) => matches.filter((task) => getSearchText(task).includes(term)),
    tasks,
  );
}

const normalizeGrapheme = memoize(normalizeSearchText);

/** Splits `text` into `[{ text, isMatch }]` runs of whole graphemes, for highlighting `query`. */
export function splitByMatches(text, query) {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return [{ text, isMatch: false }];

  const graphemes = [...splitGraphemes(text)];
  const normalizedGraphemes = graphemes.map((grapheme) => normalizeGrapheme(grapheme));
  const searchText = normalizedGraphemes.join('');
  const graphemeIndexByOffset = normalizedGraphemes.flatMap((normalizedGrapheme, index) =>
    Array(normalizedGrapheme.length).fill(index),
  );

  const matchedIndexes = new Set();
  for (const term of terms) {
    let offset = searchText.indexOf(term);
    while (offset !== -1) {
      const endOffset = offset + term.length;
      graphemeIndexByOffset.slice(offset, endOffset).forEach((index) => matchedIndexes.add(index));
      offset = searchText.indexOf(term, endOffset);
    }
  }

  const runs = [];
  graphemes.forEach((grapheme, index) => {
    const isMatch = matchedIndexes.has(index);
    if (runs.at(-1)?.isMatch === isMatch) runs.at(-1).text += grapheme;
    else runs.push({ text: grapheme, isMatch });
  });
  return runs;
}
