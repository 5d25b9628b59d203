import { getCurveEndMs } from './predictions';
import { containsTime, floorToMinute, MINUTE_MS, type TimeRange } from './time';
import { isEstimated, sampleTimeline, type Sample, type Timeline } from './timeline';

/** Inclusive bounds; either may be infinite. */
export interface ValueBounds {
  min: number;
  max: number;
}

function getCrossingTimeMs(from: Sample, to: Sample, value: number): number {
  return from.timeMs + ((value - from.value) / (to.value - from.value)) * (to.timeMs - from.timeMs);
}

/** Null when less than a whole minute remains. */
function roundInward({ startMs, endMs }: TimeRange): TimeRange | null {
  const rounded = {
    startMs: Math.ceil(startMs / MINUTE_MS) * MINUTE_MS,
    endMs: floorToMinute(endMs),
  };
  return rounded.startMs < rounded.endMs ? rounded : null;
}

/**
 * The ordered, disjoint ranges in which the line through `samples` lies within `bounds`,
 * rounded inward to the minute.
 */
export function findMatchingIntervals(samples: Sample[], { min, max }: ValueBounds): TimeRange[] {
  const intervals: TimeRange[] = [];
  for (let index = 1; index < samples.length; index += 1) {
    const from = samples[index - 1];
    const to = samples[index];
    if (!from || !to) continue;
    if ((from.value < min && to.value < min) || (from.value > max && to.value > max)) continue;

    const entryValue = from.value < min ? min : from.value > max ? max : null;
    const exitValue = to.value < min ? min : to.value > max ? max : null;
    const startMs = entryValue === null ? from.timeMs : getCrossingTimeMs(from, to, entryValue);
    const endMs = exitValue === null ? to.timeMs : getCrossingTimeMs(from, to, exitValue);
    const lastInterval = intervals[intervals.length - 1];
    if (lastInterval?.endMs === startMs) lastInterval.endMs = endMs;
    else intervals.push({ startMs, endMs });
  }
  return intervals.flatMap((interval) => roundInward(interval) ?? []);
}

export const SLACK_THRESHOLD_KN = 0.5;

/**
 * The span around the slack at `slackMs` in which the speed stays under SLACK_THRESHOLD_KN.
 * Null without NOAA's curve, and when the span extends past the curve so its length is unknown.
 */
export function findSlackInterval(timeline: Timeline, slackMs: number): TimeRange | null {
  const { curve } = timeline;
  if (!curve || isEstimated(timeline, { startMs: slackMs, endMs: slackMs })) return null;

  const searchRadiusMs = 12 * 60 * MINUTE_MS;
  const searchRange = {
    startMs: Math.max(curve.startMs, slackMs - searchRadiusMs),
    endMs: Math.min(getCurveEndMs(curve), slackMs + searchRadiusMs),
  };
  const interval = findMatchingIntervals(sampleTimeline(timeline, searchRange), {
    min: -SLACK_THRESHOLD_KN,
    max: SLACK_THRESHOLD_KN,
  }).find((candidate) => containsTime(candidate, slackMs));
  return interval && interval.startMs > searchRange.startMs && interval.endMs < searchRange.endMs
    ? interval
    : null;
}
