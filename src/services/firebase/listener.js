import {
  Timestamp,
  collection,
  initializeFirestore,
  onSnapshot,
  query,
  setLogLevel,
  terminate,
  where,
} from 'firebase/firestore';

import { TABLES } from '../../helpers/rows';
import { toRow } from './rows';

// The SDK logs every failed connection attempt, and being offline is a normal state.
setLogLevel('silent');

/**
 * Reports added and modified rows until the returned function is called or `onError` is, once.
 * Each call creates its own Firestore instance, because on React Native an existing one does not
 * notice a reconnection and backs off for a minute or more. An app has one listener at a time.
 */
export function startListener({ app, firestoreSettings, authGuard, uid, since, onRows, onError }) {
  const firestore = initializeFirestore(app, firestoreSettings);
  const filters = since === null ? [] : [where('syncedAt', '>=', Timestamp.fromMillis(since))];
  let isStopped = false;

  function stop() {
    if (isStopped) return;
    isStopped = true;
    terminate(firestore);
  }

  function reportChanges(table, snapshot) {
    const rows = snapshot
      .docChanges()
      .filter((change) => change.type !== 'removed')
      .map((change) => toRow(change.doc));
    if (!isStopped && rows.length > 0) onRows(table, rows);
  }

  // The promise never resolves. It rejects when either query fails or the instance is terminated.
  function listenUntilError() {
    return new Promise((_resolve, reject) => {
      for (const table of TABLES) {
        const tableQuery = query(collection(firestore, 'users', uid, table), ...filters);
        onSnapshot(tableQuery, (snapshot) => reportChanges(table, snapshot), reject);
      }
    });
  }

  authGuard.runRequest(listenUntilError).catch((error) => {
    if (isStopped) return;
    stop();
    onError(error);
  });

  return stop;
}
