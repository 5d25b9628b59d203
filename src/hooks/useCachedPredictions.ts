import { useMemo } from 'react';

import { toPredictions } from '@/domain/cacheRecord';
import { getCachedDateRange } from '@/domain/cacheStatus';
import type { Predictions } from '@/domain/predictions';
import type { StationVariant } from '@/domain/station';
import { findRecord } from '@/domain/stationCache';
import type { DateRange, TimeRange } from '@/domain/time';

import { useDisplayTimeZone } from './useDisplayTimeZone';
import { useStationCache } from './useStationCache';

interface CachedPredictions {
  predictions: Predictions;
  /** The span that is completely stored. Padding events lie outside it. */
  range: TimeRange;
  /** The dates that the badge promises, in the display time zone. */
  dateRange: DateRange;
  fetchedAt: string;
}

interface CachedPredictionsResult {
  /** True while a stored record of this variant is being read. */
  isLoading: boolean;
  cached: CachedPredictions | null;
}

export function useCachedPredictions({
  station,
  variant,
}: StationVariant): CachedPredictionsResult {
  const stationCache = useStationCache(station.id);
  const timeZone = useDisplayTimeZone(station);
  const record = findRecord(stationCache, variant);
  const cached = useMemo(() => {
    if (!record) return null;
    const { range, fetchedAt } = record;
    const dateRange = getCachedDateRange(range, timeZone);
    return { predictions: toPredictions(record), range, dateRange, fetchedAt };
  }, [record, timeZone]);
  const isLoading = !stationCache.isLoaded && stationCache.keyedVariants.includes(variant);
  return { isLoading, cached };
}
