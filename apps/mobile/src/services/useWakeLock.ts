import { useEffect } from 'react';

import { useServices } from './ServicesProvider';

/** Keeps the screen on while `isActive` and the component is mounted. */
export function useWakeLock(isActive: boolean): void {
  const { wakeLock } = useServices();
  useEffect(() => (isActive ? wakeLock.acquire() : undefined), [isActive, wakeLock]);
}
