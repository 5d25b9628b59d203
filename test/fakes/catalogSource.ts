import { toStationRecord } from '@/domain/catalog/stationRecord';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { CatalogError } from '@/services/catalog/catalogSource';

/**
 * A CatalogSource that lists `stations`, the bundled ones by default. Assign `stations` to change
 * the list, and set `isFailing` to make requests reject.
 */
export function createFakeCatalogSource(stations = BUNDLED_STATIONS) {
  const source = {
    stations,
    isFailing: false,
    requestCount: 0,
    fetchStationRecords: async () => {
      source.requestCount += 1;
      if (source.isFailing) throw new CatalogError('request', 'Request failed with status 503.');
      return source.stations.map(toStationRecord);
    },
  };
  return source;
}
