import { parseEvents } from '@/services/noaa/responses';
import { PredictionError } from '@/services/predictionSource';

/** A PredictionSource that parses the NOAA response body `body` as the events of every request. */
export function createLiteralPredictionSource(body, curve = null) {
  return {
    fetchEvents: async (request) => parseEvents({ status: 200, body }, request),
    fetchCurve: async () => curve ?? Promise.reject(new PredictionError('service', 'HTTP 503.')),
  };
}
