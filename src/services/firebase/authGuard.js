import { ErrorCode } from '../../helpers/errors';
import { createServiceError, translateError } from './errorTranslation';

/** Guards requests for `uid`, so that one account's rows never travel under another's token. */
export function createAuthGuard(firebaseAuth, uid) {
  const isCurrent = () => firebaseAuth.currentUser?.uid === uid;

  async function assertCurrent() {
    await firebaseAuth.authStateReady();
    if (!isCurrent()) throw createServiceError(ErrorCode.UNAUTHENTICATED);
  }

  /** Rejects with UNAUTHENTICATED if the account was deleted or disabled, or its tokens revoked. */
  async function refreshToken() {
    await assertCurrent();
    await firebaseAuth.currentUser.getIdToken(true).catch((error) => {
      throw translateError(error);
    });
  }

  /** Runs `request` as `uid` and rejects only with an AppError. */
  async function runRequest(request, translate = translateError) {
    await assertCurrent();
    try {
      return await request();
    } catch (error) {
      // A sign-out during the request surfaces as `permission-denied`.
      await assertCurrent();
      // Lite would send a rejected token again until the device's clock says that it has expired.
      if (error.code === 'unauthenticated') await refreshToken();
      throw translate(error);
    }
  }

  return { refreshToken, runRequest };
}
