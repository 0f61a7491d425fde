import { screen } from '@testing-library/react-native';
import { interceptors } from '../support/fakeNetwork';
import { launchApp, launchGroceries } from './support/launchApp';
import { getField, getTaskTexts, queryHeading } from './support/queries';
import { changeText, pressAndroidBack, pressButton, selectMenuItem } from './support/userActions';

describe('in a list', () => {
  beforeEach(() => launchGroceries(['Milk']));

  it('returns to Lists', async () => {
    await pressAndroidBack();

    expect(queryHeading('Lists')).toBeOnTheScreen();
  });

  it('closes only the menu', async () => {
    await pressButton('More actions for Milk');
    await pressAndroidBack();

    expect(screen.queryByRole('menuitem')).toBeNull();
    expect(queryHeading('Groceries')).toBeOnTheScreen();
  });

  it.each([
    ['More actions for Milk', 'Edit', 'Edit task'],
    ['More actions for Milk', 'Move to…', 'Move to…'],
    ['List actions for Groceries', 'Rename', 'Rename list'],
    ['List actions for Groceries', 'Delete list', 'Delete “Groceries”?'],
  ])('closes only the overlay of %s > %s', async (menuLabel, itemLabel, title) => {
    await selectMenuItem(menuLabel, itemLabel);
    expect(queryHeading(title)).toBeOnTheScreen();

    await pressAndroidBack();

    expect(queryHeading(title)).toBeNull();
    expect(getTaskTexts()).toEqual(['Milk']);
  });

  it('closes stacked sheets from the top', async () => {
    await selectMenuItem('More actions for Milk', 'Move to…');
    await pressButton('New list');
    await pressAndroidBack();

    expect(queryHeading('New list')).toBeNull();
    expect(queryHeading('Move to…')).toBeOnTheScreen();
  });
});

describe('in a sheet with typed text', () => {
  beforeEach(async () => {
    await launchGroceries(['Milk']);
    await pressButton('Edit Milk');
    await changeText('Task text', 'Oat milk');
    await pressAndroidBack();
  });

  it('asks before it discards the text', () => {
    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('closes only the question when pressed again', async () => {
    await pressAndroidBack();

    expect(queryHeading('Discard changes?')).toBeNull();
    expect(getField('Task text')).toHaveDisplayValue('Oat milk');
  });

  it('leaves the task unchanged after Discard', async () => {
    await pressButton('Discard');

    expect(queryHeading('Edit task')).toBeNull();
    expect(getTaskTexts()).toEqual(['Milk']);
  });
});

it('does not close a dialog whose request is running', async () => {
  const { network } = await launchApp();
  network.setInterceptor(interceptors.hang);
  await pressButton('Settings');
  await pressButton('Delete account and data');
  await pressButton('Delete');
  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Delete', busy: true })).toBeOnTheScreen();
});
