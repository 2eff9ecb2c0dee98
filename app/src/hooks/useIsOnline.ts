import { useEffect, useState } from 'react';
import { useDevice } from './useServices';

export function useIsOnline(): boolean {
  const { connectivity } = useDevice();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.watch(setIsOnline), [connectivity]);
  return isOnline;
}
