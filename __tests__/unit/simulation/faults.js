import { delay } from 'es-toolkit/promise';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/helpers/durations';
import { AppError, ErrorCode } from '../../../src/helpers/errors';
import { TEST_USER } from '../../support/fakeAuth';
import { interceptors } from '../../support/fakeNetwork';
import { advanceTime, skipTime } from '../../support/fakeTimers';
import { selectItem } from './select';

const HOUR_MS = 60 * MINUTE_MS;
const CLOCK_SKEWS_MS = [0, 3 * HOUR_MS, -3 * HOUR_MS, 2 * MINUTE_MS, -40 * DAY_MS, 40 * DAY_MS];
// The longer latency exceeds the request timeout.
const LATENCIES_MS = [300, 2 * SECOND_MS, 18 * SECOND_MS];

/** The response is on its way while other things happen, a suspension among them. */
function delayResponses(latencyMs) {
  return async ({ execute }) => {
    const response = new Promise((resolve) => resolve(execute()));
    await Promise.allSettled([response, delay(latencyMs)]);
    return response;
  };
}

/** A write commits late, with the `syncedAt` of its arrival. It does not outlast a skipped day. */
function delayCommits(latencyMs) {
  return async ({ name, execute }) => {
    if (name !== 'writeRows') return execute();
    const requestTime = Date.now();
    await delay(latencyMs);
    return Date.now() - requestTime < DAY_MS ? execute(requestTime) : interceptors.fail();
  };
}

function defineInterception(weight, createInterceptor) {
  return {
    weight,
    run: ({ device, first }) =>
      device.network.setInterceptor(createInterceptor(selectItem(LATENCIES_MS, first))),
  };
}

/** Every device that is offline or in the background meanwhile misses the purge. */
function skipDays({ devices, server, oracle, first }) {
  for (const { network } of devices) network.releaseEvents();
  skipTime(selectItem([40, 20, 28], first) * DAY_MS);
  oracle.recordPurge(server.purgeTombstones(TEST_USER.uid));
}

async function freeDiskSpace({ device }) {
  device.storage.setIsDiskFull(false);
  await advanceTime(2 * SECOND_MS);
  device.isDiskFull = false;
}

function restoreNetwork({ device: { network } }) {
  network.setInterceptor(interceptors.pass);
  network.setIsOnline(true);
}

/** The faults and the recoveries from them. */
export const faults = {
  goOffline: { weight: 8, run: ({ device }) => device.network.setIsOnline(false) },
  hangRequests: defineInterception(1, () => interceptors.hang),
  failRequests: defineInterception(1, () => interceptors.fail),
  refuseWrites: defineInterception(1, () => interceptors.refuseWrites),
  loseWriteResponses: defineInterception(2, () => interceptors.loseWriteResponses),
  delayResponses: defineInterception(4, delayResponses),
  delayCommits: defineInterception(3, delayCommits),
  restoreNetwork: { weight: 11, run: restoreNetwork },

  holdEvents: { weight: 3, run: ({ device }) => device.network.holdEvents() },
  releaseEvents: {
    weight: 3,
    run: ({ device, first }) => device.network.releaseEvents({ isReversed: first % 2 === 1 }),
  },
  failListeners: {
    weight: 1,
    run: ({ server }) => server.failListeners(new AppError(ErrorCode.SERVER_FAILURE, 'Failed.')),
  },

  leaveForeground: { weight: 2, run: ({ device }) => device.sync.setIsInForeground(false) },
  enterForeground: { weight: 3, run: ({ device }) => device.sync.setIsInForeground(true) },
  syncNow: { weight: 2, run: ({ device }) => void device.sync.syncNow() },
  expireSession: { weight: 1, run: ({ device }) => device.auth.setUser(null) },
  signIn: { weight: 3, run: ({ device }) => device.auth.setUser(TEST_USER) },

  kill: { weight: 3, run: ({ device }) => device.crash() },
  killDuringWrite: {
    weight: 4,
    run: ({ device, first }) => device.storage.interruptAfter(first % 5, device.crash),
  },
  fillDisk: {
    weight: 2,
    run({ device }) {
      device.isDiskFull = true;
      device.storage.setIsDiskFull(true);
    },
  },
  freeDiskSpace: { weight: 3, run: freeDiskSpace },

  setClock: {
    weight: 3,
    run: ({ device, first }) => device.clock.setSkew(selectItem(CLOCK_SKEWS_MS, first)),
  },
  skipDays: { weight: 3, run: skipDays },
};

export async function removeFaults(device) {
  await freeDiskSpace({ device });
  device.network.releaseEvents();
  device.auth.setUser(TEST_USER);
  restoreNetwork({ device });
  device.sync.setIsInForeground(true);
}
