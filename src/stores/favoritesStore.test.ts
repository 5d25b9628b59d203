import { createFakeClock } from '@test/fakes/clock';
import { createFakeStorage } from '@test/fakes/storage';
import { flushPromises } from '@test/offlineEngine';

import { loadFavoritesStore } from './favoritesStore';

const clock = createFakeClock('2026-07-15T18:00:00Z');

async function loadStore(storage = createFakeStorage(), stationIds = []) {
  const onWriteError = jest.fn();
  const store = await loadFavoritesStore({ storage, clock, onWriteError });
  stationIds.forEach((stationId) => store.getState().addFavorite(stationId, 'MLLW'));
  await flushPromises();
  const listIds = () => store.getState().favorites.map(({ stationId }) => stationId);
  return { store, storage, onWriteError, listIds, ...store.getState() };
}

it('keeps the order, datum and bin across a restart', async () => {
  const { storage, addFavorite, moveFavorite } = await loadStore(undefined, ['9449880']);
  addFavorite('PUG1701', '0');
  moveFavorite('PUG1701', 0);
  await flushPromises();
  const addedAt = '2026-07-15T18:00:00.000Z';
  expect((await loadStore(storage)).favorites).toEqual([
    { stationId: 'PUG1701', position: 0, datum: null, bin: 0, addedAt },
    { stationId: '9449880', position: 1, datum: 'MLLW', bin: null, addedAt },
  ]);
});

it('lists a station once when it is added twice', async () => {
  const { listIds } = await loadStore(undefined, ['A', 'B', 'A']);
  expect(listIds()).toEqual(['A', 'B']);
});

it('restores a removed favorite to its position', async () => {
  const { favorites, removeFavorite, restoreFavorite, listIds } = await loadStore(undefined, [
    'A',
    'B',
    'C',
  ]);
  removeFavorite('B');
  restoreFavorite(favorites[1]);
  expect(listIds()).toEqual(['A', 'B', 'C']);
});

it('does not add a favorite when the variant of another station changes', async () => {
  const { setFavoriteVariant, listIds } = await loadStore();
  setFavoriteVariant('A', 'MSL');
  expect(listIds()).toEqual([]);
});

it('refuses the 201st favorite', async () => {
  const stationIds = Array.from({ length: 200 }, (_, index) => `S${index}`);
  const { addFavorite, listIds } = await loadStore(undefined, stationIds);
  expect(addFavorite('S200', 'MLLW')).toBe('limitReached');
  expect(listIds()).toEqual(stationIds);
});

it('reverts and reports changes that cannot be written', async () => {
  const { storage, addFavorite, removeFavorite, listIds, onWriteError } = await loadStore(
    undefined,
    ['A'],
  );
  storage.isFull = true;
  addFavorite('B', 'MLLW');
  removeFavorite('A');
  await flushPromises();
  expect(listIds()).toEqual(['A']);
  expect(onWriteError).toHaveBeenCalledTimes(1);
});

it('rejects when the storage cannot be read', async () => {
  const storage = { ...createFakeStorage(), getItem: () => Promise.reject(new Error('Locked.')) };
  await expect(loadStore(storage)).rejects.toThrow('Locked.');
});

describe('with an unreadable list', () => {
  const createStorage = () =>
    createFakeStorage({
      'fairtide:favorites': '{"version":1,"da',
      'fairtide:predictions:PUG1701:24': '',
    });

  it('rebuilds the list from the cache keys', async () => {
    expect(await loadStore(createStorage())).toMatchObject({
      wasRebuilt: true,
      favorites: [{ stationId: 'PUG1701', bin: 24 }],
    });
  });

  it('copies the text to the backup key before the first write', async () => {
    const { storage } = await loadStore(createStorage(), ['A']);
    expect(storage.items.get('fairtide:favoritesBackup')).toBe('{"version":1,"da');
  });

  it('stops reporting it once the rebuilt list is accepted', async () => {
    const { storage, acceptRebuiltList } = await loadStore(createStorage());
    acceptRebuiltList();
    await flushPromises();
    expect((await loadStore(storage)).wasRebuilt).toBe(false);
  });
});
