import { hasPublishedCurve, isWeakAndVariable } from '@/domain/station';
import {
  PredictionError,
  type PredictionRequest,
  type PredictionSource,
} from '@/services/predictionSource';

import { fetchResponse, type HttpResponse } from './httpClient';
import { buildCurveQueries, buildEventsQuery, type Query } from './queries';
import { createRequestQueue } from './requestQueue';
import { parseCurve, parseEvents } from './responses';

export const NOAA_BASE_URL = 'https://api.tidesandcurrents.noaa.gov';

function assertHasPredictions(request: PredictionRequest): void {
  if (isWeakAndVariable(request)) {
    const subject = `Bin ${request.variant} of station ${request.station.id}`;
    throw new PredictionError('weakAndVariable', `${subject} is weak and variable.`);
  }
}

/** A client of the NOAA CO-OPS data API. The rate limits apply per instance, so create one. */
export function createNoaaPredictionSource({ baseUrl }: { baseUrl: string }): PredictionSource {
  const url = `${baseUrl}/api/prod/datagetter`;
  const enqueueTask = createRequestQueue();

  function sendQuery(query: Query, request: PredictionRequest): Promise<HttpResponse> {
    return enqueueTask(() => fetchResponse(url, query, request.signal), request);
  }

  return {
    async fetchEvents(request) {
      assertHasPredictions(request);
      const response = await sendQuery(buildEventsQuery(request, request.range), request);
      return parseEvents(response, request);
    },

    async fetchCurve(request) {
      assertHasPredictions(request);
      if (!hasPublishedCurve(request)) {
        throw new PredictionError('noData', `Station ${request.station.id} has no curve.`);
      }
      const queries = buildCurveQueries(request, request.range);
      const responses = await Promise.all(queries.map((query) => sendQuery(query, request)));
      return parseCurve(responses, request, request.range);
    },
  };
}
