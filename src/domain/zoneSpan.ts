import type { TimeRange } from './time';
import { getZoneAbbreviation } from './timeZoneNames';

/** "PDT", or "PDT, then PST" when the clocks change within `range`. */
export function formatZoneSpan({ startMs, endMs }: TimeRange, timeZone: string): string {
  const abbreviations = [startMs, endMs - 1].map((timeMs) => getZoneAbbreviation(timeMs, timeZone));
  return [...new Set(abbreviations)].join(', then ');
}
