import { getCacheStatus } from '@/domain/cacheStatus';
import { selectStationCache } from '@/domain/stationCache';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { loadCacheStore } from '@/stores/cacheStore';
import { loadFavoritesStore } from '@/stores/favoritesStore';

import { createFakeClock } from './fakes/clock';
import { createFakeNetworkMonitor } from './fakes/networkMonitor';
import { createFakePredictionSource } from './fakes/predictionSource';
import { getStation } from './fakes/stations';
import { createFakeStorage } from './fakes/storage';

/** Resolves after every pending promise callback has run. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The dependencies that outlive a restart of the app. The time is 11:00 PDT on July 15, 2026. */
export function createDevice(overrides = {}) {
  return {
    storage: createFakeStorage(),
    clock: createFakeClock('2026-07-15T18:00:00Z', 'America/New_York'),
    networkMonitor: createFakeNetworkMonitor(),
    predictionSource: createFakePredictionSource(),
    findStation: (id) => BUNDLED_STATIONS.find((station) => station.id === id),
    ...overrides,
  };
}

export function listRecordKeys(storage) {
  return [...storage.items.keys()].filter((key) => key.startsWith('fairtide:predictions:'));
}

/** Loads the favorites and cache stores as a launch does, and waits for the first refresh. */
export async function launchEngine(device) {
  const onWriteError = jest.fn();
  const favorites = await loadFavoritesStore({ ...device, onWriteError });
  const catalog = { getState: () => ({ findStation: device.findStation }) };
  const cache = await loadCacheStore({ ...device, favorites, catalog });
  const stop = cache.getState().startRefreshing();
  await flushPromises();

  function getStationCache(stationId) {
    return selectStationCache(cache.getState().stationCaches, stationId);
  }

  function getStatus(stationId, variant, timeZone = getStation(stationId).timeZone) {
    return getCacheStatus({ station: getStation(stationId), variant }, getStationCache(stationId), {
      nowMs: device.clock.getTimeMs(),
      timeZone,
    });
  }

  return { favorites, cache, onWriteError, stop, getStationCache, getStatus };
}
