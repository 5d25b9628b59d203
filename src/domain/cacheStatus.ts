import type { CacheRecord } from './cacheRecord';
import { getRetryTimeMs, isStale } from './refreshPolicy';
import { isWeakAndVariable, type StationVariant } from './station';
import { findFailure, findRecord, type FailureReason, type StationCache } from './stationCache';
import {
  addCalendarDays,
  getCalendarDate,
  type CalendarDate,
  type DateRange,
  type TimeRange,
} from './time';

/** A record as the user sees it. Derived for each display, never stored. */
export interface CacheEntry extends DateRange {
  stationId: string;
  variant: string;
  fetchedAt: string;
  state: 'fresh' | 'stale' | 'expired' | 'failed';
}

export interface CacheStatus {
  /** The state of `entry`, or the reason that there is none. */
  state: CacheEntry['state'] | 'loading' | 'saving' | 'notSaved' | 'weakAndVariable';
  entry: CacheEntry | null;
  today: CalendarDate;
  isRefreshing: boolean;
  retry: { reason: FailureReason; timeMs: number } | null;
}

interface DisplayTime {
  nowMs: number;
  timeZone: string;
}

/** The dates of `timeZone` that lie inside `range` from midnight to midnight. */
export function getCachedDateRange({ startMs, endMs }: TimeRange, timeZone: string): DateRange {
  return {
    fromDate: addCalendarDays(getCalendarDate(startMs - 1, timeZone), 1),
    toDate: addCalendarDays(getCalendarDate(endMs, timeZone), -1),
  };
}

function createCacheEntry(
  record: CacheRecord,
  hasFailed: boolean,
  { nowMs, timeZone }: DisplayTime,
): CacheEntry {
  const { stationId, variant, fetchedAt } = record;
  const fields = { stationId, variant, fetchedAt, ...getCachedDateRange(record.range, timeZone) };
  if (getCalendarDate(nowMs, timeZone) > fields.toDate) return { ...fields, state: 'expired' };
  if (isStale(record, nowMs)) return { ...fields, state: 'stale' };
  return { ...fields, state: hasFailed ? 'failed' : 'fresh' };
}

function getStateWithoutEntry(
  stationVariant: StationVariant,
  cache: StationCache,
): CacheStatus['state'] {
  const failure = findFailure(cache, stationVariant.variant);
  if (!cache.isLoaded) return 'loading';
  if (isWeakAndVariable(stationVariant) || failure?.reason === 'weakAndVariable') {
    return 'weakAndVariable';
  }
  if (cache.isRefreshing) return 'saving';
  return failure ? 'failed' : 'notSaved';
}

export function getCacheStatus(
  stationVariant: StationVariant,
  cache: StationCache,
  time: DisplayTime,
): CacheStatus {
  const record = findRecord(cache, stationVariant.variant);
  const failure = findFailure(cache, stationVariant.variant);
  const entry = record ? createCacheEntry(record, failure !== null, time) : null;
  return {
    state: entry?.state ?? getStateWithoutEntry(stationVariant, cache),
    entry,
    today: getCalendarDate(time.nowMs, time.timeZone),
    isRefreshing: cache.isRefreshing,
    retry: failure && { reason: failure.reason, timeMs: getRetryTimeMs(failure) },
  };
}
