import { z } from 'zod';

import type { Curve } from '@/domain/predictions';
import type { StationVariant } from '@/domain/station';
import type { TimeRange } from '@/domain/time';
import { createTimeline, type Sample, type Timeline } from '@/domain/timeline';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { parseCurve, parseEvents } from '@/services/noaa/responses';

import type { Recording } from '../recordings/recordings';

const CENTIMETERS_PER_SECOND_PER_KNOT = 51.4444;

const curveBodySchema = z.union([
  z
    .object({ predictions: z.array(z.object({ t: z.string(), v: z.coerce.number() })) })
    .transform(({ predictions }) => predictions),
  z
    .object({
      current_predictions: z.object({
        cp: z.array(z.object({ Time: z.string(), Velocity_Major: z.number() })),
      }),
    })
    .transform(({ current_predictions: { cp } }) =>
      cp.map((row) => ({ t: row.Time, v: row.Velocity_Major / CENTIMETERS_PER_SECOND_PER_KNOT })),
    ),
]);

export interface RecordedWeek {
  /** From the first recorded event to the last, where an estimate has both of its neighbors. */
  range: TimeRange;
  /** The 6-minute rows, read without the app's parser. */
  referenceSamples: Sample[];
  /** What the app builds from the same responses. */
  timeline: Timeline & { curve: Curve };
}

function findRecording(recordings: Recording[], stationId: string, intervals: string[]): Recording {
  const recording = recordings.find(
    ({ query }) =>
      query.get('station') === stationId &&
      query.get('begin_date') === '20261108' &&
      intervals.includes(query.get('interval') ?? '') &&
      !query.has('vel_type'),
  );
  if (recording) return recording;
  throw new Error(`No recording of station ${stationId} with interval ${intervals.join(' or ')}.`);
}

export function readRecordedWeek(
  recordings: Recording[],
  stationId: string,
  variant: string,
): RecordedWeek {
  const station = BUNDLED_STATIONS.find(({ id }) => id === stationId);
  if (!station) throw new Error(`Station ${stationId} is not in the bundled catalog.`);
  const stationVariant: StationVariant = { station, variant };

  const curveRecording = findRecording(recordings, stationId, ['6']);
  const events = parseEvents(
    findRecording(recordings, stationId, ['hilo', 'max_slack']),
    stationVariant,
  );
  const eventTimesMs = events.map(({ time }) => Date.parse(time));
  const range = { startMs: Math.min(...eventTimesMs), endMs: Math.max(...eventTimesMs) };
  const curve = parseCurve([curveRecording], stationVariant, range);
  const referenceSamples = curveBodySchema
    .parse(JSON.parse(curveRecording.body))
    .map(({ t, v }) => ({ timeMs: Date.parse(`${t.replace(' ', 'T')}Z`), value: v }));
  return { range, referenceSamples, timeline: { ...createTimeline({ events, curve }), curve } };
}
