import { createTimeline } from '@/domain/timeline';

import { createFakePredictionSource } from './predictionSource';

export function createRange(startIsoTime, endIsoTime) {
  return { startMs: Date.parse(startIsoTime), endMs: Date.parse(endIsoTime) };
}

/** The sinusoid that createFakePredictionSource describes, with its curve. */
export async function loadFakeTimeline(stationVariant, range) {
  const source = createFakePredictionSource();
  const request = { ...stationVariant, range };
  return createTimeline({
    events: await source.fetchEvents(request),
    curve: await source.fetchCurve(request),
  });
}
