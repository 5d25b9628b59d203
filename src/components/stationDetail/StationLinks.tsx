import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { StationTypeBadge } from '@/components/station/StationTypeBadge';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { useStores } from '@/contexts/DependencyProvider';
import { findNearestOfOtherType } from '@/domain/relatedStation';
import { isWeakAndVariable, type StationVariant } from '@/domain/station';
import { toVariantParams } from '@/domain/stationLink';
import type { CalendarDate } from '@/domain/time';
import { formatDistance } from '@/domain/units';
import { useSetting } from '@/hooks/useSettings';
import type { RootStackParamList } from '@/navigators/routes';

interface StationLinksProps extends StationVariant {
  /** Undefined while today is shown. */
  date: CalendarDate | undefined;
}

export function StationLinks({ station, variant, date }: StationLinksProps) {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const distanceUnit = useSetting('distanceUnit');
  const stations = useStore(useStores().catalog, (catalog) => catalog.stations);
  const neighbor = useMemo(() => findNearestOfOtherType(stations, station), [stations, station]);
  const params = { stationId: station.id, ...toVariantParams(station, variant) };
  const hasPredictions = !isWeakAndVariable({ station, variant });

  return (
    <ListCard>
      {hasPredictions && (
        <LinkRow
          title="Find a good time"
          subtitle={
            station.type === 'tide' ? 'Daylight lows, enough water' : 'Slack and easy current'
          }
          leading={<Icon name="calendar-search" size={24} color="slack" />}
          onPress={() => navigation.navigate('Planner', params)}
        />
      )}
      {hasPredictions && (
        <LinkRow
          title="Month table"
          subtitle="Every day, with sun and moon"
          leading={<Icon name="calendar-month-outline" size={24} color="primary" />}
          onPress={() => navigation.navigate('MonthTable', { ...params, date })}
        />
      )}
      {neighbor && (
        <LinkRow
          title={neighbor.item.name}
          subtitle={`Nearest ${neighbor.item.type} station · ${formatDistance(neighbor.distanceNmi, distanceUnit)}`}
          leading={<StationTypeBadge type={neighbor.item.type} />}
          onPress={() => navigation.push('StationDetail', { stationId: neighbor.item.id, date })}
        />
      )}
      <LinkRow
        title="Report a problem"
        subtitle="Tell us if this station looks wrong"
        leading={<Icon name="message-alert-outline" size={22} color="textSecondary" />}
        onPress={() => navigation.navigate('Feedback', { stationId: station.id })}
      />
    </ListCard>
  );
}
