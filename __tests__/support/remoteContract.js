/* eslint-disable jest/no-export -- One suite runs against the fake and the real remote. */
import { sortBy } from 'es-toolkit/array';
import { createListRow, createTaskRow } from '../../dev/backend/rows.mjs';
import { waitUntil } from '../../dev/backend/waitUntil.mjs';
import { MINUTE_MS } from '../../src/helpers/durations';
import { ErrorCode } from '../../src/helpers/errors';

const WAIT_OPTIONS = { timeoutMs: 10_000, timeoutMessage: 'The condition was not met.' };
const REFUSAL = { code: ErrorCode.PERMISSION_DENIED };

// The stored task has 1000 in every timestamp.
const ACCEPTED_UPDATES = {
  'an identical replay': {},
  'a later text': { text: 'Oat milk', textUpdatedAt: 1001, updatedAt: 1001 },
  'a later position': { position: 2.5, positionUpdatedAt: 1001 },
  'a later state': { status: 'completed', completedAt: 7, stateUpdatedAt: 1001, updatedAt: 1001 },
  'a deletion at the same time': { deletedAt: 1000 },
  'a text of 8,000 code units': { text: '🥛'.repeat(4000), textUpdatedAt: 1001, updatedAt: 1001 },
};
const REFUSED_UPDATES = {
  'an earlier row': { updatedAt: 999, textUpdatedAt: 999, stateUpdatedAt: 999 },
  'an earlier text in a later row': { textUpdatedAt: 999, updatedAt: 1001 },
  'an earlier state in a later row': { stateUpdatedAt: 999, updatedAt: 1001 },
  'an earlier position': { positionUpdatedAt: 999 },
  'another text at the same time': { text: 'Oat milk' },
  'another state at the same time': { listId: 'another-list' },
  'another position at the same time': { position: 2 },
  'another createdAt': { createdAt: 1 },
};
const INVALID_FIELDS = {
  'an empty text': { text: '' },
  'a text of 8,001 code units': { text: 'a'.repeat(8001) },
  'another owner': { ownerId: 'someone-else' },
  'an unknown field': { role: 'admin' },
  'an unknown status': { status: 'done' },
  'an open task without a list': { listId: null },
  'an archived task with a list': { status: 'archived', archivedAt: 1000 },
  'a completed task without completedAt': { status: 'completed' },
  'a fractional timestamp': { updatedAt: 1000.5 },
  'a group timestamp after updatedAt': { textUpdatedAt: 1001 },
  'a deletedAt other than updatedAt': { deletedAt: 999 },
};

/** `signIn` resolves to `{ uid, remote, signOut }` for a new, empty account. */
export function describeRemoteContract(signIn) {
  let account;
  let stopListening;

  beforeEach(async () => {
    account = await signIn();
  });
  afterEach(() => stopListening?.());

  const createTask = (fields) => ({
    ...createTaskRow({ ownerId: account.uid, listId: 'list', updatedAt: 1000 }),
    ...fields,
  });
  const writeTasks = (...rows) =>
    account.remote.writeRows(rows.map((row) => ({ table: 'tasks', row })));

  async function fetchPages(table, since = null) {
    const pages = [];
    let cursor;
    do {
      const { rows, nextCursor } = await account.remote.fetchRows(table, { since, cursor });
      pages.push(rows);
      cursor = nextCursor;
    } while (cursor);
    return pages;
  }
  const fetchAll = async (table, since) => (await fetchPages(table, since)).flat();

  /** Returns a server time that is after every earlier write. */
  async function fetchLaterServerTime() {
    const startTime = await account.remote.fetchServerTime();
    return waitUntil(async () => {
      const serverTime = await account.remote.fetchServerTime();
      return serverTime > startTime && serverTime;
    }, WAIT_OPTIONS);
  }

  function listen(since) {
    const events = { rows: [], errors: [] };
    stopListening = account.remote.listen({
      since,
      onRows: (_table, rows) => events.rows.push(...rows),
      onError: (error) => events.errors.push(error),
    });
    return events;
  }

  describe('fetching', () => {
    test('the server time is in integer milliseconds', async () => {
      const serverTime = await account.remote.fetchServerTime();

      expect(Number.isInteger(serverTime)).toBe(true);
      expect(Math.abs(serverTime - Date.now())).toBeLessThan(MINUTE_MS);
    });

    test('each table returns its rows as they were written', async () => {
      const list = createListRow({ ownerId: account.uid });
      const task = createTask({ text: 'Milk 🥛', position: 1.5 });

      await account.remote.writeRows([
        { table: 'lists', row: list },
        { table: 'tasks', row: task },
      ]);

      expect(await fetchAll('lists')).toEqual([list]);
      expect(await fetchAll('tasks')).toEqual([task]);
    });

    test('since selects by the time of upload, not by updatedAt', async () => {
      await writeTasks(createTask({ updatedAt: Date.now() + MINUTE_MS }));
      const since = await fetchLaterServerTime();
      const lateTask = createTask();
      await writeTasks(lateTask);

      expect(await fetchAll('tasks', since)).toEqual([lateTask]);
    });

    test('pages return each row of one large batch once', async () => {
      const tasks = Array.from({ length: 501 }, () => createTask());
      await writeTasks(...tasks);

      const pages = await fetchPages('tasks');

      expect(pages.map((page) => page.length)).toEqual([500, 1]);
      expect(pages.flat()).toEqual(sortBy(tasks, ['id']));
    });
  });

  describe('writing', () => {
    test.each(Object.entries(ACCEPTED_UPDATES))('accepts %s', async (_, fields) => {
      const task = createTask();
      await writeTasks(task);

      await writeTasks({ ...task, ...fields });

      expect(await fetchAll('tasks')).toEqual([{ ...task, ...fields }]);
    });

    test.each(Object.entries(REFUSED_UPDATES))('refuses %s', async (_, fields) => {
      const task = createTask();
      await writeTasks(task);

      await expect(writeTasks({ ...task, ...fields })).rejects.toMatchObject(REFUSAL);
    });

    test.each(Object.entries(INVALID_FIELDS))('refuses %s', async (_, fields) => {
      await expect(writeTasks(createTask(fields))).rejects.toMatchObject(REFUSAL);
    });

    test('refuses another list name at the same time', async () => {
      const list = createListRow({ ownerId: account.uid });
      const writeList = (row) => account.remote.writeRows([{ table: 'lists', row }]);
      await writeList(list);

      await expect(writeList({ ...list, name: 'Shop' })).rejects.toMatchObject(REFUSAL);
    });

    test('only a later edit revives a deleted row', async () => {
      const task = createTask();
      await writeTasks({ ...task, deletedAt: 1000 });

      await expect(writeTasks(task)).rejects.toMatchObject(REFUSAL);
      await expect(writeTasks({ ...task, updatedAt: 1001 })).resolves.toBeUndefined();
    });

    test.each(['updatedAt', 'positionUpdatedAt'])('%s may lead by 5 minutes', async (field) => {
      const limit = (await account.remote.fetchServerTime()) + 5 * MINUTE_MS;
      const writeAt = (timestamp) => writeTasks(createTask({ [field]: timestamp }));

      await expect(writeAt(limit)).resolves.toBeUndefined();
      await expect(writeAt(limit + MINUTE_MS)).rejects.toMatchObject(REFUSAL);
    });

    test('one refused row fails its whole batch', async () => {
      const batch = writeTasks(createTask(), createTask({ text: '' }));

      await expect(batch).rejects.toMatchObject(REFUSAL);
      expect(await fetchAll('tasks')).toEqual([]);
    });
  });

  describe('listening', () => {
    test('reports the rows uploaded since the given time, then each change', async () => {
      await writeTasks(createTask());
      const since = await fetchLaterServerTime();
      const task = createTask();
      await writeTasks(task);
      const events = listen(since);
      await waitUntil(() => events.rows.length > 0, WAIT_OPTIONS);

      const deletedTask = { ...task, deletedAt: 1000 };
      await writeTasks(deletedTask);

      await waitUntil(() => events.rows.length > 1, WAIT_OPTIONS);
      expect(events).toEqual({ rows: [task, deletedTask], errors: [] });
    });

    test('reports nothing after it is stopped', async () => {
      await writeTasks(createTask());
      const stoppedEvents = listen(null);
      stopListening();
      const events = listen(null);
      await waitUntil(() => events.rows.length > 0, WAIT_OPTIONS);

      await writeTasks(createTask());

      await waitUntil(() => events.rows.length > 1, WAIT_OPTIONS);
      expect(stoppedEvents).toEqual({ rows: [], errors: [] });
    });
  });

  describe('without a session', () => {
    const UNAUTHENTICATED = { code: ErrorCode.UNAUTHENTICATED };
    beforeEach(() => account.signOut());

    test('every request is unauthenticated', async () => {
      await expect(account.remote.fetchServerTime()).rejects.toMatchObject(UNAUTHENTICATED);
      await expect(fetchAll('tasks')).rejects.toMatchObject(UNAUTHENTICATED);
      await expect(writeTasks(createTask())).rejects.toMatchObject(UNAUTHENTICATED);
    });

    test('the listener is unauthenticated', async () => {
      const events = listen(null);

      await waitUntil(() => events.errors.length > 0, WAIT_OPTIONS);
      expect(events.errors).toMatchObject([UNAUTHENTICATED]);
    });
  });
}
