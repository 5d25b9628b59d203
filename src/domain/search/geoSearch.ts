import { bisector, groups, sort } from 'd3-array';

import type { Coordinates } from '../geo';
import type { Station } from '../station';
import { getProminence, type GazetteerEntry } from './gazetteer';
import { getStationFields } from './stationSearch';
import { searchTable } from './textSearch';
import { createTextTableInBatches, type SearchFields, type YieldThread } from './textTable';

export interface GeoSearchResult extends Coordinates {
  kind: 'town' | 'waterbody' | 'station';
  name: string;
  state: string | null;
  /** Present when `kind` is "station". */
  station?: Station;
}

export type GeoSearch = (query: string) => GeoSearchResult[];

/** A gazetteer entry is a candidate as it is, which saves copying 52,000 of them. */
interface Candidate extends Omit<GazetteerEntry, 'state'> {
  state: string | null;
  kind?: 'waterbody' | 'station';
  station?: Station;
}

const MAX_RESULT_COUNT = 30;
/** A common prefix matches thousands of candidates; only the most prominent ones are ranked. */
const MAX_RANKED_COUNT = 400;
/** This much match penalty outweighs a tenfold population. */
const PENALTY_PER_PROMINENCE = 6;
/** A station ranks as a coastal town of this size, and a waterbody as the sum of its stations. */
const STATION_SIZE = { population: 200, isCoastal: true };

function createStationCandidate(station: Station): Candidate {
  const { name, state, lat, lon } = station;
  const { population, isCoastal } = STATION_SIZE;
  return { kind: 'station', name, state, lat, lon, population, isCoastal, station };
}

/** One candidate per name and state, placed at its median station so that it lies on the water. */
function createWaterbodyCandidates(stations: readonly Station[]): Candidate[] {
  const members = stations.flatMap((station) =>
    station.waterbodyAliases.concat(station.waterbodyName ?? []).map((name) => ({ name, station })),
  );
  const memberGroups = groups(members, ({ name, station }) => `${name}\t${station.state}`);
  return memberGroups.flatMap(([, group]) => {
    group.sort((first, second) => first.station.lat - second.station.lat);
    const median = group[Math.floor(group.length / 2)];
    if (!median) return [];
    const { state, lat, lon } = median.station;
    const population = group.length * STATION_SIZE.population;
    return { kind: 'waterbody', name: median.name, state, lat, lon, population, isCoastal: true };
  });
}

/** Most prominent first. The minor towns, which are most of `gazetteer`, are already in order. */
function listCandidates(
  gazetteer: readonly GazetteerEntry[],
  waterbodies: Candidate[],
  stations: readonly Station[],
) {
  const getSortKey = (candidate: Pick<Candidate, 'population' | 'isCoastal'>) =>
    -getProminence(candidate);
  const majorTownCount = bisector(getSortKey).right(gazetteer, getSortKey(STATION_SIZE));
  return sort(waterbodies.concat(gazetteer.slice(0, majorTownCount)), getSortKey).concat(
    stations.map(createStationCandidate),
    gazetteer.slice(majorTownCount),
  );
}

function getCandidateFields({ name, state, station }: Candidate): SearchFields {
  return station ? getStationFields(station) : { title: name, state };
}

function toResult({ kind, name, state, lat, lon, station }: Candidate): GeoSearchResult {
  return { kind: kind ?? 'town', name, state, lat, lon, station };
}

/**
 * Returns the function that searches towns, waterbodies and stations together.
 * `gazetteer` is sorted by descending prominence.
 */
export async function createGeoSearch(
  gazetteer: readonly GazetteerEntry[],
  stations: readonly Station[],
  yieldThread: YieldThread,
): Promise<GeoSearch> {
  await yieldThread();
  const waterbodies = createWaterbodyCandidates(stations);
  await yieldThread();
  const candidates = listCandidates(gazetteer, waterbodies, stations);
  const table = await createTextTableInBatches(candidates, getCandidateFields, yieldThread);
  return (query) =>
    searchTable(table, query, MAX_RANKED_COUNT)
      .matches.flatMap(({ rowIndex, penalty }) => {
        const candidate = candidates[rowIndex];
        if (!candidate) return [];
        return { candidate, score: getProminence(candidate) - penalty / PENALTY_PER_PROMINENCE };
      })
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ candidate }) => toResult(candidate));
}
