import type { CacheRecord } from './cacheRecord';
import { PREDICTION_WINDOW_DAYS } from './predictions';
import { isWeakAndVariable, type Station, type StationVariant } from './station';
import { findFailure, findRecord, type RefreshFailure, type StationCache } from './stationCache';
import {
  createDateRange,
  DAY_MS,
  getCalendarDate,
  getEnclosingRange,
  MINUTE_MS,
  toTimeRange,
  type TimeRange,
} from './time';

interface DeviceTime {
  nowMs: number;
  deviceTimeZone: string;
}

/** The smallest range that holds today through today + 13 under either time zone setting. */
export function getOfflineRange(
  station: Station,
  { nowMs, deviceTimeZone }: DeviceTime,
): TimeRange {
  // The two zones can be on different dates.
  const ranges = [station.timeZone, deviceTimeZone].map((timeZone) =>
    toTimeRange(
      createDateRange(getCalendarDate(nowMs, timeZone), PREDICTION_WINDOW_DAYS),
      timeZone,
    ),
  );
  return getEnclosingRange(ranges);
}

/** The age is absolute because `fetchedAt` is in the future after the clock is set back. */
export function isStale(record: CacheRecord, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(record.fetchedAt)) >= DAY_MS;
}

/** 1, 5 and 30 minutes after consecutive failures, then every 30 minutes. */
export function getBackoffMs(failureCount: number): number {
  return ([1, 5][failureCount - 1] ?? 30) * MINUTE_MS;
}

export function getRetryTimeMs({ reason, failureCount, failedAtMs }: RefreshFailure): number {
  // This answer is not a fault, so only the daily refresh repeats the request.
  if (reason === 'weakAndVariable') return failedAtMs + DAY_MS;
  return failedAtMs + getBackoffMs(failureCount);
}

export function isRefreshDue(
  stationVariant: StationVariant,
  cache: StationCache,
  time: DeviceTime,
): boolean {
  if (isWeakAndVariable(stationVariant)) return false;
  const failure = findFailure(cache, stationVariant.variant);
  // A failure in the future means that the clock was set back, which must not delay the retry.
  if (failure) return time.nowMs >= getRetryTimeMs(failure) || time.nowMs < failure.failedAtMs;
  const record = findRecord(cache, stationVariant.variant);
  if (!record || isStale(record, time.nowMs)) return true;
  const range = getOfflineRange(stationVariant.station, time);
  return range.startMs < record.range.startMs || range.endMs > record.range.endMs;
}
