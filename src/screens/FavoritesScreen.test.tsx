import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { DAY_MS } from '@/domain/time';
import { serializeDocument } from '@/services/storage';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { createFakeStorage } from '@test/fakes/storage';
import { createFavoriteDocuments } from '@test/favoriteDocuments';
import { pressControl, renderApp, restartApp, flushUpdates } from '@test/renderApp';

const FAVORITES_KEY = 'fairtide:favorites';

function renderFavorites(stationIds = ['9449880', '9447130'], options = {}) {
  const documents = createFavoriteDocuments(...stationIds.map((stationId) => [stationId]));
  const storage = createFakeStorage({
    [FAVORITES_KEY]: serializeDocument(documents[FAVORITES_KEY]),
  });
  return renderApp({ path: 'favorites', storage, ...options });
}

const listRowNames = () =>
  screen
    .getAllByText(/^(Friday Harbor|Seattle)/)
    .map((text) => text.props.children.split(/[ ,]/)[0]);

function performAction(name, actionName) {
  const row = screen.getByRole('button', { name });
  return flushUpdates(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

const pullToRefresh = () =>
  flushUpdates(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

describe('the Favorites tab', () => {
  it('shows the offline badge and the last cached date in each row', async () => {
    await renderFavorites();
    expect(screen.getAllByText('Offline')).toHaveLength(2);
    expect(screen.getAllByText('cached until Jul 28')).toHaveLength(2);
  });

  it('marks a favorite as expired after its last date', async () => {
    const { clock, networkMonitor } = await renderFavorites(['9449880']);
    await flushUpdates(() => networkMonitor.setOnline(false));
    await flushUpdates(() => clock.advanceTime(14 * DAY_MS));
    expect(screen.getByText('Expired')).toBeOnTheScreen();
    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  it('reorders with a screen-reader action and keeps the order after a restart', async () => {
    const dependencies = await renderFavorites();
    await performAction(/Seattle/, 'moveUp');
    await restartApp(dependencies, 'favorites');
    expect(listRowNames()).toEqual(['Seattle', 'Friday']);
  });

  it('removes with a screen-reader action, and Undo restores the position', async () => {
    await renderFavorites();
    await performAction(/Friday Harbor/, 'remove');
    expect(listRowNames()).toEqual(['Seattle']);
    await pressControl('Undo');
    expect(listRowNames()).toEqual(['Friday', 'Seattle']);
  });

  it('reports failures after pull to refresh', async () => {
    const { predictionSource } = await renderFavorites();
    predictionSource.failWith('service');
    await pullToRefresh();
    expect(screen.getByText('2 of 2 could not be updated')).toBeOnTheScreen();
  });

  it('explains why pull to refresh does nothing offline', async () => {
    await renderFavorites(undefined, { networkMonitor: createFakeNetworkMonitor(false) });
    await pullToRefresh();
    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  });

  it.each([
    [['9449880'], 0],
    [['9449880', '9447130'], 1],
  ])('offers Compare for %j %i times', async (stationIds, expectedCount) => {
    await renderFavorites(stationIds);
    expect(screen.queryAllByRole('button', { name: 'Compare' })).toHaveLength(expectedCount);
  });

  it('lets the user remove a station that the catalog no longer lists', async () => {
    await renderFavorites(['0000000']);
    await pressControl('Remove Station 0000000');
    expect(screen.getByText(/^No favorites yet/)).toBeOnTheScreen();
  });

  it('rebuilds an unreadable list and says so', async () => {
    const dependencies = await renderFavorites();
    dependencies.storage.items.set(FAVORITES_KEY, '{');
    await restartApp(dependencies, 'favorites');
    expect(screen.getByText('Your list could not be read')).toBeOnTheScreen();
    expect(screen.getAllByText('cached until Jul 28')).toHaveLength(2);
  });
});

it('refuses a star when there are 200 favorites', async () => {
  const stationIds = Array.from({ length: 200 }, (_, index) => `S${index}`);
  await renderFavorites(stationIds, { path: 'station/9449880' });
  await pressControl('Add to favorites');
  expect(screen.getByText(/^You have 200 favorites/)).toBeOnTheScreen();
});

describe('the offline panel', () => {
  it('shows the size of the stored records', async () => {
    const { storage } = await renderFavorites(undefined, { path: 'settings' });
    const recordTexts = [...storage.items].filter(([key]) => key.includes(':predictions:'));
    const sizeKb = Math.ceil(recordTexts.map(([, text]) => text).join('').length / 1000);
    expect(screen.getByText(`2 favorites · ${sizeKb} KB`)).toBeOnTheScreen();
  });

  it('shows the progress of Refresh all', async () => {
    const { predictionSource } = await renderFavorites(undefined, { path: 'settings' });
    predictionSource.suspend();
    await pressControl('Refresh all');
    expect(screen.getByText('Refreshing, 0 of 2 done')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Refresh all' })).toBeDisabled();
  });

  it('shows the outcome of each station', async () => {
    const { predictionSource } = await renderFavorites(['9449880', '8533941'], {
      path: 'settings',
    });
    predictionSource.failWith('timeout', 'curve');
    await pressControl('Refresh all');
    expect(screen.getByText('NOAA did not answer')).toBeOnTheScreen();
    expect(screen.getByText('Updated')).toBeOnTheScreen();
  });
});
