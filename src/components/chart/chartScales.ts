import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { TimeRange } from '@/domain/time';
import type { Sample } from '@/domain/timeline';

export interface ChartScales {
  width: number;
  height: number;
  /** Epoch milliseconds to pixels. */
  x: ScaleLinear<number, number>;
  /** Signed value to pixels. */
  y: ScaleLinear<number, number>;
}

interface ChartScaleOptions {
  width: number;
  height: number;
  range: TimeRange;
  samples: Sample[];
  /** Space above the highest and below the lowest value. */
  paddingY: number;
  /** Extends the value axis to zero, so that the zero line is visible. */
  includesZero: boolean;
}

export function createChartScales(options: ChartScaleOptions): ChartScales {
  const { width, height, range, samples, paddingY, includesZero } = options;
  const [minValue = 0, maxValue = 0] = extent(samples, (sample) => sample.value);
  const valueDomain = includesZero
    ? [Math.min(0, minValue), Math.max(0, maxValue)]
    : [minValue, maxValue];
  return {
    width,
    height,
    x: scaleLinear([range.startMs, range.endMs], [0, width]),
    y: scaleLinear(valueDomain, [height - paddingY, paddingY]),
  };
}
