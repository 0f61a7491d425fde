import { HttpsError } from 'firebase-functions/https';

// The keys are values of the app's ErrorCode.
const FAILURES = {
  invalidEmail: ['invalid-argument', 'email is not a valid address.'],
  wrongCode: ['invalid-argument', 'code does not match requestId.'],
  expiredCode: ['failed-precondition', 'requestId is unknown, expired or already used.'],
  attemptsExhausted: ['resource-exhausted', 'requestId has no attempts left.'],
  rateLimited: ['resource-exhausted', 'A send limit is reached; see retryAfterSeconds.'],
  emailNotSent: ['unavailable', 'The SMTP server did not accept the email.'],
  signInRefused: ['permission-denied', 'The account is disabled or the credential is invalid.'],
};

/** Creates the error for an expected failure. The app reads `reason` from the error's details. */
export function createFailure(reason, details = {}) {
  const [code, message] = FAILURES[reason];
  return new HttpsError(code, message, { reason, ...details });
}
