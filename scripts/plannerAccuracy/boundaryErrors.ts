import { min, pairs } from 'd3-array';

import type { PlannerQuery } from '@/domain/planner/query';
import { findPlannerResults } from '@/domain/planner/results';
import { MINUTE_MS } from '@/domain/time';
import type { Sample, Timeline } from '@/domain/timeline';

import type { RecordedWeek } from './recordedWeek';

interface Boundary {
  timeMs: number;
  isStart: boolean;
}

interface BoundaryErrors {
  /** For each recorded crossing that the planner has, the distance to the planner's boundary. */
  errorsMinutes: number[];
  /** Boundaries that only one of the two has. */
  unmatchedCount: number;
}

/** Half of a semidiurnal rise or fall. A boundary further away belongs to another interval. */
const MATCH_RADIUS_MINUTES = 180;

/** Positive or zero where `value` meets the condition. */
function getMargin(value: number, { comparison, threshold }: PlannerQuery): number {
  if (comparison === 'heightAbove') return value - threshold;
  return threshold - (comparison === 'speedBelow' ? Math.abs(value) : value);
}

/** Written apart from the planner's own search, which it checks. */
function listCrossings(samples: Sample[], query: PlannerQuery): Boundary[] {
  return pairs(samples).flatMap(([before, after]) => {
    const marginBefore = getMargin(before.value, query);
    const marginAfter = getMargin(after.value, query);
    if (marginBefore >= 0 === marginAfter >= 0) return [];
    const fraction = marginBefore / (marginBefore - marginAfter);
    const timeMs = before.timeMs + fraction * (after.timeMs - before.timeMs);
    return { timeMs, isStart: marginAfter >= 0 };
  });
}

function getDistanceMinutes(boundary: Boundary, candidates: Boundary[]): number {
  const sameKind = candidates.filter(({ isStart }) => isStart === boundary.isStart);
  const distanceMs = min(sameKind, ({ timeMs }) => Math.abs(timeMs - boundary.timeMs));
  return (distanceMs ?? Infinity) / MINUTE_MS;
}

export function measureBoundaryErrors(
  { range, referenceSamples }: RecordedWeek,
  timeline: Timeline,
  query: PlannerQuery,
): BoundaryErrors {
  const isInsideRange = ({ timeMs }: Boundary) => range.startMs < timeMs && timeMs < range.endMs;
  const crossings = listCrossings(referenceSamples, query).filter(isInsideRange);
  const boundaries = findPlannerResults(timeline, [range], query)
    .flatMap(({ startMs, endMs }) => [
      { timeMs: startMs, isStart: true },
      { timeMs: endMs, isStart: false },
    ])
    .filter(isInsideRange);

  const errorsMinutes = crossings
    .map((crossing) => getDistanceMinutes(crossing, boundaries))
    .filter((distance) => distance <= MATCH_RADIUS_MINUTES);
  const extraBoundaries = boundaries.filter(
    (boundary) => getDistanceMinutes(boundary, crossings) > MATCH_RADIUS_MINUTES,
  );
  return {
    errorsMinutes,
    unmatchedCount: crossings.length - errorsMinutes.length + extraBoundaries.length,
  };
}
