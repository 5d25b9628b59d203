import type { StationType } from './station';
import {
  findNextEvent,
  findPreviousEvent,
  getValueAt,
  isEstimated,
  type EventKind,
  type Timeline,
  type TimelineEvent,
} from './timeline';

export type Trend = 'rising' | 'falling' | 'flooding' | 'ebbing' | 'slack';

export interface Conditions {
  value: number;
  /** `value` is interpolated between events and is not from NOAA's curve. */
  isEstimate: boolean;
  trend: Trend;
  /** Degrees true toward which a flood or ebb sets; otherwise null. */
  directionDeg: number | null;
  nextEvent: TimelineEvent | undefined;
}

export const EVENT_LABELS: Record<EventKind, string> = {
  high: 'High',
  low: 'Low',
  slack: 'Slack',
  maxFlood: 'Max flood',
  maxEbb: 'Max ebb',
  minFlood: 'Min flood',
  minEbb: 'Min ebb',
};

export const TREND_LABELS: Record<Trend, string> = {
  rising: 'Rising',
  falling: 'Falling',
  flooding: 'Flooding',
  ebbing: 'Ebbing',
  slack: 'Slack',
};

/** A speed below this displays as 0.0 kn. */
const SLACK_SPEED_KN = 0.05;

function getTideTrend(previous: TimelineEvent | undefined, next: TimelineEvent | undefined): Trend {
  if (previous && next && previous.kind === next.kind) {
    return next.value > previous.value ? 'rising' : 'falling';
  }
  return next?.kind === 'high' || previous?.kind === 'low' ? 'rising' : 'falling';
}

/** Null when the timeline has no value at `timeMs`. */
export function getConditions(
  timeline: Timeline,
  stationType: StationType,
  timeMs: number,
): Conditions | null {
  const value = getValueAt(timeline, timeMs);
  if (value === null) return null;

  const nextEvent = findNextEvent(timeline, timeMs);
  const isEstimate = isEstimated(timeline, { startMs: timeMs, endMs: timeMs });
  if (stationType === 'tide') {
    const trend = getTideTrend(findPreviousEvent(timeline, timeMs), nextEvent);
    return { value, isEstimate, trend, directionDeg: null, nextEvent };
  }
  if (Math.abs(value) < SLACK_SPEED_KN) {
    return { value, isEstimate, trend: 'slack', directionDeg: null, nextEvent };
  }
  // NOAA gives one mean direction for flood and one for ebb, so any event of that sign has it.
  const directionDeg = timeline.events.find((event) => event.value * value > 0)?.directionDeg;
  const trend = value > 0 ? 'flooding' : 'ebbing';
  return { value, isEstimate, trend, directionDeg: directionDeg ?? null, nextEvent };
}
