/** Every failure that the app distinguishes. Services translate vendor errors into these codes. */
export const ErrorCode = {
  // Any request to the server
  UNREACHABLE: 'unreachable',
  UNAUTHENTICATED: 'unauthenticated',
  PERMISSION_DENIED: 'permissionDenied',
  SERVER_FAILURE: 'serverFailure',
  TIMEOUT: 'timeout',

  // Sign-in
  INVALID_EMAIL: 'invalidEmail',
  WRONG_CODE: 'wrongCode',
  EXPIRED_CODE: 'expiredCode',
  ATTEMPTS_EXHAUSTED: 'attemptsExhausted',
  RATE_LIMITED: 'rateLimited',
  EMAIL_NOT_SENT: 'emailNotSent',
  SIGN_IN_REFUSED: 'signInRefused',

  // Local storage
  UNSUPPORTED_FORMAT: 'unsupportedFormat',

  // User actions
  INVALID_TEXT: 'invalidText',
  LIST_LIMIT: 'listLimit',
  TASK_LIMIT: 'taskLimit',
  ROW_NOT_FOUND: 'rowNotFound',
};

/** An expected failure. `code` is an ErrorCode; `retryAfterSeconds` accompanies RATE_LIMITED. */
export class AppError extends Error {
  constructor(code, message, { cause, retryAfterSeconds } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
