import { z } from 'zod';

import type { CacheRecord } from './cacheRecord';

export const refreshFailureSchema = z.object({
  variant: z.string(),
  reason: z.enum([
    'offline',
    'timeout',
    'noData',
    'weakAndVariable',
    'throttled',
    'service',
    'incomplete',
    'storage',
  ]),
  /** Consecutive failures, including this one. */
  failureCount: z.int().positive(),
  failedAtMs: z.int().nonnegative(),
});

export type RefreshFailure = z.infer<typeof refreshFailureSchema>;
export type FailureReason = RefreshFailure['reason'];

export type RefreshOutcome = 'saved' | 'cancelled' | 'unknownStation' | FailureReason;

export type StoredRecord = CacheRecord & { sizeBytes: number };

/** What the prediction cache knows about one station. */
export interface StationCache {
  /** Variants that have a storage key, whether or not its value is readable. */
  keyedVariants: string[];
  /** False until the first read of `keyedVariants` ends. */
  isLoaded: boolean;
  /** The records that were read or written successfully. */
  records: StoredRecord[];
  /** The latest refresh, if it failed. */
  failure: RefreshFailure | null;
  /** True while a refresh is queued or in flight. */
  isRefreshing: boolean;
}

export const EMPTY_STATION_CACHE: StationCache = {
  keyedVariants: [],
  isLoaded: true,
  records: [],
  failure: null,
  isRefreshing: false,
};

/** Keyed by station id. */
export type StationCaches = ReadonlyMap<string, StationCache>;

export function selectStationCache(caches: StationCaches, stationId: string): StationCache {
  return caches.get(stationId) ?? EMPTY_STATION_CACHE;
}

export function findRecord(cache: StationCache, variant: string): StoredRecord | undefined {
  return cache.records.find((record) => record.variant === variant);
}

export function findFailure(cache: StationCache, variant: string): RefreshFailure | null {
  return cache.failure?.variant === variant ? cache.failure : null;
}

/** The record of `variant`, or else the station's record that extends furthest. */
export function findPreferredRecord(
  cache: StationCache,
  variant: string,
): StoredRecord | undefined {
  return (
    findRecord(cache, variant) ??
    [...cache.records].sort((first, second) => second.range.endMs - first.range.endMs)[0]
  );
}

/** The variants that the record of `variant` replaces: none until it is stored. */
export function listSupersededVariants(cache: StationCache, variant: string): string[] {
  const record = findRecord(cache, variant);
  if (!record) return [];
  return cache.keyedVariants.filter((keyedVariant) => {
    const endMs = findRecord(cache, keyedVariant)?.range.endMs ?? 0;
    return keyedVariant !== variant && endMs <= record.range.endMs;
  });
}
