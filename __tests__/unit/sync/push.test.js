import { createList, deleteList } from '../../../src/store/actions/lists';
import { pushChanges } from '../../../src/sync/push';
import { addList, addTexts, createTexts, openStore } from '../../support/storeHelpers';

let store;

async function pushToStub() {
  const batches = [];
  await pushChanges(store, { writeRows: async (entries) => batches.push(entries) });
  return batches;
}

beforeEach(async () => {
  store = await openStore();
});

test('live lists are sent first, then tasks, then deleted lists', async () => {
  deleteList(store, addList(store, 'Deleted', ['Milk']));
  createList(store, 'Live');

  const [batch] = await pushToStub();

  expect(batch.map(({ row }) => row.name ?? row.text)).toEqual(['Live', 'Milk', 'Deleted']);
});

test('a batch holds at most 2,000 rows', async () => {
  addList(store, 'Groceries', createTexts(2000));

  const batches = await pushToStub();

  expect(batches.map((batch) => batch.length)).toEqual([2000, 1]);
});

test('a batch holds at most 2 MB', async () => {
  addTexts(store, addList(store, 'Family'), Array(200).fill('👨‍👩‍👧‍👦'.repeat(500)));

  const batches = await pushToStub();

  const getByteCount = (batch) => Buffer.byteLength(JSON.stringify(batch.map(({ row }) => row)));
  expect(batches.flat()).toHaveLength(201);
  expect(Math.max(...batches.map(getByteCount))).toBeLessThanOrEqual(2_000_000);
});
