import { chunk } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { getAdminAuth, getAdminFirestore } from './admin.mjs';

const BATCH_SIZE = 500;

/**
 * Creates a verified account for `email` that holds `lists` and `tasks` (see rows.mjs), and returns
 * its uid. `syncedAt`, in milliseconds, backdates the upload; a row's own `syncedAt` overrides it.
 */
export async function seedAccount({ email, lists = [], tasks = [], syncedAt = Date.now() }) {
  const { uid } = await getAdminAuth().createUser({ email, emailVerified: true });
  await seedRows({ uid, lists, tasks, syncedAt });
  return uid;
}

/** Writes `lists` and `tasks` to the existing account `uid`, bypassing the security rules. */
export async function seedRows({ uid, lists = [], tasks = [], syncedAt = Date.now() }) {
  const firestore = getAdminFirestore();
  for (const [collectionId, rows] of Object.entries({ lists, tasks })) {
    for (const batchRows of chunk(rows, BATCH_SIZE)) {
      const batch = firestore.batch();
      for (const row of batchRows) {
        batch.set(firestore.doc(`users/${uid}/${collectionId}/${row.id}`), {
          ...row,
          ownerId: uid,
          syncedAt: Timestamp.fromMillis(row.syncedAt ?? syncedAt),
        });
      }
      await batch.commit();
    }
  }
}

export async function hasAccount(email) {
  const { users } = await getAdminAuth().getUsers([{ email }]);
  return users.length > 0;
}
