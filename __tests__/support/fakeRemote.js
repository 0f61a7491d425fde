import { AppError, ErrorCode } from '../../src/helpers/errors';

/** One device's view of a fake server, with the interface of src/services/firebase/remote.js. */
export function createFakeRemote({ server, network, auth }, uid) {
  function findSessionError() {
    if (auth.getUser()?.uid === uid) return null;
    return new AppError(ErrorCode.UNAUTHENTICATED, 'The session has expired.');
  }

  async function sendRequest(name, execute) {
    const sessionError = findSessionError();
    if (sessionError) throw sessionError;
    return network.sendRequest(name, execute);
  }

  function listen({ since, onRows, onError }) {
    let isStopped = false;
    const sendEvent = (deliver) => network.sendEvent(() => isStopped || deliver());
    function reportError(error) {
      sendEvent(() => {
        stop();
        onError(error);
      });
    }
    function stop() {
      isStopped = true;
      unsubscribe?.();
    }

    const sessionError = findSessionError();
    const unsubscribe = sessionError
      ? reportError(sessionError)
      : server.listen(uid, {
          since,
          onRows: (table, rows) => sendEvent(() => onRows(table, rows)),
          onError: reportError,
        });
    return stop;
  }

  return {
    fetchServerTime: () => sendRequest('fetchServerTime', () => server.fetchServerTime()),
    fetchRows: (table, query) =>
      sendRequest('fetchRows', () => server.fetchRows(uid, table, query)),
    writeRows: (entries) =>
      sendRequest('writeRows', (requestTime) => server.writeRows(uid, entries, requestTime)),
    listen,
  };
}
