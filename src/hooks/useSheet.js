import { useEffect, useEffectEvent, useState } from 'react';

export const SHEET_ANIMATION_MS = 220;

/** Returns the `controller` of a Sheet. Its `close` slides the sheet away, then calls `onClose`. */
export function useSheet(onClose) {
  const [isClosing, setIsClosing] = useState(false);
  const finishClosing = useEffectEvent(onClose);
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => finishClosing(), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);
  return { isClosing, close: () => setIsClosing(true) };
}
