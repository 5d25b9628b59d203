import type { StationLink } from '@/domain/stationLink';

import { usePreferredVariant } from './useFavoriteVariant';

/** The link's datum or bin, else the one that the favorite stores, else the station's default. */
export function useLinkVariant({ station, variant }: StationLink): string {
  const preferredVariant = usePreferredVariant(station);
  return variant ?? preferredVariant;
}
