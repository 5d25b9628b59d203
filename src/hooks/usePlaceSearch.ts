import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/DependencyProvider';
import type { GazetteerEntry } from '@/domain/search/gazetteer';
import { createPlaceSearch, type PlaceSearch } from '@/domain/search/placeSearch';
import type { Station } from '@/domain/station';
import { yieldThread } from '@/services/yieldThread';

import { useGazetteer } from './useGazetteer';

async function preparePlaceSearch(gazetteer: GazetteerEntry[], stations: readonly Station[]) {
  return { stations, search: await createPlaceSearch(gazetteer, stations, yieldThread) };
}

/** The place search, prepared once per catalog for all callers; undefined until it is ready. */
export function usePlaceSearch(): PlaceSearch | undefined {
  const gazetteer = useGazetteer();
  const stations = useStore(useStores().catalog, (catalog) => catalog.stations);
  return useQuery({
    queryKey: ['placeSearch'],
    queryFn: gazetteer ? () => preparePlaceSearch(gazetteer, stations) : skipToken,
    staleTime: (query) => (query.state.data?.stations === stations ? Infinity : 0),
    gcTime: Infinity,
    structuralSharing: false,
  }).data?.search;
}
