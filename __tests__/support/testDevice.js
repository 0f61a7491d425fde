import { createSession } from '../../src/sync/session';
import { createFakeServices } from './fakeServices';
import { createFakeStorage } from './fakeStorage';
import { flushPromises } from './fakeTimers';

/**
 * Starts the app's session on `createFakeServices(options)`, with `serviceOverrides` applied. The
 * result has each service, and the current `session`, `store` and `sync`.
 */
export async function startDevice(options, serviceOverrides) {
  const services = { ...createFakeServices(options), ...serviceOverrides };
  const getWorkspace = () => device.session.state.getState().workspace;
  let unsubscribeFromAuth;

  async function launch(storage) {
    const subscribe = (listener) => (unsubscribeFromAuth = services.auth.subscribe(listener));
    device.storage = storage;
    device.session = createSession({ ...services, storage, auth: { ...services.auth, subscribe } });
    await device.session.start();
    await flushPromises();
  }

  const device = {
    ...services,
    get store() {
      return getWorkspace()?.store;
    },
    get sync() {
      return getWorkspace()?.sync;
    },
    getStatus: () => device.sync.state.getState().status,

    /** Stops the app without letting it write or send anything more. */
    kill() {
      device.storage.interruptAfter(0);
      unsubscribeFromAuth?.();
      device.sync?.stop();
      device.store?.close();
    },

    /** Kills the app and starts it again, by default on what the storage holds. */
    restart(storage = createFakeStorage({ initialValues: device.storage.getValues() })) {
      device.kill();
      return launch(storage);
    },
  };

  await launch(services.storage);
  return device;
}
