import { getDefaultVariant, type Station } from '@/domain/station';
import { findPreferredRecord } from '@/domain/stationCache';

import { useFavoriteVariant } from './useFavoriteVariant';
import { useIsOnline } from './useIsOnline';
import { useStationCache } from './useStationCache';

/** The datum or bin that a row shows: a favorite's own, or offline the one that is stored. */
export function useRowVariant(station: Station): string {
  const variant = useFavoriteVariant(station) ?? getDefaultVariant(station);
  const storedVariant = findPreferredRecord(useStationCache(station.id), variant)?.variant;
  return useIsOnline() ? variant : (storedVariant ?? variant);
}
