import { act, renderAsync, screen } from '@testing-library/react-native';
import App from '../../../src/App';
import { createSession } from '../../../src/sync/session';
import { createFakeServices } from '../../support/fakeServices';
import { createFakeStorage } from '../../support/fakeStorage';
import { flushPromises } from '../../support/fakeTimers';
import { addList } from '../../support/storeHelpers';
import { finishTransitions } from './time';

const copyStorage = (storage) => createFakeStorage({ initialValues: storage.getValues() });

/** Signs in on `services` without rendering, runs `change(store, device)`, and syncs the result. */
async function runSession(services, change) {
  const session = createSession(services);
  await session.start();
  await flushPromises();
  const { store, sync } = session.state.getState().workspace;
  change(store, session.device);
  await sync.syncNow();
  await session.stop();
}

export async function renderApp(services) {
  await renderAsync(<App services={services} />);
  await finishTransitions();
  return services;
}

/**
 * Returns the services of a signed-in and synced device. `lists` maps each list's name to the texts
 * of its open tasks, `prepareStore(store)` makes further changes, and `openListName` is the list
 * that was open when the app last ran.
 */
export async function createSyncedServices({ lists = {}, prepareStore, openListName } = {}) {
  const services = createFakeServices();
  await runSession(services, (store, device) => {
    for (const [name, texts] of Object.entries(lists)) {
      const listId = addList(store, name, texts);
      if (name === openListName) device.update({ openListId: listId });
    }
    prepareStore?.(store);
  });
  return createFakeServices({ server: services.server, storage: copyStorage(services.storage) });
}

/** Renders the app on `createSyncedServices(options)`, and returns those services. */
export async function launchApp(options) {
  return renderApp(await createSyncedServices(options));
}

/** Launches the app in the list Groceries, which holds `texts`. */
export function launchGroceries(texts = [], { lists, ...options } = {}) {
  return launchApp({
    lists: { Groceries: texts, ...lists },
    openListName: 'Groceries',
    ...options,
  });
}

/** Starts the app again on what `services` has stored so far, as after it was killed. */
export async function restartApp({ server, storage, auth }) {
  const services = createFakeServices({
    server,
    storage: copyStorage(storage),
    user: auth.getUser(),
  });
  await screen.unmountAsync();
  return renderApp(services);
}

/** Runs `change(store)` on a second device of the account, and syncs it. */
export function changeOnOtherDevice({ server }, change) {
  return act(() => runSession(createFakeServices({ server }), change));
}
