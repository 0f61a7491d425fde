import { screen } from '@testing-library/react-native';
import { editTaskText } from '../../src/store/actions/tasks';
import { createTexts, findTaskId } from '../support/storeHelpers';
import { TABLET_SIZE, setWindow } from './support/fakeSystem';
import { changeOnOtherDevice, launchApp, launchGroceries, restartApp } from './support/launchApp';
import { QUICK_ENTRY, getField, getFocusedFieldLabel, getTaskTexts } from './support/queries';
import { advanceTime, finishTransitions, runAction } from './support/time';
import { changeText, focusField, pressButton, pressReturn, typeText } from './support/userActions';

async function addTask(text) {
  await typeText(QUICK_ENTRY, text);
  await pressReturn(QUICK_ENTRY);
}

describe('Return', () => {
  beforeEach(async () => {
    await launchGroceries();
    await focusField(QUICK_ENTRY);
  });

  it('adds the task, empties the field and keeps the focus', async () => {
    await addTask('Milk 🥛');
    await addTask('Eggs');
    await finishTransitions();

    expect(getTaskTexts()).toEqual(['Milk 🥛', 'Eggs']);
    expect(screen.getByText('2 pending')).toBeOnTheScreen();
    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('');
    expect(getFocusedFieldLabel()).toBe(QUICK_ENTRY);
  });

  it('adds ten tasks typed without a pause, in order', async () => {
    const texts = createTexts(10, 'T');
    for (const text of texts) await addTask(text);

    expect(getTaskTexts()).toEqual(texts);
  });

  it.each(['a', '🥛', 'Milk'])('adds "%s" twice in a row', async (text) => {
    await addTask(text);
    await addTask(text);

    expect(getTaskTexts()).toEqual([text, text]);
  });

  it('adds a task that begins with the previous one-letter task', async () => {
    await addTask('a');
    await addTask('apple');

    expect(getTaskTexts()).toEqual(['a', 'apple']);
  });

  it('adds the task once when pressed twice', async () => {
    await addTask('Milk');
    await pressReturn(QUICK_ENTRY);

    expect(getTaskTexts()).toEqual(['Milk']);
  });

  it.each(['   ', '\u200B\u200D'])('rejects the blank text %j', async (text) => {
    await addTask(text);

    expect(getTaskTexts()).toEqual([]);
    expect(screen.getByText('Type a task first.')).toBeOnTheScreen();
  });
});

describe('a change event that arrives after Return', () => {
  beforeEach(async () => {
    await launchGroceries();
    await addTask('Milk');
  });

  it('does not put the submitted text back', async () => {
    await changeText(QUICK_ENTRY, 'Milk');

    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('');
    expect(getTaskTexts()).toEqual(['Milk']);
  });

  it('keeps only the new keystroke of "MilkE"', async () => {
    await changeText(QUICK_ENTRY, 'MilkE');
    await addTask('ggs');

    expect(getTaskTexts()).toEqual(['Milk', 'Eggs']);
  });

  it('carries nothing over while the native field misses several clears', async () => {
    for (const text of ['MilkE', 'MilkEg', 'MilkEgg']) await changeText(QUICK_ENTRY, text);
    await pressReturn(QUICK_ENTRY);
    await changeText(QUICK_ENTRY, 'MilkEggT');
    await addTask('ea');

    expect(getTaskTexts()).toEqual(['Milk', 'Egg', 'Tea']);
  });

  it('is taken as it is after a pause, like a keyboard suggestion', async () => {
    await advanceTime(1000);
    await changeText(QUICK_ENTRY, 'Milkshake');

    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('Milkshake');
  });
});

describe('pasting several lines', () => {
  beforeEach(async () => {
    await launchGroceries(['Milk']);
    await changeText(QUICK_ENTRY, '- Flour\r\n\r\n• Sugar\n- [x] Salt\n2. Butter');
  });

  it('adds one task for each line', () => {
    expect(getTaskTexts()).toEqual(['Milk', 'Flour', 'Sugar', 'Butter', '✓ Salt']);
  });

  it('has one Undo', async () => {
    await pressButton('Undo');

    expect(getTaskTexts()).toEqual(['Milk']);
  });
});

describe('typed text', () => {
  let services;

  beforeEach(async () => {
    services = await launchGroceries(['Milk']);
    await focusField(QUICK_ENTRY);
    await changeText(QUICK_ENTRY, 'Book den');
  });

  it('keeps the focus while a remote change arrives', async () => {
    await changeOnOtherDevice(services, (store) =>
      editTaskText(store, findTaskId(store, 'Milk'), 'Oat milk'),
    );

    expect(getTaskTexts()).toEqual(['Oat milk']);
    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('Book den');
    expect(getFocusedFieldLabel()).toBe(QUICK_ENTRY);
  });

  it('keeps the focus when the window widens to the split view', async () => {
    await runAction(() => setWindow(TABLET_SIZE));

    expect(screen.getByRole('button', { name: /^Groceries,/, selected: true })).toBeOnTheScreen();
    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('Book den');
    expect(getFocusedFieldLabel()).toBe(QUICK_ENTRY);
  });

  it('survives a restart', async () => {
    await restartApp(services);

    expect(getField(QUICK_ENTRY)).toHaveDisplayValue('Book den');
  });
});

describe('the focus', () => {
  it('moves to the field of a new list', async () => {
    await launchApp();
    await pressButton('Create list');
    expect(getFocusedFieldLabel()).toBe('List name');

    await changeText('List name', 'Groceries');
    await pressReturn('List name');
    await finishTransitions();

    expect(getFocusedFieldLabel()).toBe(QUICK_ENTRY);
  });

  it.each([undefined, 'Groceries'])(
    'moves to the field that a quick-add link fills, with %s as the open list',
    async (openListName) => {
      const { links } = await launchGroceries([], { openListName });
      await runAction(() => links.openLink('nextmost://add?list=groceries&text=Milk'));
      await finishTransitions();

      expect(getField(QUICK_ENTRY)).toHaveDisplayValue('Milk');
      expect(getFocusedFieldLabel()).toBe(QUICK_ENTRY);
      expect(getTaskTexts()).toEqual([]);
    },
  );
});
