import {
  formatCount,
  formatCountdown,
  formatElapsedTime,
  formatOrigin,
  formatRelativeDate,
  quoteListName,
  quoteText,
} from '../../../src/helpers/formatting';

describe('formatCount', () => {
  it.each([
    [0, '0 tasks'],
    [1, '1 task'],
    [999, '999 tasks'],
    [2000, '2,000 tasks'],
    [1234567, '1,234,567 tasks'],
  ])('formats %i as %s', (count, expectedText) => {
    expect(formatCount(count, 'task')).toBe(expectedText);
  });
});

describe('quoteText', () => {
  it('quotes up to 40 graphemes in full', () => {
    expect(quoteText('👨‍👩‍👧‍👦'.repeat(40))).toBe(`“${'👨‍👩‍👧‍👦'.repeat(40)}”`);
  });

  it('shortens longer text between graphemes', () => {
    expect(quoteText('👨‍👩‍👧‍👦'.repeat(41))).toBe(`“${'👨‍👩‍👧‍👦'.repeat(40)}…”`);
  });

  it('isolates right-to-left text', () => {
    expect(quoteText('שלום 2 AA!')).toBe('“\u2068שלום 2 AA!\u2069”');
  });
});

describe('quoteListName', () => {
  it('leaves out the leading emoji', () => {
    expect(quoteListName({ name: '🛒 Groceries' })).toBe('“Groceries”');
  });
});

describe('formatOrigin', () => {
  it.each([
    ['Groceries', 'from Groceries'],
    ['تسوق', 'from \u2068تسوق\u2069'],
    [null, 'from a deleted list'],
  ])('formats %j', (listName, expectedText) => {
    expect(formatOrigin(listName)).toBe(expectedText);
  });
});

describe('formatRelativeDate', () => {
  const now = new Date(2026, 0, 1, 0, 30).getTime();

  it.each([
    ['Today', new Date(2026, 0, 1, 0, 0)],
    ['Yesterday', new Date(2025, 11, 31, 23, 59)],
    ['30 Dec 2025', new Date(2025, 11, 30, 23, 59)],
  ])('returns %s by the local calendar', (expectedText, date) => {
    expect(formatRelativeDate(date.getTime(), now)).toBe(expectedText);
  });
});

describe('formatCountdown', () => {
  it.each([
    [5, '0:05'],
    [60, '1:00'],
    [754, '12:34'],
  ])('formats %i seconds as %s', (seconds, expectedText) => {
    expect(formatCountdown(seconds)).toBe(expectedText);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [-5000, 'Just now'],
    [59_999, 'Just now'],
    [60_000, '1 minute ago'],
    [3_599_999, '59 minutes ago'],
    [7_200_000, '2 hours ago'],
  ])('formats %i ms as %s', (elapsedMs, expectedText) => {
    expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
  });
});
