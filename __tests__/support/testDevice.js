import { createSession } from '../../src/sync/session';
import { createFakeServices } from './fakeServices';
import { createFakeStorage } from './fakeStorage';
import { flushPromises } from './fakeTimers';

/**
 * Starts the app's session on `createFakeServices(options)`. The result has each service, and the
 * current `session`, `store` and `sync`.
 */
export async function startDevice(options) {
  const getWorkspace = () => device.session.state.getState().workspace;

  async function launch(services) {
    Object.assign(device, services, { session: createSession(services) });
    await device.session.start();
    await flushPromises();
  }

  const device = {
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
      device.sync?.stop();
      device.store?.close();
    },

    /** Kills the app and starts it again on what the storage holds. */
    restart(storage = createFakeStorage({ initialValues: device.storage.getValues() })) {
      device.kill();
      const { server, network, clock, createId, auth } = device;
      const user = auth.getUser();
      return launch(createFakeServices({ server, network, clock, createId, user, storage }));
    },
  };

  await launch(createFakeServices(options));
  return device;
}
