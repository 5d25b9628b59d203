import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { StationCard } from '@/components/station/StationCard';
import { Icon } from '@/components/ui/Icon';
import { getDefaultVariant, type Station } from '@/domain/station';
import { useFavoriteVariant } from '@/hooks/useFavoriteVariant';
import { useRowVariant } from '@/hooks/useRowVariant';
import { useStationFormatter } from '@/hooks/useStationFormatter';

export interface HomeStationRowProps {
  station: Station;
  /** The start of the subtitle: a distance and bearing, or the time of the last view. */
  detail: string;
}

export const HomeStationRow = memo(function HomeStationRow({
  station,
  detail,
}: HomeStationRowProps) {
  const navigation = useNavigation();
  const { formatVariant } = useStationFormatter(station);
  const isFavorite = useFavoriteVariant(station) !== null;
  const variant = useRowVariant(station);
  const subtitleParts = [
    detail,
    variant !== getDefaultVariant(station) && formatVariant(variant),
    station.waterbodyName,
  ];

  return (
    <StationCard
      station={station}
      variant={variant}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={
        isFavorite && (
          <View collapsable={false} role="img" aria-label="Favorite">
            <Icon name="star" size={18} color="warning" />
          </View>
        )
      }
      onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
    />
  );
});
