import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import { doc, setDoc } from 'firebase/firestore';

import { createUpload, setUpClients, TABLES, writeRow } from '../support/rulesClients';

const MINUTE_MS = 60_000;
const NEXT_YEAR = Date.now() + 365 * 24 * 60 * MINUTE_MS;

const clients = setUpClients();

function upload(table, fields) {
  return writeRow(clients.owner, clients.uid, table, createUpload(table, clients.uid, fields));
}

describe.each(TABLES)('a row of %s', (table) => {
  const writeAtId = (rowId, row) =>
    setDoc(doc(clients.owner, 'users', clients.uid, table, rowId), row);

  test.each(Object.keys(createUpload(table, 'uid')))('requires %s', (field) => {
    const row = createUpload(table, clients.uid);
    return assertFails(writeAtId(row.id, omit(row, [field])));
  });

  test('must have the id of its document', () =>
    assertFails(writeAtId('another-id', createUpload(table, clients.uid))));

  test.each([
    { position: -2.5 },
    { position: 0 },
    { createdAt: NEXT_YEAR },
    { updatedAt: 1000, deletedAt: 1000 },
  ])('accepts %p', (fields) => assertSucceeds(upload(table, fields)));

  test.each([
    { role: 'admin' },
    { plan: 'pro' },
    { id: 'x'.repeat(65) },
    { ownerId: 'another-uid' },
    { syncedAt: new Date(0) },
    { position: '1' },
    { position: NaN },
    { position: Infinity },
    { position: -Infinity },
    { createdAt: 1.5 },
    { updatedAt: -1 },
    { updatedAt: 1000.5 },
    { updatedAt: 1000, textUpdatedAt: 1001 },
    { updatedAt: 1000, deletedAt: 999 },
    { textUpdatedAt: -1 },
    { positionUpdatedAt: NEXT_YEAR },
  ])('refuses %p', (fields) => assertFails(upload(table, fields)));

  test('accepts an updatedAt 4 minutes ahead of the server', () =>
    assertSucceeds(upload(table, { updatedAt: Date.now() + 4 * MINUTE_MS })));

  test('refuses an updatedAt 6 minutes ahead of the server', () =>
    assertFails(upload(table, { updatedAt: Date.now() + 6 * MINUTE_MS })));

  test('is validated on update too', async () => {
    const row = createUpload(table, clients.uid);
    await writeAtId(row.id, row);
    await assertFails(writeAtId(row.id, { ...row, updatedAt: row.updatedAt + 1, plan: 'pro' }));
  });
});

describe('a task', () => {
  test.each([
    { status: 'completed', completedAt: NEXT_YEAR },
    { status: 'archived', listId: null, archivedAt: NEXT_YEAR, originListId: 'list-1' },
    { status: 'archived', listId: null, archivedAt: 2000, completedAt: 1000 },
    { status: 'open', originListId: 'list-2', originListName: 'Groceries' },
  ])('accepts %p', (fields) => assertSucceeds(upload('tasks', fields)));

  test.each([
    { status: 'starred' },
    { status: 'open', listId: null },
    { status: 'completed', completedAt: null },
    { status: 'archived', listId: null, archivedAt: null },
    { status: 'archived', listId: 'list-1', archivedAt: 1000 },
    { completedAt: 'today' },
    { archivedAt: 'today' },
    { originListId: 7 },
    { updatedAt: 1000, stateUpdatedAt: 1001 },
  ])('refuses %p', (fields) => assertFails(upload('tasks', fields)));

  test('accepts 500 family emoji', () =>
    assertSucceeds(upload('tasks', { text: '👨‍👩‍👧‍👦'.repeat(500) })));
});

describe.each([
  { table: 'lists', field: 'name', maxLength: 1000 },
  { table: 'tasks', field: 'text', maxLength: 8000 },
  { table: 'tasks', field: 'originListName', maxLength: 1000 },
])('$field in $table', ({ table, field, maxLength }) => {
  test.each(['', 7])('refuses %p', (value) => assertFails(upload(table, { [field]: value })));

  describe.each(['a', '漢', '🥛'])('made of %s', (character) => {
    const longestText = character.repeat(maxLength / character.length);

    test(`accepts ${maxLength} UTF-16 units`, () =>
      assertSucceeds(upload(table, { [field]: longestText })));

    test('refuses one more', () => assertFails(upload(table, { [field]: `${longestText}a` })));
  });
});
