import { useEffect, useState } from 'react';
import { useDevice } from './useServices';

export function useIsInFront(): boolean {
  const { system } = useDevice();
  const [isInFront, setIsInFront] = useState(true);
  useEffect(() => system.watchForeground(setIsInFront), [system]);
  return isInFront;
}
