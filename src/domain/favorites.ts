import { z } from 'zod';

import { getDefaultVariant, listVariants, type Station, type StationVariant } from './station';

export const MAX_FAVORITE_COUNT = 200;

const favoriteSchema = z.object({
  stationId: z.string().min(1),
  position: z.int(),
  datum: z.string().nullable(),
  bin: z.int().nullable(),
  addedAt: z.iso.datetime(),
});

export type Favorite = z.infer<typeof favoriteSchema>;

/** In the user's order, with one favorite per station. */
export const favoriteListSchema = z
  .array(favoriteSchema)
  .refine((favorites) => new Set(favorites.map(getStationId)).size === favorites.length)
  .transform(renumberFavorites);

export function getStationId(favorite: Favorite): string {
  return favorite.stationId;
}

export function findFavorite(favorites: Favorite[], stationId: string): Favorite | undefined {
  return favorites.find((favorite) => favorite.stationId === stationId);
}

/** Sets each `position` to the favorite's index. */
export function renumberFavorites(favorites: Favorite[]): Favorite[] {
  return favorites.map((favorite, position) =>
    favorite.position === position ? favorite : { ...favorite, position },
  );
}

/** Puts `favorite` at its `position`, or last, in place of any favorite of the same station. */
export function upsertFavorite(favorites: Favorite[], favorite: Favorite): Favorite[] {
  const otherFavorites = favorites.filter(({ stationId }) => stationId !== favorite.stationId);
  otherFavorites.splice(Math.max(0, favorite.position), 0, favorite);
  return renumberFavorites(otherFavorites);
}

/** A bin is a number, and no datum name contains a digit. */
export function toVariantFields(variant: string): Pick<Favorite, 'datum' | 'bin'> {
  return /^\d+$/.test(variant)
    ? { datum: null, bin: Number(variant) }
    : { datum: variant, bin: null };
}

/** The saved datum or bin, or the station's default once the catalog no longer lists it. */
export function getFavoriteVariant(favorite: Favorite, station: Station): string {
  const variant = favorite.datum ?? String(favorite.bin);
  return listVariants(station).includes(variant) ? variant : getDefaultVariant(station);
}

/** In the user's order, without the favorites whose station has left the catalog. */
export function listFavoriteVariants(
  favorites: Favorite[],
  findStation: (id: string) => Station | undefined,
): StationVariant[] {
  return favorites.flatMap((favorite) => {
    const station = findStation(favorite.stationId);
    return station ? { station, variant: getFavoriteVariant(favorite, station) } : [];
  });
}
