import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { normalizeSearchText } from './search';

const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;

function getFirstGrapheme(text) {
  const [grapheme = ''] = splitGraphemes(text);
  return grapheme;
}

/** Splits `name` into its leading `emoji`, or null, and the `title` after it. */
export function splitListName(name) {
  const trimmedName = name.trimStart();
  const grapheme = getFirstGrapheme(trimmedName);
  if (!EMOJI.test(grapheme)) return { emoji: null, title: trimmedName };
  return { emoji: grapheme, title: trimmedName.slice(grapheme.length).trimStart() };
}

/** Returns the name as it appears beside its tile, which already shows the leading emoji. */
export function getListTitle(name) {
  return splitListName(name).title || name;
}

export function getListSymbol(name) {
  return splitListName(name).emoji ?? getFirstGrapheme(getFirstGrapheme(name).toUpperCase());
}

/** Makes `emoji` the leading emoji of `name`, or removes it if it already is. */
export function toggleLeadingEmoji(name, emoji) {
  const parts = splitListName(name);
  return parts.emoji === emoji ? parts.title : `${emoji} ${parts.title}`;
}

/** Prefers an exact match, then ignores case, accents and the list's leading emoji. */
export function findListByName(lists, name) {
  const searchName = normalizeSearchText(name.trim());
  const matchesLoosely = (list) =>
    [list.name, getListTitle(list.name)].some((text) => normalizeSearchText(text) === searchName);
  return lists.find((list) => list.name === name) ?? lists.find(matchesLoosely);
}
