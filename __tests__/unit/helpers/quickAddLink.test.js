import { appendToDraft, parseQuickAddLink } from '../../../src/helpers/quickAddLink';

describe('parseQuickAddLink', () => {
  it.each([
    ['nextmost://add?list=Groceries&text=Milk', 'Groceries', 'Milk'],
    ['NEXTMOST:///add/?text=Milk&list=Groceries&source=widget', 'Groceries', 'Milk'],
    ['nextmost://add?list=My%20list&text=Oat+milk%20%F0%9F%A5%9B', 'My list', 'Oat milk 🥛'],
    ['nextmost://add?list=Покупки&text=Молоко', 'Покупки', 'Молоко'],
    ['nextmost://add?text=Salt%20%26%20C%2B%2B', '', 'Salt & C++'],
    ['nextmost://add?text=Call room #5?', '', 'Call room #5?'],
    ['nextmost://add?text=50% off', '', '50% off'],
    ['nextmost://add?text=%20Milk%0AEggs%0A', '', 'Milk\nEggs'],
    ['nextmost://add?list=Groceries', 'Groceries', ''],
    ['nextmost://add', '', ''],
  ])('parses %s', (url, listName, text) => {
    expect(parseQuickAddLink(url)).toEqual({ listName, text });
  });

  it.each([null, '', 'nextmost://', 'nextmost://address?text=Milk', 'https://add?text=Milk'])(
    'ignores %j',
    (url) => {
      expect(parseQuickAddLink(url)).toBeNull();
    },
  );
});

describe('appendToDraft', () => {
  it.each([
    ['fills an empty draft', ' ', 'Milk'],
    ['keeps typed text on its own line', 'Eggs ', 'Eggs\nMilk'],
    ['does not repeat a line', 'Eggs\nMilk', 'Eggs\nMilk'],
  ])('%s', (_, draft, expectedDraft) => {
    expect(appendToDraft(draft, 'Milk')).toBe(expectedDraft);
  });
});
