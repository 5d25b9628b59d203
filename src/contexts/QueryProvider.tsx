import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { MINUTE_MS } from '@/domain/time';

import { useDependencies } from './DependencyProvider';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The defaults would stretch the request timeout and pause queries while offline.
        retry: false,
        networkMode: 'always',
        // Predictions for a time range do not change while the app runs.
        staleTime: Infinity,
        gcTime: 30 * MINUTE_MS,
      },
    },
  });
}

/** Sends the failed requests of the mounted screens again. */
export function retryFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.status === 'error',
  });
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const { networkMonitor } = useDependencies();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      networkMonitor.subscribe(() => {
        if (networkMonitor.isOnline()) void retryFailedQueries(queryClient);
      }),
    [networkMonitor, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
