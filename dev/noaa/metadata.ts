import { Router } from 'express';

import type { Station } from '@/domain/station';
import { FEET_PER_METER } from '@/domain/units';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { STATION_LIST_PATH } from '@/services/catalog/noaaCatalogSource';

const BIN_TYPES = { harmonic: 'H', subordinate: 'S', weakAndVariable: 'W' } as const;

function createSharedFields({ id, name, lat, lon }: Station) {
  return { id, name, lat, lng: lon };
}

function createTideList() {
  const rows = BUNDLED_STATIONS.filter((station) => station.type === 'tide').map((station) => ({
    ...createSharedFields(station),
    state: station.state ?? '',
    type: station.isReference ? 'R' : 'S',
  }));
  return { count: rows.length, units: null, stations: rows };
}

function createCurrentList(isMetric: boolean) {
  const feetPerUnit = isMetric ? FEET_PER_METER : 1;
  const rows = BUNDLED_STATIONS.flatMap((station) =>
    station.bins.map(({ num, depthFt, predictionClass }) => ({
      ...createSharedFields(station),
      currbin: num,
      type: BIN_TYPES[predictionClass],
      depth: depthFt === null ? null : Number((depthFt / feetPerUnit).toFixed(2)),
    })),
  );
  return { count: rows.length, units: isMetric ? 'meters' : 'feet', stations: rows };
}

/** Serves the bundled catalog as NOAA's two station lists. */
export function createMetadataRouter(): Router {
  return Router().get(STATION_LIST_PATH, ({ query }, response) => {
    if (query.type === 'tidepredictions') {
      response.json(createTideList());
    } else if (query.type === 'currentpredictions') {
      response.json(createCurrentList(query.units === 'metric'));
    } else {
      response.status(400).json({ errorMsg: 'type must be tidepredictions or currentpredictions' });
    }
  });
}
