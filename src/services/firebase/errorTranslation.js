import { AppError, ErrorCode } from '../../helpers/errors';

const ERROR_CODE_BY_FIREBASE_CODE = new Map([
  // Firestore Lite reports a request that got no response as `unknown`.
  ['unknown', ErrorCode.UNREACHABLE],
  ['unavailable', ErrorCode.UNREACHABLE],
  ['deadline-exceeded', ErrorCode.UNREACHABLE],
  ['auth/network-request-failed', ErrorCode.UNREACHABLE],
  ['auth/timeout', ErrorCode.UNREACHABLE],
  ['functions/deadline-exceeded', ErrorCode.UNREACHABLE],

  ['auth/user-token-expired', ErrorCode.UNAUTHENTICATED],
  ['auth/user-disabled', ErrorCode.UNAUTHENTICATED],
  ['auth/invalid-refresh-token', ErrorCode.UNAUTHENTICATED],
  ['auth/invalid-user-token', ErrorCode.UNAUTHENTICATED],
  ['functions/unauthenticated', ErrorCode.UNAUTHENTICATED],

  ['permission-denied', ErrorCode.PERMISSION_DENIED],
  ['invalid-argument', ErrorCode.PERMISSION_DENIED],
]);

// Settings displays these. Firebase's own messages are long and can quote a row's text.
const MESSAGE_BY_ERROR_CODE = {
  [ErrorCode.UNREACHABLE]: 'The server could not be reached',
  [ErrorCode.UNAUTHENTICATED]: 'The session has expired',
  [ErrorCode.PERMISSION_DENIED]: 'The server refused the request',
  [ErrorCode.SIGN_IN_REFUSED]: 'The sign-in was refused',
};
const DEFAULT_MESSAGE = 'The request failed';

/** Returns an AppError whose message holds nothing from `cause` except its code. */
export function createServiceError(errorCode, cause) {
  const summary = MESSAGE_BY_ERROR_CODE[errorCode] ?? DEFAULT_MESSAGE;
  const message = cause?.code ? `${summary} (${cause.code}).` : `${summary}.`;
  return new AppError(errorCode, message, {
    cause,
    retryAfterSeconds: cause?.details?.retryAfterSeconds,
  });
}

/** Translates a Firestore, Auth or callable error. A callable names its code in `details.reason`. */
export function translateError(error) {
  if (error instanceof AppError) return error;
  const reason = error.details?.reason;
  const errorCode = Object.values(ErrorCode).includes(reason)
    ? reason
    : (ERROR_CODE_BY_FIREBASE_CODE.get(error.code) ?? ErrorCode.SERVER_FAILURE);
  return createServiceError(errorCode, error);
}

/** Translates the failure of a provider prompt or of exchanging a credential for a session. */
export function translateSignInError(error) {
  const appError = translateError(error);
  return appError.code === ErrorCode.UNREACHABLE
    ? appError
    : createServiceError(ErrorCode.SIGN_IN_REFUSED, error);
}

/** Translates the failure of a batch, where Lite reports HTTP 400 as `failed-precondition`. */
export function translateWriteError(error) {
  return error.code === 'failed-precondition'
    ? createServiceError(ErrorCode.PERMISSION_DENIED, error)
    : translateError(error);
}
