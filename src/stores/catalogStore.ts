import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Station } from '@/domain/station';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import type { KeyValueStorage } from '@/services/storage';

export interface CatalogState {
  /** The listed stations, sorted by name. */
  stations: readonly Station[];
  /** Ignores the case of `id`. */
  findStation: (id: string) => Station | undefined;
}

export type CatalogStore = StoreApi<CatalogState>;

interface CatalogContext {
  storage: KeyValueStorage;
}

export async function loadCatalogStore(_context: CatalogContext): Promise<CatalogStore> {
  const stationsById = new Map(
    BUNDLED_STATIONS.map((station) => [station.id.toLowerCase(), station]),
  );
  return createStore<CatalogState>(() => ({
    stations: BUNDLED_STATIONS,
    findStation: (id) => stationsById.get(id.toLowerCase()),
  }));
}
