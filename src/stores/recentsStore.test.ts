import fc from 'fast-check';

import { createFakeClock } from '@test/fakes/clock';
import { createFakeStorage } from '@test/fakes/storage';

import { loadRecentsStore } from './recentsStore';

function loadStore(storage = createFakeStorage()) {
  return loadRecentsStore({ storage, clock: createFakeClock(), onWriteError: jest.fn() });
}

function listIds(store) {
  return store.getState().recents.map((recent) => recent.stationId);
}

it('holds the last 30 distinct stations of any sequence of views, newest first', async () => {
  const idSequences = fc.array(fc.nat(50).map(String), { maxLength: 120, size: 'max' });
  await fc.assert(
    fc.asyncProperty(idSequences, async (viewedIds) => {
      const store = await loadStore();
      viewedIds.forEach((id) => store.recordView(id));
      expect(listIds(store)).toEqual([...new Set([...viewedIds].reverse())].slice(0, 30));
    }),
  );
});

it('keeps a view and its time after a restart', async () => {
  const storage = createFakeStorage();
  (await loadStore(storage)).recordView('9449880');
  expect((await loadStore(storage)).getState().recents).toEqual([
    { stationId: '9449880', viewedAt: '2026-07-15T18:00:00.000Z' },
  ]);
});

it('restores cleared stations behind those viewed since', async () => {
  const store = await loadStore();
  ['A', 'B'].forEach((id) => store.recordView(id));
  const clearedRecents = store.getState().recents;
  store.clearRecents();
  ['A', 'C'].forEach((id) => store.recordView(id));
  store.restoreRecents(clearedRecents);
  expect(listIds(store)).toEqual(['C', 'A', 'B']);
});
