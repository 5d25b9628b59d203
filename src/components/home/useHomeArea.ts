import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { useStores } from '@/contexts/DependencyProvider';
import type { Coordinates } from '@/domain/geo';
import { findNearbyStations, formatNameWithState, getAreaName } from '@/domain/nearby';
import { getSky, type Sky } from '@/domain/sky';
import { getWallClockTime } from '@/domain/time';
import { formatClockTime, formatDate } from '@/domain/timeFormat';
import { getZoneAbbreviation } from '@/domain/timeZoneNames';
import { useCurrentTime, useDeviceTimeZone, useToday } from '@/hooks/useCurrentTime';
import { useDisplayTimeZone } from '@/hooks/useDisplayTimeZone';
import { useNearbyOrigin } from '@/hooks/useNearbyOrigin';
import { useSetting } from '@/hooks/useSettings';

const MID_LATITUDE_DEG = 38;
const MINUTES_PER_LONGITUDE_DEG = 4;

interface HomeArea {
  icon: IconName;
  title: string;
  /** "Fri, Jul 17 · 9:41 AM PDT" */
  timeText: string;
  sky: Sky;
}

/** A position whose daylight roughly matches the time zone's. */
function estimateZonePosition(timeZone: string, timeMs: number): Coordinates {
  const { utcOffsetMinutes } = getWallClockTime(timeMs, timeZone);
  return { lat: MID_LATITUDE_DEG, lon: utcOffsetMinutes / MINUTES_PER_LONGITUDE_DEG };
}

/** The name, time and sky of the area that Nearby lists. */
export function useHomeArea(): HomeArea {
  const { origin, searchOrigin, location } = useNearbyOrigin();
  const { stations } = useStore(useStores().catalog);
  const nearbyStations = useMemo(
    () => (origin ? findNearbyStations(stations, origin).map(({ item }) => item) : []),
    [stations, origin],
  );

  const nowMs = useCurrentTime();
  const deviceTimeZone = useDeviceTimeZone();
  const timeZone = useDisplayTimeZone(nearbyStations[0] ?? { timeZone: deviceTimeZone });
  const dateText = formatDate(useToday(timeZone), 'weekdayMonthDay');
  const clockText = formatClockTime(nowMs, timeZone, useSetting('clock12h'));
  const sky = useMemo(
    () => getSky(origin ?? estimateZonePosition(deviceTimeZone, nowMs), nowMs),
    [origin, deviceTimeZone, nowMs],
  );

  function getHeading(): Pick<HomeArea, 'icon' | 'title'> {
    if (searchOrigin) {
      return { icon: 'map-marker', title: `Around ${formatNameWithState(searchOrigin)}` };
    }
    if (location.status === 'locating') {
      return { icon: 'crosshairs', title: 'Finding your location…' };
    }
    const areaName = getAreaName(nearbyStations);
    return areaName === null
      ? { icon: 'waves', title: 'Tides and currents' }
      : { icon: 'near-me', title: `Near ${areaName}` };
  }

  const timeText = `${dateText} · ${clockText} ${getZoneAbbreviation(nowMs, timeZone)}`;
  return { ...getHeading(), timeText, sky };
}
