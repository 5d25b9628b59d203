import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StationRefresh } from '@/domain/cacheSummary';
import { getStationId } from '@/domain/favorites';
import type { StationCaches } from '@/domain/stationCache';
import type { Clock } from '@/services/clock';
import type { NetworkMonitor } from '@/services/networkMonitor';
import { openPredictionCache } from '@/services/predictionCache/predictionCache';
import { createFavoritesRefresher } from '@/services/predictionCache/refreshFavorites';
import type { PredictionSource } from '@/services/predictionSource';
import type { KeyValueStorage } from '@/services/storage';

import type { CatalogState } from './catalogStore';
import type { FavoritesStore } from './favoritesStore';

interface CacheState {
  stationCaches: StationCaches;
  /** The progress and outcomes of the latest `refreshAll`, in the order of the favorites. */
  manualRefreshes: StationRefresh[];
  /** Starts the background refresh. Returns the function that stops it. */
  startRefreshing: () => () => void;
  /** Reads a station's records ahead of the background refresh, which reads them in list order. */
  loadRecords: (stationId: string) => Promise<void>;
  /** Refreshes every favorite now. A call during a run joins that run. */
  refreshAll: () => Promise<StationRefresh[]>;
  clearManualRefreshes: () => void;
}

type CacheStore = StoreApi<CacheState>;

interface CacheContext {
  storage: KeyValueStorage;
  clock: Clock;
  networkMonitor: NetworkMonitor;
  predictionSource: PredictionSource;
  favorites: FavoritesStore;
  catalog: { getState: () => Pick<CatalogState, 'findStation'> };
}

export async function loadCacheStore(context: CacheContext): Promise<CacheStore> {
  const { storage, favorites, catalog, clock, networkMonitor, predictionSource } = context;
  const cache = await openPredictionCache(storage);
  const refresher = createFavoritesRefresher({
    cache,
    clock,
    networkMonitor,
    predictionSource,
    getFavorites: () => favorites.getState().favorites,
    subscribeToFavorites: favorites.subscribe,
    findStation: (stationId) => catalog.getState().findStation(stationId),
  });
  let activeRun: Promise<StationRefresh[]> | null = null;

  const store = createStore<CacheState>((set) => ({
    stationCaches: cache.store.getState(),
    manualRefreshes: [],
    startRefreshing: refresher.startRefreshing,
    loadRecords: cache.loadRecords,
    refreshAll: () => (activeRun ??= runManualRefresh().finally(() => (activeRun = null))),
    clearManualRefreshes: () => set({ manualRefreshes: [] }),
  }));
  cache.store.subscribe((stationCaches) => store.setState({ stationCaches }));

  async function refreshAndReport(stationId: string): Promise<StationRefresh> {
    const result = { stationId, outcome: await refresher.refreshStation(stationId) };
    store.setState(({ manualRefreshes }) => ({
      manualRefreshes: manualRefreshes.map((refresh) =>
        refresh.stationId === stationId ? result : refresh,
      ),
    }));
    return result;
  }

  function runManualRefresh(): Promise<StationRefresh[]> {
    const stationIds = favorites.getState().favorites.map(getStationId);
    store.setState({
      manualRefreshes: stationIds.map((stationId) => ({ stationId, outcome: 'pending' })),
    });
    return Promise.all(stationIds.map(refreshAndReport));
  }

  return store;
}
