import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyCatalogDiff,
  catalogDiffSchema,
  computeCatalogDiff,
  EMPTY_CATALOG_DIFF,
  isPlausibleList,
  type CatalogDiff,
} from '@/domain/catalog/catalogDiff';
import {
  FIRST_REFRESH_DELAY_MS,
  isRefreshDue,
  REFRESH_INTERVAL_MS,
  REFRESH_RETRY_DELAY_MS,
} from '@/domain/catalog/refreshSchedule';
import { indexById } from '@/domain/catalog/stationRecord';
import type { Station } from '@/domain/station';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import type { CatalogSource } from '@/services/catalog/catalogSource';
import type { Clock } from '@/services/clock';
import type { NetworkMonitor } from '@/services/networkMonitor';
import {
  readDocument,
  serializeDocument,
  writeDocument,
  type KeyValueStorage,
} from '@/services/storage';

export interface CatalogState {
  /** The listed stations, sorted by name. */
  stations: readonly Station[];
  /** Ignores the case of `id`, and also finds a station that NOAA no longer lists. */
  findStation: (id: string) => Station | undefined;
}

export type CatalogStore = StoreApi<CatalogState>;

interface CatalogContext {
  storage: KeyValueStorage;
  clock: Clock;
  networkMonitor: NetworkMonitor;
  catalogSource: CatalogSource;
}

const STORAGE_KEY = 'fairtide:catalog';
/** At most 1.8 MB in UTF-8. Android cannot read back a value of more than 2 MB. */
const MAX_DIFF_LENGTH = 600_000;
/** Keeps the download and its parsing away from the first screen. */
const START_UP_DELAY_MS = 10_000;

const documentSchema = z.object({ nextRefreshMs: z.number(), diff: catalogDiffSchema });

type CatalogDocument = z.infer<typeof documentSchema>;

function createCatalogState(diff: CatalogDiff): CatalogState {
  const stations = applyCatalogDiff(BUNDLED_STATIONS, diff);
  const stationsById = indexById([...diff.dropped, ...stations]);
  return { stations, findStation: (id) => stationsById.get(id.toLowerCase()) };
}

function scheduleRefreshes(
  store: CatalogStore,
  initialDocument: CatalogDocument,
  { storage, clock, networkMonitor, catalogSource }: CatalogContext,
): void {
  let { nextRefreshMs, diff } = initialDocument;
  const loadedAtMs = clock.getTimeMs();

  async function refreshCatalog(nowMs: number): Promise<void> {
    // Set before the request, so that no failure or restart repeats the download the same day.
    nextRefreshMs = nowMs + REFRESH_RETRY_DELAY_MS;
    await writeDocument(storage, STORAGE_KEY, { nextRefreshMs, diff });

    const records = await catalogSource.fetchStationRecords();
    if (!isPlausibleList(BUNDLED_STATIONS, records)) return;
    const nextDiff = computeCatalogDiff(BUNDLED_STATIONS, records, diff);
    const serializedDiff = serializeDocument(nextDiff);
    if (serializedDiff.length > MAX_DIFF_LENGTH) return;

    // Stored before it is shown: a new station could otherwise become a favorite and be absent after a restart.
    const document = { nextRefreshMs: nowMs + REFRESH_INTERVAL_MS, diff: nextDiff };
    await writeDocument(storage, STORAGE_KEY, document);
    if (serializedDiff !== serializeDocument(diff)) store.setState(createCatalogState(nextDiff));
    ({ nextRefreshMs, diff } = document);
  }

  clock.subscribe(() => {
    const nowMs = clock.getTimeMs();
    const isStartingUp = Math.abs(nowMs - loadedAtMs) < START_UP_DELAY_MS;
    if (isStartingUp || !networkMonitor.isOnline() || !isRefreshDue(nextRefreshMs, nowMs)) return;
    // A failed refresh leaves a usable catalog, so the user is not told.
    refreshCatalog(nowMs).catch(() => undefined);
  });
}

/** Loads the bundled catalog with the stored difference, and refreshes it when that is due. */
export async function loadCatalogStore(context: CatalogContext): Promise<CatalogStore> {
  const { storage, clock } = context;
  const result = await readDocument(storage, STORAGE_KEY, documentSchema);
  const document =
    result.status === 'found'
      ? result.data
      : { nextRefreshMs: clock.getTimeMs() + FIRST_REFRESH_DELAY_MS, diff: EMPTY_CATALOG_DIFF };
  const store = createStore(() => createCatalogState(document.diff));

  // A document that could not be read may hold dropped stations, so it is never overwritten.
  if (result.status === 'unavailable') return store;
  if (result.status !== 'found') {
    writeDocument(storage, STORAGE_KEY, document).catch(() => undefined);
  }
  scheduleRefreshes(store, document, context);
  return store;
}
