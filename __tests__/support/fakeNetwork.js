import { AppError, ErrorCode } from '../../src/helpers/errors';

function createUnreachableError() {
  return new AppError(ErrorCode.UNREACHABLE, 'The server could not be reached.');
}

export function createRefusalError() {
  return new AppError(ErrorCode.PERMISSION_DENIED, 'The server refused the request.');
}

/** Interceptors for `setInterceptor`. `execute` runs the request on the server. */
export const interceptors = {
  pass: ({ execute }) => execute(),
  hang: () => new Promise(() => {}),
  fail: () => Promise.reject(createUnreachableError()),
  refuseWrites: ({ name, execute }) =>
    name === 'writeRows' ? Promise.reject(createRefusalError()) : execute(),
  async loseWriteResponses({ name, execute }) {
    const response = await execute();
    if (name === 'writeRows') throw createUnreachableError();
    return response;
  },
};

/** One device's connection: the `connectivity` service, and the faults of its requests. */
export function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  let interceptor = interceptors.pass;
  let heldEvents = null;

  return {
    connectivity: {
      checkIsOnline: async () => isOnline,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },

    async sendRequest(name, execute) {
      if (!isOnline) throw createUnreachableError();
      return interceptor({ name, execute });
    },
    /** Calls `deliver` asynchronously, unless the device is offline or events are held. */
    sendEvent(deliver) {
      if (!isOnline) return;
      if (heldEvents) heldEvents.push(deliver);
      else Promise.resolve().then(deliver);
    },

    setIsOnline(nextIsOnline) {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    /** Routes every request through `nextInterceptor({ name, execute })`. */
    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
    holdEvents() {
      heldEvents ??= [];
    },
    releaseEvents({ isReversed = false } = {}) {
      const events = heldEvents ?? [];
      heldEvents = null;
      (isReversed ? events.reverse() : events).forEach((deliver) => deliver());
    },
  };
}
