import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { MINUTE_MS } from '../durations.js';
import { createFailure } from '../failures.js';
import { firestore } from '../firebase.js';
import { computeKeyedHash } from './keyedHash.js';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export const emailCodes = firestore.collection('emailCodes');

function hashCode(requestId, code) {
  return computeKeyedHash(`code:${requestId}:${code}`);
}

/** Creates a code for `email` and stores its hash under a new `requestId`. */
export async function issueCode({ email, sentAt }) {
  const requestId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await emailCodes.doc(requestId).create({
    email,
    sentAt,
    codeHash: hashCode(requestId, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(sentAt + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return { requestId, code };
}

export async function deleteCode(requestId) {
  await emailCodes.doc(requestId).delete();
}

/** Uses up a correct `code` and returns its `{ email, sentAt }`. Throws a failure otherwise. */
export async function redeemCode(requestId, code) {
  const reference = emailCodes.doc(requestId);
  const redeemedCode = await firestore.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(reference)).data();
    if (!storedCode || storedCode.expiresAt.toMillis() <= Date.now()) {
      throw createFailure('expiredCode');
    }
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) throw createFailure('attemptsExhausted');

    if (!timingSafeEqual(storedCode.codeHash, hashCode(requestId, code))) {
      // Throwing here would roll back the increment.
      transaction.update(reference, { attemptCount: storedCode.attemptCount + 1 });
      return null;
    }
    transaction.delete(reference);
    return storedCode;
  });

  if (!redeemedCode) throw createFailure('wrongCode');
  return { email: redeemedCode.email, sentAt: redeemedCode.sentAt };
}
