import PQueue from 'p-queue';

import { createCacheRecord } from '@/domain/cacheRecord';
import { getOfflineRange } from '@/domain/refreshPolicy';
import { hasPublishedCurve, isWeakAndVariable, type StationVariant } from '@/domain/station';
import { findFailure, findRecord, type FailureReason } from '@/domain/stationCache';

import type { Clock } from '../clock';
import type { NetworkMonitor } from '../networkMonitor';
import { PredictionError, type PredictionSource } from '../predictionSource';
import type { PredictionCache } from './predictionCache';

/** Matches the request queue's share for background requests. */
const CONCURRENT_REFRESH_COUNT = 2;

export interface RefreshContext {
  cache: PredictionCache;
  predictionSource: PredictionSource;
  networkMonitor: NetworkMonitor;
  clock: Clock;
}

type FetchOutcome = 'saved' | FailureReason;

interface RefreshResult {
  variant: string;
  outcome: FetchOutcome | 'cancelled';
}

/** Replaces the record in one write, and only with a result that covers the whole window. */
async function fetchRecord(
  { cache, predictionSource, clock }: RefreshContext,
  stationVariant: StationVariant,
): Promise<FetchOutcome> {
  const time = { nowMs: clock.getTimeMs(), deviceTimeZone: clock.getTimeZone() };
  const range = getOfflineRange(stationVariant.station, time);
  const request = { ...stationVariant, range, priority: 'background' as const };
  try {
    const events = await predictionSource.fetchEvents(request);
    const curve = hasPublishedCurve(request) ? await predictionSource.fetchCurve(request) : null;
    const record = createCacheRecord({ ...request, events, curve, fetchedAtMs: time.nowMs });
    if (!record) return 'incomplete';
    return await cache.writeRecord(record).then(
      () => 'saved',
      () => 'storage',
    );
  } catch (error) {
    return error instanceof PredictionError ? error.kind : 'service';
  }
}

/**
 * Returns a function that queues the refresh of a station and records its outcome. A station has
 * at most one refresh pending. `isStillNeeded` is checked when a queued refresh is about to start.
 */
export function createRefreshQueue(
  context: RefreshContext,
  isStillNeeded: (stationVariant: StationVariant) => boolean,
) {
  const { cache, networkMonitor, clock } = context;
  const queue = new PQueue({ concurrency: CONCURRENT_REFRESH_COUNT });
  const pendingRefreshes = new Map<string, Promise<RefreshResult>>();
  // Requests that continue after a throttling response can get the address blocked, so the
  // remaining queued refreshes back off without sending theirs.
  let isThrottled = false;

  function recordOutcome({ station, variant }: StationVariant, outcome: FetchOutcome): void {
    if (outcome === 'saved') return cache.setFailure(station.id, null);
    const previousFailure = findFailure(cache.getStationCache(station.id), variant);
    cache.setFailure(station.id, {
      variant,
      reason: outcome,
      failureCount: (previousFailure?.failureCount ?? 0) + 1,
      failedAtMs: clock.getTimeMs(),
    });
  }

  async function runRefresh(stationVariant: StationVariant): Promise<RefreshResult['outcome']> {
    if (!isStillNeeded(stationVariant)) return 'cancelled';
    if (isWeakAndVariable(stationVariant)) return 'weakAndVariable';
    // No request is sent, so this does not count toward the backoff.
    if (!networkMonitor.isOnline()) return 'offline';
    const outcome = isThrottled ? 'throttled' : await fetchRecord(context, stationVariant);
    isThrottled ||= outcome === 'throttled';
    recordOutcome(stationVariant, outcome);
    return outcome;
  }

  return function enqueueRefresh(stationVariant: StationVariant): Promise<RefreshResult> {
    const { station, variant } = stationVariant;
    const stationId = station.id;
    const pendingRefresh = pendingRefreshes.get(stationId);
    if (pendingRefresh) return pendingRefresh;
    // A favorite with nothing stored goes ahead of those that only need another day.
    const priority = findRecord(cache.getStationCache(stationId), variant) ? 0 : 1;
    const refresh = queue
      .add(() => runRefresh(stationVariant), { priority })
      .then((outcome) => ({ variant, outcome }))
      .finally(() => {
        pendingRefreshes.delete(stationId);
        if (pendingRefreshes.size === 0) isThrottled = false;
        cache.setRefreshing(stationId, false);
      });
    pendingRefreshes.set(stationId, refresh);
    cache.setRefreshing(stationId, true);
    return refresh;
  };
}
