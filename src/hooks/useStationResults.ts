import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { createStationSearch, type StationSearch } from '@/domain/search/stationSearch';
import type { Station } from '@/domain/station';
import { filterStations } from '@/domain/stationFilters';
import { yieldThread } from '@/services/yieldThread';

import { useStationFilters } from './useStationFilters';

export interface StationResults {
  /** Best match first while searching, otherwise in the catalog's order. */
  stations: Station[];
  isSearching: boolean;
  isCorrected: boolean;
  /** The stations that match the search and that the filters exclude. */
  hiddenCount: number;
}

/** Undefined until the first table is built. A changed `catalog` replaces it in the background. */
function useStationSearch(catalog: readonly Station[]): StationSearch | undefined {
  const [searchStations, setSearchStations] = useState<StationSearch>();
  useEffect(() => {
    void createStationSearch(catalog, yieldThread).then((search) =>
      setSearchStations(() => search),
    );
  }, [catalog]);
  return searchStations;
}

/** The stations that pass the saved filters and, unless it is blank, match `text`. */
export function useStationResults(text: string): StationResults {
  const { stations: catalog, filters } = useStationFilters();
  const query = useDeferredValue(text).trimStart();
  const searchStations = useStationSearch(catalog);
  const search = useMemo(
    () => (searchStations && query !== '' ? searchStations(query) : null),
    [query, searchStations],
  );

  return useMemo(() => {
    const stations = filterStations(search?.stations ?? catalog, filters);
    return {
      stations,
      isSearching: search !== null,
      isCorrected: search?.isCorrected ?? false,
      hiddenCount: search ? search.stations.length - stations.length : 0,
    };
  }, [catalog, filters, search]);
}
