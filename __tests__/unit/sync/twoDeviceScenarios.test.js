import { DAY_MS } from '../../../src/helpers/durations';
import { createFakeServer } from '../../support/fakeServer';
import { advanceUntil, setUpFakeTimers, skipTime } from '../../support/fakeTimers';
import { startDevice } from '../../support/testDevice';
import { describeTwoDeviceScenarios } from '../../support/twoDeviceScenarios';

setUpFakeTimers();

describe('on the fake server', () => {
  describeTwoDeviceScenarios({
    async startDevices() {
      const server = createFakeServer();
      return [await startDevice({ server }), await startDevice({ server })];
    },
    waitUntil: advanceUntil,
    purgeAfterAbsence({ server, store }) {
      skipTime(40 * DAY_MS);
      server.purgeTombstones(store.uid);
    },
  });
});
