import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../durations.js';
import { createFailure } from '../failures.js';
import { firestore } from '../firebase.js';
import { callerDailyLimit, callerHourlyLimit } from '../params.js';
import { computeKeyedHash } from './keyedHash.js';
import { getRetryDelayMs } from './retryDelay.js';

export const RESEND_COOLDOWN_MS = 30 * SECOND_MS;

const EMAIL_LIMITS = [
  { maxCount: 1, windowMs: RESEND_COOLDOWN_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

export const sendCounters = firestore.collection('sendCounters');

function getCallerLimits() {
  return [
    { maxCount: callerHourlyLimit.value(), windowMs: HOUR_MS },
    { maxCount: callerDailyLimit.value(), windowMs: DAY_MS },
  ];
}

function getCounterReference(kind, value) {
  return sendCounters.doc(computeKeyedHash(`${kind}:${value}`).toString('hex'));
}

function getSendTimes(counter) {
  return counter.get('sendTimes') ?? [];
}

/** Counts one send against `email` and `callerId` and returns its time, or throws rateLimited. */
export function reserveSend({ email, callerId }) {
  return firestore.runTransaction(async (transaction) => {
    const [emailCounter, callerCounter] = await transaction.getAll(
      getCounterReference('email', email),
      getCounterReference('caller', callerId),
    );
    const now = Date.now();
    const retryDelayMs = Math.max(
      getRetryDelayMs(getSendTimes(emailCounter), EMAIL_LIMITS, now),
      getRetryDelayMs(getSendTimes(callerCounter), getCallerLimits(), now),
    );
    if (retryDelayMs > 0) {
      const retryAfterSeconds = Math.ceil(retryDelayMs / SECOND_MS);
      throw createFailure('rateLimited', { retryAfterSeconds });
    }

    for (const counter of [emailCounter, callerCounter]) {
      transaction.set(counter.ref, {
        sendTimes: [...getSendTimes(counter).filter((time) => time > now - DAY_MS), now],
        expiresAt: Timestamp.fromMillis(now + DAY_MS),
      });
    }
    return now;
  });
}

/** Stops counting the send at `sentAt` against `email`. It still counts against its caller. */
export async function releaseSend({ email, sentAt }) {
  await getCounterReference('email', email).update({ sendTimes: FieldValue.arrayRemove(sentAt) });
}
