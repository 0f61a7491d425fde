import { getRowsBeforeShift } from '../../../src/helpers/reorderActions';

describe('getRowsBeforeShift', () => {
  it.each([
    ['A', -1, []],
    ['B', -1, []],
    ['C', -1, ['A']],
    ['A', 1, ['B']],
    ['C', 1, ['A', 'B']],
  ])('shifts %s of A, B, C by %i to follow %j', (row, offset, expectedRows) => {
    expect(getRowsBeforeShift(['A', 'B', 'C'], row, offset)).toEqual(expectedRows);
  });
});
