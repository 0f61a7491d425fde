export const LISTS = 'lists';
export const TASKS = 'tasks';

/** Lists come first, so that a task is never processed before its list. */
export const TABLES = [LISTS, TASKS];

/** The fields of a group change together and conflict together, under the group's timestamp. */
export const FIELD_GROUPS = {
  [LISTS]: [
    { timestampField: 'textUpdatedAt', fields: ['name'] },
    { timestampField: 'positionUpdatedAt', fields: ['position'] },
  ],
  [TASKS]: [
    { timestampField: 'textUpdatedAt', fields: ['text'] },
    { timestampField: 'positionUpdatedAt', fields: ['position'] },
    {
      timestampField: 'stateUpdatedAt',
      fields: ['status', 'listId', 'completedAt', 'archivedAt', 'originListId', 'originListName'],
    },
  ],
};

export function isLiveRow(row) {
  return row?.deletedAt === null;
}

/** `fields` holds `id`, `ownerId` and every field of the table's groups. */
export function createRow(table, fields, now) {
  const row = { ...fields, createdAt: now, updatedAt: now, deletedAt: null };
  for (const { timestampField } of FIELD_GROUPS[table]) {
    row[timestampField] = now;
  }
  return row;
}

/** A change must beat every change that this device has seen, even if `now` is behind them. */
function getNextTimestamp(row, now) {
  return Math.max(now, row.updatedAt + 1, row.positionUpdatedAt + 1);
}

/** Applies `fields` and stamps their groups. An edit revives a deleted row. */
export function editRow(table, row, fields, now) {
  const timestamp = getNextTimestamp(row, now);
  const editedRow = { ...row, ...fields, updatedAt: timestamp, deletedAt: null };
  for (const group of FIELD_GROUPS[table]) {
    if (group.fields.some((field) => field in fields)) {
      editedRow[group.timestampField] = timestamp;
    }
  }
  return editedRow;
}

/** Leaves `updatedAt` unchanged, so that a drag or a renumber never overrides a deletion. */
export function repositionRow(row, position, now) {
  return { ...row, position, positionUpdatedAt: getNextTimestamp(row, now) };
}

export function deleteRow(row, now) {
  const timestamp = getNextTimestamp(row, now);
  return { ...row, updatedAt: timestamp, deletedAt: timestamp };
}

/** Deletes only the known version of `task`, so that a newer edit on another device survives. */
export function deleteTaskWithList(task) {
  return { ...task, deletedAt: task.updatedAt };
}

/** Lowers every conflict timestamp to `maxTimestamp`. Returns `row` itself if none exceeds it. */
export function clampTimestamps(table, row, maxTimestamp) {
  const groupFields = FIELD_GROUPS[table].map((group) => group.timestampField);
  return ['updatedAt', 'deletedAt', ...groupFields]
    .filter((field) => row[field] > maxTimestamp)
    .reduce((clampedRow, field) => ({ ...clampedRow, [field]: maxTimestamp }), row);
}
