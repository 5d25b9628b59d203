import { SHORT_DISCLAIMER } from '../disclaimer';
import { formatNameWithState } from '../nearby';
import type { StationVariant } from '../station';
import type { StationFormatter } from '../stationFormatter';
import type { CalendarDate } from '../time';

export function createStationLink(
  { station, variant }: StationVariant,
  date: CalendarDate,
): string {
  const variantParameter = `${station.type === 'tide' ? 'datum' : 'bin'}=${encodeURIComponent(variant)}`;
  return `fairtide://station/${encodeURIComponent(station.id)}?date=${date}&${variantParameter}`;
}

/** "Friday Harbor, WA (tide station 9449880)" */
export function formatStationReference({ station }: StationVariant): string {
  return `${formatNameWithState(station)} (${station.type} station ${station.id})`;
}

/** "Heights in ft above MLLW" or "Speeds in kn, 18 ft deep" */
export function formatValueReference(
  { station, variant }: StationVariant,
  { unit, formatVariant }: StationFormatter,
): string {
  return station.type === 'tide'
    ? `Heights in ${unit} above ${variant}`
    : `Speeds in ${unit}, ${formatVariant(variant)}`;
}

/** The source, the disclaimer and the link with which every shared text ends. */
export function listFooterLines(stationVariant: StationVariant, date: CalendarDate): string[] {
  return [
    `NOAA predictions, shared from Fairtide. ${SHORT_DISCLAIMER}`,
    createStationLink(stationVariant, date),
  ];
}
