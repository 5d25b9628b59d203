import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readDocument, writeDocument, type KeyValueStorage } from '@/services/storage';

export interface PersistenceContext {
  storage: KeyValueStorage;
  /** Tells the user that a change was not saved. */
  onWriteError: () => void;
}

interface PersistedStoreOptions<State> extends PersistenceContext {
  key: string;
  schema: z.ZodType<State>;
  defaultState: State;
}

/**
 * Loads the document at `key` into a store and writes every later state back.
 * Rejects when the storage cannot be read: starting from `defaultState` would overwrite the
 * user's document on the next change.
 */
export async function loadPersistedStore<State>({
  storage,
  onWriteError,
  key,
  schema,
  defaultState,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  const result = await readDocument(storage, key, schema);
  if (result.status === 'unavailable') {
    throw new Error(`Storage read failed for key "${key}".`);
  }
  const store = createStore<State>(() => (result.status === 'found' ? result.data : defaultState));
  store.subscribe((state) => {
    writeDocument(storage, key, state).catch(onWriteError);
  });
  return store;
}
