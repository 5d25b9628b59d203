import { createStore } from 'zustand/vanilla';

import { createFakeLocationProvider, FRIDAY_HARBOR } from '@test/fakes/locationProvider';
import { getStation } from '@test/fakes/stations';

import { createMapStore } from './mapStore';

const TIDE_STATION = getStation('9449880');
const CURRENT_STATION = getStation('PUG1701');
const SEATTLE = { name: 'Seattle', lat: 47.606, lon: -122.332 };

function createTestStore(locationOptions = {}) {
  const stations = [TIDE_STATION, CURRENT_STATION];
  const findStation = (id) => stations.find((station) => station.id === id);
  const locationProvider = createFakeLocationProvider(locationOptions);
  const catalog = createStore(() => ({ stations, findStation }));
  return { getState: createMapStore({ catalog, locationProvider }).getState, locationProvider };
}

it('ignores a pressed id that the catalog lacks', () => {
  const { getState } = createTestStore();

  getState().selectStations(['0000000', '9449880']);

  expect(getState().selectedStations).toEqual([TIDE_STATION]);
});

it('deselects the stations of a type that is hidden', () => {
  const { getState } = createTestStore();
  getState().selectStations(['9449880', 'PUG1701']);

  getState().toggleType('tide');

  expect(getState().selectedStations).toEqual([CURRENT_STATION]);
});

it('reveals the hidden type of a station that it shows', () => {
  const { getState } = createTestStore();
  getState().toggleType('tide');

  getState().showStation(TIDE_STATION);

  expect(getState().visibleTypes).toContain('tide');
});

it('selects a search result that is a station', () => {
  const { getState } = createTestStore();

  getState().showSearchResult({ ...TIDE_STATION, station: TIDE_STATION });

  expect(getState()).toMatchObject({ selectedStations: [TIDE_STATION], searchResult: null });
});

it('keeps a requested view when the position arrives later', async () => {
  const { getState } = createTestStore({ permission: 'granted' });

  const refresh = getState().refreshUserPosition();
  getState().showSearchResult(SEATTLE);
  await refresh;

  expect(getState().camera.center).toEqual({ lat: 47.606, lon: -122.332 });
});

it('forgets the position once the permission is revoked', async () => {
  const { getState, locationProvider } = createTestStore({ permission: 'granted' });
  await getState().refreshUserPosition();
  expect(getState().userPosition).toEqual(FRIDAY_HARBOR);

  locationProvider.permission = 'blocked';
  await getState().refreshUserPosition();

  expect(getState().userPosition).toBeNull();
});
