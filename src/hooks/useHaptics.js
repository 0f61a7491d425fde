import { useMemo } from 'react';
import { useServices, useSession } from './contexts';

/** Returns the haptics service, silenced while the Haptics setting is off. */
export function useHaptics() {
  const { haptics } = useServices();
  const { device } = useSession();
  return useMemo(() => {
    const isEnabled = () => device.state.getState().isHapticsEnabled;
    return {
      playTick: () => isEnabled() && haptics.playTick(),
      playDragStart: () => isEnabled() && haptics.playDragStart(),
    };
  }, [haptics, device]);
}
