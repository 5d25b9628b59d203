import { getWallClockTime } from './time';

interface ZoneGroup {
  name: string;
  /** Keyed by UTC offset in hours. */
  abbreviations: Record<number, string>;
  zonePattern: RegExp;
}

// Intl's abbreviations depend on the device's locale and are truncated by Hermes on iOS.
const US_ZONE_GROUPS: ZoneGroup[] = [
  {
    name: 'Atlantic',
    abbreviations: { [-4]: 'AST' },
    zonePattern: /^America\/(Puerto_Rico|St_Thomas)$/,
  },
  {
    name: 'Eastern',
    abbreviations: { [-5]: 'EST', [-4]: 'EDT' },
    zonePattern: /^(US\/Eastern|America\/(New_York|Detroit|.*Indianapolis|.*Louisville))$/,
  },
  {
    name: 'Central',
    abbreviations: { [-6]: 'CST', [-5]: 'CDT' },
    zonePattern: /^(US\/Central|America\/(Chicago|Menominee))$/,
  },
  {
    name: 'Mountain',
    abbreviations: { [-7]: 'MST', [-6]: 'MDT' },
    zonePattern: /^(US\/Mountain|America\/(Denver|Boise|Phoenix))$/,
  },
  {
    name: 'Pacific',
    abbreviations: { [-8]: 'PST', [-7]: 'PDT' },
    zonePattern: /^(US\/Pacific|America\/Los_Angeles)$/,
  },
  {
    name: 'Alaska',
    abbreviations: { [-9]: 'AKST', [-8]: 'AKDT' },
    zonePattern: /^(US\/Alaska|America\/(Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome))$/,
  },
  {
    name: 'Hawaii-Aleutian',
    abbreviations: { [-10]: 'HST', [-9]: 'HDT' },
    zonePattern: /^(US\/Hawaii|Pacific\/Honolulu|America\/Adak)$/,
  },
  { name: 'Samoa', abbreviations: { [-11]: 'SST' }, zonePattern: /^Pacific\/(Pago_Pago|Midway)$/ },
  { name: 'Chamorro', abbreviations: { 10: 'ChST' }, zonePattern: /^Pacific\/(Guam|Saipan)$/ },
];

function findZoneGroup(timeZone: string): ZoneGroup | undefined {
  return US_ZONE_GROUPS.find((group) => group.zonePattern.test(timeZone));
}

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** "PDT" in a U.S. zone, "UTC-9:30" elsewhere. */
export function getZoneAbbreviation(timeMs: number, timeZone: string): string {
  const { utcOffsetMinutes } = getWallClockTime(timeMs, timeZone);
  return (
    findZoneGroup(timeZone)?.abbreviations[utcOffsetMinutes / 60] ??
    formatUtcOffset(utcOffsetMinutes)
  );
}

/** "Pacific (PDT)" in a U.S. zone, "America/Havana (UTC-4)" elsewhere. */
export function formatZoneName(timeMs: number, timeZone: string): string {
  const abbreviation = getZoneAbbreviation(timeMs, timeZone);
  // The sign in an Etc/GMT name is the opposite of the offset's.
  if (timeZone.startsWith('Etc/')) return abbreviation;
  return `${findZoneGroup(timeZone)?.name ?? timeZone.replaceAll('_', ' ')} (${abbreviation})`;
}
