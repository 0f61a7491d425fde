// Mirrors the row rules of firestore.rules, and imports nothing from the code under test.
// remoteContract.js runs the same cases against this file and against the real rules.
const MAX_CLOCK_LEAD_MS = 300_000;
const ROW_FIELDS = ['id', 'ownerId', 'createdAt', 'updatedAt', 'deletedAt'];
const FIELD_GROUPS = {
  lists: { textUpdatedAt: ['name'], positionUpdatedAt: ['position'] },
  tasks: {
    textUpdatedAt: ['text'],
    positionUpdatedAt: ['position'],
    stateUpdatedAt: [
      'status',
      'listId',
      'completedAt',
      'archivedAt',
      'originListId',
      'originListName',
    ],
  },
};

const isText = (value, maxLength) =>
  typeof value === 'string' && value.length > 0 && value.length <= maxLength;
const isOptionalText = (value, maxLength) => value === null || isText(value, maxLength);
const isTimestamp = (value, maxValue) => Number.isInteger(value) && value >= 0 && value <= maxValue;

function hasExactFields(table, row) {
  const fields = [...ROW_FIELDS, ...Object.entries(FIELD_GROUPS[table]).flat(2)];
  return Object.keys(row).length === fields.length && fields.every((field) => field in row);
}

function isValidTask(row) {
  return (
    isText(row.text, 8000) &&
    ['open', 'completed', 'archived'].includes(row.status) &&
    (row.status === 'archived' ? row.listId === null : isText(row.listId, 64)) &&
    (Number.isInteger(row.completedAt) ||
      (row.completedAt === null && row.status !== 'completed')) &&
    (Number.isInteger(row.archivedAt) || (row.archivedAt === null && row.status !== 'archived')) &&
    isOptionalText(row.originListId, 64) &&
    isOptionalText(row.originListName, 1000) &&
    isTimestamp(row.stateUpdatedAt, row.updatedAt)
  );
}

function isValidRow(table, row, uid, requestTime) {
  return (
    hasExactFields(table, row) &&
    isText(row.id, 64) &&
    row.ownerId === uid &&
    Number.isFinite(row.position) &&
    Math.abs(row.position) < 1e15 &&
    Number.isInteger(row.createdAt) &&
    isTimestamp(row.updatedAt, requestTime + MAX_CLOCK_LEAD_MS) &&
    isTimestamp(row.positionUpdatedAt, requestTime + MAX_CLOCK_LEAD_MS) &&
    isTimestamp(row.textUpdatedAt, row.updatedAt) &&
    (row.deletedAt === null || row.deletedAt === row.updatedAt) &&
    (table === 'lists' ? isText(row.name, 1000) : isValidTask(row))
  );
}

function isRowCurrent(table, row, storedRow) {
  const isRevival = storedRow.deletedAt !== null && row.deletedAt === null;
  return (
    row.createdAt === storedRow.createdAt &&
    (row.updatedAt > storedRow.updatedAt ||
      (row.updatedAt === storedRow.updatedAt && !isRevival)) &&
    Object.entries(FIELD_GROUPS[table]).every(
      ([timestampField, fields]) =>
        row[timestampField] > storedRow[timestampField] ||
        (row[timestampField] === storedRow[timestampField] &&
          fields.every((field) => row[field] === storedRow[field])),
    )
  );
}

export function isWriteAllowed({ table, row, storedRow, uid, requestTime }) {
  return (
    isValidRow(table, row, uid, requestTime) && (!storedRow || isRowCurrent(table, row, storedRow))
  );
}
