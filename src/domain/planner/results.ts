import { least } from 'd3-array';

import { findMatchingIntervals } from '../intervals';
import type { TimeRange } from '../time';
import { isEstimated, listEvents, sampleTimeline, type Sample, type Timeline } from '../timeline';
import { toDisplayUnit, toStoredUnit, type ValueUnit } from '../units';

import { getValueBounds, type Comparison, type PlannerQuery } from './query';

export interface PlannerResult extends TimeRange {
  /** The lowest or highest water, or the weakest current, within the interval. */
  extreme: Sample;
  /** The interval comes from a curve that is interpolated between NOAA's events. */
  isEstimate: boolean;
}

/** A lower score is further inside the condition. */
const SCORE_FUNCTIONS: Record<Comparison, (sample: Sample) => number> = {
  heightBelow: ({ value }) => value,
  heightAbove: ({ value }) => -value,
  speedBelow: ({ value }) => Math.abs(value),
};

/** In meters or knots. A curve sample must exceed an event by this much to replace it. */
const EVENT_TOLERANCE = 0.005;

/** The sample of `ranges` that comes nearest to meeting `comparison`, or meets it best. */
function findExtreme(
  timeline: Timeline,
  ranges: TimeRange[],
  comparison: Comparison,
): Sample | undefined {
  const getScore = SCORE_FUNCTIONS[comparison];
  const samples = ranges.flatMap((range) => sampleTimeline(timeline, range));
  const events = ranges.flatMap((range) => listEvents(timeline, range));
  const sample = least(samples, getScore);
  const event = least(events, getScore);
  // The curve is flat around an extreme, so its best sample can be minutes from NOAA's table time.
  return sample && event && getScore(event) - getScore(sample) <= EVENT_TOLERANCE ? event : sample;
}

/** The ordered, disjoint intervals of `searchRanges` that meet the query's condition. */
export function findPlannerResults(
  timeline: Timeline,
  searchRanges: TimeRange[],
  query: PlannerQuery,
): PlannerResult[] {
  const bounds = getValueBounds(query);
  return searchRanges.flatMap((searchRange) => {
    const isEstimate = isEstimated(timeline, searchRange);
    const intervals = findMatchingIntervals(sampleTimeline(timeline, searchRange), bounds);
    return intervals.flatMap((interval) => {
      const extreme = findExtreme(timeline, [interval], query.comparison);
      return extreme ? { ...interval, extreme, isEstimate } : [];
    });
  });
}

export interface NearestMatch {
  /** The value nearest to the threshold that does occur. */
  extreme: Sample;
  /** The query with its threshold moved past `extreme`, to a tenth of the display unit. */
  query: PlannerQuery;
}

/** For a query with no result. Null when `searchRanges` holds no predictions. */
export function findNearestMatch(
  timeline: Timeline,
  searchRanges: TimeRange[],
  query: PlannerQuery,
  unit: ValueUnit,
): NearestMatch | null {
  const extreme = findExtreme(timeline, searchRanges, query.comparison);
  if (!extreme) return null;

  const direction = query.comparison === 'heightAbove' ? -1 : 1;
  const score = toDisplayUnit(SCORE_FUNCTIONS[query.comparison](extreme), unit);
  const createQuery = (tenths: number) => ({
    ...query,
    threshold: toStoredUnit((direction * tenths) / 10 + 0, unit),
  });
  // A threshold just past the extreme can be met for less than a minute, which is no result.
  const tenths = Math.floor(score * 10) + 1;
  const hasResult = findPlannerResults(timeline, searchRanges, createQuery(tenths)).length > 0;
  return { extreme, query: createQuery(hasResult ? tenths : tenths + 1) };
}
