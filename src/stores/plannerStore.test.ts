import { getStation } from '@test/fakes/stations';
import { createFakeStorage } from '@test/fakes/storage';

import { findSavedQuery, loadPlannerStore } from './plannerStore';

const TIDES = { station: getStation('9449880'), variant: 'MLLW' };
const QUERY = { comparison: 'heightAbove', threshold: 2, daylightOnly: false, weekendsOnly: true };

const loadStore = (storage = createFakeStorage()) =>
  loadPlannerStore({ storage, onWriteError: jest.fn() });

it('restores the last query after a restart', async () => {
  const storage = createFakeStorage();
  const store = await loadStore(storage);
  store.saveQuery(TIDES, { ...QUERY, threshold: 1 });
  store.saveQuery(TIDES, QUERY);
  expect(findSavedQuery((await loadStore(storage)).getState(), TIDES)).toEqual(QUERY);
});

it.each([
  ['datum', { ...TIDES, variant: 'MSL' }],
  ['station', { ...TIDES, station: getStation('9447130') }],
])('does not apply a height to another %s', async (_name, stationVariant) => {
  const store = await loadStore();
  store.saveQuery(TIDES, QUERY);
  expect(findSavedQuery(store.getState(), stationVariant)).toBeUndefined();
});

it('applies a speed to every current station', async () => {
  const store = await loadStore();
  const query = { ...QUERY, comparison: 'speedBelow' };
  store.saveQuery({ station: getStation('PUG1701'), variant: '33' }, query);
  const otherStation = { station: getStation('NYH1927'), variant: '13' };
  expect(findSavedQuery(store.getState(), otherStation)).toEqual(query);
});

it('drops the oldest query past 200', async () => {
  const store = await loadStore();
  store.saveQuery(TIDES, QUERY);
  for (let index = 0; index < 200; index += 1) {
    store.saveQuery({ ...TIDES, station: { ...TIDES.station, id: String(index) } }, QUERY);
  }
  expect(store.getState().savedQueries).toHaveLength(200);
  expect(findSavedQuery(store.getState(), TIDES)).toBeUndefined();
});
