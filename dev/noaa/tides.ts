import type { Station } from '@/domain/station';

import { toPredictionSpan, type HarmonicModel } from './harmonics';
import type { Series } from './query';
import { formatRowTime, selectPoints } from './rows';

export function createTideBody(
  { record, predictor }: HarmonicModel,
  station: Station,
  { range, intervalMinutes }: Series,
) {
  const span = toPredictionSpan(range);
  const points: { time: Date; level: number; high?: boolean }[] =
    intervalMinutes === null
      ? predictor.getExtremesPrediction({
          ...span,
          offsets: station.isReference ? undefined : record.offsets,
        })
      : predictor.getTimelinePrediction({ ...span, timeFidelity: intervalMinutes * 60 });

  return {
    predictions: selectPoints(points, range).map(({ timeMs, level, high }) => ({
      t: formatRowTime(timeMs),
      v: level.toFixed(3),
      ...(intervalMinutes === null && { type: high ? 'H' : 'L' }),
    })),
  };
}
