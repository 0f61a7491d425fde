import { useEffect, useReducer } from 'react';
import { useServices } from './contexts';

/** Returns the device time, and re-renders every `intervalMs`. */
export function useNow(intervalMs) {
  const [, rerender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return useServices().clock.now();
}
