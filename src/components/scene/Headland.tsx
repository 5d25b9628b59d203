import { useId } from 'react';
import { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { ScenePalette } from '@/theme/scenePalettes';

interface HeadlandProps {
  palette: ScenePalette;
  isLanternLit: boolean;
}

/** SVG content whose origin is the point where the horizon meets the right edge. */
export function Headland({ palette, isLanternLit }: HeadlandProps) {
  const glowId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset="0" stopColor={palette.lantern} stopOpacity={0.7} />
          <Stop offset="1" stopColor={palette.lantern} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d="M0 10H-88L-99 21L-110 24L-118 35L-131 39L-138 52H0Z" fill={palette.shore} />
      <Path
        d="M0 -16C-14 -17 -34 -13 -52 -9C-72 -5 -84 4 -95 17L-80 21L-62 18L-44 23L-22 20L0 24Z"
        fill={palette.headland}
      />
      <Path
        d="M-22 -12l5 -13h-3l6 -15l6 15h-3l5 13ZM-12 -14l5 -16h-3l7 -19l7 19h-3l5 16Z"
        fill={palette.headland}
      />
      {isLanternLit && <Circle cx={-35} cy={-69} r={30} fill={`url(#${glowId})`} />}
      <Path d="M-44 -9L-40 -62H-30L-26 -11Z" fill={palette.tower} />
      <Path d="M-42.1 -34L-41.3 -45H-28.7L-27.8 -34Z" fill={palette.towerBand} />
      <Rect x={-39} y={-73} width={8} height={9} fill={palette.lantern} />
      <Path d="M-42.5 -61.5v-3h15v3ZM-41.5 -73l6.5 -7l6.5 7Z" fill={palette.headland} />
    </>
  );
}
