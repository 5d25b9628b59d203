import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  favoriteListSchema,
  findFavorite,
  MAX_FAVORITE_COUNT,
  renumberFavorites,
  toVariantFields,
  upsertFavorite,
  type Favorite,
} from '@/domain/favorites';
import type { Clock } from '@/services/clock';
import { listRecordIds, type RecordId } from '@/services/predictionCache/recordKeys';
import { parseDocument, writeDocument } from '@/services/storage';

import type { PersistenceContext } from './persistedStore';

const FAVORITES_KEY = 'fairtide:favorites';
const BACKUP_KEY = 'fairtide:favoritesBackup';

type AddResult = 'added' | 'limitReached';

interface FavoritesState {
  /** In the user's order. */
  favorites: Favorite[];
  /** The stored list was unreadable, and `favorites` was rebuilt from the prediction cache. */
  wasRebuilt: boolean;
  addFavorite: (stationId: string, variant: string) => AddResult;
  removeFavorite: (stationId: string) => void;
  /** Puts a removed favorite back at its `position`. */
  restoreFavorite: (favorite: Favorite) => AddResult;
  moveFavorite: (stationId: string, position: number) => void;
  /** Has no effect unless the station is a favorite. */
  setFavoriteVariant: (stationId: string, variant: string) => void;
  /** Saves the rebuilt list and clears `wasRebuilt`. */
  acceptRebuiltList: () => void;
}

export type FavoritesStore = StoreApi<FavoritesState>;

interface FavoritesContext extends PersistenceContext {
  clock: Clock;
}

function appendFavorite(favorites: Favorite[], recordId: RecordId, clock: Clock): Favorite[] {
  return upsertFavorite(favorites, {
    stationId: recordId.stationId,
    position: favorites.length,
    ...toVariantFields(recordId.variant),
    addedAt: new Date(clock.getTimeMs()).toISOString(),
  });
}

/** Rejects when the storage cannot be read, because an empty list would overwrite the real one. */
async function readFavorites({ storage, clock }: FavoritesContext) {
  const text = await storage.getItem(FAVORITES_KEY);
  if (text === null) return { favorites: [], unreadableText: null };
  const result = parseDocument(text, favoriteListSchema);
  if (result.status === 'found') return { favorites: result.data, unreadableText: null };
  // The keys of the prediction cache name every favorite that was ever saved for offline use.
  const favorites = (await listRecordIds(storage)).reduce<Favorite[]>(
    (list, recordId) => appendFavorite(list, recordId, clock),
    [],
  );
  return { favorites, unreadableText: text };
}

/**
 * A change shows at once and is reverted if its write fails, so the list on screen is the list
 * that the next launch reads.
 */
export async function loadFavoritesStore(context: FavoritesContext): Promise<FavoritesStore> {
  const { storage, clock, onWriteError } = context;
  const writeQueue = new PQueue({ concurrency: 1 });
  let { favorites: savedFavorites, unreadableText } = await readFavorites(context);

  async function writeFavorites(favorites: Favorite[]): Promise<void> {
    if (unreadableText !== null) await storage.setItem(BACKUP_KEY, unreadableText);
    await writeDocument(storage, FAVORITES_KEY, favorites);
    unreadableText = null;
    savedFavorites = favorites;
  }

  return createStore<FavoritesState>((set, get) => {
    function saveFavorites(favorites: Favorite[]): void {
      set({ favorites });
      writeQueue
        .add(() => writeFavorites(favorites))
        .catch(() => {
          // A later write is pending otherwise, and it includes this change.
          if (get().favorites !== favorites) return;
          set({ favorites: savedFavorites });
          onWriteError();
        });
    }

    function insertFavorite(stationId: string, favorites: Favorite[]): AddResult {
      if (findFavorite(get().favorites, stationId)) return 'added';
      if (favorites.length > MAX_FAVORITE_COUNT) return 'limitReached';
      saveFavorites(favorites);
      return 'added';
    }

    function updateFavorite(stationId: string, changes: Partial<Favorite>): void {
      const favorite = findFavorite(get().favorites, stationId);
      if (favorite) saveFavorites(upsertFavorite(get().favorites, { ...favorite, ...changes }));
    }

    return {
      favorites: savedFavorites,
      wasRebuilt: unreadableText !== null,
      addFavorite: (stationId, variant) =>
        insertFavorite(stationId, appendFavorite(get().favorites, { stationId, variant }, clock)),
      restoreFavorite: (favorite) =>
        insertFavorite(favorite.stationId, upsertFavorite(get().favorites, favorite)),
      removeFavorite: (stationId) =>
        saveFavorites(
          renumberFavorites(get().favorites.filter((favorite) => favorite.stationId !== stationId)),
        ),
      moveFavorite: (stationId, position) => updateFavorite(stationId, { position }),
      setFavoriteVariant: (stationId, variant) =>
        updateFavorite(stationId, toVariantFields(variant)),
      acceptRebuiltList: () => {
        set({ wasRebuilt: false });
        saveFavorites(get().favorites);
      },
    };
  });
}
