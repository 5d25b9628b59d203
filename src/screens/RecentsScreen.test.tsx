import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { serializeDocument } from '@/services/storage';
import { createFakeStorage } from '@test/fakes/storage';
import { pressControl, renderApp, restartApp, flushUpdates } from '@test/renderApp';

const STATION_NAME = 'Friday Harbor, San Juan Island';

async function renderAfterStationView() {
  return restartApp(await renderApp({ path: 'station/9449880' }), 'recents');
}

it('shows the empty state on a fresh install', async () => {
  await renderApp({ path: 'recents' });
  expect(screen.getByText('No recent stations')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});

it('shows the time since the last view', async () => {
  const { clock } = await renderAfterStationView();
  await flushUpdates(() => clock.advanceTime(12 * MINUTE_MS));
  expect(screen.getByText('12 min ago · Friday Harbor')).toBeOnTheScreen();
});

it('empties the list with Clear', async () => {
  await renderAfterStationView();
  await pressControl('Clear');
  expect(screen.getByText('No recent stations')).toBeOnTheScreen();
});

it('restores the list with Undo', async () => {
  await renderAfterStationView();
  await pressControl('Clear');
  await pressControl('Undo');
  expect(screen.getByText(STATION_NAME)).toBeOnTheScreen();
});

it('omits a stored id that is not in the catalog', async () => {
  const viewedAt = '2026-07-15T17:00:00.000Z';
  const recents = ['0000000', '9449880'].map((stationId) => ({ stationId, viewedAt }));
  const storage = createFakeStorage({ 'fairtide:recents': serializeDocument({ recents }) });
  await renderApp({ path: 'recents', storage });
  expect(screen.getByText('1 recent station')).toBeOnTheScreen();
});
