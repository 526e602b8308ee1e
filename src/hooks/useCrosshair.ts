import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { IsoDate } from '@/lib/calendar/isoDate';
import type { Bar } from '@/lib/series/types';

/** One selection for all the panels of a screen. Both copies of the index are null with no selection. */
export interface Crosshair {
  dates: readonly IsoDate[];
  /** Positions the line and the dot on the UI thread. */
  sharedIndex: SharedValue<number | null>;
  /** Mirrors `sharedIndex` on the JavaScript thread, for the text readouts. */
  indexStore: StoreApi<number | null>;
}

/** The selection is cleared whenever `dates` changes. */
export function useCrosshair(dates: readonly IsoDate[]): Crosshair {
  const sharedIndex = useSharedValue<number | null>(null);
  useLayoutEffect(() => sharedIndex.set(null), [dates, sharedIndex]);
  return useMemo(
    () => ({ dates, sharedIndex, indexStore: createStore<number | null>(() => null) }),
    [dates, sharedIndex],
  );
}

/** Returns the index under the crosshair, or the latest index with no selection. */
export function useSelectedIndex({ dates, indexStore }: Crosshair): number {
  return useStore(indexStore) ?? dates.length - 1;
}

/** Returns the instrument's `bars` up to the selected session, including those before the range. */
export function useBarsToSelection(crosshair: Crosshair, bars: readonly Bar[]): Bar[] {
  const rangeStartIndex = bars.length - crosshair.dates.length;
  return bars.slice(0, rangeStartIndex + useSelectedIndex(crosshair) + 1);
}
