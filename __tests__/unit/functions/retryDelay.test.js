import { getRetryDelayMs } from '../../../functions/emailCode/retryDelay.js';

const TWO_PER_100_MS = { maxCount: 2, windowMs: 100 };

test('is 0 below the limit', () => {
  expect(getRetryDelayMs([10], [TWO_PER_100_MS], 20)).toBe(0);
});

test('lasts until the oldest counted send leaves the window', () => {
  expect(getRetryDelayMs([0, 150, 160], [TWO_PER_100_MS], 170)).toBe(80);
});

test('is 0 once that send has left the window', () => {
  expect(getRetryDelayMs([10, 20], [TWO_PER_100_MS], 500)).toBe(0);
});

test('is the longest delay of all limits', () => {
  const limits = [{ maxCount: 1, windowMs: 30 }, TWO_PER_100_MS];

  expect(getRetryDelayMs([10, 20], limits, 25)).toBe(85);
});
