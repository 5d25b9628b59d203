import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';
import type { StationType } from '@/domain/station';
import { HOUR_MS } from '@/domain/time';
import { getValueAt, sampleTimeline, type Timeline } from '@/domain/timeline';

import { createChartScales } from './chartScales';
import { CurvePath } from './CurvePath';

const HEIGHT = 44;

interface SparklineProps {
  timeline: Timeline;
  stationType: StationType;
  nowMs: number;
  width: number;
}

/** The 24 hours from 6 hours ago, with a dot at the present time. */
export const Sparkline = memo(function Sparkline({
  timeline,
  stationType,
  nowMs,
  width,
}: SparklineProps) {
  const { colors } = useTheme();
  const range = { startMs: nowMs - 6 * HOUR_MS, endMs: nowMs + 18 * HOUR_MS };
  const samples = sampleTimeline(timeline, range);
  const scales = createChartScales({
    width,
    height: HEIGHT,
    range,
    samples,
    paddingY: 5,
    includesZero: stationType === 'current',
  });
  const value = getValueAt(timeline, nowMs);

  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <CurvePath samples={samples} scales={scales} stationType={stationType} strokeWidth={1.75} />
        {value !== null && (
          <Circle cx={scales.x(nowMs)} cy={scales.y(value)} r={3.5} fill={colors.text} />
        )}
      </Svg>
    </View>
  );
});
