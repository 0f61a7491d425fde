import { randomUUID } from 'node:crypto';

import { getAdminFirestore } from '../../../dev/backend/admin.mjs';
import { createListRow, createTaskRow } from '../../../dev/backend/rows.mjs';
import { seedRows } from '../../../dev/backend/seedAccount.mjs';
import { DAY_MS, HOUR_MS } from '../../../functions/durations.js';
import { purgeExpiredData } from '../../../functions/index.js';
import { deleteUnchangedDocuments } from '../../../functions/purge/deleteQueryResults.js';

const firestore = getAdminFirestore();
const getDaysAgo = (dayCount) => Date.now() - dayCount * DAY_MS;

describe.each([
  ['lists', createListRow],
  ['tasks', (fields) => createTaskRow({ listId: 'list-1', ...fields })],
])('in %s', (table, createRow) => {
  let uid;
  beforeEach(() => {
    uid = randomUUID();
  });

  const getRows = () => firestore.collection(`users/${uid}/${table}`).get();
  const storeRows = (rows, syncedAt) => seedRows({ uid, [table]: rows, syncedAt });

  test('removes a 31-day-old tombstone', async () => {
    await storeRows([createRow({ deletedAt: getDaysAgo(31) })], getDaysAgo(31));

    await purgeExpiredData.run();

    expect((await getRows()).size).toBe(0);
  });

  test.each([
    ['a 29-day-old tombstone', { deletedAt: getDaysAgo(29), syncedAt: getDaysAgo(29) }],
    ['an old tombstone that was synced late', { deletedAt: getDaysAgo(60), syncedAt: Date.now() }],
    ['an old live row', { updatedAt: getDaysAgo(60), syncedAt: getDaysAgo(60) }],
  ])('keeps %s', async (_, fields) => {
    await storeRows([createRow(fields)]);

    await purgeExpiredData.run();

    expect((await getRows()).size).toBe(1);
  });

  test('keeps a row that is restored between the query and the deletion', async () => {
    const tombstone = createRow({ deletedAt: getDaysAgo(31) });
    await storeRows([tombstone], getDaysAgo(31));
    const expiredRows = await getRows();
    await storeRows([{ ...tombstone, deletedAt: null, updatedAt: Date.now() }]);

    expect(await deleteUnchangedDocuments(expiredRows)).toBe(0);
    expect((await getRows()).size).toBe(1);
  });

  test('removes more than one page of tombstones with equal timestamps', async () => {
    const deletedAt = getDaysAgo(31);
    const tombstones = Array.from({ length: 600 }, () => createRow({ deletedAt }));
    await storeRows(tombstones, deletedAt);

    await purgeExpiredData.run();

    expect((await getRows()).size).toBe(0);
  });
});

describe.each(['emailCodes', 'sendCounters'])('in %s', (collectionId) => {
  test.each([
    ['removes an expired document', -HOUR_MS, false],
    ['keeps an unexpired document', HOUR_MS, true],
  ])('%s', async (_, remainingMs, expectedExists) => {
    const expiresAt = new Date(Date.now() + remainingMs);
    const reference = await firestore.collection(collectionId).add({ expiresAt });

    await purgeExpiredData.run();

    expect((await reference.get()).exists).toBe(expectedExists);
  });
});
