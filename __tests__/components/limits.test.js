import { screen } from '@testing-library/react-native';
import { deleteList } from '../../src/store/actions/lists';
import { archiveTask } from '../../src/store/actions/tasks';
import { addList, addTexts, createTexts, findTask } from '../support/storeHelpers';
import { launchApp, launchGroceries } from './support/launchApp';
import { QUICK_ENTRY, getField, getTaskTexts, queryHeading } from './support/queries';
import { changeText, pressButton, pressReturn, selectMenuItem } from './support/userActions';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const TASK_LIMIT_MESSAGE = 'List is full. It holds up to 2,000 tasks.';
const LIST_LIMIT_MESSAGE = 'List is full. You can have up to 200 lists.';

/** Archives the task with `text`, and returns the id of the list that it came from. */
function archiveText(store, text) {
  const { id, listId } = findTask(store, text);
  archiveTask(store, id);
  return listId;
}

describe('the length of a text', () => {
  beforeEach(() => launchGroceries(['Milk']));

  it('may be 500 emoji in quick entry', async () => {
    await changeText(QUICK_ENTRY, FAMILY_EMOJI.repeat(500));
    await pressReturn(QUICK_ENTRY);

    expect(getTaskTexts()).toEqual(['Milk', FAMILY_EMOJI.repeat(500)]);
  });

  it('keeps 501 emoji in quick entry, with the reason', async () => {
    await changeText(QUICK_ENTRY, FAMILY_EMOJI.repeat(501));
    await pressReturn(QUICK_ENTRY);

    expect(getTaskTexts()).toEqual(['Milk']);
    expect(getField(QUICK_ENTRY)).toHaveDisplayValue(FAMILY_EMOJI.repeat(501));
    expect(screen.getByText(/too long. A task has up to 500 characters/)).toBeOnTheScreen();
  });

  it('keeps only the line of a paste that is too long', async () => {
    await changeText(QUICK_ENTRY, `Eggs\n${'a'.repeat(501)}\nTea`);

    expect(getTaskTexts()).toEqual(['Milk', 'Eggs', 'Tea']);
    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('a'.repeat(501));
  });

  it('refuses a paste over 1 MB, and keeps what was typed', async () => {
    await changeText(QUICK_ENTRY, 'Eggs');
    await changeText(QUICK_ENTRY, `Eggs${'Tea\n'.repeat(250_000)}`);

    expect(getTaskTexts()).toEqual(['Milk']);
    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('Eggs');
    expect(screen.getByText(/The limit is 1 MB/)).toBeOnTheScreen();
  });

  it.each([
    ['More actions for Milk', 'Edit', 'Task text', 500],
    ['List actions for Groceries', 'Rename', 'List name', 60],
  ])('blocks Save and Return in %s > %s', async (menuLabel, itemLabel, fieldLabel, limit) => {
    await selectMenuItem(menuLabel, itemLabel);
    await changeText(fieldLabel, 'a'.repeat(limit + 1));
    await pressReturn(fieldLabel);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(`Too long · ${limit + 1}/${limit}`)).toBeOnTheScreen();
    expect(getField(fieldLabel)).toHaveDisplayValue('a'.repeat(limit + 1));
  });
});

describe('the 2,001st task', () => {
  it('stays in quick entry when it is typed', async () => {
    await launchGroceries(createTexts(2000));
    await changeText(QUICK_ENTRY, 'Milk');
    await pressReturn(QUICK_ENTRY);

    expect(screen.getByText(TASK_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('2,000 pending')).toBeOnTheScreen();
    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('Milk');
  });

  it('stays in quick entry with the rest of its paste', async () => {
    await launchGroceries(createTexts(1999));
    await changeText(QUICK_ENTRY, '- Milk\n- Eggs\n- Tea');

    expect(screen.getByText(TASK_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('2,000 pending')).toBeOnTheScreen();
    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('Eggs\nTea');
  });

  it('stays in its list when it is moved', async () => {
    await launchGroceries(['Milk'], { lists: { Work: createTexts(2000) } });
    await selectMenuItem('More actions for Milk', 'Move to…');
    await pressButton('Work, 2,000 pending');
    expect(screen.getByText(TASK_LIMIT_MESSAGE)).toBeOnTheScreen();

    await pressButton('Close');
    expect(getTaskTexts()).toEqual(['Milk']);
  });

  it('stays in the archive when it is restored', async () => {
    await launchApp({
      lists: { Groceries: ['Milk'] },
      prepareStore: (store) => addTexts(store, archiveText(store, 'Milk'), createTexts(2000)),
    });
    await pressButton('Archive');
    await selectMenuItem('More actions for Milk', 'Restore');

    expect(screen.getByText(TASK_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByTestId('archived-task-row')).toHaveTextContent(/^Milk/);
  });
});

describe('the 201st list', () => {
  beforeEach(() =>
    launchApp({
      lists: { Groceries: ['Milk'] },
      prepareStore(store) {
        deleteList(store, archiveText(store, 'Milk'));
        for (const name of createTexts(200, 'List')) addList(store, name);
      },
    }),
  );

  async function saveNewList(name) {
    await pressButton('New list');
    await changeText('List name', name);
    await pressButton('Save');
  }

  it('keeps its name in the sheet', async () => {
    await saveNewList('Work');

    expect(screen.getByText(LIST_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(getField('List name')).toHaveDisplayValue('Work');
  });

  it('is also refused from the picker of a restore', async () => {
    await pressButton('Archive');
    await selectMenuItem('More actions for Milk', 'Restore');
    expect(queryHeading('Move to…')).toBeOnTheScreen();

    await saveNewList('Work');

    expect(screen.getByText(LIST_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(getField('List name')).toHaveDisplayValue('Work');
  });
});
