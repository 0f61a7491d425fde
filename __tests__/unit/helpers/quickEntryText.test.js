import { parseChecklistText } from '../../../src/helpers/checklistText';
import {
  formatRemainingItems,
  getRejectionMessage,
  getSubmittedText,
  isLateChange,
} from '../../../src/helpers/quickEntryText';

const createItem = (text, isCompleted = false) => ({ text, isCompleted });

describe('isLateChange', () => {
  it.each([
    ['the submitted text', 'Milk', 'Milk', 50, true],
    ['the submitted text and a keystroke', 'Milk', 'MilkE', 50, true],
    ['a keystroke in the cleared field', 'Milk', 'M', 50, false],
    ['a repeated one-letter task', 'a', 'a', 50, false],
    ['a repeated one-emoji task', '👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦', 50, false],
    ['the submitted text a second later', 'Milk', 'Milk', 1000, false],
  ])('classifies %s', (_, submittedText, text, now, isLate) => {
    expect(isLateChange(text, { text: submittedText, time: 0 }, now)).toBe(isLate);
  });

  it('is false before the first submission', () => {
    expect(isLateChange('Milk', null, 0)).toBe(false);
  });
});

describe('getSubmittedText', () => {
  it.each([
    ['nothing for a keystroke', 'Mil', 'Milk', null],
    ['nothing for an edit of several lines', 'Milk\nEgg', 'Milk\nEggs', null],
    ['the text for Return at its end', 'Milk', 'Milk\n', 'Milk'],
    ['the whole text for Return in a word', 'Milk', 'Mi\nlk', 'Milk'],
    ['the whole text for Return in one of several lines', 'Milk\nTea', 'Mi\nlk\nTea', 'Milk\nTea'],
    ['the new text for a paste', 'Oat ', 'Oat milk\r\nEggs', 'Oat milk\r\nEggs'],
  ])('returns %s', (_, previousText, text, expectedText) => {
    expect(getSubmittedText(previousText, text)).toBe(expectedText);
  });
});

describe('formatRemainingItems', () => {
  it.each([
    ['no item', [], ''],
    ['one item', [createItem('Milk', true)], 'Milk'],
    ['open items', [createItem('Milk'), createItem('Eggs')], 'Milk\nEggs'],
  ])('writes %s without markers', (_, items, expectedText) => {
    expect(formatRemainingItems(items)).toBe(expectedText);
  });

  it.each([
    ['a completed item', createItem('Eggs', true)],
    ['an item that looks like a heading', createItem('# of guests')],
    ['an item that begins with a number', createItem('2. Floor')],
  ])('preserves %s when the text is submitted again', (_, item) => {
    const items = [createItem('Milk'), item];

    expect(parseChecklistText(formatRemainingItems(items))).toEqual(items);
  });
});

describe('getRejectionMessage', () => {
  const FULL_MESSAGE = 'List is full. It holds up to 2,000 tasks.';
  const LIMIT_MESSAGE = 'A task has up to 500 characters.';

  it.each([
    [0, 0, null],
    [1, 0, `This is too long. ${LIMIT_MESSAGE}`],
    [0, 1, FULL_MESSAGE],
    [2, 1, `${FULL_MESSAGE} 2 lines are too long. ${LIMIT_MESSAGE}`],
  ])('explains %i invalid and %i overflowing items', (invalidCount, overflowCount, message) => {
    const invalidItems = Array(invalidCount).fill(createItem('a'.repeat(501)));
    const overflowItems = Array(overflowCount).fill(createItem('Milk'));

    expect(getRejectionMessage({ invalidItems, overflowItems })).toBe(message);
  });
});
