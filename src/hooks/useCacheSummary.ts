import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import { summarizeCache, type CacheSummary } from '@/domain/cacheSummary';
import { listFavoriteVariants } from '@/domain/favorites';

import { useCurrentTime, useDeviceTimeZone } from './useCurrentTime';
import { useSetting } from './useSettings';

export function useCacheSummary(): CacheSummary & { favoriteCount: number } {
  const stores = useStores();
  const favorites = useStore(stores.favorites, (state) => state.favorites);
  const stationCaches = useStore(stores.cache, (state) => state.stationCaches);
  const findStation = useStore(stores.catalog, (state) => state.findStation);
  const nowMs = useCurrentTime();
  const deviceTimeZone = useDeviceTimeZone();
  const timeZone = useSetting('useStationTz') ? null : deviceTimeZone;

  const favoriteVariants = listFavoriteVariants(favorites, findStation);
  return {
    ...summarizeCache(favoriteVariants, stationCaches, { nowMs, timeZone }),
    favoriteCount: favorites.length,
  };
}
