import { matchesSearchQuery, searchTasks, splitByMatches } from '../../../src/helpers/search';

describe('matchesSearchQuery', () => {
  it.each([
    ['egg', 'Eggs'],
    ['EGG', 'eggs'],
    ['молоко', 'Молоко'],
    ['елка', 'Ёлка'],
    ['creme', 'Crème fraîche'],
    ['crème', 'Creme'],
    ['cre\u0300me', 'Crème'],
    ['pho', 'Phở'],
    ['lodz', 'Łódź'],
    ['smorrebrod', 'Smørrebrød'],
    ['oeufs', 'Œufs'],
    ['strasse', 'Straße'],
    ['straße', 'STRASSE'],
    ['istanbul', 'İstanbul'],
    ['isik', 'Işık'],
    ['οδος', 'Οδός'],
    ['ΟΔΟΣ', 'οδοστρωτήρας'],
    ['牛奶', '明天买牛奶'],
    ['ミルク', 'ﾐﾙｸ'],
    ['abc', 'ＡＢＣ'],
    ['우유', '우유 사기'],
    ['שלום', 'שָׁלוֹם'],
    ['حليب', 'حَلِيب'],
    ['احمد', 'أحمد'],
    ['🥛', 'Milk 🥛'],
    ['☀\uFE0F', '☀ Sunscreen'],
    ["mum's", 'Mum’s gift'],
    ['mum’s', "Mum's gift"],
    ['"dune"', 'Read “Dune”'],
    ['toothpaste', 'Tooth\u00ADpaste'],
    ['(2', 'Eggs (2)'],
    ['c++', 'Learn C++'],
    ['oat milk', 'Milk, oat'],
    ['  oat\u3000milk ', 'Oat milk'],
    ['', 'Eggs'],
  ])('finds %j in %j', (query, text) => {
    expect(matchesSearchQuery(text, query)).toBe(true);
  });

  it.each([
    ['zzz', 'Eggs'],
    ['oat milk', 'Milk'],
    ['かき', 'かぎ'],
    ['か', 'が'],
    ['कल', 'कुल'],
    ['🥚', 'Milk 🥛'],
    ['.*', 'Eggs'],
    ['[', 'Eggs'],
    ['\\', 'Eggs'],
  ])('does not find %j in %j', (query, text) => {
    expect(matchesSearchQuery(text, query)).toBe(false);
  });
});

describe('searchTasks', () => {
  it('returns the matching tasks in their given order', () => {
    const tasks = [{ text: 'Eggplant' }, { text: 'Milk' }, { text: 'Eggs' }];

    expect(searchTasks(tasks, 'egg')).toEqual([{ text: 'Eggplant' }, { text: 'Eggs' }]);
  });
});

describe('splitByMatches', () => {
  const formatRuns = (runs) =>
    runs.map(({ text, isMatch }) => (isMatch ? `«${text}»` : text)).join('');

  it.each([
    ['Eggs', 'egg', '«Egg»s'],
    ['Eggs', '', 'Eggs'],
    ['Eggs', 'zzz', 'Eggs'],
    ['Egg, egg', 'egg', '«Egg», «egg»'],
    ['Milk, oat', 'oat milk', '«Milk», «oat»'],
    ['Eggplant', 'egg gpl', '«Eggpl»ant'],
    ['Cre\u0300me fraîche', 'creme', '«Cre\u0300me» fraîche'],
    ['Straße 5', 'stras', '«Straß»e 5'],
    ['Große Tüte', 'tute', 'Große «Tüte»'],
    ['Οδός', 'οδος', '«Οδός»'],
    ['Call 👨‍👩‍👧‍👦 today', '👧', 'Call «👨‍👩‍👧‍👦» today'],
    ['🥛🥛 Milk', 'milk', '🥛🥛 «Milk»'],
  ])('splits %j for %j as %j', (text, query, expectedText) => {
    expect(formatRuns(splitByMatches(text, query))).toBe(expectedText);
  });
});
