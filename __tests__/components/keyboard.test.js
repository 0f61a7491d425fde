import { screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFakeServices } from '../support/fakeServices';
import { KEYBOARD_HEIGHT } from './support/fakeKeyboard';
import { PHONE_SIZE, TABLET_SIZE, WINDOW_METRICS, setWindow } from './support/fakeSystem';
import { launchGroceries, renderApp } from './support/launchApp';
import { getHostAncestors, reportLayout } from './support/layout';
import { QUICK_ENTRY, getField, getFocusedFieldLabel } from './support/queries';
import { finishTransitions, runAction } from './support/time';
import { changeText, focusField, pressButton, toggleTask } from './support/userActions';

const { insets } = WINDOW_METRICS;

/** Returns the style of the nearest element, from `element` upwards, that sets `property`. */
function findStyle(element, property) {
  return getHostAncestors(element)
    .map(({ props }) => StyleSheet.flatten(props.style))
    .find((style) => style?.[property] !== undefined);
}

/** A screen's frame is the element that pads for the status bar. */
const getScreenInset = (fieldLabel) =>
  findStyle(getField(fieldLabel).parent, 'paddingTop').paddingBottom;

async function hideKeyboard() {
  await runAction(() => Keyboard.dismiss());
  await finishTransitions();
}

describe('a screen', () => {
  it('ends above the keyboard while that is open', async () => {
    await launchGroceries();
    await focusField(QUICK_ENTRY);
    expect(getScreenInset(QUICK_ENTRY)).toBe(KEYBOARD_HEIGHT);

    await hideKeyboard();
    expect(getScreenInset(QUICK_ENTRY)).toBe(0);
  });

  it('ends above a keyboard that stays open from the previous screen', async () => {
    await renderApp(createFakeServices({ user: null }));
    await pressButton('Continue with email link');
    await changeText('Email address', 'ada@example.com');
    await pressButton('Send code');

    expect(getScreenInset('Sign-in code')).toBe(KEYBOARD_HEIGHT);
  });

  it('reclaims the space when another list replaces it in the split view', async () => {
    setWindow(TABLET_SIZE);
    await launchGroceries([], { lists: { Work: [] } });
    await focusField(QUICK_ENTRY);
    await pressButton(/^Work,/);

    expect(getScreenInset(QUICK_ENTRY)).toBe(0);
  });
});

describe('the snackbar', () => {
  const getSnackbarBottom = () => findStyle(screen.getByText('Completed “Milk”'), 'bottom').bottom;

  it('sits above the keyboard, and then above the home indicator', async () => {
    await launchGroceries(['Milk']);
    await focusField(QUICK_ENTRY);
    await toggleTask('Milk');
    expect(getSnackbarBottom()).toBe(KEYBOARD_HEIGHT + 12);

    await hideKeyboard();
    expect(getSnackbarBottom()).toBe(insets.bottom + 12);
  });
});

describe('the Edit sheet', () => {
  const CONTAINER_HEIGHT = PHONE_SIZE.height - insets.top;
  const HANDLE_HEIGHT = 25;
  const CONTENT_HEIGHT = 160;

  /** Opens the sheet, and returns the distance from its bottom edge to that of the window. */
  async function openSheet() {
    await pressButton('Edit Milk');
    const [container, handle, content] = screen
      .getByLabelText('Edit task')
      .findAll(({ type, props }) => type === 'View' && props.onLayout);
    await runAction(() => {
      reportLayout(container, { height: CONTAINER_HEIGHT });
      reportLayout(content, { height: CONTENT_HEIGHT });
      reportLayout(handle, { height: HANDLE_HEIGHT });
    });
    await finishTransitions();

    const [{ translateY }] = getHostAncestors(content)
      .map((element) => getAnimatedStyle(element).transform)
      .find(Boolean);
    return CONTAINER_HEIGHT - translateY - HANDLE_HEIGHT - CONTENT_HEIGHT;
  }

  beforeEach(() => launchGroceries(['Milk']));

  it('rests on the keyboard that it opens', async () => {
    expect(await openSheet()).toBe(KEYBOARD_HEIGHT);
    expect(getFocusedFieldLabel()).toBe('Task text');
  });

  it('rests on a keyboard that was already open', async () => {
    await focusField(QUICK_ENTRY);

    expect(await openSheet()).toBe(KEYBOARD_HEIGHT);
    expect(getFocusedFieldLabel()).toBe('Task text');
  });

  it('takes the keyboard with it when it closes', async () => {
    await openSheet();
    await pressButton('Cancel');

    expect(Keyboard.isVisible()).toBe(false);
  });
});
