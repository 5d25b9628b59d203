import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { openLink, pressControl, renderApp, restartApp, flushUpdates } from '@test/renderApp';

// The fake source has a high of 2 m at 00:00 UTC, which is late on the previous day in Washington.
const LAST_HIGH = 'High, 5:00 PM PDT, 6.6 ft';

async function starStation(path = 'station/9449880') {
  const dependencies = await renderApp({ path });
  await pressControl('Add to favorites');
  return dependencies;
}

function restartOffline(dependencies, path) {
  return restartApp({ ...dependencies, networkMonitor: createFakeNetworkMonitor(false) }, path);
}

it('check 1: a fresh install has no favorites', async () => {
  await renderApp({ path: 'favorites' });
  expect(screen.getByText('No favorites yet – tap ☆ on a station')).toBeOnTheScreen();
});

it('check 2: a favorite opens offline through today + 13 and no further', async () => {
  await restartOffline(await starStation(), 'station/9449880?date=2026-07-28');
  expect(screen.getByLabelText(LAST_HIGH)).toBeOnTheScreen();

  await pressControl('Next day');
  expect(screen.getByText('Predictions unavailable offline')).toBeOnTheScreen();
});

it('check 3: another station shows the offline error and the hint', async () => {
  await renderApp({ path: 'station/9447130', networkMonitor: createFakeNetworkMonitor(false) });
  expect(
    screen.getByText('Predictions unavailable offline – favorite this station to keep 14 days'),
  ).toBeOnTheScreen();
});

it('check 11: a stale favorite stays readable during an outage and is retried', async () => {
  const dependencies = await starStation();
  const { clock, predictionSource } = dependencies;
  predictionSource.failWith('service');
  await flushUpdates(() => clock.advanceTime(25 * HOUR_MS));
  await restartApp(dependencies, 'station/9449880');
  expect(screen.getByLabelText(LAST_HIGH)).toBeOnTheScreen();
  expect(screen.getByText('Stale')).toBeOnTheScreen();
  expect(screen.getByText('cached until Jul 28 · retry in 1 min')).toBeOnTheScreen();

  predictionSource.failWith(null);
  await flushUpdates(() => clock.advanceTime(MINUTE_MS));
  expect(screen.getByText('Cached until Jul 29')).toBeOnTheScreen();
});

it('keeps the evening of the last cached day, which is the next day in GMT', async () => {
  await restartOffline(await starStation('station/PUG1701'), 'station/PUG1701?date=2026-07-28');
  expect(screen.getByLabelText(/^Max ebb, 11:00 PM PDT, 2.0 kn/)).toBeOnTheScreen();
});

it('shows cached predictions at launch while every request hangs', async () => {
  const dependencies = await starStation();
  dependencies.predictionSource.suspend();
  await flushUpdates(() => dependencies.clock.advanceTime(25 * HOUR_MS));
  await restartApp(dependencies, 'favorites');
  expect(screen.getByText('High 5:00 PM PDT · 6.6 ft')).toBeOnTheScreen();
});

it('says that a station starred offline is not saved, and saves it on reconnect', async () => {
  const networkMonitor = createFakeNetworkMonitor(false);
  await renderApp({ path: 'station/9449880', networkMonitor });
  await pressControl('Add to favorites');
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

  await flushUpdates(() => networkMonitor.setOnline(true));
  expect(screen.getByText('Cached until Jul 28')).toBeOnTheScreen();
});

it('keeps the stored datum reachable after another is chosen offline', async () => {
  await restartOffline(await starStation(), 'station/9449880');
  await pressControl(/: MLLW$/);
  await pressControl(/^MSL/, 'radio');
  expect(screen.getByText(/MLLW cached until Jul 28$/)).toBeOnTheScreen();

  await pressControl('Show MLLW, saved offline');
  expect(screen.getByLabelText(LAST_HIGH)).toBeOnTheScreen();
});

it('opens a favorite on its saved datum', async () => {
  await restartOffline(await starStation('station/9449880?datum=MSL'), 'favorites');
  await pressControl(/Friday Harbor/);
  expect(screen.getByLabelText('High, 5:00 PM PDT, 3.3 ft')).toBeOnTheScreen();
});

it('reports nothing for a linked datum that the favorite does not keep', async () => {
  await starStation();
  await openLink('station/9449880?datum=MSL');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

it('removes the star and says so when the list cannot be written', async () => {
  const { storage } = await renderApp({ path: 'station/9449880' });
  storage.isFull = true;
  await pressControl('Add to favorites');
  expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
});
