import { max, mean, quantile, range, sum } from 'd3-array';

import type { Comparison, PlannerQuery } from '@/domain/planner/query';
import { getCurveEndMs } from '@/domain/predictions';
import { MINUTE_MS } from '@/domain/time';
import { getValueAt, type Timeline } from '@/domain/timeline';
import { toStoredUnit } from '@/domain/units';

import { readRecordings } from '../recordings/recordings';

import { measureBoundaryErrors } from './boundaryErrors';
import { readRecordedWeek, type RecordedWeek } from './recordedWeek';

const MAX_ERROR_MINUTES = 3;

function createQuery(comparison: Comparison, threshold: number): PlannerQuery {
  return { comparison, threshold, daylightOnly: false, weekendsOnly: false };
}

const HEIGHT_QUERIES = range(-0.5, 5.5, 0.5).flatMap((heightFt) => [
  createQuery('heightBelow', toStoredUnit(heightFt, 'ft')),
  createQuery('heightAbove', toStoredUnit(heightFt, 'ft')),
]);
const SPEED_QUERIES = [0.3, 0.5, 0.75, 1, 1.5].map((speedKn) => createQuery('speedBelow', speedKn));

/** The app requests currents every 10 minutes; the recording is resampled to stand in for that. */
function resampleToTenMinutes({ timeline: { events, curve } }: RecordedWeek): Timeline {
  const intervalMs = 10 * MINUTE_MS;
  const values = range(curve.startMs, getCurveEndMs(curve), intervalMs).flatMap(
    (timeMs) => getValueAt({ events: [], curve }, timeMs) ?? [],
  );
  return { events, curve: { startMs: curve.startMs, intervalMs, values } };
}

function summarizeErrors(week: RecordedWeek, timeline: Timeline, queries: PlannerQuery[]) {
  const measurements = queries.map((query) => measureBoundaryErrors(week, timeline, query));
  const errorsMinutes = measurements.flatMap((measurement) => measurement.errorsMinutes);
  const roundToTenths = (value = NaN) => Math.round(value * 10) / 10;
  return {
    crossingCount: errorsMinutes.length,
    unmatchedCount: sum(measurements, ({ unmatchedCount }) => unmatchedCount),
    meanMinutes: roundToTenths(mean(errorsMinutes)),
    p95Minutes: roundToTenths(quantile(errorsMinutes, 0.95)),
    maxMinutes: roundToTenths(max(errorsMinutes)),
  };
}

function summarizeEstimateErrors(week: RecordedWeek, queries: PlannerQuery[]) {
  return summarizeErrors(week, { ...week.timeline, curve: null }, queries);
}

function checkAccuracy(directory: string | undefined): void {
  if (!directory) throw new Error('Usage: npm run check:planner -- <directory>');
  const recordings = readRecordings(directory);
  const battery = readRecordedWeek(recordings, '8518750', 'MLLW');
  const pensacola = readRecordedWeek(recordings, '8729840', 'MLLW');
  const hudson = readRecordedWeek(recordings, 'NYH1927', '13');

  const curveErrors = {
    'The Battery, 6-minute curve': summarizeErrors(battery, battery.timeline, HEIGHT_QUERIES),
    'NYH1927, 6-minute curve': summarizeErrors(hudson, hudson.timeline, SPEED_QUERIES),
    'NYH1927, 10-minute curve': summarizeErrors(
      hudson,
      resampleToTenMinutes(hudson),
      SPEED_QUERIES,
    ),
  };
  console.table({
    ...curveErrors,
    'The Battery, events only': summarizeEstimateErrors(battery, HEIGHT_QUERIES),
    'Pensacola, events only': summarizeEstimateErrors(pensacola, HEIGHT_QUERIES),
    'NYH1927, events only': summarizeEstimateErrors(hudson, SPEED_QUERIES),
  });

  for (const [name, { maxMinutes, unmatchedCount }] of Object.entries(curveErrors)) {
    if (!(maxMinutes <= MAX_ERROR_MINUTES && unmatchedCount === 0)) {
      throw new Error(`${name}: a boundary is more than ${MAX_ERROR_MINUTES} min from a crossing.`);
    }
  }
  console.log(`Every boundary from a curve is within ${MAX_ERROR_MINUTES} min of its crossing.`);
}

checkAccuracy(process.argv[2]);
