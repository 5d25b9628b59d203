import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import { findFavorite } from '@/domain/favorites';
import { EMPTY_STATION_CACHE, selectStationCache, type StationCache } from '@/domain/stationCache';

/** Empty unless the station is a favorite: the records of a removed one only await Undo. */
export function useStationCache(stationId: string): StationCache {
  const { favorites, cache } = useStores();
  const isFavorite = useStore(favorites, (state) => !!findFavorite(state.favorites, stationId));
  const stationCache = useStore(cache, ({ stationCaches }) =>
    isFavorite ? selectStationCache(stationCaches, stationId) : EMPTY_STATION_CACHE,
  );

  useEffect(() => {
    if (!stationCache.isLoaded) void cache.getState().loadRecords(stationId);
  }, [cache, stationCache.isLoaded, stationId]);

  return stationCache;
}
