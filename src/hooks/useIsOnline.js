import { useEffect, useState } from 'react';
import { useServices } from './contexts';

export function useIsOnline() {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    connectivity.checkIsOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
