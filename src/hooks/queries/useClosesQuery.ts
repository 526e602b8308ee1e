import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

export const CLOSES_QUERY_KEY = ['closes'];

const MIN_FOREGROUND_INTERVAL_MS = 60_000;

/** Serves the stored series at once, and refreshes them at launch and on return to the foreground. */
export function useClosesQuery() {
  const { quoteSource, clock } = useServices();
  const { series } = useStores();

  const { data, isFetching, isFetchedAfterMount, refetch } = useQuery({
    queryKey: CLOSES_QUERY_KEY,
    queryFn: quoteSource ? () => series.refreshCaches(quoteSource) : skipToken,
    initialData: () => series.getCaches(),
    refetchOnMount: 'always',
    // A deep comparison of every bar would cost more than it saves.
    structuralSharing: false,
  });

  const refreshCloses = useCallback(async () => {
    if (quoteSource) await refetch({ cancelRefetch: false });
  }, [quoteSource, refetch]);

  useEffect(() => {
    async function refreshIfDue() {
      const lastAttemptAt = series.getCaches().SPY.lastAttemptAt ?? 0;
      // The absolute value keeps a clock that was set back from blocking refreshes.
      const isDue = Math.abs(clock.getTime() - lastAttemptAt) >= MIN_FOREGROUND_INTERVAL_MS;
      if (isDue) await refreshCloses();
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      // The first call can join a refresh that was suspended in the background and is outdated.
      if (appState === 'active') void refreshIfDue().then(refreshIfDue);
    });
    return () => subscription.remove();
  }, [clock, series, refreshCloses]);

  return {
    caches: data ?? series.getCaches(),
    isRefreshing: isFetching,
    isLaunchRefreshPending: isFetching && !isFetchedAfterMount,
    refreshCloses,
  };
}
