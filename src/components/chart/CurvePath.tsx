import { line } from 'd3-shape';
import { memo, useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';
import type { StationType } from '@/domain/station';
import type { Sample } from '@/domain/timeline';

import type { ChartScales } from './chartScales';

interface CurvePathProps {
  samples: Sample[];
  scales: ChartScales;
  stationType: StationType;
  strokeWidth?: number;
  /** An estimate is drawn dashed. */
  isEstimate?: boolean;
}

/** SVG content: a tide filled to the bottom edge, or a current filled to zero and colored by sign. */
export const CurvePath = memo(function CurvePath({
  samples,
  scales: { x, y, width, height },
  stationType,
  strokeWidth = 2.5,
  isEstimate = false,
}: CurvePathProps) {
  const { colors } = useTheme();
  const id = useId();
  const firstSample = samples[0];
  const lastSample = samples[samples.length - 1];
  if (!firstSample || !lastSample) return null;

  const linePath =
    line<Sample>(
      (sample) => x(sample.timeMs),
      (sample) => y(sample.value),
    ).digits(1)(samples) ?? '';
  const baselineY = stationType === 'tide' ? height : y(0);
  const areaPath = `${linePath}L${x(lastSample.timeMs)},${baselineY}H${x(firstSample.timeMs)}Z`;
  const lineProps = {
    d: linePath,
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: isEstimate ? [7, 5] : undefined,
  } as const;

  if (stationType === 'tide') {
    return (
      <>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.tide} stopOpacity={0.42} />
            <Stop offset="1" stopColor={colors.tide} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill={`url(#${id})`} />
        <Path {...lineProps} stroke={colors.tide} />
      </>
    );
  }

  const halves = [
    { clipId: `${id}flood`, color: colors.flood, top: 0, bottom: baselineY },
    { clipId: `${id}ebb`, color: colors.ebb, top: baselineY, bottom: height },
  ];
  return halves.map(({ clipId, color, top, bottom }) => (
    <G key={clipId}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect y={top} width={width} height={bottom - top} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={areaPath} fill={color} fillOpacity={0.2} />
        <Path {...lineProps} stroke={color} />
      </G>
    </G>
  ));
});
