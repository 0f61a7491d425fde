import { EMAIL_CODE, TEST_USER, createUser } from '../../support/fakeAuth';
import { advanceTime, flushPromises, setUpFakeTimers } from '../../support/fakeTimers';
import { addTexts, getListNames, getOpenTexts } from '../../support/storeHelpers';
import { startDevice } from '../../support/testDevice';
import { getServerTexts, startSyncedDevice } from './syncedDevice';

const OTHER_USER = createUser('grace@example.com');

let device, listId;

const getState = () => device.session.state.getState();
const getStoredText = () => JSON.stringify(device.storage.getValues());

async function signInByEmail({ email }) {
  await device.session.requestEmailCode(email);
  await device.session.signInWithEmailCode(EMAIL_CODE);
  await flushPromises();
}

setUpFakeTimers();

describe('signed out', () => {
  beforeEach(async () => {
    device = await startDevice({ user: null });
  });

  test('no account is open', () => {
    expect(getState()).toMatchObject({ isLoaded: true, workspace: null, storageError: null });
  });

  test('a sign-in opens the account and remembers its method', async () => {
    await device.session.signInWithProvider('apple');
    await flushPromises();
    await device.restart();

    expect(device.store.uid).toBe(TEST_USER.uid);
    expect(device.session.device.state.getState().account).toEqual({
      ...TEST_USER,
      signInMethod: 'apple',
    });
  });

  test('an email code can be entered after a restart', async () => {
    await device.session.requestEmailCode(TEST_USER.email);
    await flushPromises();
    await device.restart();

    await device.session.signInWithEmailCode(EMAIL_CODE);
    await flushPromises();

    expect(device.store.uid).toBe(TEST_USER.uid);
    expect(device.session.device.state.getState().emailCodeRequest).toBeNull();
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    ({ device, listId } = await startSyncedDevice(['Milk']));
  });

  test('a cold start opens the lists before the network or auth answers', async () => {
    const silentAuth = { subscribe: () => () => {} };
    device.network.setIsOnline(false);

    const { store } = await startDevice(
      { storage: device.storage, network: device.network },
      { auth: silentAuth },
    );

    expect(getOpenTexts(store, listId)).toEqual(['Milk']);
  });

  test('a sign-out removes the rows, the drafts and the account, and keeps settings', async () => {
    device.store.setDraft(listId, 'Book den');
    device.session.device.update({ theme: 'dark', openListId: listId });

    await device.session.signOut();
    await advanceTime(60_000);

    expect(getState().workspace).toBeNull();
    expect(Object.keys(device.storage.getValues())).toEqual(['nextmost/1/device']);
    expect(JSON.parse(device.storage.getValues()['nextmost/1/device'])).toMatchObject({
      account: null,
      openListId: null,
      theme: 'dark',
    });
  });

  test('a sign-in after a sign-out fetches everything again', async () => {
    await advanceTime(3_600_000);
    await device.sync.syncNow();
    await device.session.signOut();

    await signInByEmail(TEST_USER);

    expect(getOpenTexts(device.store, listId)).toEqual(['Milk']);
  });

  test.each([0, 1, 2])(
    'nothing is missing after a kill at removal %i of a sign-out',
    async (count) => {
      await advanceTime(3_600_000);
      await device.sync.syncNow();
      await flushPromises();
      device.storage.interruptAfter(count);
      device.session.signOut();
      await flushPromises();
      await device.restart();

      await signInByEmail(TEST_USER);

      expect(getListNames(device.store)).toEqual(['Groceries']);
      expect(getOpenTexts(device.store, listId)).toEqual(['Milk']);
    },
  );

  test('deleting the account removes its local data', async () => {
    await device.session.deleteAccount();

    expect(getState().workspace).toBeNull();
    expect(getStoredText()).not.toContain('Milk');
  });

  test('a failed deletion of the account keeps its local data', async () => {
    device.network.setIsOnline(false);

    await expect(device.session.deleteAccount()).rejects.toThrow();

    expect(getOpenTexts(device.store, listId)).toEqual(['Milk']);
  });

  test('another account replaces one that has nothing unsent', async () => {
    await device.session.startReauthentication();

    await signInByEmail(OTHER_USER);

    expect(device.store.uid).toBe(OTHER_USER.uid);
    expect(getListNames(device.store)).toEqual([]);
    expect(getStoredText()).not.toContain('Milk');
  });
});

describe('with an expired session and an unsent task', () => {
  beforeEach(async () => {
    ({ device, listId } = await startSyncedDevice(['Milk']));
    device.auth.setUser(null);
    addTexts(device.store, listId, ['Batteries']);
    await advanceTime(1000);
  });

  test('the data stays and the status asks for a sign-in, also after a restart', async () => {
    await device.restart();

    expect(device.getStatus()).toBe('signInRequired');
    expect(getOpenTexts(device.store, listId)).toEqual(['Milk', 'Batteries']);
  });

  test('signing in again uploads the task', async () => {
    await device.session.startReauthentication();

    await signInByEmail(TEST_USER);

    expect(getState().isReauthenticating).toBe(false);
    expect(getServerTexts(device)).toEqual(['Milk', 'Batteries']);
  });

  test('a sign-in that completes after it was cancelled uploads the task', async () => {
    await device.session.startReauthentication();
    device.session.cancelReauthentication();

    await signInByEmail(TEST_USER);

    expect(getServerTexts(device)).toEqual(['Milk', 'Batteries']);
  });

  describe('when another account signs in', () => {
    beforeEach(async () => {
      await device.session.startReauthentication();
      await signInByEmail(OTHER_USER);
      await advanceTime(120_000);
    });

    test('the switch waits for a decision, also after a restart', async () => {
      const undecidedState = { conflictingUser: OTHER_USER, isReauthenticating: true };
      expect(getState()).toMatchObject(undecidedState);

      await device.restart();

      expect(getState()).toMatchObject(undecidedState);
      expect(getStoredText()).toContain('Batteries');
    });

    test('the task is uploaded to neither account', async () => {
      await device.sync.syncNow();

      expect(getServerTexts(device, OTHER_USER.uid)).toEqual([]);
      expect(getServerTexts(device, TEST_USER.uid)).toEqual(['Milk']);
    });

    test('confirming discards the task and opens the other account', async () => {
      await device.session.confirmAccountSwitch(OTHER_USER);
      await advanceTime(120_000);

      expect(getState()).toMatchObject({ conflictingUser: null, isReauthenticating: false });
      expect(getListNames(device.store)).toEqual([]);
      expect(getStoredText()).not.toContain('Batteries');
      expect(getServerTexts(device, OTHER_USER.uid)).toEqual([]);
    });

    test('cancelling keeps the task for its own account', async () => {
      await device.session.cancelAccountSwitch();

      await signInByEmail(TEST_USER);

      expect(getState().conflictingUser).toBeNull();
      expect(getServerTexts(device)).toEqual(['Milk', 'Batteries']);
    });
  });
});
