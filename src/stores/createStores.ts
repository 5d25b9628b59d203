import type { AppDependencies } from '@/dependencies';

import { loadCacheStore } from './cacheStore';
import { loadCatalogStore } from './catalogStore';
import { loadFavoritesStore } from './favoritesStore';
import { loadFeedbackDraftStore } from './feedbackDraftStore';
import { loadFeedbackStore } from './feedbackStore';
import { createLocationStore } from './locationStore';
import { loadPlannerStore } from './plannerStore';
import { loadRecentsStore } from './recentsStore';
import { loadSearchOriginStore } from './searchOriginStore';
import { loadSettingsStore } from './settingsStore';
import { createSnackbarStore } from './snackbarStore';

export type Stores = Awaited<ReturnType<typeof createStores>>;

/** Reads the user's stored state and sends no request. Rejects when the storage cannot be read. */
export async function createStores(dependencies: AppDependencies) {
  const snackbar = createSnackbarStore();
  const context = {
    ...dependencies,
    onWriteError: () =>
      snackbar
        .getState()
        .showSnackbar({ text: 'Couldn’t save that change. Check your phone’s free space.' }),
  };

  const [settings, catalog, favorites, recents, searchOrigin, planner, feedback, feedbackDraft] =
    await Promise.all([
      loadSettingsStore(context),
      loadCatalogStore(context),
      loadFavoritesStore(context),
      loadRecentsStore(context),
      loadSearchOriginStore(context),
      loadPlannerStore(context),
      loadFeedbackStore(context),
      loadFeedbackDraftStore(context),
    ]);

  return {
    snackbar,
    settings,
    catalog,
    favorites,
    recents,
    searchOrigin,
    planner,
    feedback,
    feedbackDraft,
    cache: await loadCacheStore({ ...context, favorites, catalog }),
    location: createLocationStore(context),
  };
}
