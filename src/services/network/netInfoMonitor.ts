import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from './NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // The reachability check would poll a third-party host on iOS.
  configure({ reachabilityShouldRun: () => false });

  const store = createStore<boolean | null>(() => null);
  addEventListener(({ isConnected }) => store.setState(isConnected));
  return { getIsOnline: store.getState, subscribe: store.subscribe };
}
