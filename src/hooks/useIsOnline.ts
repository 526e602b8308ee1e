import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Returns null until the platform has reported. */
export function useIsOnline(): boolean | null {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getIsOnline);
}
