import { TEST_USER } from '../../support/fakeAuth';
import { advanceTime } from '../../support/fakeTimers';
import { addList, getTexts } from '../../support/storeHelpers';
import { startDevice } from '../../support/testDevice';

/** Starts a device that has synced the list `listId`, with a task for each of `texts`. */
export async function startSyncedDevice(texts = [], options) {
  const device = await startDevice(options);
  const listId = addList(device.store, 'Groceries', texts);
  await advanceTime(1000);
  return { device, listId };
}

export function getServerTexts({ server }, uid = TEST_USER.uid) {
  return getTexts(server.getRows(uid, 'tasks').filter((task) => task.deletedAt === null));
}

/** Routes requests through `interceptor`, and returns the growing array of `{ name, time }`. */
export function recordRequests({ network }, interceptor) {
  const requests = [];
  network.setInterceptor((request) => {
    requests.push({ name: request.name, time: Date.now() });
    return interceptor(request);
  });
  return requests;
}
