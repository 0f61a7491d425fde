import { AppError, ErrorCode } from '../../../src/helpers/errors';
import {
  translateError,
  translateSignInError,
  translateWriteError,
} from '../../../src/services/firebase/errorTranslation';

const createError = (code, fields) => Object.assign(new Error('Failed.'), { code }, fields);

describe('translateError', () => {
  test.each([
    ['unknown', ErrorCode.UNREACHABLE],
    ['unavailable', ErrorCode.UNREACHABLE],
    ['auth/network-request-failed', ErrorCode.UNREACHABLE],
    ['functions/deadline-exceeded', ErrorCode.UNREACHABLE],
    ['auth/user-token-expired', ErrorCode.UNAUTHENTICATED],
    ['auth/user-disabled', ErrorCode.UNAUTHENTICATED],
    ['auth/invalid-refresh-token', ErrorCode.UNAUTHENTICATED],
    ['auth/invalid-user-token', ErrorCode.UNAUTHENTICATED],
    ['permission-denied', ErrorCode.PERMISSION_DENIED],
    ['invalid-argument', ErrorCode.PERMISSION_DENIED],
    ['failed-precondition', ErrorCode.SERVER_FAILURE],
    ['resource-exhausted', ErrorCode.SERVER_FAILURE],
    ['functions/internal', ErrorCode.SERVER_FAILURE],
    [undefined, ErrorCode.SERVER_FAILURE],
  ])('translates %s to %s', (firebaseCode, expectedCode) => {
    expect(translateError(createError(firebaseCode)).code).toBe(expectedCode);
  });

  test("takes the code and retry delay from a callable's details", () => {
    const details = { reason: 'rateLimited', retryAfterSeconds: 25 };

    const error = translateError(createError('functions/resource-exhausted', { details }));

    expect(error).toMatchObject({ code: ErrorCode.RATE_LIMITED, retryAfterSeconds: 25 });
  });

  test('treats a reason that is not an ErrorCode as a server failure', () => {
    const error = createError('functions/aborted', { details: { reason: 'newReason' } });

    expect(translateError(error).code).toBe(ErrorCode.SERVER_FAILURE);
  });

  test("keeps Firebase's message, which can quote a task, out of the result", () => {
    const error = createError('permission-denied', { message: 'Denied: { text: "Call Dr Ito" }' });

    expect(translateError(error).message).toBe(
      'The server refused the request (permission-denied).',
    );
  });

  test('returns an AppError unchanged', () => {
    const error = new AppError(ErrorCode.UNAUTHENTICATED, 'No session.');

    expect(translateError(error)).toBe(error);
  });
});

test.each([
  ['auth/invalid-credential', ErrorCode.SIGN_IN_REFUSED],
  ['auth/user-disabled', ErrorCode.SIGN_IN_REFUSED],
  ['PLAY_SERVICES_NOT_AVAILABLE', ErrorCode.SIGN_IN_REFUSED],
  ['auth/network-request-failed', ErrorCode.UNREACHABLE],
])('translateSignInError translates %s to %s', (vendorCode, expectedCode) => {
  expect(translateSignInError(createError(vendorCode)).code).toBe(expectedCode);
});

test.each([
  ['failed-precondition', ErrorCode.PERMISSION_DENIED],
  ['unknown', ErrorCode.UNREACHABLE],
])('translateWriteError translates %s to %s', (firebaseCode, expectedCode) => {
  expect(translateWriteError(createError(firebaseCode)).code).toBe(expectedCode);
});
