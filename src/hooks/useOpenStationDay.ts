import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StationVariant } from '@/domain/station';
import { toVariantParams } from '@/domain/stationLink';
import type { CalendarDate, TimeRange } from '@/domain/time';
import type { RootStackParamList } from '@/navigators/routes';

/** Pushes a station screen, so that Back returns to the list from which it was opened. */
export function useOpenStationDay({ station, variant }: StationVariant) {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return (date: CalendarDate, highlight?: TimeRange): void =>
    navigation.push('StationDetail', {
      stationId: station.id,
      date,
      ...toVariantParams(station, variant),
      ...(highlight && { highlightStartMs: highlight.startMs, highlightEndMs: highlight.endMs }),
    });
}
