import { screen } from '@testing-library/react-native';

import { createFakePredictionSource } from '@test/fakes/predictionSource';
import { pressControl, renderApp } from '@test/renderApp';
import { renderAppOffline } from '@test/renderFavoritesApp';

const JULY_PATH = 'station/9449880/month?date=2026-07-01';

const getRowLabel = (name) => screen.getByRole('button', { name }).props.accessibilityLabel;

it('gives a day its events, sun and moon, with the datum, zone and disclaimer', async () => {
  await renderApp({ path: JULY_PATH });
  expect(getRowLabel(/^Thu, Jul 2\./)).toMatch(
    /High 6.6 ft at 5:00 AM. Low 0.0 ft at 11:00 AM. .* Sunrise 5:1\d AM. Sunset 9:1\d PM. Waning gibbous.$/,
  );
  expect(screen.getByText('MLLW · Times in PDT')).toBeOnTheScreen();
  expect(screen.getByText(/Not for primary navigation/)).toBeOnTheScreen();
});

it('sends one request, for events', async () => {
  const { predictionSource } = await renderApp({ path: JULY_PATH });
  expect(predictionSource.requests.map(({ resource }) => resource)).toEqual(['events']);
});

it('announces a day with one of the strongest currents', async () => {
  await renderApp({ path: 'station/PUG1701/month?date=2026-07-01' });
  expect(getRowLabel(/^Thu, Jul 2\./)).toContain('Among the strongest.');
});

it('steps to the next month, and names both zones of a month in which DST ends', async () => {
  await renderApp({ path: 'station/9449880/month?date=2026-10-01' });
  await pressControl('Next month');
  expect(screen.getByText('Sun, Nov 1')).toBeOnTheScreen();
  expect(screen.getByText('MLLW · Times in PDT, then PST')).toBeOnTheScreen();
});

it('opens a day', async () => {
  await renderApp({ path: JULY_PATH });
  await pressControl(/^Fri, Jul 3\./);
  expect(screen.getByRole('button', { name: /^Fri, Jul 3. Choose a date/ })).toBeOnTheScreen();
});

it.each([
  ['9497645', /Sun up all day\./],
  ['9468756', /Sunset 1:\d\d AM next day\./],
])('describes the June sun at station %s', async (stationId, expected) => {
  await renderApp({ path: `station/${stationId}/month?date=2026-06-01` });
  expect(getRowLabel(/^Fri, Jun 5\./)).toMatch(expected);
});

it('loads on Retry after a service error', async () => {
  const predictionSource = createFakePredictionSource();
  predictionSource.failWith('service');
  await renderApp({ path: JULY_PATH, predictionSource });
  predictionSource.failWith(null);
  await pressControl('Retry');
  expect(screen.getByText('Wed, Jul 1')).toBeOnTheScreen();
});

describe('without a connection', () => {
  it('shows only the cached days of a favorite', async () => {
    await renderAppOffline([['9449880']], JULY_PATH);
    expect(screen.getByText('Saved days only, Jul 15 – Jul 28')).toBeOnTheScreen();
    expect(screen.getByText('Today, Jul 15')).toBeOnTheScreen();
    expect(screen.queryByText('Tue, Jul 14')).toBeNull();
  });

  it('says that a month with no cached day is unavailable', async () => {
    await renderAppOffline([['9449880']], JULY_PATH);
    await pressControl('Next month');
    expect(screen.getByText('Predictions unavailable offline')).toBeOnTheScreen();
  });
});
