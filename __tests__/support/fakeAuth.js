import { AppError, ErrorCode } from '../../src/helpers/errors';

export const EMAIL_CODE = '12345678';

/** One address is one account, whatever the sign-in method. */
export function createUser(email) {
  return { uid: `uid-${email.split('@')[0]}`, email };
}

export const TEST_USER = createUser('ada@example.com');

/** Has the interface of src/services/firebase/auth.js. The providers sign in as TEST_USER. */
export function createFakeAuth({ server, network, initialUser }) {
  const listeners = new Set();
  let currentUser = initialUser;

  function notifyListener(listener) {
    const user = currentUser;
    Promise.resolve().then(() => listeners.has(listener) && listener(user));
  }

  /** Like Firebase, it reports only a change of uid. */
  function setUser(user) {
    const isChanged = user?.uid !== currentUser?.uid;
    currentUser = user;
    if (isChanged) listeners.forEach(notifyListener);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      notifyListener(listener);
      return () => listeners.delete(listener);
    },
    requestEmailCode: (email) =>
      network.sendRequest('requestEmailCode', () => ({ requestId: email, resendDelaySeconds: 30 })),
    signInWithEmailCode: ({ requestId, code }) =>
      network.sendRequest('signInWithEmailCode', () => {
        if (code !== EMAIL_CODE) throw new AppError(ErrorCode.WRONG_CODE, 'The code is wrong.');
        setUser(createUser(requestId));
      }),
    signInWithProvider: () => network.sendRequest('signInWithProvider', () => setUser(TEST_USER)),
    signOut: async () => setUser(null),
    deleteAccount: () =>
      network.sendRequest('deleteAccount', () => {
        server.deleteAccount(currentUser.uid);
        return true;
      }),

    getUser: () => currentUser,
    /** Null stands for an expired or revoked session. */
    setUser,
  };
}
