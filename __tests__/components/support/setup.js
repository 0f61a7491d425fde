import { format } from 'node:util';
import { cleanupAsync } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';
import { resetFakeTimers } from '../../support/fakeTimers';
import { resetFakeKeyboard } from './fakeKeyboard';
import { resetFakeSystem } from './fakeSystem';

// The presets' TextInput does not track focus.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () => ({
  __esModule: true,
  default: require('./FakeTextInput').FakeTextInput,
}));

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: require('./fakeSystem').WINDOW_METRICS,
}));

setUpTests();

const IGNORED_WARNINGS = [
  // @react-navigation/stack causes this when it is imported.
  /^InteractionManager has been deprecated/,
  // @gorhom/bottom-sheet asks for a native view tag, which the test renderer does not have.
  /^Couldn't find the scrollable node handle id/,
];
const consoleMessages = [];

for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...args) => {
    const message = format(...args);
    if (!IGNORED_WARNINGS.some((pattern) => pattern.test(message))) consoleMessages.push(message);
  });
}

beforeEach(() => {
  resetFakeTimers();
  resetFakeSystem();
  resetFakeKeyboard();
});

afterEach(async () => {
  await cleanupAsync();
  const messages = [...new Set(consoleMessages.splice(0))];
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
