import { QueryClient } from '@tanstack/react-query';

/** The app never polls or retries by itself, and it attempts requests when it appears offline. */
export function createQueryClient(): QueryClient {
  const sharedOptions = { retry: false, networkMode: 'always', gcTime: Infinity } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, refetchOnReconnect: false, refetchOnWindowFocus: false },
      mutations: sharedOptions,
    },
  });
}
