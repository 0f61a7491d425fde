import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import { SECOND_MS } from '../helpers/durations';
import { AppError, ErrorCode } from '../helpers/errors';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const LARGE_BATCH_TIMEOUT_MS = 60 * SECOND_MS;
const LARGE_BATCH_ROW_COUNT = 100;

/**
 * Wraps `remote` for one sync. Each request has a timeout, and after `abandon` nothing more is sent
 * and no response is delivered.
 */
export function createSyncRun(remote, clock) {
  let isAbandoned = false;

  function assertActive() {
    if (isAbandoned) throw new Error('The sync was abandoned.');
  }

  async function sendRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
    assertActive();
    const startTime = clock.now();
    try {
      const response = await withTimeout(request, timeoutMs);
      // Timers stop while the app is suspended, so a response can be older than its timeout.
      if (clock.now() - startTime > timeoutMs) throw new TimeoutError();
      return response;
    } catch (error) {
      if (!(error instanceof TimeoutError)) throw error;
      throw new AppError(ErrorCode.TIMEOUT, `No response within ${timeoutMs} ms.`);
    } finally {
      assertActive();
    }
  }

  return {
    fetchServerTime: () => sendRequest(() => remote.fetchServerTime()),
    fetchRows: (table, query) => sendRequest(() => remote.fetchRows(table, query)),
    writeRows: (entries) =>
      sendRequest(
        () => remote.writeRows(entries),
        entries.length >= LARGE_BATCH_ROW_COUNT ? LARGE_BATCH_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      ),
    abandon() {
      isAbandoned = true;
    },
  };
}
