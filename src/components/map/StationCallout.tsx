import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import { StationTypeBadge } from '@/components/station/StationTypeBadge';
import { ListCard } from '@/components/ui/Card';
import { FadeInView } from '@/components/ui/FadeInView';
import { LinkRow } from '@/components/ui/LinkRow';
import type { CalloutLayout } from '@/domain/map/calloutLayout';
import { getDefaultVariant, type Station } from '@/domain/station';
import { useFavoriteVariant } from '@/hooks/useFavoriteVariant';
import { useUpcomingPredictions } from '@/hooks/useUpcomingPredictions';

function CalloutRow({ station }: { station: Station }) {
  const navigation = useNavigation();
  const variant = useFavoriteVariant(station) ?? getDefaultVariant(station);
  const { state, nextEventText } = useUpcomingPredictions({ station, variant });
  return (
    <LinkRow
      title={station.name}
      subtitle={state.status === 'loading' ? 'Loading…' : nextEventText}
      leading={<StationTypeBadge type={station.type} />}
      onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
    />
  );
}

interface StationCalloutProps {
  stations: Station[];
  layout: CalloutLayout;
}

/** One row for each station at the selected position. */
export function StationCallout({ stations, layout }: StationCalloutProps) {
  const { maxHeight, ...position } = layout;
  return (
    <View role="group" aria-label="Selected stations" className="absolute" style={position}>
      <FadeInView fromOffsetY={position.top === undefined ? 8 : -8}>
        <ScrollView
          bounces={false}
          showsVerticalScrollIndicator={false}
          className="rounded-card"
          style={{ maxHeight }}
        >
          <ListCard>
            {stations.map((station) => (
              <CalloutRow key={station.id} station={station} />
            ))}
          </ListCard>
        </ScrollView>
      </FadeInView>
    </View>
  );
}
