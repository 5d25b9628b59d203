import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';

import { SceneHeader } from '@/components/scene/SceneHeader';
import type { Station } from '@/domain/station';
import { getValueAt, type Timeline } from '@/domain/timeline';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePresentSky } from '@/hooks/usePresentSky';

function getWaterLevel(timeline: Timeline, timeMs: number): number | undefined {
  const heightM = getValueAt(timeline, timeMs);
  const [minM = 0, maxM = 0] = extent(timeline.events, (event) => event.value);
  return heightM === null ? undefined : scaleLinear([minM, maxM], [0, 1]).clamp(true)(heightM);
}

interface StationSceneProps {
  station: Station;
  timeline: Timeline | null;
  children: ReactNode;
}

/** The scene with the present sky at the station, and at a tide station its present water level. */
export function StationScene({ station, timeline, children }: StationSceneProps) {
  const nowMs = useCurrentTime();
  const sky = usePresentSky(station);
  const waterLevel =
    timeline && station.type === 'tide' ? getWaterLevel(timeline, nowMs) : undefined;
  return (
    <SceneHeader sky={sky} waterLevel={waterLevel}>
      {children}
    </SceneHeader>
  );
}
