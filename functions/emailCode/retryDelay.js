/**
 * Returns the milliseconds from `now` until one more send fits every sliding window in `limits`
 * (each `{ maxCount, windowMs }`), or 0 if it fits now. `sendTimes` is in ascending order.
 */
export function getRetryDelayMs(sendTimes, limits, now) {
  const delays = limits
    .filter(({ maxCount }) => sendTimes.length >= maxCount)
    .map(({ maxCount, windowMs }) => sendTimes.at(-maxCount) + windowMs - now);
  return Math.max(0, ...delays);
}
