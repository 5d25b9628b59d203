import type { Station } from '@/domain/station';

import { useDeviceTimeZone } from './useCurrentTime';
import { useSetting } from './useSettings';

export function useDisplayTimeZone(station: Pick<Station, 'timeZone'>): string {
  const deviceTimeZone = useDeviceTimeZone();
  return useSetting('useStationTz') ? station.timeZone : deviceTimeZone;
}
