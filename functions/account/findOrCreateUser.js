import { auth } from '../firebase.js';

/** Returns the one account for `email`, whose ownership the caller has just proved. */
export async function findOrCreateUser(email) {
  // Creating first leaves no gap in which a concurrent sign-in could create the same account.
  try {
    return await auth.createUser({ email, emailVerified: true });
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error;
  }

  const user = await auth.getUserByEmail(email);
  return user.emailVerified ? user : reclaimUser(user);
}

// Anyone can register an address without verifying it, so such credentials must lose access.
// The account is marked verified last, so that a retry repeats the earlier steps.
async function reclaimUser({ uid, providerData }) {
  await auth.updateUser(uid, {
    providersToUnlink: providerData.map(({ providerId }) => providerId),
  });
  await auth.revokeRefreshTokens(uid);
  return auth.updateUser(uid, { emailVerified: true });
}
