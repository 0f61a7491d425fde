import { useStore } from 'zustand';
import { useSession } from './contexts';

export function useSessionState() {
  return useStore(useSession().state);
}

/** Returns `[value, setValue]` for a field of the device store, such as 'theme' or 'account'. */
export function useDeviceField(name) {
  const { device } = useSession();
  const value = useStore(device.state, (fields) => fields[name]);
  return [value, (nextValue) => device.update({ [name]: nextValue })];
}
