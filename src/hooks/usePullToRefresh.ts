import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { retryFailedQueries } from '@/contexts/QueryProvider';

/** RefreshControl props that send the visible rows' failed requests again and await `refresh`. */
export function usePullToRefresh(refresh?: () => Promise<void>) {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([refresh?.(), retryFailedQueries(queryClient)]);
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: () => void handleRefresh() };
}
