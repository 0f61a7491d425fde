import { escapeMarkdown, formatMarkdownExport } from '../../../src/helpers/markdownExport';

const exportedAt = new Date(2026, 2, 14, 12).getTime();
const archivedAt = new Date(2026, 0, 5, 12).getTime();

describe('escapeMarkdown', () => {
  it.each([
    ['**bold**', String.raw`\*\*bold\*\*`],
    ['_italic_', String.raw`\_italic\_`],
    ['~~struck~~', String.raw`\~\~struck\~\~`],
    ['`code`', '\\`code\\`'],
    ['![a](https://example.com/a.png)', String.raw`!\[a\](https://example.com/a.png)`],
    ['<img src=a>', String.raw`\<img src=a\>`],
    ['&amp; &#35;', String.raw`\&amp; \&#35;`],
    ['$5 | $6', String.raw`\$5 \| \$6`],
    [String.raw`C:\*`, String.raw`C:\\\*`],
    ['[x] Milk', String.raw`\[x\] Milk`],
    ['# of guests', String.raw`\# of guests`],
    ['Room ##', String.raw`Room \##`],
    ['- Milk', String.raw`\- Milk`],
    ['> Milk', String.raw`\> Milk`],
    ['2. Floor', String.raw`2\. Floor`],
    ['2) Floor', String.raw`2\) Floor`],
  ])('escapes %s', (text, expectedText) => {
    expect(escapeMarkdown(text)).toBe(expectedText);
  });

  it.each([
    'Salt & pepper (2)!',
    '1.5 kg apples',
    'Call room #5 - today',
    'https://example.com/a_b?c=1&d=2',
    'Crème 🥛 牛奶',
  ])('leaves %s as it is', (text) => {
    expect(escapeMarkdown(text)).toBe(text);
  });
});

describe('formatMarkdownExport', () => {
  it('writes every list, then the archive with origins and dates', () => {
    const tasks = [
      { text: 'Milk', status: 'open' },
      { text: 'Eggs', status: 'completed' },
    ];
    const lists = [
      { name: '🛒 Groceries', tasks },
      { name: 'Work', tasks: [] },
    ];
    const archivedTasks = [
      { text: 'Butter', originListName: '🛒 Groceries', archivedAt },
      { text: 'Stamps', originListName: null, archivedAt },
    ];

    expect(formatMarkdownExport({ lists, archivedTasks, exportedAt })).toBe(`# Nextmost

Exported on 14 Mar 2026.

## 🛒 Groceries

- [ ] Milk
- [x] Eggs

## Work

No tasks.

## Archive

- Butter (from 🛒 Groceries, 5 Jan 2026)
- Stamps (from a deleted list, 5 Jan 2026)
`);
  });

  it('escapes names, tasks, archived tasks and origins', () => {
    const markdown = formatMarkdownExport({
      lists: [{ name: '<a>', tasks: [{ text: '<b>', status: 'open' }] }],
      archivedTasks: [{ text: '<c>', originListName: '<d>', archivedAt }],
      exportedAt,
    });

    expect(markdown.match(/.<.../g)).toEqual(['\\<a\\>', '\\<b\\>', '\\<c\\>', '\\<d\\>']);
  });
});
