import { useStore } from 'zustand';
import type { Stores } from '@/store/createStores';
import type { Settings } from '@/store/settings';
import { createRequiredContext } from './createRequiredContext';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

/** Returns one field of Settings and a function that saves it. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const { settings } = useStores();
  const value = useStore(settings, (state) => state[key]);
  const saveValue = (nextValue: Settings[Key]) => settings.setState({ [key]: nextValue });
  return [value, saveValue] as const;
}

export function useIsProActive(): boolean {
  return useStore(useStores().entitlement, (state) => state.proActive);
}

export function useShowToast() {
  return useStore(useStores().toast, (state) => state.showToast);
}
