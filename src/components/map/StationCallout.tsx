import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { StationTypeBadge } from '@/components/station/StationTypeBadge';
import { ListCard } from '@/components/ui/Card';
import { FadeInView } from '@/components/ui/FadeInView';
import { LinkRow } from '@/components/ui/LinkRow';
import { useTheme } from '@/contexts/ThemeProvider';
import type { CalloutLayout } from '@/domain/map/calloutLayout';
import { getDefaultVariant, type Station } from '@/domain/station';
import { useRowVariant } from '@/hooks/useRowVariant';
import { useStationFormatter } from '@/hooks/useStationFormatter';
import { useUpcomingPredictions } from '@/hooks/useUpcomingPredictions';
import { withOpacity } from '@/theme/palettes';

function CalloutRow({ station }: { station: Station }) {
  const navigation = useNavigation();
  const variant = useRowVariant(station);
  const { formatVariant } = useStationFormatter(station);
  const { state, nextEventText } = useUpcomingPredictions({ station, variant });
  const variantText = variant === getDefaultVariant(station) ? '' : ` · ${formatVariant(variant)}`;
  return (
    <LinkRow
      title={station.name}
      subtitle={state.status === 'loading' ? 'Loading…' : `${nextEventText}${variantText}`}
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
  const { maxHeight, arrowX, ...position } = layout;
  const { colors } = useTheme();
  const isAbove = position.top === undefined;
  return (
    <View role="group" aria-label="Selected stations" className="absolute" style={position}>
      <FadeInView fromOffsetY={isAbove ? 8 : -8}>
        <ScrollView
          bounces={false}
          showsVerticalScrollIndicator={false}
          className="rounded-card"
          style={{ maxHeight, boxShadow: `0 4px 16px ${withOpacity(colors.scrim, 0.25)}` }}
        >
          <ListCard>
            {stations.map((station) => (
              <CalloutRow key={station.id} station={station} />
            ))}
          </ListCard>
        </ScrollView>
        <View
          className={clsx(
            'absolute -ml-[7px] h-3.5 w-3.5 rotate-45 border-border bg-surface',
            isAbove ? '-bottom-[6px] border-b border-r' : '-top-[6px] border-l border-t',
          )}
          style={{ left: arrowX }}
        />
      </FadeInView>
    </View>
  );
}
