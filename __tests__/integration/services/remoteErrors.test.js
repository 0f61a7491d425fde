import { createListRow } from '../../../dev/backend/rows.mjs';
import { ErrorCode } from '../../../src/helpers/errors';
import {
  createDevice,
  disconnectNetwork,
  disposeDevices,
  expectErrorCode,
  signIn,
} from './devices';

let device;
let uid;
let remote;

const createListEntry = (fields) => ({
  table: 'lists',
  row: createListRow({ ownerId: uid, ...fields }),
});

const REQUESTS = [
  ['fetchServerTime', () => remote.fetchServerTime()],
  ['fetchRows', () => remote.fetchRows('lists', { since: null })],
  ['writeRows', () => remote.writeRows([createListEntry()])],
];

function listenUntilError() {
  return new Promise((_resolve, onError) => {
    remote.listen({ since: null, onRows: () => {}, onError });
  });
}

beforeEach(async () => {
  device = createDevice();
  ({ uid } = await signIn(device, 'google'));
  remote = device.createRemote(uid);
});
afterEach(() => jest.restoreAllMocks());
afterEach(disposeDevices);

test.each(REQUESTS)('%s is UNREACHABLE offline', async (_name, sendRequest) => {
  disconnectNetwork();

  await expectErrorCode(sendRequest(), ErrorCode.UNREACHABLE);
});

describe.each([...REQUESTS, ['listen', listenUntilError]])('%s', (_name, sendRequest) => {
  test('is UNAUTHENTICATED after sign-out', async () => {
    await device.auth.signOut();

    await expectErrorCode(sendRequest(), ErrorCode.UNAUTHENTICATED);
  });

  test('is UNAUTHENTICATED while another account is signed in', async () => {
    device.promptAnswer.email = `other-${device.email}`;
    await signIn(device, 'google');

    await expectErrorCode(sendRequest(), ErrorCode.UNAUTHENTICATED);
  });
});

test('a running listener reports a sign-out as UNAUTHENTICATED', async () => {
  await remote.writeRows([createListEntry()]);

  const listening = new Promise((_resolve, onError) => {
    remote.listen({ since: null, onRows: () => device.auth.signOut(), onError });
  });

  await expectErrorCode(listening, ErrorCode.UNAUTHENTICATED);
});

test('a row that the rules refuse is PERMISSION_DENIED', async () => {
  const entry = createListEntry({ name: '' });

  await expectErrorCode(remote.writeRows([entry]), ErrorCode.PERMISSION_DENIED);
});

test('fetchServerTime is UNAUTHENTICATED once another device deletes the account', async () => {
  const otherDevice = createDevice({ email: device.email });
  await signIn(otherDevice, 'google');
  await otherDevice.auth.deleteAccount();

  await expectErrorCode(remote.fetchServerTime(), ErrorCode.UNAUTHENTICATED);
});

test('two devices can make the first pull of an account at the same time', async () => {
  const otherDevice = createDevice({ email: device.email });
  await signIn(otherDevice, 'google');

  const serverTimes = await Promise.all([
    remote.fetchServerTime(),
    otherDevice.createRemote(uid).fetchServerTime(),
  ]);

  expect(serverTimes.map(Number.isInteger)).toEqual([true, true]);
});
