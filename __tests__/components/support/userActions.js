import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getFocusedInput } from './fakeKeyboard';
import { systemState } from './fakeSystem';
import { getField } from './queries';
import { finishTransitions, runAction } from './time';

/** Presses a control without advancing the time. */
export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

export async function pressButton(name) {
  await pressControl('button', name);
  await finishTransitions();
}

export const toggleTask = (text) => pressControl('checkbox', text);

export async function selectMenuItem(menuLabel, itemLabel) {
  await pressControl('button', menuLabel);
  await pressControl('menuitem', itemLabel);
  await finishTransitions();
}

export async function focusField(label) {
  await runAction(() => getField(label).parent.instance.focus());
  await finishTransitions();
}

/** Sends one change event, in which the native field reports that it holds `text`. */
export function changeText(label, text) {
  const field = getField(label);
  return runAction(() => fireEvent.changeText(field, text));
}

/** Sends one change event for each character of `text`. */
export async function typeText(label, text) {
  for (const character of text) await changeText(label, getField(label).props.value + character);
}

export function pressReturn(label) {
  const field = getField(label);
  return runAction(() => {
    fireEvent(field, 'submitEditing');
    if (field.props.submitBehavior !== 'submit') getFocusedInput()?.blur();
  });
}

/** Android sends Back to a visible Modal, and otherwise to BackHandler. */
export async function pressAndroidBack() {
  const modal = screen.root.findAll((node) => node.type === 'Modal').at(-1);
  await runAction(() =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  await finishTransitions();
}

export function changeSystemState(fields) {
  return runAction(() => systemState.setState(fields));
}
