import type { Station } from '../station';
import { searchTable } from './textSearch';
import { createTextTableInBatches, type SearchFields, type YieldThread } from './textTable';

interface StationSearchResult {
  /** Best match first. */
  stations: Station[];
  isCorrected: boolean;
}

export type StationSearch = (query: string) => StationSearchResult;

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
export async function createStationSearch(
  stations: readonly Station[],
  yieldThread: YieldThread,
): Promise<StationSearch> {
  const table = await createTextTableInBatches(stations, getStationFields, yieldThread);
  return (query) => {
    const { matches, isCorrected } = searchTable(table, query);
    return { stations: matches.flatMap(({ rowIndex }) => stations[rowIndex] ?? []), isCorrected };
  };
}
