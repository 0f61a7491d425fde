import { browserLocalPersistence } from 'firebase/auth';

import { deviceServices } from '../../src/services/deviceServices';
import { createEmulatorServices } from '../emulatorServices';
import { createFakeLinks } from '../fakes/links';
import { createFakePrompts } from '../fakes/prompts';
import { createFakeSharing } from '../fakes/sharing';
import { emulatePhoneBehavior } from './phoneBehavior';
import './preview.css';
import { createIndexedDbStorage } from './storage';

/** Treats a page load of `/add?…` as a cold start with `nextmost://add?…`. */
function takeInitialUrl() {
  const { pathname, search } = window.location;
  // A reload is a cold start without a link.
  window.history.replaceState(null, '', '/');
  return pathname === '/' ? null : `nextmost:/${pathname}${search}`;
}

/**
 * Returns the services for the browser preview, and exposes the fakes as `window.nextmost`:
 *
 * - `nextPrompt`: assign `{ email, outcome }` to answer the next Apple or Google prompt (see
 *   `createFakePrompts`). An init script can assign `window.nextmost = { nextPrompt }` before load.
 * - `openLink(url)`: delivers a `nextmost://` link to the running app.
 * - `sharedItems`: every `{ text }` and `{ fileName, content }` shared since the page loaded.
 */
export function createPreviewServices() {
  emulatePhoneBehavior();

  const { openLink, ...links } = createFakeLinks(takeInitialUrl());
  const controls = { ...window.nextmost, openLink, sharedItems: [] };
  window.nextmost = controls;

  function takeNextPrompt() {
    const { nextPrompt } = controls;
    controls.nextPrompt = undefined;
    return nextPrompt;
  }

  const { auth, createRemote } = createEmulatorServices({
    host: window.location.hostname,
    previewPort: window.location.port,
    prompts: createFakePrompts(takeNextPrompt),
    persistence: browserLocalPersistence,
    checkIsOnline: deviceServices.connectivity.checkIsOnline,
  });

  return {
    ...deviceServices,
    auth,
    createRemote,
    storage: createIndexedDbStorage(),
    sharing: createFakeSharing((item) => controls.sharedItems.push(item)),
    links,
  };
}
