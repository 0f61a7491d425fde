/** Returns a document's fields without `syncedAt`, which exists only in Firestore. */
export function toRow(documentSnapshot) {
  const { syncedAt, ...row } = documentSnapshot.data();
  return row;
}
