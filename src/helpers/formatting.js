import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MINUTE_MS, SECOND_MS } from './durations';
import { getListTitle } from './listName';

const MAX_QUOTED_GRAPHEMES = 40;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\u202A-\u202E\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function formatNumber(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatCount(2, 'open task')` is "2 open tasks". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Keeps right-to-left `text` from reordering the sentence around it. */
export function isolateDirection(text) {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}

/** Quotes a task's text or a list's name for use in a message, shortened if it is long. */
export function quoteText(text) {
  const graphemes = [...splitGraphemes(text)];
  const shortText =
    graphemes.length > MAX_QUOTED_GRAPHEMES
      ? `${graphemes.slice(0, MAX_QUOTED_GRAPHEMES).join('').trimEnd()}…`
      : text;
  return `“${isolateDirection(shortText)}”`;
}

export function quoteListName(list) {
  return quoteText(getListTitle(list.name));
}

export function formatDate(time) {
  return format(time, 'd MMM yyyy');
}

export function formatRelativeDate(time, now) {
  if (isSameDay(time, now)) return 'Today';
  return isSameDay(time, subDays(now, 1)) ? 'Yesterday' : formatDate(time);
}

export function formatOrigin(originListName) {
  return `from ${originListName === null ? 'a deleted list' : isolateDirection(originListName)}`;
}

export function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats `seconds` in its largest unit, rounded by `round`. */
export function formatDuration(seconds, round) {
  if (seconds < 60) return formatCount(round(seconds), 'second');
  if (seconds < 3600) return formatCount(round(seconds / 60), 'minute');
  return formatCount(round(seconds / 3600), 'hour');
}

export function formatElapsedTime(elapsedMs) {
  return elapsedMs < MINUTE_MS
    ? 'Just now'
    : `${formatDuration(elapsedMs / SECOND_MS, Math.floor)} ago`;
}
