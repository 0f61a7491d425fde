import {
  Timestamp,
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  initializeFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  startAfter,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { ErrorCode } from '../../helpers/errors';
import { translateWriteError } from './errorTranslation';
import { startListener } from './listener';
import { toRow } from './rows';
import { createAuthGuard } from './authGuard';

// Large enough for a first pull of few round trips, small enough for 15 s on a slow connection.
const PAGE_ROW_COUNT = 500;

// Lite logs a failed request with its body, which holds task text.
setLogLevel('silent');

async function fetchServerTime(userDocument) {
  await setDoc(
    userDocument,
    { id: userDocument.id, lastSeenAt: serverTimestamp() },
    { merge: true },
  );
  const { lastSeenAt, createdAt } = (await getDoc(userDocument)).data();
  const serverTime = Math.floor(lastSeenAt.toMillis());
  if (createdAt === undefined) await writeCreatedAt(userDocument, serverTime);
  return serverTime;
}

async function writeCreatedAt(userDocument, createdAt) {
  try {
    await setDoc(userDocument, { createdAt, lastSeenAt: serverTimestamp() }, { merge: true });
  } catch (error) {
    // `createdAt` is immutable, so a denial means that another device wrote it first.
    if (error.code !== 'permission-denied') throw error;
  }
}

async function fetchRows(userDocument, table, { since, cursor }) {
  const { docs } = await getDocs(
    query(
      collection(userDocument, table),
      ...(since === null ? [] : [where('syncedAt', '>=', Timestamp.fromMillis(since))]),
      // All rows of a batch share one `syncedAt`, so the id completes the order.
      orderBy('syncedAt'),
      orderBy(documentId()),
      ...(cursor ? [startAfter(cursor)] : []),
      limit(PAGE_ROW_COUNT),
    ),
  );
  return { rows: docs.map(toRow), nextCursor: docs.length === PAGE_ROW_COUNT ? docs.at(-1) : null };
}

async function writeRows(userDocument, entries) {
  const batch = writeBatch(userDocument.firestore);
  for (const { table, row } of entries) {
    batch.set(doc(userDocument, table, row.id), { ...row, syncedAt: serverTimestamp() });
  }
  await batch.commit();
}

/**
 * Returns `createRemote(uid)`, the server side of sync for one account. Requests use Firestore
 * Lite, which has no cache and no retry queue, and reject only with an AppError.
 */
export function createRemoteFactory({ firebaseAuth, firestoreSettings = {} }) {
  const { app } = firebaseAuth;
  const firestore = initializeFirestore(app, firestoreSettings);

  return function createRemote(uid) {
    const authGuard = createAuthGuard(firebaseAuth, uid);
    const userDocument = doc(firestore, 'users', uid);

    return {
      async fetchServerTime() {
        try {
          return await authGuard.runRequest(() => fetchServerTime(userDocument));
        } catch (error) {
          // An ID token outlives its account by up to an hour. Only a refresh reveals a deletion.
          if (error.code === ErrorCode.PERMISSION_DENIED) await authGuard.refreshToken();
          throw error;
        }
      },
      fetchRows: (table, page) => authGuard.runRequest(() => fetchRows(userDocument, table, page)),
      writeRows: (entries) =>
        authGuard.runRequest(() => writeRows(userDocument, entries), translateWriteError),
      listen: (options) => startListener({ app, firestoreSettings, authGuard, uid, ...options }),
    };
  };
}
