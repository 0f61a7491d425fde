import { setImmediate as flushPromises } from 'node:timers/promises';

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { connectivity } from '../../../src/services/connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  { initialState: true, events: [true, true], expected: [] },
  { initialState: true, events: [false, false, true], expected: [false, true] },
  { initialState: false, events: [true], expected: [true] },
])('from $initialState, events $events report $expected', async (example) => {
  let emitEvent;
  getNetworkStateAsync.mockResolvedValue({ isConnected: example.initialState });
  addNetworkStateListener.mockImplementation((listener) => (emitEvent = listener));
  const reportedStates = [];
  connectivity.subscribe((isOnline) => reportedStates.push(isOnline));

  for (const isConnected of example.events) emitEvent({ isConnected });
  await flushPromises();

  expect(reportedStates).toEqual(example.expected);
});
