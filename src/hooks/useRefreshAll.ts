import { useDependencies, useStores } from '@/contexts/DependencyProvider';
import type { StationRefresh } from '@/domain/cacheSummary';

import { useSnackbar } from './useSnackbar';

/** Offline, the returned function says so and resolves to null. */
export function useRefreshAll(): () => Promise<StationRefresh[] | null> {
  const { cache } = useStores();
  const { networkMonitor } = useDependencies();
  const showSnackbar = useSnackbar();

  return async () => {
    if (networkMonitor.isOnline()) return cache.getState().refreshAll();
    showSnackbar({ text: 'You are offline. Favorites update when you are back online.' });
    return null;
  };
}
