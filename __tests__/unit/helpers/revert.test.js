import { revertChange } from '../../../src/helpers/revert';
import { createRow, deleteRow, editRow, repositionRow } from '../../../src/helpers/rows';

const task = createRow('tasks', { id: 'a', text: 'Milk', listId: 'home', position: 1 }, 100);
const movedTask = editRow('tasks', task, { listId: 'work', position: 7 }, 200);

const revert = (previousRow, changedRow, currentRow) =>
  revertChange('tasks', { previousRow, changedRow, currentRow }, 900);

test('a revert is a new edit of the changed groups', () => {
  expect(revert(task, movedTask, movedTask)).toEqual({
    ...task,
    updatedAt: 900,
    stateUpdatedAt: 900,
    positionUpdatedAt: 900,
  });
});

test('a later change of another group is kept', () => {
  const currentRow = editRow('tasks', movedTask, { text: 'Tea' }, 300);

  expect(revert(task, movedTask, currentRow)).toMatchObject({ text: 'Tea', listId: 'home' });
});

test('a renumber does not supersede the change', () => {
  const currentRow = repositionRow(movedTask, 2, 300);

  expect(revert(task, movedTask, currentRow)).toMatchObject({ listId: 'home', position: 1 });
});

test.each([
  ['a change of the same group', editRow('tasks', movedTask, { listId: 'shop' }, 300)],
  ['a deletion', deleteRow(movedTask, 300)],
  ['a purge', undefined],
])('%s supersedes the change', (_, currentRow) => {
  expect(revert(task, movedTask, currentRow)).toBeNull();
});

test('a creation is reverted by a deletion', () => {
  expect(revert(undefined, task, task)).toEqual(deleteRow(task, 900));
});

test.each([
  ['is still stored', deleteRow(task, 200)],
  ['was deleted elsewhere too', deleteRow(task, 300)],
  ['is no longer stored', undefined],
])('a deletion is reverted if the row %s', (_, currentRow) => {
  expect(revert(task, deleteRow(task, 200), currentRow)).toEqual({ ...task, updatedAt: 900 });
});
