import {
  getByteLength,
  isPlausibleEmail,
  isValidListName,
  isValidTaskText,
  normalizeText,
} from '../../../src/helpers/validation';

describe.each([
  ['isValidTaskText', isValidTaskText, 500, 8000],
  ['isValidListName', isValidListName, 60, 1000],
])('%s', (_, isValid, maxGraphemes, maxCodeUnits) => {
  describe.each(['a', 'e\u0301', '🥛', '🇯🇵', '👍🏽', '👨‍👩‍👧‍👦'])('with the grapheme %s', (grapheme) => {
    it(`accepts ${maxGraphemes}`, () => {
      expect(isValid(grapheme.repeat(maxGraphemes))).toBe(true);
    });

    it(`refuses ${maxGraphemes + 1}`, () => {
      expect(isValid(grapheme.repeat(maxGraphemes + 1))).toBe(false);
    });
  });

  it('does not count surrounding whitespace', () => {
    expect(isValid(` \t${'a'.repeat(maxGraphemes)} \n`)).toBe(true);
  });

  it(`limits even a single grapheme to ${maxCodeUnits} code units`, () => {
    expect(isValid('a'.padEnd(maxCodeUnits, '\u0301'))).toBe(true);
    expect(isValid('a'.padEnd(maxCodeUnits + 1, '\u0301'))).toBe(false);
  });

  it.each([
    ['nothing', ''],
    ['spaces', '   '],
    ['tabs and line breaks', '\t\r\n'],
    ['Unicode spaces', '\u00A0\u2003\u3000'],
    ['zero-width characters', '\u200B\u200C\u200D\u2060\uFEFF'],
    ['direction marks', '\u200E\u202E'],
    ['an emoji selector', '\uFE0F'],
    ['a Hangul filler', '\u3164'],
    ['a blank Braille pattern', '\u2800'],
    ['control characters', '\u0000\u0007'],
  ])('refuses %s alone', (_, text) => {
    expect(isValid(text)).toBe(false);
  });

  it.each(['0', '.', '🥛', '\u200Ba'])('accepts %j', (text) => {
    expect(isValid(text)).toBe(true);
  });
});

describe('normalizeText', () => {
  it.each([
    ['trims', '  Oat  milk\t', 'Oat  milk'],
    ['turns line breaks into one space', 'Oat \r\n\r\n milk\u2028now', 'Oat milk now'],
    ['replaces a lone surrogate', 'Milk \uD83E', 'Milk \uFFFD'],
    ['keeps emoji sequences', '👨‍👩‍👧‍👦 🥛', '👨‍👩‍👧‍👦 🥛'],
  ])('%s', (_, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

describe('isPlausibleEmail', () => {
  it.each(['ada@example.com', ' Ada+lists@mail.example.co.uk ', 'ада@пример.рф'])(
    'accepts %j',
    (email) => {
      expect(isPlausibleEmail(email)).toBe(true);
    },
  );

  it.each([
    '',
    'ada',
    'ada@example',
    '@example.com',
    'ada@@example.com',
    'ada@example..com',
    'ada@example.com.',
    'ada lovelace@example.com',
  ])('refuses %j', (email) => {
    expect(isPlausibleEmail(email)).toBe(false);
  });
});

describe('getByteLength', () => {
  it('counts UTF-8 bytes', () => {
    expect(['a', 'é', '奶', '🥛'].map(getByteLength)).toEqual([1, 2, 3, 4]);
  });
});
