import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { findOrCreateUser } from '../account/findOrCreateUser.js';
import { createFailure } from '../failures.js';
import { auth } from '../firebase.js';
import { emailCodeKey } from '../params.js';
import { CODE_LENGTH, redeemCode } from './codes.js';
import { releaseSend } from './sendCounters.js';

const requestIdSchema = z.uuid();
const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .length(CODE_LENGTH)
  .regex(/^\d+$/);

/** Exchanges an emailed code for a custom token. A malformed code does not use up an attempt. */
export const verifyEmailCode = onCall({ secrets: [emailCodeKey] }, async ({ data }) => {
  const requestId = requestIdSchema.safeParse(data?.requestId);
  if (!requestId.success) throw createFailure('expiredCode');
  const code = codeSchema.safeParse(data.code);
  if (!code.success) throw createFailure('wrongCode');

  const { email, sentAt } = await redeemCode(requestId.data, code.data);
  const user = await findOrCreateUser(email);
  if (user.disabled) throw createFailure('signInRefused');

  // The address's owner asked for this email, so it must not delay sign-in on their next device.
  await releaseSend({ email, sentAt });
  return { token: await auth.createCustomToken(user.uid) };
});
