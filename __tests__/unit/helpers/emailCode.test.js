import { formatEmailCode, parseEmailCode } from '../../../src/helpers/emailCode';

describe('parseEmailCode', () => {
  it.each([
    '01234567',
    ' 0123 4567\n',
    '0123-4567',
    '0123\u00A04567',
    '0 1 2 3 4 5 6 7',
    '０１２３４５６７',
    '٠١٢٣٤٥٦٧',
    '۰۱۲۳۴۵۶۷',
    '0123 45678',
    'For 10 minutes, your code is 0123 4567.',
  ])('reads the code in %j', (text) => {
    expect(parseEmailCode(text)).toBe('01234567');
  });

  it.each([
    ['', ''],
    ['abc', ''],
    ['0123 4', '01234'],
  ])('keeps the digits of the incomplete %j', (text, digits) => {
    expect(parseEmailCode(text)).toBe(digits);
  });
});

describe('formatEmailCode', () => {
  it.each([
    ['0123', '0123'],
    ['01234', '0123 4'],
    ['01234567', '0123 4567'],
  ])('formats %s as %s', (digits, expectedText) => {
    expect(formatEmailCode(digits)).toBe(expectedText);
  });
});
