import { restartPreview } from '../e2e/restartPreview';
import { createFavoriteDocuments } from '../favoriteDocuments';
import { waitForText } from './waitForText';

const documents = createFavoriteDocuments(['PUG1701', 33], ['9449880'], ['9447130'], ['9444900']);

function waitUntilStored(page) {
  return page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => key.includes(':predictions:')).length === 4,
  );
}

/** Stores the four favorites, then restarts at `path` with `changes` and waits for `text`. */
function createRestartedState(name, path, changes, text) {
  const prepare = async (page) => {
    await waitUntilStored(page);
    await restartPreview(page, path, changes);
    await waitForText(page, text);
  };
  return { name, path, options: { documents }, prepare };
}

function createRefreshState(name, scenario, text) {
  const prepare = async (page) => {
    await waitUntilStored(page);
    await restartPreview(page, '/settings', { scenario });
    await page.getByRole('button', { name: 'Refresh all' }).click();
    await waitForText(page, text);
    await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  };
  return { name, path: '/settings', options: { documents }, prepare };
}

const OUTAGE = { elapsedHours: 72, scenario: 'unavailable' };

export const STATES = [
  {
    name: 'favorites-empty',
    path: '/favorites',
    prepare: (page) => waitForText(page, 'No favorites yet'),
  },
  { name: 'favorites', path: '/favorites', options: { documents }, prepare: waitUntilStored },
  {
    name: 'favorites-saving',
    path: '/favorites',
    options: { documents, dev: { scenario: 'timeout' } },
    prepare: (page) => waitForText(page, 'Saving'),
  },
  {
    name: 'favorites-not-saved',
    path: '/favorites',
    options: {
      documents: createFavoriteDocuments(['8724370'], ['ACT5971', 1], ['0000000']),
      dev: { isOffline: true },
    },
    prepare: (page) => waitForText(page, 'Not saved yet'),
  },
  {
    name: 'favorites-rebuilt',
    path: '/favorites',
    options: {
      documents: { 'fairtide:favorites': null, 'fairtide:predictions:9449880:MLLW': null },
      dev: { scenario: 'unavailable' },
    },
    prepare: (page) => waitForText(page, 'retry in'),
  },
  createRestartedState('favorites-stale', '/favorites', OUTAGE, 'retry in'),
  createRestartedState(
    'favorites-expired',
    '/favorites',
    { elapsedHours: 15 * 24, isOffline: true },
    'Expired',
  ),
  createRestartedState('station-stale', '/station/9449880', OUTAGE, 'retry in'),
  createRefreshState('settings-refreshing', 'timeout', 'Refreshing, 0 of 4 done'),
  createRefreshState('settings-refreshed', 'normal', 'Favorites are up to date'),
  createRefreshState('settings-refresh-failed', 'unavailable', '4 of 4 could not be updated'),
];
