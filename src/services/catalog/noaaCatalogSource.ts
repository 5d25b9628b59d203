import axios from 'axios';

import { CatalogError, type CatalogSource } from './catalogSource';
import { parseCurrentStationList, parseTideStationList } from './parseStationList';

export const STATION_LIST_PATH = '/mdapi/prod/webapi/stations.json';

/** Longer than a prediction request's timeout, because the current list is 3.8 MB. */
const TIMEOUT_MS = 120_000;

export function createNoaaCatalogSource({ baseUrl }: { baseUrl: string }): CatalogSource {
  const client = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS });

  async function fetchList(type: 'tidepredictions' | 'currentpredictions'): Promise<unknown> {
    try {
      // The bundle's depths come from the metric list; the list in feet rounds differently.
      const params = { type, units: 'metric' };
      return (await client.get<unknown>(STATION_LIST_PATH, { params })).data;
    } catch (error) {
      throw new CatalogError('request', `Request for type=${type} failed: ${String(error)}`);
    }
  }

  return {
    async fetchStationRecords() {
      const tideRecords = parseTideStationList(await fetchList('tidepredictions'));
      const currentRecords = parseCurrentStationList(await fetchList('currentpredictions'));
      return [...tideRecords, ...currentRecords];
    },
  };
}
