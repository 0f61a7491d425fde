import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { createListRow, createTaskRow } from '../../../dev/backend/rows.mjs';
import { PROJECT_ID } from '../../../dev/ports.mjs';

// The SDK logs every denial, and these tests provoke hundreds.
setLogLevel('silent');

export const TABLES = ['lists', 'tasks'];

/**
 * Registers hooks that give each test a new account. The returned object holds its `uid` and a
 * Firestore client for each role: `owner`, `stranger` and `signedOut`.
 */
export function setUpClients() {
  const clients = {};
  let environment;

  beforeEach(async () => {
    environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
    clients.uid = randomUUID();
    clients.owner = environment.authenticatedContext(clients.uid).firestore();
    clients.stranger = environment.authenticatedContext(randomUUID()).firestore();
    clients.signedOut = environment.unauthenticatedContext().firestore();
  });
  afterEach(() => environment.cleanup());

  return clients;
}

/** Returns a row of `table` as the app uploads it for `uid`, with `fields` applied. */
export function createUpload(table, uid, fields = {}) {
  const { updatedAt = Date.now() } = fields;
  const row =
    table === 'lists'
      ? createListRow({ updatedAt })
      : createTaskRow({ updatedAt, listId: 'list-1' });
  return { ...row, ownerId: uid, syncedAt: serverTimestamp(), ...fields };
}

export function writeRow(client, uid, table, row) {
  return setDoc(doc(client, 'users', uid, table, row.id), row);
}
