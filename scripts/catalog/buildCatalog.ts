import { least } from 'd3-array';

import { compareStations } from '@/domain/catalog/stationOrder';
import { createStation, stationSchema, type StationRecord } from '@/domain/catalog/stationRecord';
import { getDistanceNmi } from '@/domain/geo';
import type { Station } from '@/domain/station';

import { completeName } from './completeName';
import { findSectorName, OUTSIDE_SECTORS } from './sectors';
import type { CatalogSources } from './sources';
import { createOpenSeaFinder } from './waterbody/openSea';
import { selectWaterbody } from './waterbody/selectWaterbody';

/** ISO country codes of the U.S. territories, which are also their postal codes. */
const TERRITORY_CODES = ['AS', 'GU', 'MP', 'PR', 'UM', 'VI'];

function indexRows<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Gives each U.S. station that no source places in a state the state of its nearest neighbor. */
function fillMissingStates(stations: Station[]): Station[] {
  const stationsWithState = stations.filter((station) => station.state !== null);
  return stations.map((station) => {
    if (station.state !== null || station.uscgSector === OUTSIDE_SECTORS) return station;
    const neighbor = least(stationsWithState, (other) => getDistanceNmi(station, other));
    return { ...station, state: neighbor?.state ?? null };
  });
}

/** Joins `sources` into validated stations, sorted by name. */
export function buildCatalog(sources: CatalogSources): Station[] {
  const noaaStates = indexRows(sources.noaaStates);
  const datums = indexRows(sources.datums);
  const timeZones = indexRows(sources.timeZones);
  const regions = indexRows(sources.regions);
  const osmWaterbodies = indexRows(sources.osmWaterbodies);
  const positionDefects = indexRows(sources.defects.filter((row) => row.defect === 'position'));
  const stateDefects = indexRows(sources.defects.filter((row) => row.defect === 'state'));
  const findOpenSea = createOpenSeaFinder(sources.land);

  function findState(id: string, countryCode: string): string | null {
    const defect = stateDefects.get(id);
    if (defect) return defect.corrected;
    if (TERRITORY_CODES.includes(countryCode)) return countryCode;
    if (countryCode !== 'US') return null;
    return noaaStates.get(id)?.state || (regions.get(id)?.xtideState ?? null);
  }

  function buildStation(publishedRecord: StationRecord): Station {
    const { id } = publishedRecord;
    const record = { ...publishedRecord, ...positionDefects.get(id)?.corrected };
    const zone = timeZones.get(id);
    if (!zone) throw new Error(`station-time-zones.json has no row for id "${id}".`);
    const isDomestic = zone.countryCode === 'US' || TERRITORY_CODES.includes(zone.countryCode);
    const region = regions.get(id);
    const publishedDatums = datums.get(id)?.datums ?? [];
    const xtideName = region?.xtideName ?? null;
    return createStation(
      { ...record, name: completeName(record.name, xtideName) },
      {
        state: findState(id, zone.countryCode),
        timeZone: zone.timeZone,
        uscgSector: isDomestic ? findSectorName(sources.sectors, record) : OUTSIDE_SECTORS,
        datums: publishedDatums.length > 0 ? publishedDatums : ['STND'],
        ...selectWaterbody({
          ...record,
          xtideName,
          // NOAA files some foreign stations under the wrong heading.
          regionHeading: isDomestic ? (region?.noaaRegion ?? region?.inferredRegion ?? null) : null,
          osmWaterbodies: osmWaterbodies.get(id)?.waterbodies ?? [],
          findOpenSea: () => (isDomestic ? findOpenSea(record) : null),
        }),
      },
    );
  }

  const stations = fillMissingStates(sources.records.map(buildStation));
  stations.forEach((station) => stationSchema.parse(station));
  return stations.sort(compareStations);
}
