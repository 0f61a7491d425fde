import { assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';

import { createSampleData } from '../../../dev/backend/sampleData.mjs';
import { setUpClients, TABLES, writeRow } from '../support/rulesClients';

const clients = setUpClients();

// Seeding bypasses the rules, and the app could never update a seeded row that they refuse.
test.each(TABLES)('the rules accept the sample %s', (table) => {
  const { uid, owner } = clients;
  const writes = createSampleData()[table].map((row) =>
    writeRow(owner, uid, table, { ...row, ownerId: uid, syncedAt: serverTimestamp() }),
  );
  return assertSucceeds(Promise.all(writes));
});
