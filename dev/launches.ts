import { createStore } from 'zustand/vanilla';
import { CLOSES_QUERY_KEY } from '@/hooks/queries/useClosesQuery';
import type { Services } from '@/services/Services';
import { appStorage, createDevServices } from './devServices';
import type { Scenario } from './scenario';
import { scenarioStore } from './scenarioStore';

interface Launch {
  id: number;
  services: Services;
}

function createLaunch(id: number): Launch {
  return { id, services: createDevServices(() => launchStore.getState().id === id) };
}

export const launchStore = createStore<Launch>(() => createLaunch(0));

export function relaunchApp(): void {
  launchStore.setState(({ id }) => createLaunch(id + 1));
}

export function refreshCloses(): void {
  void launchStore.getState().services.queryClient.refetchQueries({ queryKey: CLOSES_QUERY_KEY });
}

/** Cached closes belong to one fixture and one clock, so changing either clears them. */
export function relaunchWithEmptyCache(changes: Partial<Scenario>): void {
  scenarioStore.setState(changes);
  for (const key of appStorage.getAllKeys()) {
    if (key.startsWith('series')) appStorage.remove(key);
  }
  relaunchApp();
}

/** Simulates a reinstall. The fake store keeps its purchase. */
export function resetStorage(): void {
  appStorage.clearAll();
  relaunchApp();
}
