import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import type { GazetteerEntry } from '@/domain/search/gazetteer';
import { createGeoSearch, type GeoSearch } from '@/domain/search/geoSearch';
import type { Station } from '@/domain/station';
import { yieldThread } from '@/services/yieldThread';

import { useGazetteer } from './useGazetteer';

async function prepareGeoSearch(gazetteer: GazetteerEntry[], stations: readonly Station[]) {
  return { stations, search: await createGeoSearch(gazetteer, stations, yieldThread) };
}

/** The place search, prepared once per catalog for all callers; undefined until it is ready. */
export function useGeoSearch(): GeoSearch | undefined {
  const gazetteer = useGazetteer();
  const stations = useStore(useStores().catalog, (catalog) => catalog.stations);
  return useQuery({
    queryKey: ['geoSearch'],
    queryFn: gazetteer ? () => prepareGeoSearch(gazetteer, stations) : skipToken,
    staleTime: (query) => (query.state.data?.stations === stations ? Infinity : 0),
    gcTime: Infinity,
    structuralSharing: false,
  }).data?.search;
}
