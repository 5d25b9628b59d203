import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/map/MapThumbnail';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { getStateName } from '@/domain/stateNames';
import {
  hasPublishedCurve,
  isWeakAndVariable,
  listVariants,
  type StationVariant,
} from '@/domain/station';
import { formatZoneName } from '@/domain/timeZoneNames';
import { formatCoordinates } from '@/domain/units';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStationFormatter } from '@/hooks/useStationFormatter';

function getStationClassLabel(stationVariant: StationVariant): string {
  if (isWeakAndVariable(stationVariant)) return 'Weak and variable';
  return hasPublishedCurve(stationVariant) ? 'Reference' : 'Subordinate';
}

export const StationMetadata = memo(function StationMetadata({ station, variant }: StationVariant) {
  const navigation = useNavigation();
  const formatter = useStationFormatter(station);
  const nowMs = useCurrentTime();

  function showOnMap(): void {
    navigation.navigate(
      'Main',
      { screen: 'Map', params: { stationId: station.id } },
      { pop: true },
    );
  }

  function formatVariantWithBin(option: string): string {
    const depthText = formatter.formatBinDepth(option);
    return depthText ? `${depthText} (bin ${option})` : formatter.formatVariant(option);
  }

  const rows: [label: string, value: string | null][] = [
    ['Position', formatCoordinates(station)],
    ['Waterbody', station.waterbodyName],
    ['State', station.state && getStateName(station.state)],
    ['Coast Guard sector', station.uscgSector],
    ['Time zone', formatZoneName(nowMs, station.timeZone)],
    ['Station type', getStationClassLabel({ station, variant })],
    [
      station.type === 'tide' ? 'Datums' : 'Depth bins',
      listVariants(station).map(formatVariantWithBin).join(', '),
    ],
  ];

  return (
    <>
      <SectionTitle>About this station</SectionTitle>
      <ListCard>
        <MapThumbnail station={station} onPress={showOnMap} />
        {rows.map(
          ([label, value]) =>
            value !== null && (
              <View key={label} accessible className="flex-row justify-between gap-4 px-4 py-3">
                <Text color="textSecondary" className="max-w-[50%]">
                  {label}
                </Text>
                <Text className="flex-1 text-right">{value}</Text>
              </View>
            ),
        )}
      </ListCard>
    </>
  );
});
