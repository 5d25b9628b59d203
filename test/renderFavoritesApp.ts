import { serializeDocument } from '@/services/storage';

import { createFakeStorage } from './fakes/storage';
import { createFavoriteDocuments } from './favoriteDocuments';
import { renderApp, restartApp } from './renderApp';

/** Launches the app with the favorites `pairs`, as createFavoriteDocuments takes them. */
export function renderAppWithFavorites(pairs, options = {}) {
  const items = Object.entries(createFavoriteDocuments(...pairs)).map(([key, data]) => [
    key,
    serializeDocument(data),
  ]);
  return renderApp({ storage: createFakeStorage(Object.fromEntries(items)), ...options });
}

/** Caches July 15 to 28 for the favorites `pairs`, then launches at `path` with no connection. */
export async function renderAppOffline(pairs, path) {
  const dependencies = await renderAppWithFavorites(pairs, { path: 'settings' });
  dependencies.networkMonitor.setOnline(false);
  return restartApp(dependencies, path);
}
