import {
  compareByArchival,
  compareByPosition,
  getNextCompletedAt,
  getNextPosition,
  getReturnPosition,
  planReorder,
} from '../../../src/helpers/ordering';

const toRows = (positionById) =>
  Object.entries(positionById).map(([id, position]) => ({ id, position }));
const getIds = (rows) => rows.map((row) => row.id);

/** Drops the row `c`, and returns the new position of each changed row. */
function planDrop(positionById, previousRowId, completedTasks) {
  const sortedRows = toRows(positionById);
  const movedRow = sortedRows.find((row) => row.id === 'c');
  const updates = planReorder({ sortedRows, completedTasks, movedRow, previousRowId });
  return Object.fromEntries(updates.map(({ row, position }) => [row.id, position]));
}

test('equal positions are ordered by id', () => {
  expect(getIds(toRows({ b: 1, a: 1, c: 0 }).sort(compareByPosition))).toEqual(['c', 'a', 'b']);
});

test('archived tasks are ordered by archival, then by completion, newest first', () => {
  const tasks = [
    { id: 'a', archivedAt: 10, completedAt: 1 },
    { id: 'b', archivedAt: 10, completedAt: 2 },
    { id: 'c', archivedAt: 20, completedAt: null },
  ];

  expect(getIds(tasks.sort(compareByArchival))).toEqual(['c', 'b', 'a']);
});

test('the next position is 1 after the last', () => {
  expect([getNextPosition([]), getNextPosition(toRows({ a: 2.5 }))]).toEqual([1, 3.5]);
});

test('the next completedAt is after the last, even if the clock is not', () => {
  expect(getNextCompletedAt([{ completedAt: 500 }], 100)).toBe(501);
});

describe('planReorder', () => {
  test.each([
    ['first', null, { c: 0 }],
    ['between two rows', 'a', { c: 1.5 }],
    ['last', 'd', { c: 5 }],
    ['where it was', 'b', {}],
    ['after a row that is gone', 'deleted', {}],
  ])('drops a row %s', (_, previousRowId, expected) => {
    expect(planDrop({ a: 1, b: 2, c: 3, d: 4 }, previousRowId)).toEqual(expected);
  });

  test.each([0, 1e-6])('renumbers when the gap is %d', (gap) => {
    expect(planDrop({ a: 5, b: 5 + gap, c: 9 }, 'a')).toEqual({ a: 1, c: 2, b: 3 });
  });

  test('renumbers completed tasks in their former order', () => {
    const completedTasks = toRows({ y: 7, x: 2 });

    expect(planDrop({ a: 5, b: 5, c: 9 }, 'a', completedTasks)).toEqual({
      x: 1,
      a: 2,
      c: 3,
      b: 4,
      y: 5,
    });
  });
});

describe('getReturnPosition', () => {
  const earlierRows = toRows({ a: 1, c: 2 });

  test.each([
    ['nothing was appended', { a: 1 }, 2],
    ['a row was appended after its position', { a: 1, new: 3 }, 2],
    ['a row was appended at its position', { a: 1, new: 2 }, 1.5],
    ['only appended rows remain', { new: 1 }, 0],
    ['a new row was dragged to the top', { new: 0, a: 1 }, 2],
  ])('when %s', (_, positionById, expected) => {
    expect(getReturnPosition(earlierRows[1], toRows(positionById), earlierRows)).toBe(expected);
  });
});
