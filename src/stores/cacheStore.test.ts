import { getStation } from '@test/fakes/stations';
import { createDevice, flushPromises, launchEngine } from '@test/offlineEngine';

import { loadCacheStore } from './cacheStore';

let device;
let engine;

beforeEach(async () => {
  device = createDevice();
  engine = await launchEngine(device);
  engine.favorites.getState().addFavorite('9449880', 'MLLW');
  await flushPromises();
  device.predictionSource.requests.length = 0;
});

afterEach(() => engine.stop());

it('reads no record while it loads', async () => {
  const getItem = jest.spyOn(device.storage, 'getItem');
  await loadCacheStore({ ...device, favorites: engine.favorites });
  expect(getItem.mock.calls).toEqual([['fairtide:refreshFailures']]);
});

it('reads a record again after the storage rejected the first read', async () => {
  const { getItem } = device.storage;
  device.storage.getItem = (key) =>
    key.includes('predictions') ? Promise.reject(new Error('Locked.')) : getItem(key);
  device.networkMonitor.setOnline(false);
  engine.stop();
  engine = await launchEngine(device);
  device.storage.getItem = getItem;
  device.clock.advanceTime(60_000);
  await flushPromises();
  expect(engine.getStatus('9449880', 'MLLW').state).toBe('fresh');
});

describe('refreshAll', () => {
  it('reports an outcome for each favorite', async () => {
    const { addFavorite } = engine.favorites.getState();
    addFavorite('8533941', 'MLLW');
    addFavorite('ACT5971', String(getStation('ACT5971').defaultBin));
    addFavorite('RETIRED', 'MLLW');
    device.predictionSource.failWith('timeout', 'curve');
    await engine.cache.getState().refreshAll();
    expect(engine.cache.getState().manualRefreshes).toEqual([
      { stationId: '9449880', outcome: 'timeout' },
      { stationId: '8533941', outcome: 'saved' },
      { stationId: 'ACT5971', outcome: 'weakAndVariable' },
      { stationId: 'RETIRED', outcome: 'unknownStation' },
    ]);
  });

  it('joins a run that is in progress', async () => {
    const { refreshAll } = engine.cache.getState();
    await Promise.all([refreshAll(), refreshAll()]);
    expect(device.predictionSource.requests).toHaveLength(2);
  });

  it('sends no request and starts no backoff while offline', async () => {
    device.networkMonitor.setOnline(false);
    await engine.cache.getState().refreshAll();
    expect(device.predictionSource.requests).toEqual([]);
    expect(engine.getStatus('9449880', 'MLLW').retry).toBeNull();
  });
});
