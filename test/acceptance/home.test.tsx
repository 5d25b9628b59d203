import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { screen, within } from '@testing-library/react-native';

import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { createFakeLocationProvider } from '@test/fakes/locationProvider';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { listStationCards } from '@test/homeLists';
import { listTableRows, openLink, pressControl, renderApp, restartApp } from '@test/renderApp';

const THEMED_PATHS = ['nearby', 'map', 'stations', 'settings', 'station/9449880'];

/** Class names yield no styles under Jest, so the icons stand for the palette in use. */
function listIconColors() {
  const icons = screen.UNSAFE_getAllByType(MaterialCommunityIcons);
  return [...new Set(icons.map((icon) => icon.props.color))].sort();
}

it('check 4: a denied permission shows "Location off" and the search button', async () => {
  await renderApp({
    path: 'nearby',
    locationProvider: createFakeLocationProvider({
      permission: 'undetermined',
      promptResult: 'denied',
    }),
  });
  expect(screen.getByRole('heading', { name: 'Location off' })).toBeOnTheScreen();

  await pressControl('Search a place');
  expect(screen.getByLabelText('Search places')).toBeOnTheScreen();
});

it('check 8: 3.3 ft displays as 1.0 m', async () => {
  await renderApp({ path: 'station/9449880?datum=MSL' });
  expect(listTableRows()).toContainEqual(expect.stringContaining('High, 5:00 PM PDT, 3.3 ft'));

  await openLink('settings');
  await pressControl('Height: m', 'radio');
  await openLink('station/9449880?datum=MSL');
  expect(listTableRows()).toContainEqual(expect.stringContaining('High, 5:00 PM PDT, 1.0 m'));
});

it('check 8: 2.0 kn displays as 1.0 m/s', async () => {
  await renderApp({ path: 'station/PUG1701' });
  expect(listTableRows()).toContainEqual(expect.stringContaining('5:00 PM PDT, 2.0 kn'));

  await openLink('settings');
  await pressControl('Speed: m/s', 'radio');
  await openLink('station/PUG1701');
  expect(listTableRows()).toContainEqual(expect.stringContaining('5:00 PM PDT, 1.0 m/s'));
});

it('check 9: after 31 stations, Recents shows 30 with the newest first', async () => {
  const viewedStations = BUNDLED_STATIONS.slice(0, 31);
  await renderApp({ networkMonitor: createFakeNetworkMonitor(false) });
  for (const { id } of viewedStations) await openLink(`station/${id}`);
  await openLink('recents');

  const cards = await listStationCards('Recent stations');
  const names = cards.map((card) => within(card).getAllByText(/\w/)[0].props.children);
  const expectedNames = viewedStations.slice(1).map((station) => station.name);
  expect(names).toEqual(expectedNames.reverse());
});

it('check 10: Night red redraws every open screen at once', async () => {
  await renderApp({ settings: { theme: 'light' } });
  for (const path of [...THEMED_PATHS, 'settings']) await openLink(path);
  expect(listIconColors()).not.toContain('#FF0000');

  await pressControl('Theme: Night red', 'radio');
  expect(listIconColors()).toEqual(['#000000', '#FF0000']);
});

it('check 10: Night red stays on every screen after a restart', async () => {
  const dependencies = await renderApp({ path: 'settings' });
  await pressControl('Theme: Night red', 'radio');

  await restartApp(dependencies);
  for (const path of THEMED_PATHS) await openLink(path);
  expect(listIconColors()).toEqual(['#000000', '#FF0000']);
});
