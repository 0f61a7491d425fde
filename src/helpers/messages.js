import { ErrorCode } from './errors';
import { formatDuration, formatNumber } from './formatting';
import { MAX_LIST_COUNT, MAX_TASKS_PER_LIST } from './validation';

export const OFFLINE_STATUS_MESSAGE = 'Offline – changes saved on this device';

const OFFLINE_MESSAGE = 'You’re offline. Connect and try again.';

const MESSAGES = {
  [ErrorCode.UNREACHABLE]: OFFLINE_MESSAGE,
  [ErrorCode.TIMEOUT]: OFFLINE_MESSAGE,
  [ErrorCode.UNAUTHENTICATED]: 'Your session has expired. Sign in again first.',
  [ErrorCode.INVALID_EMAIL]: 'Enter an email address, like you@example.com.',
  [ErrorCode.WRONG_CODE]: 'That code isn’t right. Check it and try again.',
  [ErrorCode.EXPIRED_CODE]: 'That code has expired. Retry to get a new one.',
  [ErrorCode.ATTEMPTS_EXHAUSTED]: 'Too many wrong codes. Retry to get a new one.',
  [ErrorCode.EMAIL_NOT_SENT]: 'We couldn’t send the email. Check the address and try again.',
  [ErrorCode.SIGN_IN_REFUSED]: 'We couldn’t sign you in. Try again, or sign in another way.',
  [ErrorCode.LIST_LIMIT]: `List is full. You can have up to ${MAX_LIST_COUNT} lists.`,
  [ErrorCode.TASK_LIMIT]: `List is full. It holds up to ${formatNumber(MAX_TASKS_PER_LIST)} tasks.`,
  [ErrorCode.ROW_NOT_FOUND]: 'That was deleted on another device.',
};

/** Returns what the user is told about `error`. */
export function getErrorMessage({ code, retryAfterSeconds }) {
  if (code === ErrorCode.RATE_LIMITED) {
    const when = retryAfterSeconds ? `in ${formatDuration(retryAfterSeconds, Math.ceil)}` : 'later';
    return `Too many requests. Try again ${when}.`;
  }
  return MESSAGES[code] ?? 'Something went wrong. Please try again.';
}
