import { useMemo } from 'react';

import type { StationVariant } from '@/domain/station';
import type { DateRange } from '@/domain/time';
import { createTimeline, type Timeline } from '@/domain/timeline';
import type { PredictionErrorKind } from '@/services/predictionSource';

import { useCachedPredictions } from './useCachedPredictions';
import { usePredictions } from './usePredictions';

interface RangeQuery extends StationVariant {
  dateRange: DateRange;
  includesCurve: boolean;
}

interface RangePredictions {
  status: 'loaded';
  timeline: Timeline;
  /** The requested dates, or the part of them that is cached. */
  dateRange: DateRange;
  /** Why only the cached dates are available. Null when every requested date is. */
  limitReason: PredictionErrorKind | 'loading' | null;
}

export type RangeState =
  { status: 'loading' } | { status: 'failed'; errorKind: PredictionErrorKind } | RangePredictions;

function intersectDateRanges(first: DateRange, second: DateRange): DateRange | null {
  const fromDate = first.fromDate > second.fromDate ? first.fromDate : second.fromDate;
  const toDate = first.toDate < second.toDate ? first.toDate : second.toDate;
  return fromDate <= toDate ? { fromDate, toDate } : null;
}

/** Loads more dates than a favorite caches, and returns the cached ones until then or on a failure. */
export function useRangePredictions(query: RangeQuery): { state: RangeState; retry: () => void } {
  const { state, retry } = usePredictions({ ...query, priority: 'screen' });
  const { cached } = useCachedPredictions(query);
  const cachedTimeline = useMemo(() => cached && createTimeline(cached.predictions), [cached]);

  function getCachedState(limitReason: RangePredictions['limitReason']): RangePredictions | null {
    const dateRange = cached && intersectDateRanges(cached.dateRange, query.dateRange);
    return (
      cachedTimeline &&
      dateRange && { status: 'loaded', timeline: cachedTimeline, dateRange, limitReason }
    );
  }

  function getState(): RangeState {
    if (state.status === 'failed') return getCachedState(state.errorKind) ?? state;
    // Estimates from the events would be replaced by other times when the curve arrives.
    if (state.status === 'loading' || state.isCurvePending) {
      return getCachedState('loading') ?? { status: 'loading' };
    }
    const { timeline } = state;
    // NOAA's cached curve is preferred to estimates when only the request for the curve failed.
    const hasLostCurve = query.includesCurve && !timeline.curve && cachedTimeline?.curve;
    const cachedState = hasLostCurve ? getCachedState('service') : null;
    return (
      cachedState ?? { status: 'loaded', timeline, dateRange: query.dateRange, limitReason: null }
    );
  }

  return { state: getState(), retry };
}
