import { createFakeCatalogSource } from '@test/fakes/catalogSource';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { getStation } from '@test/fakes/stations';
import { createFakeStorage } from '@test/fakes/storage';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';

import { loadCatalogStore } from './catalogStore';

const STORAGE_KEY = 'fairtide:catalog';
const newStation = { ...getStation('9449880'), id: '9449999', name: 'Brown Island' };
const withNewStation = [...BUNDLED_STATIONS, newStation];

async function launchApp({
  stations = BUNDLED_STATIONS,
  storage = createFakeStorage(),
  time,
} = {}) {
  const clock = createFakeClock(time ?? '2026-07-01T12:00:00Z');
  const networkMonitor = createFakeNetworkMonitor();
  const catalogSource = createFakeCatalogSource(stations);
  const store = await loadCatalogStore({ storage, clock, networkMonitor, catalogSource });

  async function advanceClock(durationMs) {
    clock.advanceTime(durationMs);
    await new Promise(setImmediate);
  }

  return { store, storage, networkMonitor, catalogSource, advanceClock };
}

async function launchAndRefresh(stations) {
  const app = await launchApp({ stations });
  await app.advanceClock(7 * DAY_MS);
  return app;
}

describe('findStation', () => {
  it('ignores the case of the id', async () => {
    const { store } = await launchApp();
    expect(store.getState().findStation('pug1701').id).toBe('PUG1701');
  });

  it('returns undefined for an unknown id', async () => {
    const { store } = await launchApp();
    expect(store.getState().findStation('constructor')).toBeUndefined();
  });
});

describe('the refresh schedule', () => {
  it('sends no request in the first week', async () => {
    const { catalogSource, advanceClock } = await launchApp();
    await advanceClock(7 * DAY_MS - MINUTE_MS);
    expect(catalogSource.requestCount).toBe(0);
  });

  it('counts the week from the first launch', async () => {
    const { storage } = await launchApp();
    const { catalogSource, advanceClock } = await launchApp({ storage, time: '2026-07-08T12:00Z' });
    await advanceClock(MINUTE_MS);
    expect(catalogSource.requestCount).toBe(1);
  });

  it('sends no request during start-up', async () => {
    const { storage } = await launchApp();
    const { catalogSource, advanceClock } = await launchApp({ storage, time: '2026-09-01T12:00Z' });
    await advanceClock(2000);
    expect(catalogSource.requestCount).toBe(0);
  });

  it.each([
    [29, 1],
    [30, 2],
  ])('%i days after a refresh has sent %i requests', async (dayCount, requestCount) => {
    const { catalogSource, advanceClock } = await launchAndRefresh(BUNDLED_STATIONS);
    await advanceClock(dayCount * DAY_MS);
    expect(catalogSource.requestCount).toBe(requestCount);
  });

  it('waits for a connection', async () => {
    const { catalogSource, networkMonitor, advanceClock } = await launchApp();
    networkMonitor.setOnline(false);
    await advanceClock(8 * DAY_MS);
    expect(catalogSource.requestCount).toBe(0);

    networkMonitor.setOnline(true);
    await advanceClock(MINUTE_MS);
    expect(catalogSource.requestCount).toBe(1);
  });

  it('retries a failed refresh a day later', async () => {
    const { catalogSource, advanceClock } = await launchApp();
    catalogSource.isFailing = true;
    await advanceClock(7 * DAY_MS);
    await advanceClock(DAY_MS - MINUTE_MS);
    expect(catalogSource.requestCount).toBe(1);

    await advanceClock(MINUTE_MS);
    expect(catalogSource.requestCount).toBe(2);
  });
});

describe('a refresh', () => {
  it('lists a new station', async () => {
    const { store } = await launchAndRefresh(withNewStation);
    expect(store.getState().stations.map(({ id }) => id)).toContain('9449999');
  });

  it('survives a restart', async () => {
    const { storage } = await launchAndRefresh(withNewStation);
    const { store } = await launchApp({ storage });
    expect(store.getState().findStation('9449999').name).toBe('Brown Island');
  });

  it('unlists a dropped station and still finds it by id', async () => {
    const { store } = await launchAndRefresh(BUNDLED_STATIONS.filter(({ id }) => id !== '9449880'));
    expect(store.getState().stations).toHaveLength(6251);
    expect(store.getState().findStation('9449880')).toEqual(getStation('9449880'));
  });

  it('stores only the difference', async () => {
    const { storage } = await launchAndRefresh(withNewStation);
    expect(JSON.parse(storage.items.get(STORAGE_KEY)).data.diff).toMatchObject({
      added: [{ id: '9449999' }],
      changed: [],
      dropped: [],
    });
  });

  it.each([
    ['an unchanged list', BUNDLED_STATIONS],
    ['an empty list', []],
    ['an implausibly short list', BUNDLED_STATIONS.slice(0, 5000)],
    [
      'a difference too large for Android to read back',
      BUNDLED_STATIONS.map((station) => ({ ...station, name: `${station.name} 2` })),
    ],
  ])('leaves the state untouched after %s', async (_description, stations) => {
    const { store } = await launchAndRefresh(stations);
    expect(store.getState() === store.getInitialState()).toBe(true);
  });

  it('lists no station that it could not store', async () => {
    const { store, storage, advanceClock } = await launchApp({ stations: withNewStation });
    storage.isFull = true;
    await advanceClock(7 * DAY_MS);
    expect(store.getState().findStation('9449999')).toBeUndefined();
  });
});

describe('a damaged storage', () => {
  it('falls back to the bundle when the document is invalid', async () => {
    const { store } = await launchApp({ storage: createFakeStorage({ [STORAGE_KEY]: '{"ver' }) });
    expect(store.getState().stations).toHaveLength(6252);
  });

  it('never overwrites a document that it could not read', async () => {
    const storage = createFakeStorage({ [STORAGE_KEY]: 'unread' });
    storage.getItem = () => Promise.reject(new Error('The database is locked.'));
    const { advanceClock } = await launchApp({ storage });
    await advanceClock(7 * DAY_MS);
    expect(storage.items.get(STORAGE_KEY)).toBe('unread');
  });
});
