import { ErrorCode } from '../../../src/helpers/errors';
import { TEST_USER } from '../../support/fakeAuth';
import { createFakeStorage } from '../../support/fakeStorage';
import { advanceTime, setUpFakeTimers } from '../../support/fakeTimers';
import { addTexts, getOpenTexts } from '../../support/storeHelpers';
import { getServerTexts, startSyncedDevice } from './syncedDevice';

const ACCOUNT_KEY = `nextmost/1/users/${TEST_USER.uid}`;
const PAGE_KEY = `${ACCOUNT_KEY}/tasks/0`;

let device, listId;

const getStorageError = () => device.session.state.getState().storageError;
const copyStorage = (changedValues) =>
  createFakeStorage({ initialValues: { ...device.storage.getValues(), ...changedValues } });

async function restartAndWait(storage) {
  await device.restart(storage);
  await advanceTime(120_000);
}

setUpFakeTimers();
beforeEach(async () => {
  ({ device, listId } = await startSyncedDevice(['Milk', 'Eggs']));
  // Only a full pull fetches rows that are this much older than the cursor.
  await advanceTime(3_600_000);
  await device.sync.syncNow();
  await advanceTime(0);
});

describe.each([
  ['is cut off', '[{"row":{"id":"a","text":"Mi'],
  ['is empty', ''],
  ['is not an array', '{"row":1}'],
  ['holds invalid entries', '[null,7,{"row":{"id":"a"},"pendingChange":null}]'],
])('a page that %s', (_, damagedPage) => {
  test('is recovered from the server, which loses nothing', async () => {
    await restartAndWait(copyStorage({ [PAGE_KEY]: damagedPage }));

    expect(device.store.hasDamagedPages).toBe(true);
    expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Eggs']);
    expect(getServerTexts(device)).toEqual(['Milk', 'Eggs']);
  });

  test('is kept once under another key', async () => {
    await restartAndWait(copyStorage({ [PAGE_KEY]: damagedPage }));
    await restartAndWait();

    const backups = Object.entries(device.storage.getValues()).filter(([key]) =>
      key.startsWith(`${ACCOUNT_KEY}/damaged/`),
    );
    expect(backups.map(([, value]) => value)).toEqual([damagedPage]);
  });
});

test('the valid entries of a damaged page are kept and pushed', async () => {
  device.network.setIsOnline(false);
  addTexts(device.store, listId, ['Unsent']);
  await advanceTime(0);
  const storage = copyStorage({
    [PAGE_KEY]: device.storage.getValues()[PAGE_KEY].replace('"text":"Milk"', '"text":7'),
  });

  await device.restart(storage);
  device.network.setIsOnline(true);
  await advanceTime(0);

  expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Eggs', 'Unsent']);
  expect(getServerTexts(device)).toEqual(['Milk', 'Eggs', 'Unsent']);
});

test.each([0, 1, 2, 3])('a recovery that is killed at write %i resumes', async (valueCount) => {
  const storage = copyStorage({ [PAGE_KEY]: '[{"row' });
  await new Promise((resolve) => {
    storage.interruptAfter(valueCount, resolve);
    device.restart(storage);
  });

  await restartAndWait();

  expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Eggs']);
  expect(Object.values(device.storage.getValues())).toContain('[{"row');
});

test.each([`${ACCOUNT_KEY}/syncState`, `${ACCOUNT_KEY}/drafts/list`, 'nextmost/1/device'])(
  'an unparsable %s costs no row',
  async (key) => {
    await restartAndWait(copyStorage({ [key]: '{"cut off' }));

    expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Eggs']);
    expect(device.getStatus()).toBe('synced');
  },
);

describe('data that cannot be opened', () => {
  function createUnreadableStorage() {
    const storage = copyStorage();
    storage.setIsReadFailing(true);
    return storage;
  }

  function createFullStorage() {
    const storage = copyStorage({ [PAGE_KEY]: '[{"row' });
    storage.setIsDiskFull(true);
    return storage;
  }

  const createNewerStorage = () => copyStorage({ [`nextmost/2/users/${TEST_USER.uid}/rows`]: '?' });

  test.each([
    ['a failed read', createUnreadableStorage],
    ['a page too large to read', () => copyStorage({ [PAGE_KEY]: ' '.repeat(3_000_000) })],
    ['a damaged page without room for its copy', createFullStorage],
    ['a newer format', createNewerStorage],
  ])('after %s is reported and changes neither storage nor server', async (_, createStorage) => {
    const storage = createStorage();
    const storedValues = storage.getValues();
    device.server.takeOperationCounts();

    await restartAndWait(storage);

    expect(getStorageError()).toBeInstanceOf(Error);
    expect(device.store).toBeUndefined();
    expect(storage.getValues()).toEqual(storedValues);
    expect(device.server.takeOperationCounts().writes).toBe(0);
  });

  test('has its own error code if its format is newer', async () => {
    await restartAndWait(createNewerStorage());

    expect(getStorageError().code).toBe(ErrorCode.UNSUPPORTED_FORMAT);
  });

  test('opens on a retry once the read works', async () => {
    await restartAndWait(createUnreadableStorage());
    device.storage.setIsReadFailing(false);

    await device.session.start();

    expect(getStorageError()).toBeNull();
    expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Eggs']);
  });
});
