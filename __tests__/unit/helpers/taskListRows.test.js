import { COMPLETED_HEADER_ID, buildTaskListRows } from '../../../src/helpers/taskListRows';

const OPEN_A = { id: 'A', status: 'open', position: 1, completedAt: null };
const OPEN_B = { id: 'B', status: 'open', position: 2, completedAt: null };
const COMPLETED_A = { ...OPEN_A, status: 'completed', completedAt: 100 };
const HEADER = { id: COMPLETED_HEADER_ID, completedCount: 1 };

describe('buildTaskListRows', () => {
  it('has no header without completed tasks', () => {
    expect(buildTaskListRows([OPEN_A, OPEN_B], [], new Map())).toEqual({
      rows: [OPEN_A, OPEN_B],
      openRowCount: 2,
    });
  });

  it('puts a header between open and completed tasks', () => {
    expect(buildTaskListRows([OPEN_B], [COMPLETED_A], new Map())).toEqual({
      rows: [OPEN_B, HEADER, COMPLETED_A],
      openRowCount: 1,
    });
  });

  it('keeps a held task that was just completed at its index', () => {
    expect(buildTaskListRows([OPEN_B], [COMPLETED_A], new Map([['A', OPEN_A]]))).toEqual({
      rows: [COMPLETED_A, OPEN_B],
      openRowCount: 2,
    });
  });

  it('keeps a held task that was just reopened below the header', () => {
    expect(buildTaskListRows([OPEN_A, OPEN_B], [], new Map([['A', COMPLETED_A]]))).toEqual({
      rows: [OPEN_B, HEADER, OPEN_A],
      openRowCount: 1,
    });
  });

  it('drops a held task that has left the list', () => {
    expect(buildTaskListRows([OPEN_B], [], new Map([['A', OPEN_A]])).rows).toEqual([OPEN_B]);
  });
});
