import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';

import { getAdminFirestore } from '../../../dev/backend/admin.mjs';
import { createUpload, setUpClients, TABLES, writeRow } from '../support/rulesClients';

const clients = setUpClients();

describe.each(TABLES)('%s', (table) => {
  let row;
  const getRowReference = (role) => doc(clients[role], 'users', clients.uid, table, row.id);
  const queryRows = (role) => getDocs(collection(clients[role], 'users', clients.uid, table));
  const createRowAs = (role) =>
    writeRow(clients[role], clients.uid, table, createUpload(table, clients.uid));
  const updateRowAs = (role) =>
    writeRow(clients[role], clients.uid, table, { ...row, updatedAt: row.updatedAt + 1 });
  const markAccountDeleted = () => getAdminFirestore().doc(`deletedUsers/${clients.uid}`).set({});

  beforeEach(async () => {
    row = createUpload(table, clients.uid);
    await writeRow(clients.owner, clients.uid, table, row);
  });

  describe('the owner', () => {
    test('can get a row', () => assertSucceeds(getDoc(getRowReference('owner'))));

    test('can query rows', () => assertSucceeds(queryRows('owner')));

    test('can create a row', () => assertSucceeds(createRowAs('owner')));

    test('can update a row', () => assertSucceeds(updateRowAs('owner')));

    test('cannot hard-delete a row', () => assertFails(deleteDoc(getRowReference('owner'))));

    test('cannot create a row after deleting the account', async () => {
      await markAccountDeleted();
      await assertFails(createRowAs('owner'));
    });

    test('cannot update a row after deleting the account', async () => {
      await markAccountDeleted();
      await assertFails(updateRowAs('owner'));
    });
  });

  describe.each(['stranger', 'signedOut'])('a %s client', (role) => {
    test('cannot get a row', () => assertFails(getDoc(getRowReference(role))));

    test('cannot query rows', () => assertFails(queryRows(role)));

    test('cannot query rows across accounts', () =>
      assertFails(getDocs(collectionGroup(clients[role], table))));

    test('cannot create a row', () => assertFails(createRowAs(role)));

    test('cannot update a row', () => assertFails(updateRowAs(role)));

    test('cannot delete a row', () => assertFails(deleteDoc(getRowReference(role))));
  });
});

describe.each(['emailCodes', 'sendCounters', 'deletedUsers', 'roles'])('%s', (collectionId) => {
  describe.each(['owner', 'stranger', 'signedOut'])('a client in the role %s', (role) => {
    const getReference = () => doc(clients[role], collectionId, clients.uid);

    test('cannot get a document', () => assertFails(getDoc(getReference())));

    test('cannot query', () => assertFails(getDocs(collection(clients[role], collectionId))));

    test('cannot write a document', () => assertFails(setDoc(getReference(), {})));

    test('cannot delete a document', () => assertFails(deleteDoc(getReference())));
  });
});

test('the owner cannot write to an unknown subcollection', () =>
  assertFails(setDoc(doc(clients.owner, 'users', clients.uid, 'plans', 'pro'), {})));
