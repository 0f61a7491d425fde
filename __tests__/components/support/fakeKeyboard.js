import { DeviceEventEmitter, Dimensions, Keyboard, Platform } from 'react-native';
import { WINDOW_METRICS } from './fakeSystem';

/** The distance from the top of the keyboard to the bottom of the window. */
export const KEYBOARD_HEIGHT = 336;
const KEYBOARD_DELAY_MS = 50;

let focusedInput = null;

function emitKeyboardEvents(transition, coveredHeight) {
  const { width, height: windowHeight } = Dimensions.get('window');
  // Android's height excludes the navigation bar, and it has no "will" events.
  const isAndroid = Platform.OS === 'android';
  const height = Math.max(0, coveredHeight - (isAndroid ? WINDOW_METRICS.insets.bottom : 0));
  const endCoordinates = { screenX: 0, screenY: windowHeight - coveredHeight, width, height };
  const event = { endCoordinates, duration: isAndroid ? 0 : 250, easing: 'keyboard' };
  if (!isAndroid) DeviceEventEmitter.emit(`keyboardWill${transition}`, event);
  DeviceEventEmitter.emit(`keyboardDid${transition}`, event);
}

/** Moving the focus from one input to another emits nothing, as on Android. */
function updateKeyboard() {
  if (focusedInput && !Keyboard.isVisible()) emitKeyboardEvents('Show', KEYBOARD_HEIGHT);
  if (!focusedInput && Keyboard.isVisible()) emitKeyboardEvents('Hide', 0);
}

export const getFocusedInput = () => focusedInput;

/** Moves the focus to the FakeTextInput `input`, or removes it if that is null. */
export function setFocusedInput(input) {
  if (input === focusedInput) return;
  const previousInput = focusedInput;
  focusedInput = input;
  previousInput?.emitFocusEvent('onBlur');
  input?.emitFocusEvent('onFocus');
  setTimeout(updateKeyboard, KEYBOARD_DELAY_MS);
}

export function resetFakeKeyboard() {
  focusedInput = null;
  updateKeyboard();
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => setFocusedInput(null));
}
