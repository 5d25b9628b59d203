import type { Station } from '../station';
import { searchTable } from './textSearch';
import { createTextTable, type SearchFields } from './textTable';

interface StationSearchResult {
  /** Best match first. */
  stations: Station[];
  isCorrected: boolean;
}

type StationSearch = (query: string) => StationSearchResult;

/** NOAA names a station by its site and then qualifies it: "Seattle (Madison St.), Elliott Bay". */
export function getStationFields(station: Station): SearchFields {
  const { id, name, state, waterbodyName, waterbodyAliases } = station;
  const separatorOffset = name.search(/[,(]/);
  const titleLength = separatorOffset > 0 ? separatorOffset : name.length;
  return {
    title: name.slice(0, titleLength),
    qualifier: name.slice(titleLength),
    keywords: `${id} ${waterbodyName ?? ''} ${waterbodyAliases.join(' ')}`,
    state,
  };
}

/** Normalizes the text of `stations` once and returns the function that searches it. */
export function createStationSearch(stations: readonly Station[]): StationSearch {
  const table = createTextTable(stations.map(getStationFields));
  return (query) => {
    const { matches, isCorrected } = searchTable(table, query);
    return { stations: matches.flatMap(({ rowIndex }) => stations[rowIndex] ?? []), isCorrected };
  };
}
