import { getDefaultVariant } from '@/domain/station';
import type { StationLink } from '@/domain/stationLink';

import { useFavoriteVariant } from './useFavoriteVariant';

/** The link's datum or bin, else the one that the favorite stores, else the station's default. */
export function useLinkVariant({ station, variant }: StationLink): string {
  const favoriteVariant = useFavoriteVariant(station);
  return variant ?? favoriteVariant ?? getDefaultVariant(station);
}
