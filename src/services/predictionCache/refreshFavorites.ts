import { findFavorite, getFavoriteVariant, getStationId, type Favorite } from '@/domain/favorites';
import { getRetryTimeMs, isRefreshDue } from '@/domain/refreshPolicy';
import type { Station, StationVariant } from '@/domain/station';
import { listSupersededVariants, type RefreshOutcome } from '@/domain/stationCache';
import { MINUTE_MS } from '@/domain/time';

import { createRefreshQueue, type RefreshContext } from './refreshQueue';

/** Unused records outlive the last change of the list by this long, so that Undo works offline. */
const CLEANUP_DELAY_MS = 10 * MINUTE_MS;

interface FavoritesRefresherContext extends RefreshContext {
  getFavorites: () => Favorite[];
  subscribeToFavorites: (listener: () => void) => () => void;
  findStation: (stationId: string) => Station | undefined;
}

interface FavoritesRefresher {
  /** Keeps the cache up to date until the returned function is called. */
  startRefreshing(): () => void;
  /** Refreshes one favorite, whatever its age and backoff. */
  refreshStation(stationId: string): Promise<RefreshOutcome>;
}

/** The only writer of the prediction cache and the only scheduler of its retries. */
export function createFavoritesRefresher(context: FavoritesRefresherContext): FavoritesRefresher {
  const { cache, clock, networkMonitor, getFavorites, findStation } = context;
  const enqueueRefresh = createRefreshQueue(
    context,
    ({ station, variant }) => findTarget(station.id)?.variant === variant,
  );
  let isStarted = false;
  let favoritesChangedAtMs = -Infinity;
  let retryTimerId: ReturnType<typeof setTimeout> | undefined;

  /** The variant that the cache must hold for a station. */
  function findTarget(stationId: string): StationVariant | undefined {
    const favorite = findFavorite(getFavorites(), stationId);
    const station = findStation(stationId);
    return favorite && station && { station, variant: getFavoriteVariant(favorite, station) };
  }

  async function refreshStation(stationId: string): Promise<RefreshOutcome> {
    await cache.loadRecords(stationId);
    const target = findTarget(stationId);
    if (!target) return findStation(stationId) ? 'cancelled' : 'unknownStation';
    const result = await enqueueRefresh(target);
    scheduleRetry();
    // The user can choose another variant while a refresh is pending.
    const hasTargetChanged = findTarget(stationId)?.variant !== result.variant;
    return hasTargetChanged ? refreshStation(stationId) : result.outcome;
  }

  /** Sets a timer for a retry that falls before the next clock tick, which would be late for it. */
  function scheduleRetry(): void {
    clearTimeout(retryTimerId);
    const delaysMs = [...cache.store.getState().values()]
      .flatMap(({ failure }) => (failure ? [getRetryTimeMs(failure) - clock.getTimeMs()] : []))
      .filter((delayMs) => delayMs > 0 && delayMs <= MINUTE_MS);
    if (isStarted && delaysMs.length > 0) {
      retryTimerId = setTimeout(refreshFavorites, Math.min(...delaysMs));
    }
  }

  function refreshIfDue(stationId: string): void {
    const target = findTarget(stationId);
    const stationCache = cache.getStationCache(stationId);
    if (!target || stationCache.isRefreshing || !networkMonitor.isOnline()) return;
    const time = { nowMs: clock.getTimeMs(), deviceTimeZone: clock.getTimeZone() };
    if (isRefreshDue(target, stationCache, time)) void refreshStation(stationId);
  }

  function listUnusedVariants(stationId: string): string[] {
    const stationCache = cache.getStationCache(stationId);
    if (!findFavorite(getFavorites(), stationId)) return stationCache.keyedVariants;
    const target = findTarget(stationId);
    return target ? listSupersededVariants(stationCache, target.variant) : [];
  }

  function removeUnusedData(): void {
    const isCleanupDue = Math.abs(clock.getTimeMs() - favoritesChangedAtMs) >= CLEANUP_DELAY_MS;
    for (const [stationId, { failure }] of cache.store.getState()) {
      if (failure?.variant !== findTarget(stationId)?.variant) cache.setFailure(stationId, null);
      for (const variant of isCleanupDue ? listUnusedVariants(stationId) : []) {
        void cache.removeRecord({ stationId, variant });
      }
    }
  }

  /** Safe to call at any time: it compares the cache with the list and does what is missing. */
  async function refreshFavorites(): Promise<void> {
    // One station at a time, so that parsing the records never blocks a frame for long.
    for (const stationId of getFavorites().map(getStationId)) {
      await cache.loadRecords(stationId);
      if (!isStarted) return;
      refreshIfDue(stationId);
    }
    removeUnusedData();
    scheduleRetry();
  }

  function handleFavoritesChange(): void {
    favoritesChangedAtMs = clock.getTimeMs();
    void refreshFavorites();
  }

  function handleNetworkChange(): void {
    if (!networkMonitor.isOnline()) return;
    // A backoff caused by the previous connection does not apply to the new one.
    for (const [stationId, { failure }] of cache.store.getState()) {
      if (failure?.reason === 'offline' || failure?.reason === 'timeout') {
        cache.setFailure(stationId, null);
      }
    }
    void refreshFavorites();
  }

  function startRefreshing(): () => void {
    isStarted = true;
    const unsubscribers = [
      clock.subscribe(refreshFavorites),
      networkMonitor.subscribe(handleNetworkChange),
      context.subscribeToFavorites(handleFavoritesChange),
    ];
    void refreshFavorites();
    return () => {
      isStarted = false;
      clearTimeout(retryTimerId);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { startRefreshing, refreshStation };
}
