import { useMemo } from 'react';

import type { Station } from '@/domain/station';
import { createStationFormatter, type StationFormatter } from '@/domain/stationFormatter';

import { useDisplayTimeZone } from './useDisplayTimeZone';
import { useSetting } from './useSettings';

export function useStationFormatter(station: Station): StationFormatter {
  const timeZone = useDisplayTimeZone(station);
  const heightUnit = useSetting('heightUnit');
  const speedUnit = useSetting('speedUnit');
  const clock12h = useSetting('clock12h');
  return useMemo(
    () => createStationFormatter(station, timeZone, { heightUnit, speedUnit, clock12h }),
    [station, timeZone, heightUnit, speedUnit, clock12h],
  );
}
