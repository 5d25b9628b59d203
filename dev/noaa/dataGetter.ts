import type { RequestHandler } from 'express';

import type { Station } from '@/domain/station';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';

import { createCurrentBody } from './currents';
import type { CreateModel } from './harmonics';
import { querySchema, type DataQuery } from './query';
import { createTideBody } from './tides';

interface Reply {
  status: number;
  body: unknown;
}

const END_OF_TIDE_PREDICTIONS_MS = Date.UTC(2101, 0, 1);

const NO_TIDES_MESSAGE =
  'No Predictions data was found. Please make sure the Datum input is valid.';
const NO_CURRENTS_MESSAGE = 'Currents predictions are not available from the requested station.';

function createErrorReply(status: number, message: string | undefined): Reply {
  return { status, body: { error: { message } } };
}

export function createNoDataReply(product: unknown): Reply {
  return createErrorReply(200, product === 'predictions' ? NO_TIDES_MESSAGE : NO_CURRENTS_MESSAGE);
}

function createTideReply(createModel: CreateModel, station: Station, query: DataQuery): Reply {
  const { datum = '', series } = query;
  // A station that lists no datum has only its own zero, STND.
  const isDatumSupported = station.datums.includes(datum) || station.datums.length === 0;
  const isIntervalSupported = station.isReference || series.intervalMinutes === null;
  const isRangeSupported = series.range.endMs < END_OF_TIDE_PREDICTIONS_MS;
  if (!isDatumSupported || !isIntervalSupported || !isRangeSupported) {
    return createNoDataReply(query.product);
  }
  return { status: 200, body: createTideBody(createModel(station, datum), station, series) };
}

function createCurrentReply(createModel: CreateModel, station: Station, query: DataQuery): Reply {
  const bin = station.bins.find(({ num }) => query.bin === undefined || query.bin === String(num));
  if (!bin) {
    const binNumbers = station.bins.map(({ num }) => `${num}, `).join('');
    return createErrorReply(400, `Available bin number of ${station.id}: ${binNumbers}`);
  }
  if (bin.predictionClass === 'weakAndVariable') return createNoDataReply(query.product);
  return { status: 200, body: createCurrentBody(createModel(station), station, bin, query.series) };
}

/** Handles /api/prod/datagetter for every station of the bundled catalog. */
export function createDataGetter(createModel: CreateModel): RequestHandler {
  const stationsById = new Map(BUNDLED_STATIONS.map((station) => [station.id, station]));

  function createReply(parameters: unknown): Reply {
    const { data: query, error } = querySchema.safeParse(parameters);
    if (!query) return createErrorReply(400, error.issues[0]?.message);
    const station = stationsById.get(query.station);
    if (station?.type === 'tide' && query.product === 'predictions') {
      return createTideReply(createModel, station, query);
    }
    if (station?.type === 'current' && query.product === 'currents_predictions') {
      return createCurrentReply(createModel, station, query);
    }
    return createErrorReply(400, 'The station is not a valid station or there is system error.');
  }

  return (request, response) => {
    const { status, body } = createReply(request.query);
    response.status(status).json(body);
  };
}
