import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import { findFavorite, getFavoriteVariant } from '@/domain/favorites';
import { getDefaultVariant, type Station } from '@/domain/station';

/** The datum or bin that a favorite opens on; null when the station is not a favorite. */
export function useFavoriteVariant(station: Station): string | null {
  return useStore(useStores().favorites, ({ favorites }) => {
    const favorite = findFavorite(favorites, station.id);
    return favorite ? getFavoriteVariant(favorite, station) : null;
  });
}

/** A favorite's saved datum or bin, else the station's default. */
export function usePreferredVariant(station: Station): string {
  return useFavoriteVariant(station) ?? getDefaultVariant(station);
}
