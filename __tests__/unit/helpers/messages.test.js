import { AppError, ErrorCode } from '../../../src/helpers/errors';
import { getErrorMessage } from '../../../src/helpers/messages';

describe('getErrorMessage', () => {
  it.each([
    [ErrorCode.UNREACHABLE, 'You’re offline. Connect and try again.'],
    [ErrorCode.TIMEOUT, 'You’re offline. Connect and try again.'],
    [ErrorCode.LIST_LIMIT, 'List is full. You can have up to 200 lists.'],
    [ErrorCode.TASK_LIMIT, 'List is full. It holds up to 2,000 tasks.'],
    [ErrorCode.ROW_NOT_FOUND, 'That was deleted on another device.'],
  ])('explains %s', (code, message) => {
    expect(getErrorMessage(new AppError(code, 'Technical detail.'))).toBe(message);
  });

  it.each([
    [undefined, 'later'],
    [1, 'in 1 second'],
    [61, 'in 2 minutes'],
    [3601, 'in 2 hours'],
  ])('rounds a rate limit of %s seconds up to "%s"', (retryAfterSeconds, delayText) => {
    const error = new AppError(ErrorCode.RATE_LIMITED, 'Technical detail.', { retryAfterSeconds });

    expect(getErrorMessage(error)).toBe(`Too many requests. Try again ${delayText}.`);
  });

  it('hides the message of an unexpected error', () => {
    expect(getErrorMessage(new TypeError('row is undefined'))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});
