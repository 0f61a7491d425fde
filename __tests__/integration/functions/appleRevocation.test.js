import { deleteAccount } from '../../../functions/index.js';
import { createAccount, DELETED_ACCOUNT_STATE, getAccountState } from '../support/accounts';
import { startFakeAppleServer } from '../support/fakeAppleServer';
import { setUpFunctionEnvironment } from '../support/functionEnvironment';

setUpFunctionEnvironment();

let apple;
let account;
let initialState;

beforeEach(async () => {
  apple = await startFakeAppleServer();
  process.env.APPLE_BASE_URL = apple.url;
  apple.addGrant({
    code: 'ios-code',
    refreshToken: 'ios-token',
    clientId: process.env.APPLE_BUNDLE_ID,
  });
  apple.addGrant({
    code: 'android-code',
    refreshToken: 'android-token',
    clientId: process.env.APPLE_SERVICES_ID,
    redirectUri: process.env.APPLE_REDIRECT_URI,
  });
  account = await createAccount();
  initialState = await getAccountState(account);
});
afterEach(() => apple.stop());

function deleteWithCode(appleAuthorizationCode, applePlatform) {
  const data = { appleAuthorizationCode, applePlatform };
  return deleteAccount.run({ auth: { uid: account.uid }, data });
}

test.each(['ios', 'android'])('revokes the token of a code from %s', async (platform) => {
  await deleteWithCode(`${platform}-code`, platform);

  expect(apple.revokedTokens).toEqual([`${platform}-token`]);
  expect(await getAccountState(account)).toEqual(DELETED_ACCOUNT_STATE);
});

test('accepts a retry whose code is already used', async () => {
  await deleteWithCode('ios-code', 'ios');

  expect(await deleteWithCode('ios-code', 'ios')).toEqual({});
});

test('deletes nothing when Apple refuses the code', async () => {
  await expect(deleteWithCode('expired-code', 'ios')).rejects.toMatchObject({
    details: { reason: 'signInRefused' },
  });
  expect(await getAccountState(account)).toEqual(initialState);
});

test('deletes nothing when the revocation fails', async () => {
  apple.isRevokeAvailable = false;

  await expect(deleteWithCode('ios-code', 'ios')).rejects.toThrow('status 503');
  expect(await getAccountState(account)).toEqual(initialState);
});
