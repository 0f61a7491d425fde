import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { SECOND_MS } from '../durations.js';
import { createFailure } from '../failures.js';
import { emailCodeKey, smtpPassword } from '../params.js';
import { getCallerId } from './callerId.js';
import { createCodeEmail } from './codeEmail.js';
import { CODE_LIFETIME_MINUTES, deleteCode, issueCode } from './codes.js';
import { releaseSend, RESEND_COOLDOWN_MS, reserveSend } from './sendCounters.js';
import { sendEmail } from './smtp.js';

const requestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
});

/** Emails a sign-in code. It never looks up the account, so its reply reveals none. */
export const requestEmailCode = onCall(
  { secrets: [emailCodeKey, smtpPassword] },
  async ({ data, rawRequest }) => {
    const input = requestSchema.safeParse(data);
    if (!input.success) throw createFailure('invalidEmail');

    const { email } = input.data;
    const callerId = getCallerId(rawRequest.headers['x-forwarded-for']);
    const sentAt = await reserveSend({ email, callerId });
    const { requestId, code } = await issueCode({ email, sentAt });

    try {
      await sendEmail({ to: email, ...createCodeEmail(code, CODE_LIFETIME_MINUTES) });
    } catch (error) {
      logger.error('Sending the sign-in code failed.', error);
      await deleteCode(requestId);
      await releaseSend({ email, sentAt });
      throw createFailure('emailNotSent');
    }
    return { requestId, resendDelaySeconds: RESEND_COOLDOWN_MS / SECOND_MS };
  },
);
