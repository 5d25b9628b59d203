import { useMemo } from 'react';

import { toPredictions } from '@/domain/cacheRecord';
import { getCachedDateRange } from '@/domain/cacheStatus';
import type { Predictions } from '@/domain/predictions';
import type { StationVariant } from '@/domain/station';
import { findRecord } from '@/domain/stationCache';
import type { DateRange } from '@/domain/time';

import { useDisplayTimeZone } from './useDisplayTimeZone';
import { useStationCache } from './useStationCache';

interface CachedPredictions {
  predictions: Predictions;
  /** The dates that are completely stored. Padding events lie outside them. */
  dateRange: DateRange;
  fetchedAt: string;
}

interface CachedPredictionsResult {
  /** True while a stored record of this variant is being read. */
  isLoading: boolean;
  cached: CachedPredictions | null;
}

/** `dateTimeZone` is the zone of the returned dates. It defaults to the display time zone. */
export function useCachedPredictions(
  { station, variant }: StationVariant,
  dateTimeZone?: string,
): CachedPredictionsResult {
  const stationCache = useStationCache(station.id);
  const displayTimeZone = useDisplayTimeZone(station);
  const timeZone = dateTimeZone ?? displayTimeZone;
  const record = findRecord(stationCache, variant);
  const cached = useMemo(() => {
    if (!record) return null;
    const { range, fetchedAt } = record;
    const dateRange = getCachedDateRange(range, timeZone);
    return { predictions: toPredictions(record), dateRange, fetchedAt };
  }, [record, timeZone]);
  const isLoading = !stationCache.isLoaded && stationCache.keyedVariants.includes(variant);
  return { isLoading, cached };
}
