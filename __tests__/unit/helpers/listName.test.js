import {
  findListByName,
  getListSymbol,
  getListTitle,
  toggleLeadingEmoji,
} from '../../../src/helpers/listName';

describe('getListSymbol and getListTitle', () => {
  it.each([
    ['groceries', 'G', 'groceries'],
    ['🛒 Groceries', '🛒', 'Groceries'],
    ['👨‍👩‍👧‍👦Family', '👨‍👩‍👧‍👦', 'Family'],
    ['🇯🇵 Trip', '🇯🇵', 'Trip'],
    ['1️⃣ First', '1️⃣', 'First'],
    ['🛒🥛 Dairy', '🛒', '🥛 Dairy'],
    ['🛒', '🛒', '🛒'],
    ['Groceries 🛒', 'G', 'Groceries 🛒'],
    ['2026 goals', '2', '2026 goals'],
    ['e\u0301cole', 'E\u0301', 'e\u0301cole'],
    ['ßeta', 'S', 'ßeta'],
    ['تسوق', 'ت', 'تسوق'],
  ])('show %s as %s beside %s', (name, symbol, title) => {
    expect([getListSymbol(name), getListTitle(name)]).toEqual([symbol, title]);
  });
});

describe('toggleLeadingEmoji', () => {
  it.each([
    ['adds the emoji', 'Groceries', '🛒 Groceries'],
    ['leaves room to type after it', '', '🛒 '],
    ['replaces another emoji', '💼 Groceries', '🛒 Groceries'],
    ['removes the same emoji', '🛒 Groceries', 'Groceries'],
  ])('%s', (_, name, expectedName) => {
    expect(toggleLeadingEmoji(name, '🛒')).toBe(expectedName);
  });
});

describe('findListByName', () => {
  const lists = ['🛒 Groceries', 'work', 'Work', 'Café'].map((name) => ({ name }));

  it.each([
    ['Work', 'Work'],
    [' cafe ', 'Café'],
    ['groceries', '🛒 Groceries'],
    ['🛒 groceries', '🛒 Groceries'],
  ])('finds %j as %s', (name, expectedName) => {
    expect(findListByName(lists, name)).toEqual({ name: expectedName });
  });

  it.each(['', 'Groc', 'Home'])('finds no list for %j', (name) => {
    expect(findListByName(lists, name)).toBeUndefined();
  });
});
