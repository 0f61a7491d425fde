import { GrpcStatus } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/** Deletes the documents that match the ordered `query`, page by page, and returns their count. */
export async function deleteQueryResults(query) {
  let deletedCount = 0;
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    deletedCount += await deleteUnchangedDocuments(page);
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
  return deletedCount;
}

/** Deletes the documents of `snapshot`, except those written since, and returns their count. */
export async function deleteUnchangedDocuments(snapshot) {
  const writer = snapshot.query.firestore.bulkWriter();
  const deletions = snapshot.docs.map((document) => deleteIfUnchanged(writer, document));
  const [results] = await Promise.all([Promise.all(deletions), writer.close()]);
  return results.filter(Boolean).length;
}

async function deleteIfUnchanged(writer, document) {
  try {
    await writer.delete(document.ref, { lastUpdateTime: document.updateTime });
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.FAILED_PRECONDITION) return false;
    throw error;
  }
}
