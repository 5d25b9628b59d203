import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { LocationProvider } from '@/services/location';

import { loadPersistedStore, type PersistenceContext } from './persistedStore';

const searchOriginSchema = z.object({
  name: z.string(),
  state: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
});
export type SearchOrigin = z.infer<typeof searchOriginSchema>;

interface SearchOriginState {
  /** The place search result that Nearby is centered on; null for the device's position. */
  searchOrigin: SearchOrigin | null;
}

/** A stored origin survives a restart only while the app has no location permission. */
export async function loadSearchOriginStore(
  context: PersistenceContext & { locationProvider: LocationProvider },
): Promise<StoreApi<SearchOriginState>> {
  const store = await loadPersistedStore<SearchOriginState>({
    ...context,
    key: 'fairtide:searchOrigin',
    schema: z.object({ searchOrigin: searchOriginSchema.nullable() }),
    defaultState: { searchOrigin: null },
  });
  const hasOrigin = store.getState().searchOrigin !== null;
  if (hasOrigin && (await context.locationProvider.getPermission()) === 'granted') {
    store.setState({ searchOrigin: null });
  }
  return store;
}
