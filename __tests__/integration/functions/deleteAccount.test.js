import { getAdminAuth, getAdminFirestore } from '../../../dev/backend/admin.mjs';
import { createAccount, DELETED_ACCOUNT_STATE, getAccountState } from '../support/accounts';
import { callFunction, countOutcomes, signInWithToken } from '../support/callables';

async function createSignedInAccount(options) {
  const account = await createAccount(options);
  const { idToken } = await signInWithToken(await getAdminAuth().createCustomToken(account.uid));
  return { ...account, idToken };
}

function deleteAccount({ idToken }, data = {}) {
  return callFunction('deleteAccount', data, { idToken });
}

test('removes an account of 5,000 tasks', async () => {
  const account = await createSignedInAccount({ taskCount: 5000 });

  await deleteAccount(account);

  expect(await getAccountState(account)).toEqual(DELETED_ACCOUNT_STATE);
}, 180_000);

test('leaves another account untouched, even when the request names it', async () => {
  const otherAccount = await createAccount();
  const otherState = await getAccountState(otherAccount);

  await deleteAccount(await createSignedInAccount(), { uid: otherAccount.uid });

  expect(await getAccountState(otherAccount)).toEqual(otherState);
});

test('leaves the marker that makes the rules refuse further writes', async () => {
  const account = await createSignedInAccount();

  await deleteAccount(account);

  const marker = await getAdminFirestore().doc(`deletedUsers/${account.uid}`).get();
  expect(marker.exists).toBe(true);
});

test('succeeds again after the auth record is gone', async () => {
  const account = await createSignedInAccount();
  await deleteAccount(account);

  expect(await deleteAccount(account)).toEqual({});
});

test('finishes a deletion that stopped after writing the marker', async () => {
  const account = await createSignedInAccount();
  await getAdminFirestore().doc(`deletedUsers/${account.uid}`).set({});

  await deleteAccount(account);

  expect(await getAccountState(account)).toEqual(DELETED_ACCOUNT_STATE);
});

test('succeeds for both of 2 parallel calls', async () => {
  const account = await createSignedInAccount();

  const outcomes = await countOutcomes([deleteAccount(account), deleteAccount(account)]);

  expect(outcomes).toEqual({ success: 2 });
});

test('refuses a signed-out caller', async () => {
  await expect(deleteAccount({})).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
});

test.each([
  ['a string', 'delete'],
  ['a code without a platform', { appleAuthorizationCode: 'code' }],
  ['an unknown platform', { appleAuthorizationCode: 'code', applePlatform: 'web' }],
  ['an oversized code', { appleAuthorizationCode: 'a'.repeat(1_000_000), applePlatform: 'ios' }],
])('refuses %s and deletes nothing', async (_, data) => {
  const account = await createSignedInAccount();
  const initialState = await getAccountState(account);

  await expect(deleteAccount(account, data)).rejects.toMatchObject({ status: 'INVALID_ARGUMENT' });
  expect(await getAccountState(account)).toEqual(initialState);
});
