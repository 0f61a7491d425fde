import { getAdminFirestore } from '../../../dev/backend/admin.mjs';
import { createRows } from '../../../dev/backend/rows.mjs';
import { hasAccount, seedAccount } from '../../../dev/backend/seedAccount.mjs';
import { createEmailAddress } from './callables';

export const DELETED_ACCOUNT_STATE = {
  hasAuthRecord: false,
  hasUserDocument: false,
  listCount: 0,
  taskCount: 0,
};

/** Creates an account with a user document and one list, and returns its `{ uid, email }`. */
export async function createAccount({ taskCount = 1 } = {}) {
  const email = createEmailAddress();
  const rows = createRows([{ name: 'Groceries', open: Array(taskCount).fill('Milk') }]);
  const uid = await seedAccount({ email, ...rows });
  await getAdminFirestore().doc(`users/${uid}`).set({ id: uid });
  return { uid, email };
}

/** Summarizes what the server holds for an account, in the shape of DELETED_ACCOUNT_STATE. */
export async function getAccountState({ uid, email }) {
  const userDocument = getAdminFirestore().doc(`users/${uid}`);
  const countRows = async (table) =>
    (await userDocument.collection(table).count().get()).data().count;
  return {
    hasAuthRecord: await hasAccount(email),
    hasUserDocument: (await userDocument.get()).exists,
    listCount: await countRows('lists'),
    taskCount: await countRows('tasks'),
  };
}
