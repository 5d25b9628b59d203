import { SLACK_THRESHOLD_KN } from '../intervals';
import type { StationType } from '../station';
import type { TimeRange } from '../time';
import type { Timeline } from '../timeline';
import type { ValueUnit } from '../units';

import type { PlannerQuery } from './query';
import { findNearestMatch, findPlannerResults } from './results';

export const DEFAULT_QUERIES: Record<StationType, PlannerQuery> = {
  tide: { comparison: 'heightBelow', threshold: 0, daylightOnly: true, weekendsOnly: false },
  current: {
    comparison: 'speedBelow',
    threshold: SLACK_THRESHOLD_KN,
    daylightOnly: false,
    weekendsOnly: false,
  },
};

interface TideSearch {
  timeline: Timeline;
  range: TimeRange;
  daylightRanges: TimeRange[];
  unit: ValueUnit;
}

/** Daylight tides below 0, or else the lowest. In a polar night the hour is not limited. */
export function createDefaultTideQuery({
  timeline,
  range,
  daylightRanges,
  unit,
}: TideSearch): PlannerQuery {
  const daylightOnly = daylightRanges.length > 0;
  const searchRanges = daylightOnly ? daylightRanges : [range];
  const query = { ...DEFAULT_QUERIES.tide, daylightOnly };
  if (findPlannerResults(timeline, searchRanges, query).length > 0) return query;
  return findNearestMatch(timeline, searchRanges, query, unit)?.query ?? query;
}
