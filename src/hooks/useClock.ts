import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { IsoDate } from '@/lib/calendar/isoDate';
import { getLatestCompletedSession } from '@/lib/calendar/marketHours';
import type { Clock } from '@/services/clock';
import { useServices } from './useServices';

/** Returns the start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useClockValue((now) => now - (now % millisecondsInMinute));
}

export function useLatestCompletedSession(): IsoDate {
  return useClockValue(getLatestCompletedSession);
}

/** Re-renders only when the result of `selectValue` changes. */
function useClockValue<Value extends number | string>(selectValue: (now: number) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToClock(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getTime()));
}

/** Calls `listener` at the start of every minute and on return to the foreground. */
function subscribeToClock(clock: Clock, listener: () => void): () => void {
  let timer = scheduleTick();

  function scheduleTick() {
    return setTimeout(handleTick, millisecondsInMinute - (clock.getTime() % millisecondsInMinute));
  }

  function handleTick() {
    clearTimeout(timer);
    timer = scheduleTick();
    listener();
  }

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') handleTick();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
