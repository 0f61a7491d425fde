import { randomUUID } from 'node:crypto';
import { createFakeLinks } from '../../dev/fakes/links';
import { TEST_USER, createFakeAuth } from './fakeAuth';
import { createFakeClock } from './fakeClock';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeRemote } from './fakeRemote';
import { createFakeServer } from './fakeServer';
import { createFakeStorage } from './fakeStorage';

function createFakeSharing() {
  const sharedItems = [];
  return {
    shareText: async (text) => void sharedItems.push({ text }),
    shareFile: async (file) => void sharedItems.push(file),
    sharedItems,
  };
}

function createFakeHaptics() {
  const playedHaptics = [];
  return {
    playTick: () => playedHaptics.push('tick'),
    playDragStart: () => playedHaptics.push('dragStart'),
    playedHaptics,
  };
}

function createFakeSplashScreen() {
  const splashScreen = {
    isVisible: true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}

/**
 * Returns one device's services, as the entry point hands them to the app, plus its `server` and
 * `network`. Devices that share a `server` sync. `user: null` starts signed out.
 */
export function createFakeServices({
  server = createFakeServer(),
  network = createFakeNetwork(),
  storage = createFakeStorage(),
  clock = createFakeClock(),
  createId = randomUUID,
  user = TEST_USER,
  initialUrl = null,
} = {}) {
  const auth = createFakeAuth({ server, network, initialUser: user });
  return {
    appVersion: '1.0.0',
    storage,
    clock,
    createId,
    connectivity: network.connectivity,
    haptics: createFakeHaptics(),
    sharing: createFakeSharing(),
    links: createFakeLinks(initialUrl),
    splashScreen: createFakeSplashScreen(),
    auth,
    createRemote: (uid) => createFakeRemote({ server, network, auth }, uid),
    server,
    network,
  };
}
