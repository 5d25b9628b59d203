import PQueue from 'p-queue';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { cacheRecordSchema, type CacheRecord } from '@/domain/cacheRecord';
import {
  EMPTY_STATION_CACHE,
  findRecord,
  refreshFailureSchema,
  selectStationCache,
  type RefreshFailure,
  type StationCache,
  type StationCaches,
  type StoredRecord,
} from '@/domain/stationCache';

import {
  getSizeBytes,
  readDocument,
  serializeDocument,
  writeDocument,
  type KeyValueStorage,
} from '../storage';
import { getRecordKey, listRecordIds, type RecordId } from './recordKeys';

const FAILURES_KEY = 'fairtide:refreshFailures';
export const MAX_RECORD_SIZE_BYTES = 40_000;

const failuresSchema = z.array(z.tuple([z.string(), refreshFailureSchema]));

/** The stored predictions, mirrored in memory. A record enters `store` only once it is stored. */
export interface PredictionCache {
  store: StoreApi<StationCaches>;
  getStationCache(stationId: string): StationCache;
  /** Reads the station's records that are not in memory yet. Never rejects. */
  loadRecords(stationId: string): Promise<void>;
  /** Rejects, leaving the previous record in place, when the write fails. */
  writeRecord(record: CacheRecord): Promise<void>;
  /** Never rejects. A record that cannot be removed stays listed. */
  removeRecord(recordId: RecordId): Promise<void>;
  setFailure(stationId: string, failure: RefreshFailure | null): void;
  setRefreshing(stationId: string, isRefreshing: boolean): void;
}

async function readInitialCaches(storage: KeyValueStorage): Promise<StationCaches> {
  const [recordIds, failures] = await Promise.all([
    listRecordIds(storage),
    readDocument(storage, FAILURES_KEY, failuresSchema),
  ]);
  const caches = new Map<string, StationCache>();
  for (const [stationId, failure] of failures.status === 'found' ? failures.data : []) {
    caches.set(stationId, { ...EMPTY_STATION_CACHE, failure });
  }
  for (const { stationId, variant } of recordIds) {
    const cache = selectStationCache(caches, stationId);
    const keyedVariants = [...cache.keyedVariants, variant];
    caches.set(stationId, { ...cache, keyedVariants, isLoaded: false });
  }
  return caches;
}

async function readRecord(
  storage: KeyValueStorage,
  recordId: RecordId,
): Promise<StoredRecord | null> {
  const key = getRecordKey(recordId);
  const result = await readDocument(storage, key, cacheRecordSchema);
  if (result.status !== 'found' || getRecordKey(result.data) !== key) return null;
  return { ...result.data, sizeBytes: result.sizeBytes };
}

function omitVariant(cache: StationCache, variant: string) {
  return {
    keyedVariants: cache.keyedVariants.filter((keyedVariant) => keyedVariant !== variant),
    records: cache.records.filter((record) => record.variant !== variant),
  };
}

/** Lists the stored keys and parses no record, so its cost does not grow with the cache's size. */
export async function openPredictionCache(storage: KeyValueStorage): Promise<PredictionCache> {
  const initialCaches = await readInitialCaches(storage);
  const store = createStore<StationCaches>(() => initialCaches);
  // One operation at a time keeps memory and storage in the same order.
  const storageQueue = new PQueue({ concurrency: 1 });

  function getStationCache(stationId: string): StationCache {
    return selectStationCache(store.getState(), stationId);
  }

  function updateStationCache(stationId: string, changes: Partial<StationCache>): void {
    const cache = { ...getStationCache(stationId), ...changes };
    store.setState((caches) => new Map(caches).set(stationId, cache), true);
  }

  async function loadRecords(stationId: string): Promise<void> {
    const cache = getStationCache(stationId);
    const unreadVariants = cache.keyedVariants.filter((variant) => !findRecord(cache, variant));
    const results = await Promise.all(
      unreadVariants.map((variant) => readRecord(storage, { stationId, variant })),
    );
    const newRecords = results.filter((record) => record !== null);
    if (cache.isLoaded && newRecords.length === 0) return;
    updateStationCache(stationId, { isLoaded: true, records: [...cache.records, ...newRecords] });
  }

  async function writeRecord(record: CacheRecord): Promise<void> {
    const key = getRecordKey(record);
    const text = serializeDocument(record);
    const sizeBytes = getSizeBytes(text);
    if (sizeBytes > MAX_RECORD_SIZE_BYTES) {
      throw new Error(`Record "${key}" has ${sizeBytes} bytes, over ${MAX_RECORD_SIZE_BYTES}.`);
    }
    await storage.setItem(key, text);
    const others = omitVariant(getStationCache(record.stationId), record.variant);
    updateStationCache(record.stationId, {
      keyedVariants: [...others.keyedVariants, record.variant],
      records: [...others.records, { ...record, sizeBytes }],
    });
  }

  async function removeRecord({ stationId, variant }: RecordId): Promise<void> {
    try {
      await storage.removeItem(getRecordKey({ stationId, variant }));
      updateStationCache(stationId, omitVariant(getStationCache(stationId), variant));
    } catch {
      // The variant stays in keyedVariants, so the next cleanup repeats the removal.
    }
  }

  function setFailure(stationId: string, failure: RefreshFailure | null): void {
    if (getStationCache(stationId).failure === failure) return;
    updateStationCache(stationId, { failure });
    const failures = [...store.getState()].flatMap(([id, cache]) =>
      cache.failure ? [[id, cache.failure]] : [],
    );
    // If this write fails, the only effect is an early retry after a restart.
    writeDocument(storage, FAILURES_KEY, failures).catch(() => undefined);
  }

  return {
    store,
    getStationCache,
    loadRecords: (stationId) => storageQueue.add(() => loadRecords(stationId)),
    writeRecord: (record) => storageQueue.add(() => writeRecord(record)),
    removeRecord: (recordId) => storageQueue.add(() => removeRecord(recordId)),
    setFailure,
    setRefreshing: (stationId, isRefreshing) => updateStationCache(stationId, { isRefreshing }),
  };
}
