import type { Bin, Station } from '@/domain/station';
import { MINUTE_MS, type TimeRange } from '@/domain/time';
import { FEET_PER_METER, METERS_PER_SECOND_PER_KNOT } from '@/domain/units';

import { toPredictionSpan, type HarmonicModel } from './harmonics';
import type { Series } from './query';
import { formatRowTime, selectPoints } from './rows';

type Phase = 'slackBeforeFlood' | 'flood' | 'slackBeforeEbb' | 'ebb';

/** `level` is in knots, flood positive. Curve samples have no phase. */
interface Point {
  time: Date;
  level: number;
  phase?: Phase;
}

type CurrentEvent = Required<Point>;

const ROW_TYPES = {
  slackBeforeFlood: 'slack',
  flood: 'flood',
  slackBeforeEbb: 'slack',
  ebb: 'ebb',
};
const SLACK_SEARCH_INTERVAL_S = 600;

// The database has one bin per station. Each deeper bin is slower than the last by this factor.
const SPEED_RATIO_PER_BIN = 0.85;

function findSlacks(samples: Point[]): CurrentEvent[] {
  return samples.flatMap((sample, index) => {
    const previous = samples[index - 1];
    if (!previous || previous.level > 0 === sample.level > 0) return [];
    const fraction = previous.level / (previous.level - sample.level);
    const time = new Date(+previous.time + fraction * (+sample.time - +previous.time));
    return { time, level: 0, phase: sample.level > 0 ? 'slackBeforeFlood' : 'slackBeforeEbb' };
  });
}

/** Every extremum is a row, so the weakest point between two ebbs is an ebb too, as at NOAA. */
function predictEvents({ predictor }: HarmonicModel, range: TimeRange): CurrentEvent[] {
  const span = toPredictionSpan(range);
  const extrema = predictor
    .getExtremesPrediction(span)
    .map(({ time, level }): CurrentEvent => ({ time, level, phase: level > 0 ? 'flood' : 'ebb' }));
  const samples = predictor.getTimelinePrediction({
    ...span,
    timeFidelity: SLACK_SEARCH_INTERVAL_S,
  });
  return [...extrema, ...findSlacks(samples)];
}

function applyOffsets({ record }: HarmonicModel, { time, level, phase }: CurrentEvent): Point {
  const offsets = record.current?.offsets;
  const offsetMinutes = {
    slackBeforeFlood: offsets?.slack_before_flood,
    flood: offsets?.flood_time,
    slackBeforeEbb: offsets?.slack_before_ebb,
    ebb: offsets?.ebb_time,
  }[phase];
  const speedRatio = level > 0 ? offsets?.flood_speed_ratio : offsets?.ebb_speed_ratio;
  return {
    time: new Date(+time + (offsetMinutes ?? 0) * MINUTE_MS),
    level: level * (speedRatio ?? 1),
    phase,
  };
}

function predictPoints(model: HarmonicModel, bin: Bin, series: Series): Point[] {
  // NOAA answers a curve request for a subordinate bin with its events.
  if (bin.predictionClass === 'subordinate') {
    return predictEvents(model, series.range).map((event) => applyOffsets(model, event));
  }
  if (series.intervalMinutes === null) return predictEvents(model, series.range);
  return model.predictor.getTimelinePrediction({
    ...toPredictionSpan(series.range),
    timeFidelity: series.intervalMinutes * 60,
  });
}

function roundDirection(directionDeg: number | undefined): number | null {
  return directionDeg === undefined ? null : Math.round(directionDeg) % 360;
}

export function createCurrentBody(
  model: HarmonicModel,
  station: Station,
  bin: Bin,
  series: Series,
) {
  const binRatio = SPEED_RATIO_PER_BIN ** station.bins.indexOf(bin);
  const cmPerSPerKnot = METERS_PER_SECOND_PER_KNOT * 100;
  const binFields = {
    meanFloodDir: roundDirection(model.record.current?.flood_direction),
    meanEbbDir: roundDirection(model.record.current?.ebb_direction),
    Bin: String(bin.num),
    Depth: bin.depthFt === null ? null : (bin.depthFt / FEET_PER_METER).toFixed(1),
  };
  const points = selectPoints(predictPoints(model, bin, series), series.range);
  const rows = points.map(({ timeMs, level, phase }) => ({
    ...(phase && { Type: ROW_TYPES[phase] }),
    ...binFields,
    Time: formatRowTime(timeMs),
    Velocity_Major: Number((level * binRatio * cmPerSPerKnot).toFixed(1)),
  }));
  return { current_predictions: { units: 'meters, cm/s', cp: rows } };
}
