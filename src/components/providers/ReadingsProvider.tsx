import { useMemo, type PropsWithChildren } from 'react';
import { useClosesQuery } from '@/hooks/queries/useClosesQuery';
import { useLatestCompletedSession } from '@/hooks/useClock';
import { ReadingsContext } from '@/hooks/useReadings';
import { RefreshContext } from '@/hooks/useRefresh';
import { useServices } from '@/hooks/useServices';
import { computeReadings } from '@/lib/verdict/computeReadings';
import { computeVerdictHistory } from '@/lib/verdict/history';

/** Recomputes the readings when a refresh settles or a session completes. */
export function ReadingsProvider({ children }: PropsWithChildren) {
  const { fallback } = useServices().config;
  const { caches, isRefreshing, isLaunchRefreshPending, refreshCloses } = useClosesQuery();
  const sessionDate = useLatestCompletedSession();

  const readings = useMemo(() => {
    const latestReadings = computeReadings(caches, sessionDate, fallback);
    return { ...latestReadings, verdictHistory: computeVerdictHistory(latestReadings) };
  }, [caches, sessionDate, fallback]);

  const refreshState = useMemo(
    () => ({ isRefreshing, isLaunchRefreshPending, refreshCloses }),
    [isRefreshing, isLaunchRefreshPending, refreshCloses],
  );

  return (
    <ReadingsContext value={readings}>
      <RefreshContext value={refreshState}>{children}</RefreshContext>
    </ReadingsContext>
  );
}
