import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import { getAdminFirestore } from '../../../dev/backend/admin.mjs';
import { setUpClients } from '../support/rulesClients';

const clients = setUpClients();

function getUserReference(role) {
  return doc(clients[role], 'users', clients.uid);
}

function writeUser(fields, role = 'owner') {
  const user = { id: clients.uid, lastSeenAt: serverTimestamp(), ...fields };
  return setDoc(getUserReference(role), user, { merge: true });
}

describe('the owner', () => {
  test('can write lastSeenAt and read it back', async () => {
    await writeUser();
    const user = await getDoc(getUserReference('owner'));
    expect(user.get('lastSeenAt').toMillis()).toBeGreaterThan(0);
  });

  test('can add createdAt', async () => {
    await writeUser();
    await assertSucceeds(writeUser({ createdAt: 1000 }));
  });

  test('can update lastSeenAt once createdAt is set', async () => {
    await writeUser({ createdAt: 1000 });
    await assertSucceeds(writeUser());
  });

  test.each([
    ['change', 2000],
    ['remove', deleteField()],
  ])('cannot %s createdAt', async (_, createdAt) => {
    await writeUser({ createdAt: 1000 });
    await assertFails(writeUser({ createdAt }));
  });

  test('cannot delete the document', async () => {
    await writeUser();
    await assertFails(deleteDoc(getUserReference('owner')));
  });

  test('cannot recreate the document after deleting the account', async () => {
    await getAdminFirestore().doc(`deletedUsers/${clients.uid}`).set({});
    await assertFails(writeUser());
  });

  test('cannot list users', () => assertFails(getDocs(collection(clients.owner, 'users'))));

  describe.each([
    { role: 'admin' },
    { plan: 'pro' },
    { id: 'another-uid' },
    { createdAt: 'today' },
    { createdAt: null },
    { lastSeenAt: new Date(0) },
  ])('with %j', (fields) => {
    test('cannot create the document', () => assertFails(writeUser(fields)));

    test('cannot update the document', async () => {
      await writeUser();
      await assertFails(writeUser(fields));
    });
  });
});

describe.each(['stranger', 'signedOut'])('a %s client', (role) => {
  test('cannot get the document', () => assertFails(getDoc(getUserReference(role))));

  test('cannot create the document', () => assertFails(writeUser({}, role)));

  test('cannot update the document', async () => {
    await writeUser();
    await assertFails(writeUser({}, role));
  });

  test('cannot delete the document', () => assertFails(deleteDoc(getUserReference(role))));
});
