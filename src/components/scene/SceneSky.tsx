import { useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { Sky } from '@/domain/sky';
import type { ScenePalette } from '@/theme/scenePalettes';

const LUMINARY_RADIUS = 15;
export const LUMINARY_X = 30;

// Multiples of two irrational numbers scatter evenly with no visible pattern.
const STARS = Array.from({ length: 46 }, (_, index) => ({
  xFraction: (index * 0.754878 + 0.13) % 1,
  yFraction: (index * index * 0.069841 + 0.07) % 1,
  radius: 0.5 + (index % 3) * 0.3,
}));

/** A half circle joined to the terminator's half ellipse, centered on the origin and lit at right. */
function getLitPath(illuminatedFraction: number): string {
  const radius = LUMINARY_RADIUS;
  const terminatorRadius = radius * Math.abs(2 * illuminatedFraction - 1);
  const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
  return `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${terminatorRadius} ${radius} 0 0 ${sweepFlag} 0 ${-radius}Z`;
}

interface SceneSkyProps {
  sky: Sky;
  palette: ScenePalette;
  width: number;
  horizonY: number;
  /** The highest position of the sun or moon, which keeps it below the screen's top buttons. */
  minLuminaryY: number;
}

export function SceneSky({
  sky: { luminary },
  palette,
  width,
  horizonY,
  minLuminaryY,
}: SceneSkyProps) {
  const id = useId();
  const lowestY = horizonY - 34;
  const altitudeDeg = luminary?.altitudeDeg ?? 0;
  // Below the horizon the sun sinks quickly behind the hills.
  const luminaryY =
    altitudeDeg < 0
      ? lowestY - altitudeDeg * 8
      : lowestY - Math.sqrt(Math.min(altitudeDeg / 45, 1)) * Math.max(0, lowestY - minLuminaryY);

  return (
    <>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={palette.sky[0]} />
          <Stop offset="0.64" stopColor={palette.sky[1]} />
          <Stop offset="1" stopColor={palette.sky[2]} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset="0.15" stopColor={palette.luminary} stopOpacity={0.55} />
          <Stop offset="0.5" stopColor={palette.luminary} stopOpacity={0.16} />
          <Stop offset="1" stopColor={palette.luminary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={horizonY + 12} fill={`url(#${id}sky)`} />
      {STARS.map(
        ({ xFraction, yFraction, radius }) =>
          palette.stars !== null && (
            <Circle
              key={xFraction}
              cx={xFraction * width}
              cy={yFraction * horizonY * 0.7}
              r={radius}
              fill={palette.stars}
              opacity={0.85 - yFraction * 0.65}
            />
          ),
      )}
      {luminary && (
        <G
          transform={`translate(${LUMINARY_X} ${luminaryY}) scale(${luminary.isWaxing ? 1 : -1} 1)`}
        >
          <Circle r={62} fill={`url(#${id}glow)`} opacity={luminary.illuminatedFraction} />
          <Circle r={LUMINARY_RADIUS} fill={palette.luminary} opacity={0.12} />
          <Path d={getLitPath(luminary.illuminatedFraction)} fill={palette.luminary} />
        </G>
      )}
    </>
  );
}
