import type { StationType, WaterbodyType } from '@/domain/station';

export const WATERBODY_TYPE_LABELS: Record<WaterbodyType, string> = {
  bay: 'Bay',
  river: 'River',
  sound: 'Sound',
  'ocean coast': 'Ocean coast',
  harbor: 'Harbor',
  strait: 'Strait',
  'lake/other': 'Lake or other',
};

export const STATION_TYPE_FILTER_LABELS: Record<StationType, string> = {
  tide: 'Tides',
  current: 'Currents',
};

export function formatSectors(sectors: string[]): string | null {
  return sectors.length > 1 ? `${sectors.length} sectors` : (sectors[0] ?? null);
}
