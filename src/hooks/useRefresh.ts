import { createRequiredContext } from './createRequiredContext';

interface RefreshState {
  isRefreshing: boolean;
  isLaunchRefreshPending: boolean;
  /** Resolves when the refresh has settled. It never rejects. */
  refreshCloses: () => Promise<void>;
}

export const [RefreshContext, useRefresh] = createRequiredContext<RefreshState>('RefreshContext');
