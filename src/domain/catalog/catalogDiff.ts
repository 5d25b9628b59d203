import { bisector } from 'd3-array';
import { z } from 'zod';

import { findNearest, getDistanceNmi } from '../geo';
import { STATION_TYPES, type Station } from '../station';
import { compareStations } from './stationOrder';
import {
  areRecordsEqual,
  createStation,
  indexById,
  stationRecordSchema,
  stationSchema,
  toStationRecord,
  type StationRecord,
} from './stationRecord';

/** The difference between NOAA's lists and the bundled catalog. */
export const catalogDiffSchema = z.object({
  /** Listed by NOAA and absent from the bundle. */
  added: z.array(stationSchema),
  /** `before` is the bundled record that `after` replaces. */
  changed: z.array(z.object({ before: stationRecordSchema, after: stationRecordSchema })),
  /** No longer listed. Whole rows, because a later bundle will not contain them. */
  dropped: z.array(stationSchema),
});

export type CatalogDiff = z.infer<typeof catalogDiffSchema>;

export const EMPTY_CATALOG_DIFF: CatalogDiff = { added: [], changed: [], dropped: [] };

/** NOAA's largest observed removal in one month was 2% of a list. */
const MIN_LISTED_FRACTION = 0.9;
/** A shorter move is a rounding difference between two copies of one position. */
const MIN_MOVE_NMI = 0.01;
/** A longer move is an error in NOAA's record, such as one that the bundle corrects. */
const MAX_MOVE_NMI = 10;
/** Farther from every bundled station, a position is suspect and its time zone unknown. */
const MAX_NEIGHBOR_DISTANCE_NMI = 250;

/** Whether `records` contains most of the bundled stations of each type. */
export function isPlausibleList(bundle: readonly Station[], records: StationRecord[]): boolean {
  const recordsById = indexById(records);
  return STATION_TYPES.every((type) => {
    const stations = bundle.filter((station) => station.type === type);
    const listedStations = stations.filter((station) => recordsById.has(station.id.toLowerCase()));
    return listedStations.length >= stations.length * MIN_LISTED_FRACTION;
  });
}

/** `record` with the corrections that the bundled `station` carries. */
function keepCorrections(station: Station, record: StationRecord): StationRecord {
  const moveNmi = getDistanceNmi(station, record);
  const { lat, lon } = moveNmi >= MIN_MOVE_NMI && moveNmi <= MAX_MOVE_NMI ? record : station;
  // The bundle completes a name such as "North end" to "Woods Hole, north end".
  const isCompletedName = station.name.toLowerCase().endsWith(`, ${record.name.toLowerCase()}`);
  return { ...record, name: isCompletedName ? station.name : record.name, lat, lon };
}

function createAddedStation(bundle: readonly Station[], record: StationRecord): Station | null {
  const [neighbor] = findNearest(bundle, record, {
    limit: 1,
    radiusNmi: MAX_NEIGHBOR_DISTANCE_NMI,
  });
  if (!neighbor) return null;
  const { state, timeZone, uscgSector } = neighbor.item;
  return createStation(record, {
    state,
    timeZone,
    uscgSector,
    // The nearest station can be across a peninsula, so its waterbody is not copied.
    waterbodyType: null,
    waterbodyName: null,
    waterbodyAliases: [],
    datums: [],
  });
}

/** `previousDiff` supplies the stations that neither the bundle nor `records` contains. */
export function computeCatalogDiff(
  bundle: readonly Station[],
  records: StationRecord[],
  previousDiff: CatalogDiff,
): CatalogDiff {
  const bundleById = indexById(bundle);
  const recordsById = indexById(records);
  const diff: CatalogDiff = { added: [], changed: [], dropped: [] };
  const listedIds = new Set<string>();

  for (const [id, record] of recordsById) {
    const bundledStation = bundleById.get(id);
    if (bundledStation) {
      const after = keepCorrections(bundledStation, record);
      if (!areRecordsEqual(bundledStation, after)) {
        diff.changed.push({ before: toStationRecord(bundledStation), after });
      }
    } else {
      const addedStation = createAddedStation(bundle, record);
      if (!addedStation) continue;
      diff.added.push(addedStation);
    }
    listedIds.add(id);
  }

  const knownStations = indexById([...previousDiff.dropped, ...previousDiff.added, ...bundle]);
  for (const [id, station] of knownStations) {
    if (!listedIds.has(id)) diff.dropped.push(station);
  }
  return diff;
}

const stationBisector = bisector(compareStations);

/**
 * The listed stations, in the bundle's order. `diff` can predate `bundle` after an app update:
 * the bundle's row wins wherever it is not the one that `diff` was computed against.
 */
export function applyCatalogDiff(bundle: readonly Station[], diff: CatalogDiff): Station[] {
  const droppedById = indexById(diff.dropped);
  const changesById = indexById(
    diff.changed.map((change) => ({ ...change, id: change.before.id })),
  );
  const unsortedById = indexById(diff.added);
  const stations: Station[] = [];

  for (const bundledStation of bundle) {
    const id = bundledStation.id.toLowerCase();
    unsortedById.delete(id);
    if (droppedById.has(id)) continue;
    const change = changesById.get(id);
    const station =
      change && areRecordsEqual(bundledStation, change.before)
        ? createStation(change.after, bundledStation)
        : bundledStation;
    if (station.name === bundledStation.name) stations.push(station);
    else unsortedById.set(id, station);
  }

  // Inserting the new and renamed rows is much cheaper at start-up than sorting again.
  for (const station of unsortedById.values()) {
    stations.splice(stationBisector.right(stations, station), 0, station);
  }
  return stations;
}
