import {
  createTask,
  markArchived,
  markCompleted,
  markOpen,
  toArchivedOrphan,
} from '../../../src/helpers/taskTransitions';

const LIST = { id: 'groceries', name: 'Groceries' };
const FIELDS = { id: 'milk', ownerId: 'ada', listId: LIST.id, text: 'Milk', position: 1 };
const OPEN_TASK = createTask({ ...FIELDS, completedAt: null }, 100);

describe('createTask', () => {
  it.each([
    [null, 'open'],
    [100, 'completed'],
  ])('derives from completedAt %j the status %s', (completedAt, status) => {
    expect(createTask({ ...FIELDS, completedAt }, 100)).toMatchObject({ ...FIELDS, status });
  });
});

describe('markCompleted', () => {
  it('records the completion and keeps the position', () => {
    expect(markCompleted(OPEN_TASK, 201, 200)).toMatchObject({
      status: 'completed',
      completedAt: 201,
      stateUpdatedAt: 200,
      position: 1,
      positionUpdatedAt: 100,
    });
  });
});

describe('markArchived', () => {
  it('leaves the list and records it as the origin', () => {
    expect(markArchived(OPEN_TASK, LIST, 200)).toMatchObject({
      status: 'archived',
      listId: null,
      archivedAt: 200,
      originListId: 'groceries',
      originListName: 'Groceries',
    });
  });
});

describe('markOpen', () => {
  it('clears completion and archival, and keeps the origin name', () => {
    const archivedTask = markArchived(markCompleted(OPEN_TASK, 200, 200), LIST, 300);

    expect(markOpen(archivedTask, { listId: 'work', position: 4 }, 400)).toMatchObject({
      status: 'open',
      listId: 'work',
      position: 4,
      completedAt: null,
      archivedAt: null,
      originListName: 'Groceries',
    });
  });
});

describe('toArchivedOrphan', () => {
  it.each([
    ['deleted', LIST, 'Groceries'],
    ['purged', undefined, null],
  ])('gives a task of a %s list an origin and a date', (_, list, originListName) => {
    expect(toArchivedOrphan(OPEN_TASK, list)).toEqual({
      ...OPEN_TASK,
      archivedAt: 100,
      originListId: 'groceries',
      originListName,
    });
  });
});
