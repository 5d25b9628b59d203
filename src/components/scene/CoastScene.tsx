import { memo, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Sky } from '@/domain/sky';

import { Headland } from './Headland';
import { LUMINARY_X, SceneSky } from './SceneSky';
import { useScenePalette } from './useScenePalette';

/** The width for which the hill and wave paths are drawn. */
const DESIGN_WIDTH = 390;
const WATER_HEIGHT = 104;
const TIDE_TRAVEL = 22;
const WAVE_PATH = 'M0 0q33 -7 65 0t65 0t65 0t65 0t65 0t65 0V120H0Z';

interface CoastSceneProps {
  width: number;
  height: number;
  sky: Sky;
  /** From 0 at the lowest tide to 1 at the highest, which covers the rocks below the headland. */
  waterLevel: number;
  minLuminaryY: number;
}

export const CoastScene = memo(function CoastScene(props: CoastSceneProps) {
  const { width, height, sky, waterLevel, minLuminaryY } = props;
  const waterId = useId();
  const palette = useScenePalette(sky);
  const horizonY = height - WATER_HEIGHT;
  const waterlineY = horizonY + 44 - waterLevel * TIDE_TRAVEL;
  const scale = `scale(${width / DESIGN_WIDTH} 1)`;

  return (
    <Svg width={width} height={height} style={{ position: 'absolute' }}>
      <Defs>
        <LinearGradient id={waterId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.water[0]} />
          <Stop offset="1" stopColor={palette.water[1]} />
        </LinearGradient>
      </Defs>
      <SceneSky
        sky={sky}
        palette={palette}
        width={width}
        horizonY={horizonY}
        minLuminaryY={minLuminaryY}
      />
      <G transform={`translate(0 ${horizonY}) ${scale}`}>
        <Path
          d="M0 -20C30 -30 52 -16 84 -24S136 -50 176 -38S238 -20 282 -32S352 -34 390 -22V1H0Z"
          fill={palette.farHills}
        />
        <Path d="M0 -13C24 -21 52 -18 84 -10S140 -2 170 1H0Z" fill={palette.nearHills} />
      </G>
      <Rect y={horizonY} width={width} height={WATER_HEIGHT} fill={`url(#${waterId})`} />
      {sky.luminary && sky.luminary.altitudeDeg > 0 && (
        <Path
          d={`M${LUMINARY_X - 17} ${horizonY + 6}h34m-28 6h22m-17 6h13`}
          stroke={palette.luminary}
          strokeOpacity={0.55 * sky.luminary.illuminatedFraction}
          strokeWidth={1.75}
          strokeLinecap="round"
        />
      )}
      <G transform={`translate(${width} ${horizonY})`}>
        <Headland palette={palette} isLanternLit={sky.phase !== 'day'} />
      </G>
      <G transform={`translate(0 ${waterlineY}) ${scale}`}>
        <Path d={WAVE_PATH} fill={palette.waveCrest} />
        <Path d={WAVE_PATH} transform="translate(0 2)" fill={`url(#${waterId})`} />
        <Path
          d={WAVE_PATH}
          transform="translate(390 18) scale(-1 1)"
          fill={palette.water[1]}
          opacity={0.4}
        />
      </G>
    </Svg>
  );
});
