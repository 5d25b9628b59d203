import { sum } from 'd3-array';

import { getCachedDateRange } from './cacheStatus';
import { isWeakAndVariable, type StationVariant } from './station';
import {
  findRecord,
  selectStationCache,
  type RefreshOutcome,
  type StationCaches,
} from './stationCache';
import { getCalendarDate, type CalendarDate, type TimeRange } from './time';

export interface CacheSummary {
  /** The size of every stored record, including those that await removal. */
  sizeBytes: number;
  /** Favorites for which NOAA publishes predictions. */
  cacheableCount: number;
  /** Favorites whose saved variant is stored and has not expired. */
  cachedCount: number;
  /** The last date that every one of the `cachedCount` favorites holds. */
  toDate: CalendarDate | undefined;
}

export interface StationRefresh {
  stationId: string;
  outcome: RefreshOutcome | 'pending';
}

/** Records share few ranges and zones, so each pair is converted to a date once. */
function createLastDateReader(nowMs: number) {
  const datesByKey = new Map<string, CalendarDate | null>();
  return (range: TimeRange, timeZone: string): CalendarDate | null => {
    const key = `${range.endMs} ${timeZone}`;
    if (!datesByKey.has(key)) {
      const { toDate } = getCachedDateRange(range, timeZone);
      datesByKey.set(key, toDate >= getCalendarDate(nowMs, timeZone) ? toDate : null);
    }
    return datesByKey.get(key) ?? null;
  };
}

/** `timeZone` is the display zone, or null where each station shows its own. */
export function summarizeCache(
  favoriteVariants: StationVariant[],
  caches: StationCaches,
  { nowMs, timeZone }: { nowMs: number; timeZone: string | null },
): CacheSummary {
  const readLastDate = createLastDateReader(nowMs);
  const cacheable = favoriteVariants.filter((stationVariant) => !isWeakAndVariable(stationVariant));
  const lastDates = cacheable.flatMap(({ station, variant }) => {
    const record = findRecord(selectStationCache(caches, station.id), variant);
    return (record && readLastDate(record.range, timeZone ?? station.timeZone)) ?? [];
  });
  return {
    sizeBytes: sum(caches.values(), ({ records }) => sum(records, (record) => record.sizeBytes)),
    cacheableCount: cacheable.length,
    cachedCount: lastDates.length,
    toDate: lastDates.sort()[0],
  };
}

export function formatSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / 1000);
  return sizeKb < 1000 ? `${sizeKb} KB` : `${(sizeKb / 1000).toFixed(1)} MB`;
}

export function hasRefreshFailed({ outcome }: StationRefresh): boolean {
  return !['pending', 'saved', 'weakAndVariable', 'cancelled'].includes(outcome);
}

export function countFinishedRefreshes(refreshes: StationRefresh[]): number {
  return refreshes.filter(({ outcome }) => outcome !== 'pending').length;
}

export function describeRefreshes(refreshes: StationRefresh[]): string {
  const finishedCount = countFinishedRefreshes(refreshes);
  if (finishedCount < refreshes.length)
    return `Refreshing, ${finishedCount} of ${refreshes.length} done`;
  const failedCount = refreshes.filter(hasRefreshFailed).length;
  return failedCount === 0
    ? 'Favorites are up to date'
    : `${failedCount} of ${refreshes.length} could not be updated`;
}
