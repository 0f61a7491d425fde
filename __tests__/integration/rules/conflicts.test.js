import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, writeBatch } from 'firebase/firestore';

import { createTaskRow } from '../../../dev/backend/rows.mjs';
import { seedRows } from '../../../dev/backend/seedAccount.mjs';
import { createUpload, setUpClients, TABLES, writeRow } from '../support/rulesClients';

const EARLIER = 1000;
const STORED = 2000;
const LATER = 3000;

const clients = setUpClients();

/** Stores a row whose timestamps are all STORED, and returns a function that overwrites it. */
async function storeRow(table, storedFields) {
  const row = createUpload(table, clients.uid, { updatedAt: STORED, ...storedFields });
  await writeRow(clients.owner, clients.uid, table, row);
  return (fields) => writeRow(clients.owner, clients.uid, table, { ...row, ...fields });
}

describe.each(TABLES)('a row of %s', (table) => {
  test('accepts an identical replay', async () => {
    const updateRow = await storeRow(table);
    await assertSucceeds(updateRow({}));
  });

  test('refuses a change of createdAt', async () => {
    const updateRow = await storeRow(table);
    await assertFails(updateRow({ createdAt: LATER, updatedAt: LATER }));
  });

  test('accepts a deletion with an equal updatedAt', async () => {
    const updateRow = await storeRow(table);
    await assertSucceeds(updateRow({ deletedAt: STORED }));
  });

  test('refuses a deletion with an earlier updatedAt', async () => {
    const updateRow = await storeRow(table);
    await updateRow({ updatedAt: LATER });
    await assertFails(updateRow({ updatedAt: STORED, deletedAt: STORED }));
  });

  test('stays deleted against an edit with an equal updatedAt', async () => {
    const updateRow = await storeRow(table, { deletedAt: STORED });
    await assertFails(updateRow({ deletedAt: null }));
  });

  test('is revived by an edit with a later updatedAt', async () => {
    const updateRow = await storeRow(table, { deletedAt: STORED });
    await assertSucceeds(updateRow({ deletedAt: null, updatedAt: LATER }));
  });
});

describe.each([
  ['lists', 'textUpdatedAt', { name: 'Errands' }],
  ['lists', 'positionUpdatedAt', { position: 2 }],
  ['tasks', 'textUpdatedAt', { text: 'Eggs' }],
  ['tasks', 'positionUpdatedAt', { position: 2 }],
  ['tasks', 'stateUpdatedAt', { listId: 'list-2' }],
  ['tasks', 'stateUpdatedAt', { status: 'completed', completedAt: STORED }],
  ['tasks', 'stateUpdatedAt', { originListName: 'Groceries' }],
])('in %s, %s guards the change %j', (table, timestampField, change) => {
  test('accepts a later timestamp', async () => {
    const updateRow = await storeRow(table);
    await assertSucceeds(updateRow({ ...change, updatedAt: LATER, [timestampField]: LATER }));
  });

  test.each([
    ['an equal', STORED],
    ['an earlier', EARLIER],
  ])('refuses %s timestamp', async (_, timestamp) => {
    const updateRow = await storeRow(table);
    await assertFails(updateRow({ ...change, updatedAt: LATER, [timestampField]: timestamp }));
  });
});

test('one batch can renumber a full list of 2,000 tasks', async () => {
  const { uid, owner } = clients;
  const tasks = Array.from({ length: 2000 }, () =>
    createTaskRow({ listId: 'list-1', updatedAt: STORED }),
  );
  await seedRows({ uid, tasks });

  const batch = writeBatch(owner);
  tasks.forEach((task, index) => {
    const fields = { ...task, position: index + 1, positionUpdatedAt: LATER };
    batch.set(doc(owner, 'users', uid, 'tasks', task.id), createUpload('tasks', uid, fields));
  });

  await assertSucceeds(batch.commit());
}, 180_000);
