import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import { listDaylightRanges } from '@/domain/astronomy';
import { createDefaultTideQuery, DEFAULT_QUERIES } from '@/domain/planner/defaultQuery';
import { PLANNER_DAY_COUNT, type PlannerQuery } from '@/domain/planner/query';
import {
  findNearestMatch,
  findPlannerResults,
  type NearestMatch,
  type PlannerResult,
} from '@/domain/planner/results';
import { listSearchRanges } from '@/domain/planner/searchRanges';
import type { StationVariant } from '@/domain/station';
import { createDateRange, getDayRange, type TimeRange } from '@/domain/time';
import { findSavedQuery } from '@/stores/plannerStore';

import { useCurrentTime, useToday } from './useCurrentTime';
import { useRangePredictions, type RangeState } from './useRangePredictions';
import { useStationFormatter } from './useStationFormatter';

interface PlannerSearch {
  /** From the present minute to the end of the available predictions. */
  range: TimeRange;
  results: PlannerResult[];
  /** Null when there are results, and when the limits leave no time to search. */
  nearestMatch: NearestMatch | null;
}

export interface Planner {
  state: RangeState;
  retry: () => void;
  query: PlannerQuery;
  changeQuery: (changes: Partial<PlannerQuery>) => void;
  /** Null unless the predictions are loaded. */
  search: PlannerSearch | null;
}

export function usePlanner({ station, variant }: StationVariant): Planner {
  const { planner: plannerStore } = useStores();
  const { timeZone, unit } = useStationFormatter(station);
  const nowMs = useCurrentTime();
  const dateRange = createDateRange(useToday(timeZone), PLANNER_DAY_COUNT);
  const { state, retry } = useRangePredictions({
    station,
    variant,
    dateRange,
    includesCurve: true,
  });
  const savedQuery = useStore(plannerStore, (saved) => findSavedQuery(saved, { station, variant }));

  const timeline = state.status === 'loaded' ? state.timeline : null;
  const { fromDate, toDate } = state.status === 'loaded' ? state.dateRange : dateRange;
  const range = useMemo(
    () => ({
      startMs: Math.max(nowMs, getDayRange(fromDate, timeZone).startMs),
      endMs: getDayRange(toDate, timeZone).endMs,
    }),
    [nowMs, fromDate, toDate, timeZone],
  );

  const query = useMemo(() => {
    if (savedQuery) return savedQuery;
    if (!timeline || station.type === 'current') return DEFAULT_QUERIES[station.type];
    const daylightRanges = listDaylightRanges(station, range);
    return createDefaultTideQuery({ timeline, range, daylightRanges, unit });
  }, [savedQuery, timeline, station, range, unit]);

  const { daylightOnly, weekendsOnly } = query;
  const searchRanges = useMemo(
    () => listSearchRanges(station, range, timeZone, { daylightOnly, weekendsOnly }),
    [station, range, timeZone, daylightOnly, weekendsOnly],
  );

  const search = useMemo(() => {
    if (!timeline) return null;
    const results = findPlannerResults(timeline, searchRanges, query);
    const nearestMatch =
      results.length === 0 ? findNearestMatch(timeline, searchRanges, query, unit) : null;
    return { range, results, nearestMatch };
  }, [timeline, range, searchRanges, query, unit]);

  function changeQuery(changes: Partial<PlannerQuery>): void {
    plannerStore.saveQuery({ station, variant }, { ...query, ...changes });
  }

  return { state, retry, query, changeQuery, search };
}
