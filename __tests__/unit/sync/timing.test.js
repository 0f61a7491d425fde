import { delay } from 'es-toolkit/promise';
import { AppError, ErrorCode } from '../../../src/helpers/errors';
import { interceptors } from '../../support/fakeNetwork';
import { advanceTime, setUpFakeTimers, skipTime } from '../../support/fakeTimers';
import { addTexts, createTexts } from '../../support/storeHelpers';
import { getServerTexts, recordRequests, startSyncedDevice } from './syncedDevice';

const failOnServer = () => Promise.reject(new AppError(ErrorCode.SERVER_FAILURE, 'Quota exceeded'));
const getIntervalSeconds = (requests) =>
  requests.slice(1).map(({ time }, index) => (time - requests[index].time) / 1000);

let device, listId;

setUpFakeTimers();
beforeEach(async () => {
  ({ device, listId } = await startSyncedDevice());
});

describe('a change', () => {
  test('is pushed 1 s after the last change', async () => {
    addTexts(device.store, listId, ['Milk']);
    await advanceTime(600);
    addTexts(device.store, listId, ['Eggs']);

    await advanceTime(999);
    expect([device.getStatus(), getServerTexts(device)]).toEqual(['syncing', []]);
    await advanceTime(1);
    expect([device.getStatus(), getServerTexts(device)]).toEqual(['synced', ['Milk', 'Eggs']]);
  });

  test('is pushed at once when the app leaves the foreground', async () => {
    addTexts(device.store, listId, ['Milk']);

    device.sync.setIsInForeground(false);
    await advanceTime(0);

    expect(getServerTexts(device)).toEqual(['Milk']);
  });

  test('is pushed at once when the app leaves the foreground during a backoff', async () => {
    device.network.setInterceptor(interceptors.fail);
    addTexts(device.store, listId, ['Milk']);
    await advanceTime(1000);
    device.network.setInterceptor(interceptors.pass);

    device.sync.setIsInForeground(false);
    await advanceTime(0);

    expect(getServerTexts(device)).toEqual(['Milk']);
  });

  test('is pushed at once on reconnect', async () => {
    device.network.setIsOnline(false);
    addTexts(device.store, listId, ['Milk']);
    await advanceTime(100_000);
    expect(device.getStatus()).toBe('offline');

    device.network.setIsOnline(true);
    await advanceTime(0);

    expect([device.getStatus(), getServerTexts(device)]).toEqual(['synced', ['Milk']]);
  });
});

describe('retries', () => {
  test.each([
    ['fails', failOnServer],
    ['is unreachable', interceptors.fail],
  ])('back off from 2 s to 60 s when the server %s', async (_, interceptor) => {
    const requests = recordRequests(device, interceptor);

    device.sync.syncNow();
    await advanceTime(200_000);

    expect(getIntervalSeconds(requests)).toEqual([2, 4, 8, 16, 32, 60, 60]);
  });

  test('start from 2 s again after a success', async () => {
    device.network.setInterceptor(failOnServer);
    device.sync.syncNow();
    await advanceTime(100_000);
    device.network.setInterceptor(interceptors.pass);
    await advanceTime(60_000);
    const requests = recordRequests(device, failOnServer);

    addTexts(device.store, listId, ['Milk']);
    await advanceTime(7000);

    expect(getIntervalSeconds(requests)).toEqual([2, 4]);
  });

  test('start from 2 s again after a reconnect that precedes a usable connection', async () => {
    device.network.setIsOnline(false);
    await advanceTime(200_000);
    const requests = recordRequests(device, interceptors.fail);

    device.network.setIsOnline(true);
    await advanceTime(6000);

    expect(getIntervalSeconds(requests)).toEqual([2, 4]);
  });

  test('end when the engine stops', async () => {
    device.network.setIsOnline(false);
    const { sync } = device;

    sync.stop();
    await sync.syncNow();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the status', () => {
  test('is Error, with the message, from the fifth failure', async () => {
    device.network.setInterceptor(failOnServer);
    device.sync.syncNow();

    await advanceTime(29_999);
    expect(device.getStatus()).toBe('syncing');
    await advanceTime(1);
    expect(device.sync.state.getState()).toMatchObject({
      status: 'error',
      lastError: 'Quota exceeded',
    });
  });

  test('recovers from Error without a restart', async () => {
    device.network.setInterceptor(failOnServer);
    addTexts(device.store, listId, ['Milk']);
    await advanceTime(100_000);

    device.network.setInterceptor(interceptors.pass);
    await advanceTime(60_000);

    expect(device.sync.state.getState()).toMatchObject({ status: 'synced', lastError: null });
    expect(getServerTexts(device)).toEqual(['Milk']);
  });

  test('stays Offline however often the server is unreachable', async () => {
    device.network.setInterceptor(interceptors.fail);
    device.sync.syncNow();

    await advanceTime(600_000);

    expect(device.getStatus()).toBe('offline');
  });

  test.each([
    [1, 15_000],
    [100, 60_000],
  ])('is Offline when a push of %i rows has hung for %i ms', async (rowCount, timeoutMs) => {
    device.network.setInterceptor(interceptors.hang);
    addTexts(device.store, listId, createTexts(rowCount));
    await advanceTime(1000);

    await advanceTime(timeoutMs - 1);
    expect(device.getStatus()).toBe('syncing');
    await advanceTime(1);
    expect(device.getStatus()).toBe('offline');
  });
});

describe('a sync that was suspended', () => {
  beforeEach(async () => {
    device.network.setInterceptor(async ({ execute }) => {
      const response = execute();
      await delay(1000);
      return response;
    });
    device.sync.syncNow();
    device.sync.setIsInForeground(false);
    await advanceTime(0);
    device.network.setInterceptor(interceptors.pass);
  });

  test('does not set the clock from a response that is older than its timeout', async () => {
    skipTime(3_600_000);

    await advanceTime(1000);

    expect(device.store.getNow()).toBe(Date.now());
  });

  test('is abandoned on return to the foreground', async () => {
    skipTime(5000);

    device.sync.setIsInForeground(true);
    await advanceTime(0);
    expect(device.getStatus()).toBe('synced');
    await advanceTime(1000);
    expect(device.store.getNow()).toBe(Date.now());
  });
});
