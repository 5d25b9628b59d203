import { Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';
import type { TimeRange } from '@/domain/time';

import type { ChartScales } from './chartScales';

interface DaylightShadingProps {
  daylightRanges: TimeRange[];
  scales: ChartScales;
}

/** SVG content: the chart's background, dark at night and lighter in daylight. */
export function DaylightShading({
  daylightRanges,
  scales: { x, width, height },
}: DaylightShadingProps) {
  const { colors } = useTheme();
  return (
    <>
      <Rect width={width} height={height} fill={colors.chartNight} />
      {daylightRanges.map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          x={x(startMs)}
          width={x(endMs) - x(startMs)}
          height={height}
          fill={colors.chartDay}
        />
      ))}
    </>
  );
}
