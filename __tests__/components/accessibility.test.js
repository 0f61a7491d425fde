import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { archiveTask, completeTask } from '../../src/store/actions/tasks';
import { createFakeServices } from '../support/fakeServices';
import { findTaskId } from '../support/storeHelpers';
import { systemState } from './support/fakeSystem';
import { launchApp, launchGroceries, renderApp } from './support/launchApp';
import { QUICK_ENTRY, getListTitles, getTaskTexts, queryHeading } from './support/queries';
import { advanceTime, finishTransitions, runAction } from './support/time';
import {
  changeText,
  pressButton,
  pressControl,
  pressReturn,
  selectMenuItem,
  toggleTask,
} from './support/userActions';

const MIN_TARGET_SIZE = 48;
const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

/** Performs the custom action that the screen reader lists as `actionLabel`. */
function performAction(control, actionLabel) {
  const { name } = control.props.accessibilityActions.find(({ label }) => label === actionLabel);
  return runAction(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: name } }),
  );
}

describe('reordering without a drag', () => {
  it.each([
    ['B', 'Move up', ['B', 'A', 'C']],
    ['B', 'Move down', ['A', 'C', 'B']],
    ['A', 'Move up', ['A', 'B', 'C']],
  ])('applies to the task %s the action %s', async (text, actionLabel, expectedTexts) => {
    await launchGroceries(['A', 'B', 'C']);
    await performAction(screen.getByRole('checkbox', { name: text }), actionLabel);

    expect(getTaskTexts()).toEqual(expectedTexts);
  });

  it.each([
    ['B', 'Move up', ['B', 'A', 'C']],
    ['B', 'Move down', ['A', 'C', 'B']],
    ['C', 'Move down', ['A', 'B', 'C']],
  ])('applies to the list %s the action %s', async (name, actionLabel, expectedTitles) => {
    await launchApp({ lists: { A: [], B: [], C: [] } });
    const row = screen.getByRole('button', { name: `${name}, 0 pending, No tasks` });
    await performAction(row, actionLabel);

    expect(getListTitles()).toEqual(expectedTitles);
  });

  it('keeps an open task above the completed ones', async () => {
    await launchGroceries(['A', 'B', 'C']);
    await toggleTask('C');
    await advanceTime(600);
    await performAction(screen.getByRole('checkbox', { name: 'B' }), 'Move down');

    expect(getTaskTexts()).toEqual(['A', 'B', '✓ C']);
  });
});

describe('every control', () => {
  const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));
  const isControl = ({ type, props }) =>
    type === 'TextInput' || (type === 'View' && props.onClick && props.accessible);

  function describeFaults(control) {
    const { role, accessibilityLabel, accessibilityState, style, ...props } = control.props;
    const name = accessibilityLabel ?? props['aria-label'] ?? getText(control);
    const { minHeight, flexGrow } = StyleSheet.flatten(style);
    const faults = [
      !role && control.type !== 'TextInput' && 'no role',
      !/\p{L}/u.test(name) && 'no name',
      CHECKABLE_ROLES.includes(role) && accessibilityState.checked === undefined && 'no state',
      !(minHeight >= MIN_TARGET_SIZE || flexGrow) && 'a small target',
    ];
    return faults.filter(Boolean).map((fault) => `"${name}" has ${fault}`);
  }

  function expectAccessibleControls() {
    const controls = screen.root
      .findAll(isControl)
      .filter((control) => !isHiddenFromAccessibility(control));
    expect(controls.length).toBeGreaterThan(1);
    expect(controls.flatMap(describeFaults)).toEqual([]);
  }

  it.each([
    ['Lists', []],
    ['the New list sheet', ['New list']],
    ['a list', [/^Groceries,/]],
    ['a menu', [/^Groceries,/, 'More actions for Milk']],
    ['the Edit sheet', [/^Groceries,/, 'Edit Milk']],
    ['the snackbar', [/^Groceries,/, 'Archive completed']],
    ['Archive', ['Archive']],
    ['Settings', ['Settings']],
    ['the Text size sheet', ['Settings', 'Text size']],
    ['a dialog', ['Settings', 'Delete account and data']],
  ])('of %s has a role, a name, a state and a full-size target', async (_, buttonNames) => {
    await launchApp({
      lists: { Groceries: ['Milk', 'Eggs', 'Butter'] },
      prepareStore(store) {
        completeTask(store, findTaskId(store, 'Eggs'));
        archiveTask(store, findTaskId(store, 'Butter'));
      },
    });
    for (const name of buttonNames) await pressButton(name);

    expectAccessibleControls();
  });

  it('of the list picker has a role, a name, a state and a full-size target', async () => {
    await launchGroceries(['Milk'], { lists: { Work: [] } });
    await selectMenuItem('More actions for Milk', 'Move to…');

    expectAccessibleControls();
  });

  it('of each sign-in screen has a role, a name, a state and a full-size target', async () => {
    await renderApp(createFakeServices({ user: null }));
    expectAccessibleControls();

    await pressButton('Continue with email link');
    expectAccessibleControls();

    await changeText('Email address', 'ada@example.com');
    await pressButton('Send code');
    expectAccessibleControls();
  });
});

describe('a screen reader', () => {
  beforeEach(() => launchGroceries(['Milk']));

  it('cannot reach the screen behind a sheet', async () => {
    await pressButton('Edit Milk');

    expect(screen.queryByLabelText(QUICK_ENTRY)).toBeNull();
  });

  it.each([
    ['More actions for Milk', 'Edit', 'Edit task'],
    ['List actions for Groceries', 'Delete list', 'Delete “Groceries”?'],
  ])('closes %s > %s with the escape gesture', async (menuLabel, itemLabel, title) => {
    await selectMenuItem(menuLabel, itemLabel);
    await runAction(() => fireEvent(queryHeading(title), 'accessibilityEscape'));
    await finishTransitions();

    expect(queryHeading(title)).toBeNull();
  });

  it('is told that Save is disabled for blank text', async () => {
    await pressButton('Edit Milk');
    await changeText('Task text', '   ');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is told that a menu is open', async () => {
    await pressControl('button', 'More actions for Milk');

    expect(screen.getByRole('button', { name: 'More actions for Milk' })).toBeExpanded();
  });

  it('announces the snackbar', async () => {
    await selectMenuItem('More actions for Milk', 'Archive');

    expect(systemState.getState().announcements).toEqual(['Archived “Milk”']);
  });

  it('announces an inline error', async () => {
    await changeText(QUICK_ENTRY, ' ');
    await pressReturn(QUICK_ENTRY);

    expect(systemState.getState().announcements).toEqual(['Type a task first.']);
  });
});
