import { AccessibilityInfo, AppState, Dimensions, View, useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };
export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, ...PHONE_SIZE },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const INITIAL_STATE = {
  appState: 'active',
  colorScheme: 'light',
  isScreenReaderEnabled: false,
  announcements: [],
};

/** The operating system's state, which the presets' mocks are connected to. */
export const systemState = createStore(() => INITIAL_STATE);

export function setWindow({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: metrics, screen: metrics });
}

function subscribeToField(name, listener) {
  const remove = systemState.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) listener(state[name]);
  });
  return { remove };
}

export function resetFakeSystem() {
  systemState.setState(INITIAL_STATE);
  setWindow(PHONE_SIZE);

  useColorScheme.mockImplementation(function useFakeColorScheme() {
    return useStore(systemState, (state) => state.colorScheme);
  });
  AppState.addEventListener.mockImplementation((_, listener) =>
    subscribeToField('appState', listener),
  );
  AccessibilityInfo.addEventListener.mockImplementation((eventName, listener) =>
    eventName === 'screenReaderChanged'
      ? subscribeToField('isScreenReaderEnabled', listener)
      : { remove() {} },
  );
  AccessibilityInfo.isScreenReaderEnabled.mockImplementation(
    async () => systemState.getState().isScreenReaderEnabled,
  );
  AccessibilityInfo.announceForAccessibility.mockImplementation((message) =>
    systemState.setState(({ announcements }) => ({ announcements: [...announcements, message] })),
  );
  // A menu opens only after it has measured its anchor.
  View.prototype.measureInWindow.mockImplementation((onMeasured) => onMeasured(0, 0, 0, 0));
}
