import { formatChecklistText, parseChecklistText } from '../../../src/helpers/checklistText';

const createOpenItem = (text) => ({ text, isCompleted: false });
const createCompletedItem = (text) => ({ text, isCompleted: true });

/** Parses `line` as part of a paste of several lines. */
const parsePastedLine = (line) => parseChecklistText(`Bread\n${line}`).slice(1);

describe('parseChecklistText', () => {
  it('parses a paste that mixes markers and line endings', () => {
    const text = '- Flour\r\n\r\n• Sugar\n- [ ] Yeast\n- [x] Salt\n2. Butter\n1.5 kg apples';

    expect(parseChecklistText(text)).toEqual([
      createOpenItem('Flour'),
      createOpenItem('Sugar'),
      createOpenItem('Yeast'),
      createCompletedItem('Salt'),
      createOpenItem('Butter'),
      createOpenItem('1.5 kg apples'),
    ]);
  });

  it.each([
    ['LF', '\n'],
    ['CRLF', '\r\n'],
    ['CR', '\r'],
    ['a vertical tab', '\v'],
    ['a line separator', '\u2028'],
    ['a paragraph separator', '\u2029'],
    ['blank lines', '\n \t\n\u00A0\n\u200B\n'],
  ])('splits at %s', (_, separator) => {
    expect(parseChecklistText(`Milk${separator}Eggs${separator}`)).toEqual([
      createOpenItem('Milk'),
      createOpenItem('Eggs'),
    ]);
  });

  it('ignores a byte order mark', () => {
    expect(parseChecklistText('\uFEFF- Milk\r\n- Eggs')[0]).toEqual(createOpenItem('Milk'));
  });

  describe.each([
    ['Markdown', ['- ', '* ', '+ ', '    - ', '> - ', '1. ', '12) ', '- [ ] ', '1. [ ] ', '- [] ']],
    ['a notes app', ['\t•\t', '◦ ', '⁃ ', '– ', '[ ] ', '☐ ', '☐', '・', '•\u00A0', '\u3000']],
    ['a chat app', ['•\u2060  \u2060', ' 1.\u2060 \u2060', '\u200E- ', '▪️ ', '1️⃣ ', '🔟 ', '⬜️ ']],
    ['Word', ['\uF0B7\t', '·\t', 'o\t', '§\t', 'Ø\t', 'a.\t', 'B)\t', 'iv.\t', '1.2.\t', '(3) ']],
    ['a hurried typist', ['-', '1.', '2)', 'a) ']],
    ['a Chinese or Japanese keyboard', ['1、', '１．', '2）', '① ']],
  ])('with the markers of %s', (_, markers) => {
    it.each(markers)('removes %j', (marker) => {
      expect(parsePastedLine(`${marker}Milk `)).toEqual([createOpenItem('Milk')]);
    });
  });

  it.each([
    '- [x] ',
    '* [X] ',
    '[x]',
    '3. [x] ',
    '- [х] ',
    '☑ ',
    '☑️ ',
    '☒ ',
    '✓\t',
    '• ✔️ ',
    '✅',
  ])('completes a task after %j', (marker) => {
    expect(parsePastedLine(`${marker}Milk`)).toEqual([createCompletedItem('Milk')]);
  });

  it.each([
    '1.5 kg apples',
    '１．５kg',
    '2 eggs',
    '10:30 dentist',
    '24.12. Christmas Eve',
    '-5 °C sleeping bag',
    '+49 30 123456',
    '*important*',
    '#1 priority',
    '#groceries',
    '>5 boxes',
    'o rings',
    'J. Smith',
    '§ 12 of the lease',
    '(optional) cream',
    '[x](https://example.com)',
    '[draft] Budget',
    '🥛 Milk',
  ])('leaves %j as it is', (line) => {
    expect(parsePastedLine(line)).toEqual([createOpenItem(line)]);
  });

  it.each([
    ['- - Milk', '- Milk'],
    ['- [ ] [x] Milk', '[x] Milk'],
    ['- [ ] 2. Floor', '2. Floor'],
    ['- # of guests', '# of guests'],
  ])('removes only one bullet and one checkbox from %j', (line, text) => {
    expect(parsePastedLine(line)).toEqual([createOpenItem(text)]);
  });

  it.each([
    '# Groceries',
    '  ### Dairy',
    '---',
    '* * *',
    '———',
    '```md ',
    'o\t',
    '-',
    '- [ ]',
    '\uFFFC',
  ])('skips %j', (line) => {
    expect(parsePastedLine(line)).toEqual([]);
  });

  it.each(['- Milk', '- [x] Milk', '# Groceries', '2. Floor', '---'])(
    'only trims the single line %j',
    (line) => {
      expect(parseChecklistText(`\n  ${line} \n`)).toEqual([createOpenItem(line)]);
    },
  );

  it.each(['', ' \n\t\r\n', '# Groceries\n---'])('finds no task in %j', (text) => {
    expect(parseChecklistText(text)).toEqual([]);
  });

  it.each([' ', '- ', '> ', '1.', '[ ', '\u2060'])('parses 1 MB of %j', (fragment) => {
    const line = `${fragment.repeat(1_000_000 / Buffer.byteLength(fragment))}Milk`;

    expect(parsePastedLine(line).map(({ text }) => text.slice(-4))).toEqual(['Milk']);
  });
});

describe('formatChecklistText', () => {
  it('writes a heading and a Markdown checklist', () => {
    const tasks = [
      { text: 'Milk', status: 'open' },
      { text: 'Eggs', status: 'completed' },
    ];

    expect(formatChecklistText('🛒 Groceries', tasks)).toBe(
      '# 🛒 Groceries\n- [ ] Milk\n- [x] Eggs',
    );
  });
});
