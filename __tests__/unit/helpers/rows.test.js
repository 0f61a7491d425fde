import {
  clampTimestamps,
  createRow,
  deleteRow,
  deleteTaskWithList,
  editRow,
  repositionRow,
} from '../../../src/helpers/rows';

const task = createRow('tasks', { id: 'a', text: 'Milk', status: 'open', position: 1 }, 100);

test('an edit stamps the row and only the groups of its fields', () => {
  expect(editRow('tasks', task, { text: 'Oat milk' }, 200)).toEqual({
    ...task,
    text: 'Oat milk',
    textUpdatedAt: 200,
    updatedAt: 200,
  });
});

test.each([
  ['updatedAt', { updatedAt: 500 }],
  ['positionUpdatedAt', { positionUpdatedAt: 500 }],
])('a change is stamped after %s when the clock is behind it', (_, fields) => {
  const row = { ...task, ...fields };

  expect(editRow('tasks', row, { status: 'completed' }, 200).stateUpdatedAt).toBe(501);
  expect(repositionRow(row, 2, 200).positionUpdatedAt).toBe(501);
  expect(deleteRow(row, 200).deletedAt).toBe(501);
});

test('an edit revives a deleted row', () => {
  expect(editRow('tasks', deleteRow(task, 200), {}, 300)).toEqual({ ...task, updatedAt: 300 });
});

test('a reposition leaves updatedAt', () => {
  expect(repositionRow(task, 2, 200)).toEqual({ ...task, position: 2, positionUpdatedAt: 200 });
});

test('a task is deleted with its list as of its last edit', () => {
  expect(deleteTaskWithList(task)).toEqual({ ...task, deletedAt: 100 });
});

test('a clamp lowers only the timestamps above the limit', () => {
  const row = deleteRow(editRow('tasks', task, { text: 'Tea' }, 800), 900);

  expect(clampTimestamps('tasks', row, 500)).toEqual({
    ...row,
    textUpdatedAt: 500,
    updatedAt: 500,
    deletedAt: 500,
  });
});

test('a clamp returns a row within the limit itself', () => {
  expect(clampTimestamps('tasks', task, 100)).toBe(task);
});
