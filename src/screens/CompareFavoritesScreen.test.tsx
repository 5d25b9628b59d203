import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { pressControl, renderApp, flushUpdates } from '@test/renderApp';
import { renderAppOffline, renderAppWithFavorites } from '@test/renderFavoritesApp';

// It is 11:00 AM PDT, at low water and the peak of the ebb.
const FAVORITES = [['9449880'], ['PUG1701', 33]];

const renderComparison = (pairs = FAVORITES) => renderAppWithFavorites(pairs, { path: 'compare' });
const getRow = (name) => screen.getByRole('button', { name });

async function pressRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index += 1) await pressControl(name);
}

it('opens from the Favorites tab and reads each station at the present time', async () => {
  await renderAppWithFavorites(FAVORITES, { path: 'favorites' });
  await pressControl(/^Compare/);
  expect(getRow(/Friday Harbor/)).toHaveTextContent(/MLLW0.0 ft/);
  expect(getRow(/Deception Pass/)).toHaveTextContent(/18 ft deep2.0 knEbbing/);
  expect(screen.getByText(/Not for primary navigation/)).toBeOnTheScreen();
});

it('names the zone that the stations share', async () => {
  await renderComparison();
  expect(screen.getByText('Times in Pacific (PDT)')).toBeOnTheScreen();
});

it('uses the device’s zone for stations in different zones', async () => {
  await renderComparison([...FAVORITES, ['1612340']]);
  expect(screen.getByText('Times in Eastern (EDT)')).toBeOnTheScreen();
  expect(screen.getByText('Slack 5:00 AM · 11:00 AM · 5:00 PM · 11:00 PM')).toBeOnTheScreen();
});

it('moves one cursor for every station', async () => {
  await renderComparison();
  await pressRepeatedly('15 minutes later', 8);
  expect(screen.getByText('1:00 PM PDT')).toBeOnTheScreen();
  expect(getRow(/Friday Harbor/)).toHaveTextContent(/1.6 ftRising/);
  expect(getRow(/Deception Pass/)).toHaveTextContent(/1.0 knEbbing/);
});

it('leaves the cursor where a drag ends', async () => {
  await renderComparison();
  const dragStates = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 0 }));
  await flushUpdates(() => fireGestureHandler(getByGestureTestId('chart-cursor'), dragStates));
  expect(screen.getByText('12:00 AM PDT')).toBeOnTheScreen();
});

it('starts another date at midday', async () => {
  await renderComparison();
  await pressControl('Next day');
  expect(screen.getByText('12:00 PM PDT')).toBeOnTheScreen();
});

it('opens a station on the chosen date', async () => {
  await renderComparison();
  await pressControl('Next day');
  await pressControl(/Deception Pass/);
  expect(screen.getByRole('button', { name: /^Thu, Jul 16. Choose a date/ })).toBeOnTheScreen();
  expect(screen.getByText(/PUG1701/)).toBeOnTheScreen();
});

it('requests only the rows near the screen when there are 200 favorites', async () => {
  const pairs = BUNDLED_STATIONS.filter(({ datums }) => datums.includes('MLLW'))
    .slice(0, 200)
    .map(({ id }) => [id]);
  const { predictionSource } = await renderComparison(pairs);
  const requestCountBefore = predictionSource.requests.length;
  await pressControl('Previous day');
  const rowRequests = predictionSource.requests
    .slice(requestCountBefore)
    .filter(({ priority, resource }) => priority === 'row' && resource === 'events');
  // The test's rows are 64 pt high, so about 20 of them are mounted.
  expect(rowRequests.length).toBeGreaterThan(0);
  expect(rowRequests.length).toBeLessThan(30);
});

it('explains what to do without favorites', async () => {
  await renderApp({ path: 'compare' });
  expect(screen.getByText('No favorites to compare')).toBeOnTheScreen();
});

describe('without a connection', () => {
  it('draws the cached curves', async () => {
    await renderAppOffline(FAVORITES, 'compare');
    expect(screen.getAllByRole('img', { name: /^Chart/ })).toHaveLength(2);
  });

  it('says in each row that a date outside the cache is unavailable', async () => {
    await renderAppOffline(FAVORITES, 'compare');
    await pressControl('Previous day');
    expect(screen.getAllByText('Predictions unavailable offline')).toHaveLength(2);
  });
});
