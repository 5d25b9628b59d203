import { bisector } from 'd3-array';

import { doesCurveCover, type Curve, type PredictionEvent, type Predictions } from './predictions';
import { MINUTE_MS, type TimeRange } from './time';

/** `value` is meters above the datum, or knots with flood positive and ebb negative. */
export interface Sample {
  timeMs: number;
  value: number;
}

export type EventKind = 'high' | 'low' | 'slack' | 'maxFlood' | 'maxEbb' | 'minFlood' | 'minEbb';

export interface TimelineEvent extends Sample {
  kind: EventKind;
  directionDeg: number | null;
}

/** Tide or current predictions as one signed series. Events come from NOAA, never from `curve`. */
export interface Timeline {
  events: TimelineEvent[];
  curve: Curve | null;
}

const ESTIMATE_INTERVAL_MS = 6 * MINUTE_MS;

const eventBisector = bisector((event: TimelineEvent) => event.timeMs);

function toTimelineEvent(
  event: PredictionEvent,
  index: number,
  events: PredictionEvent[],
): TimelineEvent {
  const timeMs = Date.parse(event.time);
  if ('heightM' in event) {
    const kind = event.kind === 'H' ? 'high' : 'low';
    return { timeMs, value: event.heightM, kind, directionDeg: null };
  }
  if (event.kind === 'slack') {
    return { timeMs, value: 0, kind: 'slack', directionDeg: null };
  }
  // NOAA gives the weakest point between two peaks the same type as the peaks.
  const isLocalMinimum = [events[index - 1], events[index + 1]].every(
    (neighbor) => neighbor?.kind === event.kind && neighbor.speedKn > event.speedKn,
  );
  const { speedKn, directionDeg } = event;
  return event.kind === 'flood'
    ? { timeMs, value: speedKn, kind: isLocalMinimum ? 'minFlood' : 'maxFlood', directionDeg }
    : { timeMs, value: -speedKn, kind: isLocalMinimum ? 'minEbb' : 'maxEbb', directionDeg };
}

export function createTimeline({ events, curve }: Predictions): Timeline {
  return { events: events.map(toTimelineEvent), curve };
}

export function listEvents({ events }: Timeline, range: TimeRange): TimelineEvent[] {
  return events.slice(
    eventBisector.left(events, range.startMs),
    eventBisector.left(events, range.endMs),
  );
}

/** The last event at or before `timeMs`. */
export function findPreviousEvent({ events }: Timeline, timeMs: number): TimelineEvent | undefined {
  return events[eventBisector.right(events, timeMs) - 1];
}

/** The first event after `timeMs`. */
export function findNextEvent({ events }: Timeline, timeMs: number): TimelineEvent | undefined {
  return events[eventBisector.right(events, timeMs)];
}

function findCoveringCurve({ curve }: Timeline, range: TimeRange): Curve | null {
  return curve && doesCurveCover(curve, range) ? curve : null;
}

/** True when values in `range` are interpolated between events because NOAA's curve is absent. */
export function isEstimated(timeline: Timeline, range: TimeRange): boolean {
  return findCoveringCurve(timeline, range) === null;
}

/** A half cosine between two extremes, or a quarter sine between a slack and an extreme. */
function estimateValue(previous: TimelineEvent, next: TimelineEvent, timeMs: number): number {
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  if (previous.kind === 'slack') return next.value * Math.sin((fraction * Math.PI) / 2);
  if (next.kind === 'slack') return previous.value * Math.cos((fraction * Math.PI) / 2);
  return previous.value + ((next.value - previous.value) * (1 - Math.cos(fraction * Math.PI))) / 2;
}

function getCurveSample({ startMs, intervalMs, values }: Curve, index: number): Sample {
  return { timeMs: startMs + index * intervalMs, value: values[index] ?? 0 };
}

/** Null when `timeMs` lies outside both the curve and the events. */
export function getValueAt(timeline: Timeline, timeMs: number): number | null {
  const previousEvent = findPreviousEvent(timeline, timeMs);
  const nextEvent = findNextEvent(timeline, timeMs);
  if (previousEvent?.timeMs === timeMs) return previousEvent.value;

  const curve = findCoveringCurve(timeline, { startMs: timeMs, endMs: timeMs });
  if (!curve) {
    return previousEvent && nextEvent ? estimateValue(previousEvent, nextEvent, timeMs) : null;
  }

  // An event between two curve samples is a sample too, so the line passes through it.
  const index = Math.floor((timeMs - curve.startMs) / curve.intervalMs);
  const sampleBefore = getCurveSample(curve, index);
  const sampleAfter = getCurveSample(curve, index + 1);
  const before =
    previousEvent && previousEvent.timeMs >= sampleBefore.timeMs ? previousEvent : sampleBefore;
  const after = nextEvent && nextEvent.timeMs <= sampleAfter.timeMs ? nextEvent : sampleAfter;
  const fraction = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
  return before.value + (after.value - before.value) * fraction;
}

/**
 * Ascending samples of `range`, with both of its ends and every event in it.
 * The part of `range` for which the timeline has no data is omitted.
 */
export function sampleTimeline(timeline: Timeline, range: TimeRange): Sample[] {
  const curve = findCoveringCurve(timeline, range);
  const originMs = curve?.startMs ?? 0;
  const intervalMs = curve?.intervalMs ?? ESTIMATE_INTERVAL_MS;
  const eventTimesMs = listEvents(timeline, range).map((event) => event.timeMs);
  const breakpointsMs = [...new Set([range.startMs, ...eventTimesMs, range.endMs])];

  const samples: Sample[] = [];
  breakpointsMs.forEach((breakpointMs, breakpointIndex) => {
    const breakpointValue = getValueAt(timeline, breakpointMs);
    if (breakpointValue === null) return;
    samples.push({ timeMs: breakpointMs, value: breakpointValue });

    const nextBreakpointMs = breakpointsMs[breakpointIndex + 1] ?? breakpointMs;
    const previousEvent = findPreviousEvent(timeline, breakpointMs);
    const nextEvent = findNextEvent(timeline, breakpointMs);
    const firstIndex = Math.floor((breakpointMs - originMs) / intervalMs) + 1;
    const endIndex = Math.ceil((nextBreakpointMs - originMs) / intervalMs);
    for (let index = firstIndex; index < endIndex; index += 1) {
      if (curve) {
        samples.push(getCurveSample(curve, index));
      } else if (previousEvent && nextEvent) {
        const timeMs = index * intervalMs;
        samples.push({ timeMs, value: estimateValue(previousEvent, nextEvent, timeMs) });
      }
    }
  });
  return samples;
}
