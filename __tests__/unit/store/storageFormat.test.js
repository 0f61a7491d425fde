import { createFakeStorage } from '../../support/fakeStorage';
import { advanceTime, setUpFakeTimers } from '../../support/fakeTimers';
import { createFakeNetwork } from '../../support/fakeNetwork';
import { getCompletedTexts, getListNames, getOpenTexts } from '../../support/storeHelpers';
import { startDevice } from '../../support/testDevice';
// The app wrote this file. Installed apps hold such data, so it must never be regenerated.
import storedValues from '../../fixtures/storageFormat1.json';

let device, listId;

setUpFakeTimers();

describe('data of storage format 1', () => {
  beforeEach(async () => {
    const network = createFakeNetwork();
    network.setIsOnline(false);
    const storage = createFakeStorage({ initialValues: storedValues });
    device = await startDevice({ network, storage });
    listId = device.store.getLists()[0].id;
  });

  test('opens with its lists and tasks', () => {
    const { store } = device;

    expect(store.hasDamagedPages).toBe(false);
    expect(getListNames(store)).toEqual(['🛒 Groceries', 'Work']);
    expect(getOpenTexts(store, listId)).toEqual(['Eggs', 'Oat milk 🥛', 'Stamps']);
    expect(getCompletedTexts(store, listId)).toEqual(['Bread']);
    expect(store.getArchivedTasks()).toMatchObject([
      { text: 'Tea', originListName: '🛒 Groceries' },
    ]);
  });

  test('opens with its draft, sync state and settings', () => {
    expect(device.store.getDraft(listId)).toBe('Book den');
    expect(device.store.getSyncState()).toEqual({
      lastPulledAt: 1767225600100,
      clockOffset: -1500,
    });
    expect(device.session.device.state.getState()).toMatchObject({ theme: 'dark' });
  });

  test('uploads its unsent changes', async () => {
    device.network.setIsOnline(true);
    await advanceTime(0);

    const tasks = device.server.getRows(device.store.uid, 'tasks');
    expect(tasks.map((task) => task.text)).toEqual(['Oat milk 🥛', 'Stamps']);
  });
});
