import { listVariants, type Station } from './station';
import { containsDate, isCalendarDate, type CalendarDate, type DateRange } from './time';

/** NOAA's tide predictions end with 2100, and a request extends past the selected date. */
export const SELECTABLE_DATE_RANGE: DateRange = { fromDate: '1900-01-01', toDate: '2099-12-31' };

/** The parameters of `station/<id>?date=YYYY-MM-DD&datum=MSL&bin=3`, as typed. */
export interface StationLinkParams {
  stationId: string;
  date?: string;
  datum?: string;
  bin?: string;
}

/** A null field is absent from the link. */
export interface StationLink {
  station: Station;
  variant: string | null;
  date: CalendarDate | null;
}

type StationLinkResult =
  ({ status: 'valid' } & StationLink) | { status: 'invalid'; title: string; description: string };

/** The route parameter that selects `variant` at `station`. */
export function toVariantParams(
  station: Station,
  variant: string,
): { datum: string } | { bin: string } {
  return station.type === 'tide' ? { datum: variant } : { bin: variant };
}

/** A parameter that a link repeats arrives as an array, which becomes an invalid value. */
function readParam(value: string | string[] | undefined): string | null {
  return value ? String(value).trim().toUpperCase() : null;
}

export function parseStationLink(
  params: StationLinkParams,
  findStation: (id: string) => Station | undefined,
): StationLinkResult {
  const station = findStation(params.stationId.trim());
  if (!station) {
    const description = `No station has the ID “${params.stationId}”.`;
    return { status: 'invalid', title: 'Station not found', description };
  }

  const date = readParam(params.date);
  if (date !== null && !(isCalendarDate(date) && containsDate(SELECTABLE_DATE_RANGE, date))) {
    const description = `“${date}” is not a date from 1900 to 2099 written like 2027-07-15.`;
    return { status: 'invalid', title: 'This link has a wrong date', description };
  }

  const variantNoun = station.type === 'tide' ? 'datum' : 'bin';
  const variant = readParam(params[variantNoun]);
  const variants = listVariants(station);
  if (variant !== null && !variants.includes(variant)) {
    const description = `${station.name} has no ${variantNoun} “${variant}”. It has ${variants.join(', ')}.`;
    return { status: 'invalid', title: `This link has a wrong ${variantNoun}`, description };
  }

  return { status: 'valid', station, variant, date };
}
