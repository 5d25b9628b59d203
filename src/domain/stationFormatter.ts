import { EVENT_LABELS } from './conditions';
import type { Settings } from './settings';
import { findBin, type Station } from './station';
import { DAY_MS, getCalendarDate } from './time';
import { formatClockTime, formatDate } from './timeFormat';
import type { TimelineEvent } from './timeline';
import { getZoneAbbreviation } from './timeZoneNames';
import { formatDepth, formatTenths, toDisplayUnit, type ValueUnit } from './units';

/** Formats one station's values and times by the user's settings. */
export interface StationFormatter {
  timeZone: string;
  unit: ValueUnit;
  /** "-1.2" for a height; "5.8" for a flood or ebb speed, which is shown without a sign. */
  formatNumber(value: number): string;
  /** "-1.2 ft" */
  formatValue(value: number): string;
  /** "1:28 PM" */
  formatTime(timeMs: number): string;
  /** "PDT" */
  formatZone(timeMs: number): string;
  /** "1:28 PM PDT" */
  formatZonedTime(timeMs: number): string;
  /** "Low 1:28 PM PDT · -1.2 ft". Names the weekday of an event more than a day after `nowMs`. */
  formatEvent(event: TimelineEvent, nowMs: number): string;
  /** "18 ft"; null for a datum and where the depth is unknown. */
  formatBinDepth(variant: string): string | null;
  /** "MLLW", "18 ft deep", or "Bin 3" where the depth is unknown. */
  formatVariant(variant: string): string;
}

type FormatSettings = Pick<Settings, 'heightUnit' | 'speedUnit' | 'clock12h'>;

export function createStationFormatter(
  station: Station,
  timeZone: string,
  { heightUnit, speedUnit, clock12h }: FormatSettings,
): StationFormatter {
  const isTide = station.type === 'tide';
  const unit = isTide ? heightUnit : speedUnit;

  const formatNumber = (value: number) =>
    formatTenths(toDisplayUnit(isTide ? value : Math.abs(value), unit));
  const formatValue = (value: number) => `${formatNumber(value)} ${unit}`;
  const formatTime = (timeMs: number) => formatClockTime(timeMs, timeZone, clock12h);
  const formatZone = (timeMs: number) => getZoneAbbreviation(timeMs, timeZone);
  const formatZonedTime = (timeMs: number) => `${formatTime(timeMs)} ${formatZone(timeMs)}`;

  function formatEvent({ kind, timeMs, value }: TimelineEvent, nowMs: number): string {
    const weekday =
      timeMs - nowMs >= DAY_MS
        ? `${formatDate(getCalendarDate(timeMs, timeZone), 'weekday')} `
        : '';
    const text = `${EVENT_LABELS[kind]} ${weekday}${formatZonedTime(timeMs)}`;
    return kind === 'slack' ? text : `${text} · ${formatValue(value)}`;
  }

  function formatBinDepth(variant: string): string | null {
    const depthFt = findBin({ station, variant })?.depthFt ?? null;
    return depthFt === null ? null : formatDepth(depthFt, heightUnit);
  }

  function formatVariant(variant: string): string {
    if (isTide) return variant;
    const depthText = formatBinDepth(variant);
    return depthText === null ? `Bin ${variant}` : `${depthText} deep`;
  }

  return {
    timeZone,
    unit,
    formatNumber,
    formatValue,
    formatTime,
    formatZone,
    formatZonedTime,
    formatEvent,
    formatBinDepth,
    formatVariant,
  };
}
