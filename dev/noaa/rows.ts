import { MINUTE_MS, type TimeRange } from '@/domain/time';

/** "YYYY-MM-DD HH:MM" in GMT. */
export function formatRowTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16).replace('T', ' ');
}

/** Rounds times to the minute, sorts, and keeps `range` including its end, as NOAA does. */
export function selectPoints<Point extends { time: Date }>(
  points: Point[],
  { startMs, endMs }: TimeRange,
): (Point & { timeMs: number })[] {
  return points
    .map((point) => ({ ...point, timeMs: Math.round(+point.time / MINUTE_MS) * MINUTE_MS }))
    .filter(({ timeMs }) => startMs <= timeMs && timeMs <= endMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}
