import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { auth, firestore } from '../firebase.js';
import { applePrivateKey } from '../params.js';
import { revokeAppleToken } from './revokeAppleToken.js';

// The callable client encodes an undefined value as null.
const requestSchema = z
  .object({
    appleAuthorizationCode: z.string().min(1).max(1000).nullish(),
    applePlatform: z.enum(['ios', 'android']).nullish(),
  })
  .refine((input) => !input.appleAuthorizationCode || input.applePlatform, {
    error: 'applePlatform is required with appleAuthorizationCode.',
  });

/** Deletes the caller's documents and auth record. A retry resumes where a failure stopped. */
export const deleteAccount = onCall(
  { secrets: [applePrivateKey], timeoutSeconds: 540 },
  async (request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'An ID token is required.');
    const input = requestSchema.safeParse(request.data ?? {});
    if (!input.success) throw new HttpsError('invalid-argument', z.prettifyError(input.error));

    const { uid } = request.auth;
    const { appleAuthorizationCode, applePlatform } = input.data;
    const deletionMarker = firestore.doc(`deletedUsers/${uid}`);

    // An authorization code works once, so a retry must not present it to Apple again.
    const isRetry = (await deletionMarker.get()).exists;
    if (appleAuthorizationCode && !isRetry) {
      await revokeAppleToken(appleAuthorizationCode, applePlatform);
    }

    // From here on the rules refuse writes from the user's other devices.
    await deletionMarker.set({ deletedAt: FieldValue.serverTimestamp() });
    await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
    await deleteAuthRecord(uid);
    return {};
  },
);

async function deleteAuthRecord(uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
