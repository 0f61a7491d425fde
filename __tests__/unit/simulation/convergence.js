import assert from 'node:assert/strict';
import { sortBy } from 'es-toolkit/array';
import { getArchive } from '../../../src/store/archive';

const TIMESTAMP_FIELDS = ['updatedAt', 'textUpdatedAt', 'stateUpdatedAt', 'positionUpdatedAt'];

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
    assert.deepEqual(sortBy(localRows, ['id']), serverRows);
    return serverRows;
  });
  assert.deepEqual(readView(store), deriveView(lists, tasks));
  assert.equal(store.getPendingChangeCount(), 0);
  assert.equal(store.hasDamagedPages, false);
}

export function assertConverged(device, server) {
  assertMatchesServer(device, server);
  assert.equal(device.getStatus(), 'synced');
  assert.equal(device.store.state.getState().saveError, null);
}

/** Holds at every moment, because a sign-out discards whatever is not queued without a warning. */
export function assertUnsentRowsAreQueued({ store }, server, purgedRowIds) {
  for (const table of ['lists', 'tasks']) {
    const serverRows = new Map(server.getRows(store.uid, table).map((row) => [row.id, row]));
    for (const { row, pendingChange } of store.getEntries(table)) {
      if (pendingChange || purgedRowIds.has(row.id)) continue;
      const serverRow = serverRows.get(row.id);
      if (!serverRow || TIMESTAMP_FIELDS.some((field) => row[field] > serverRow[field])) {
        throw new Error(`Row ${row.id} has a change that is neither queued nor on the server.`);
      }
    }
  }
}
