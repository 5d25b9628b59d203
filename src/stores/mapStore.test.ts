import { setImmediate } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { createFakeClock } from '@test/fakes/clock';
import { createFakeLocationProvider, FRIDAY_HARBOR } from '@test/fakes/locationProvider';
import { getStation } from '@test/fakes/stations';

import { createLocationStore } from './locationStore';
import { createMapStore } from './mapStore';

const TIDE_STATION = getStation('9449880');
const CURRENT_STATION = getStation('PUG1701');
const SEATTLE = { kind: 'town', name: 'Seattle', lat: 47.606, lon: -122.332 };

function createTestStore(locationOptions = {}) {
  const stations = [TIDE_STATION, CURRENT_STATION];
  const findStation = (id) => stations.find((station) => station.id === id);
  const locationProvider = createFakeLocationProvider(locationOptions);
  const catalog = createStore(() => ({ stations, findStation }));
  const location = createLocationStore({ locationProvider, clock: createFakeClock() });
  return { getState: createMapStore({ catalog, location }).getState, location, locationProvider };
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

  getState().showSearchResult({ ...TIDE_STATION, kind: 'station', station: TIDE_STATION });

  expect(getState()).toMatchObject({ selectedStations: [TIDE_STATION], searchResult: null });
});

it('shows a waterbody in a wider view than a town at the same position', () => {
  const { getState } = createTestStore();
  getState().showSearchResult({ ...FRIDAY_HARBOR, kind: 'town', name: 'Friday Harbor' });
  const townZoom = getState().camera.zoom;

  getState().showSearchResult({ ...FRIDAY_HARBOR, kind: 'waterbody', name: 'San Juan Channel' });

  expect(getState().camera.zoom).toBeLessThan(townZoom);
});

it('removes the search result when a gesture starts', () => {
  const { getState } = createTestStore();
  getState().showSearchResult(SEATTLE);

  getState().startGesture();

  expect(getState().searchResult).toBeNull();
});

it('keeps a requested view when the position arrives later', async () => {
  const { getState } = createTestStore({ permission: 'granted' });

  const request = getState().locateUser();
  getState().showSearchResult(SEATTLE);
  await request;

  expect(getState().camera.center).toEqual({ lat: 47.606, lon: -122.332 });
});

it('reports the result of a refresh that supersedes its location request', async () => {
  const { getState, location, locationProvider } = createTestStore({ permission: 'granted' });
  const resolvers = [];
  locationProvider.getPosition = () => new Promise((resolve) => resolvers.push(resolve));
  const request = getState().locateUser();
  await setImmediate();
  void location.getState().refreshLocation();

  resolvers[0]({ status: 'found', position: FRIDAY_HARBOR });
  await setImmediate();
  resolvers[1]({ status: 'servicesOff' });

  expect(await request).toBe('servicesOff');
});
