import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/contexts/DependencyProvider';

export function useIsOnline(): boolean {
  const { networkMonitor } = useDependencies();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
