import type { Station } from '@/domain/station';
import { findPreferredRecord } from '@/domain/stationCache';

import { usePreferredVariant } from './useFavoriteVariant';
import { useIsOnline } from './useIsOnline';
import { useStationCache } from './useStationCache';

/** The datum or bin that a row shows: a favorite's own, or offline the one that is stored. */
export function useRowVariant(station: Station): string {
  const variant = usePreferredVariant(station);
  const storedVariant = findPreferredRecord(useStationCache(station.id), variant)?.variant;
  return useIsOnline() ? variant : (storedVariant ?? variant);
}
