import { HOUR_MS } from '@/domain/time';
import { createTimeline } from '@/domain/timeline';

function toIsoTime(hour) {
  return new Date(hour * HOUR_MS).toISOString();
}

/** Each row is [hours since the epoch, 'H' or 'L', meters]. */
export function createTideTimeline(rows, curve = null) {
  const events = rows.map(([hour, kind, heightM]) => ({ time: toIsoTime(hour), kind, heightM }));
  return createTimeline({ events, curve });
}

/** Each row is [hours since the epoch, kind, knots]. Floods set toward 90° and ebbs toward 270°. */
export function createCurrentTimeline(rows, curve = null) {
  const events = rows.map(([hour, kind, speedKn = 0]) => ({
    time: toIsoTime(hour),
    kind,
    speedKn,
    directionDeg: { flood: 90, ebb: 270, slack: null }[kind],
  }));
  return createTimeline({ events, curve });
}
