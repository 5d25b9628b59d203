import { useDeferredValue, useMemo } from 'react';

import { createStationSearch } from '@/domain/search/stationSearch';
import type { Station } from '@/domain/station';
import { filterStations } from '@/domain/stationFilters';

import { useStationFilters } from './useStationFilters';

const NO_STATIONS: readonly Station[] = [];

export interface StationResults {
  /** Best match first while searching, otherwise in the catalog's order. */
  stations: Station[];
  isSearching: boolean;
  isCorrected: boolean;
  /** The stations that match the search and that the filters exclude. */
  hiddenCount: number;
}

/** The stations that pass the saved filters and, unless it is blank, match `text`. */
export function useStationResults(text: string): StationResults {
  const { stations: catalog, filters } = useStationFilters();
  const query = useDeferredValue(text).trimStart();
  // The initial value moves the search's setup to a render after the screen's first frame.
  const searchableCatalog = useDeferredValue(catalog, NO_STATIONS);
  const searchStations = useMemo(() => createStationSearch(searchableCatalog), [searchableCatalog]);
  const search = useMemo(
    () => (query === '' ? null : searchStations(query)),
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
