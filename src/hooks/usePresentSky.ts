import { useMemo } from 'react';

import type { Coordinates } from '@/domain/geo';
import { getSky, type Sky } from '@/domain/sky';

import { useCurrentTime } from './useCurrentTime';

export function usePresentSky(position: Coordinates): Sky {
  const nowMs = useCurrentTime();
  return useMemo(() => getSky(position, nowMs), [position, nowMs]);
}
