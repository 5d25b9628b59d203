import { z } from 'zod';

import { createFakeStorage } from '@test/fakes/storage';
import { flushPromises } from '@test/offlineEngine';

import { loadPersistedStore } from './persistedStore';

function loadCounter(storage, onWriteError = jest.fn()) {
  const schema = z.object({ count: z.number() });
  const defaultState = { count: 0 };
  return loadPersistedStore({ storage, onWriteError, key: 'counter', schema, defaultState });
}

it('writes each change in a versioned document', async () => {
  const storage = createFakeStorage();
  (await loadCounter(storage)).setState({ count: 2 });
  expect(storage.items.get('counter')).toBe('{"version":1,"data":{"count":2}}');
});

it.each([
  ['{"version":1,"data":{"count":2}}', 2],
  ['{"version":2,"data":{"count":2}}', 0],
  ['{"version":1,"data":{"count":"2"}}', 0],
  ['{"version":1,"da', 0],
])('loads %s as %i', async (text, count) => {
  expect((await loadCounter(createFakeStorage({ counter: text }))).getState()).toEqual({ count });
});

it('reports a failed write', async () => {
  const storage = createFakeStorage();
  const onWriteError = jest.fn();
  const store = await loadCounter(storage, onWriteError);
  storage.isFull = true;
  store.setState({ count: 1 });
  await flushPromises();
  expect(onWriteError).toHaveBeenCalledTimes(1);
});

it('rejects when the storage cannot be read', async () => {
  const storage = { getItem: () => Promise.reject(new Error('Locked.')) };
  await expect(loadCounter(storage)).rejects.toThrow('Storage read failed for key "counter".');
});
