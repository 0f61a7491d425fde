import * as fc from 'fast-check';
import { formatChecklistText, parseChecklistText } from '../../../src/helpers/checklistText';
import { isValidListName, isValidTaskText } from '../../../src/helpers/validation';
import { addTasks } from '../../../src/store/actions/tasks';
import { addList, openStore } from '../../support/storeHelpers';

const FRAGMENTS = [
  ...['- ', '* ', '•', '1. ', '2)', 'o\t', '> ', '# ', '---', '```', '[ ]', '[x]', '☐', '✅', '('],
  ...[' ', '\t', '\n', '\r\n', '\u0085', '\u2028', '\u00A0', '\u200B', '\u2060', '\uFEFF'],
  ...['\uFE0F', '\u0301', '\uD83D', '\\', 'Milk', 'שלום', '👨‍👩‍👧‍👦'],
];

const adversarialText = fc.string({
  unit: fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...FRAGMENTS) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
  ),
  maxLength: 6,
});
const item = fc.record({
  text: adversarialText.filter(isValidTaskText),
  isCompleted: fc.boolean(),
});

function getVisibleTasks(store, listId) {
  return store.getTasks(listId).map(({ text, status }) => ({ text, status }));
}

it('gives the same tasks, order and completion when a shared list is pasted', async () => {
  const property = fc.asyncProperty(
    adversarialText.filter(isValidListName),
    fc.array(item, { minLength: 1 }),
    async (name, items) => {
      const store = await openStore();
      const sourceId = addList(store, name);
      const targetId = addList(store, 'Copy');
      addTasks(store, sourceId, items);

      const sharedText = formatChecklistText(
        store.getList(sourceId).name,
        store.getTasks(sourceId),
      );
      addTasks(store, targetId, parseChecklistText(sharedText));

      expect(getVisibleTasks(store, targetId)).toHaveLength(items.length);
      expect(getVisibleTasks(store, targetId)).toEqual(getVisibleTasks(store, sourceId));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 500 });
});
