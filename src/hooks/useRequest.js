import { useRef, useState } from 'react';

/** Tracks one asynchronous request at a time, with its `error` and a way to repeat it. */
export function useRequest() {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  const isRunning = useRef(false);
  const lastRequest = useRef(null);

  async function sendRequest(request) {
    if (isRunning.current) return;
    isRunning.current = true;
    lastRequest.current = request;
    setIsPending(true);
    setError(null);
    try {
      await request();
    } catch (requestError) {
      setError(requestError);
    }
    isRunning.current = false;
    setIsPending(false);
  }

  const retryRequest = () => sendRequest(lastRequest.current);
  return { isPending, error, setError, sendRequest, retryRequest };
}
