import { mergeRows } from '../../../src/helpers/merge';
import { createRow, deleteRow, editRow, repositionRow } from '../../../src/helpers/rows';

const task = createRow('tasks', { id: 'a', text: 'Milk', status: 'open', position: 1 }, 100);
const editText = (text, now) => editRow('tasks', task, { text }, now);

describe.each([
  ['local', (first, second) => mergeRows('tasks', first, second)],
  ["the server's", (first, second) => mergeRows('tasks', second, first)],
])('when the first row is %s', (_, merge) => {
  test('the later text wins', () => {
    expect(merge(editText('Earlier', 200), editText('Later', 300))).toEqual(editText('Later', 300));
  });

  test('changes of different groups are all kept', () => {
    const otherRow = repositionRow(editRow('tasks', task, { status: 'completed' }, 300), 5, 400);

    expect(merge(editText('Tea', 200), otherRow)).toEqual({
      ...otherRow,
      text: 'Tea',
      textUpdatedAt: 200,
    });
  });

  test.each([
    ['overrides an earlier edit', 199, 200],
    ['overrides an edit at the same time', 200, 200],
    ['yields to a later edit', 201, null],
  ])('a deletion %s', (_, editTime, deletedAt) => {
    expect(merge(deleteRow(task, 200), editText('Tea', editTime)).deletedAt).toBe(deletedAt);
  });

  test('a deletion overrides a later reposition', () => {
    expect(merge(deleteRow(task, 200), repositionRow(task, 5, 300)).deletedAt).toBe(200);
  });
});

test('the server wins a tie', () => {
  expect(mergeRows('tasks', editText('Local', 200), editText('Server', 200)).text).toBe('Server');
});
