import { sortBy } from 'es-toolkit/array';
import { getArchive } from '../../../src/store/archive';

const getLiveRows = (rows) => rows.filter((row) => row.deletedAt === null);
const getIds = (rows) => rows.map((row) => row.id);

/** Derives what a device must show from the server's rows, without the store's indexes. */
function deriveView(lists, tasks) {
  const listIds = getIds(sortBy(lists, ['position', 'id']));
  const getTaskIds = (listId, status, sortField) => {
    const group = tasks.filter((task) => task.listId === listId && task.status === status);
    return getIds(sortBy(group, [sortField, 'id']));
  };
  return {
    lists: listIds.map((id) => ({
      id,
      open: getTaskIds(id, 'open', 'position'),
      completed: getTaskIds(id, 'completed', 'completedAt'),
    })),
    archive: getIds(tasks.filter((task) => !listIds.includes(task.listId))).sort(),
  };
}

/** The screens' counts are the lengths of these arrays. */
function readView(store) {
  return {
    lists: store.getLists().map(({ id }) => ({
      id,
      open: getIds(store.getOpenTasks(id)),
      completed: getIds(store.getCompletedTasks(id)),
    })),
    archive: getIds(getArchive(store)).sort(),
  };
}

/** The device holds the server's live rows, shows each exactly once, and has nothing to send. */
export function assertMatchesServer({ store }, server) {
  const [lists, tasks] = ['lists', 'tasks'].map((table) => {
    const serverRows = sortBy(getLiveRows(server.getRows(store.uid, table)), ['id']);
    const localRows = getLiveRows(store.getEntries(table).map(({ row }) => row));
    expect(sortBy(localRows, ['id'])).toEqual(serverRows);
    return serverRows;
  });
  expect(readView(store)).toEqual(deriveView(lists, tasks));
  expect(store.getPendingChangeCount()).toBe(0);
  expect(store.hasDamagedPages).toBe(false);
}

export function assertConverged(device, server) {
  assertMatchesServer(device, server);
  expect(device.getStatus()).toBe('synced');
  expect(device.store.state.getState().saveError).toBeNull();
}
