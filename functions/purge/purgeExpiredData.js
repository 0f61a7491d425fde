import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { DAY_MS } from '../durations.js';
import { emailCodes } from '../emailCode/codes.js';
import { sendCounters } from '../emailCode/sendCounters.js';
import { firestore } from '../firebase.js';
import { deleteQueryResults } from './deleteQueryResults.js';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

// Retention counts from `syncedAt`: a deletion that was uploaded late still has to reach the
// user's other devices. The query needs the composite indexes in firestore.indexes.json.
function queryExpiredTombstones(collectionId) {
  return firestore
    .collectionGroup(collectionId)
    .where('deletedAt', '>=', 0)
    .where('syncedAt', '<', Timestamp.fromMillis(Date.now() - TOMBSTONE_RETENTION_MS))
    .orderBy('deletedAt')
    .orderBy('syncedAt')
    .select('deletedAt', 'syncedAt');
}

function queryExpiredDocuments(collection) {
  return collection.where('expiresAt', '<', Timestamp.now()).orderBy('expiresAt');
}

export const purgeExpiredData = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 1800, retryCount: 3 },
  async () => {
    const deletedCounts = {
      tasks: await deleteQueryResults(queryExpiredTombstones('tasks')),
      lists: await deleteQueryResults(queryExpiredTombstones('lists')),
      emailCodes: await deleteQueryResults(queryExpiredDocuments(emailCodes)),
      sendCounters: await deleteQueryResults(queryExpiredDocuments(sendCounters)),
    };
    logger.info('Purged expired documents.', deletedCounts);
  },
);
