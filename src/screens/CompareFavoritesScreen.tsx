import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { createCursorStore } from '@/components/chart/cursorStore';
import { CARD_HORIZONTAL_INSET } from '@/components/chart/DayChart';
import { TimeAxis } from '@/components/chart/TimeAxis';
import { ComparisonRow } from '@/components/compare/ComparisonRow';
import { CursorControl } from '@/components/compare/CursorControl';
import { PredictionList } from '@/components/planner/PredictionList';
import { DateSelector } from '@/components/station/DateSelector';
import { DisclaimerFooter } from '@/components/station/DisclaimerFooter';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/contexts/DependencyProvider';
import { getAxisTimeZone } from '@/domain/comparison';
import { listFavoriteVariants } from '@/domain/favorites';
import type { StationVariant } from '@/domain/station';
import { getDayRange, HOUR_MS, type CalendarDate } from '@/domain/time';
import { formatZoneName } from '@/domain/timeZoneNames';
import { useDeviceTimeZone, useToday } from '@/hooks/useCurrentTime';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSetting } from '@/hooks/useSettings';
import type { RootScreenProps } from '@/navigators/routes';

const TITLE = 'Compare favorites';

function Comparison({ stationVariants }: { stationVariants: StationVariant[] }) {
  const timeZone = getAxisTimeZone(
    stationVariants,
    useDeviceTimeZone(),
    useSetting('useStationTz'),
  );
  const today = useToday(timeZone);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const date = selectedDate ?? today;
  const dayRange = getDayRange(date, timeZone);
  const middayMs = dayRange.startMs + 12 * HOUR_MS;
  const isToday = date === today;
  // The cursor starts at the present time today, and at midday on another date.
  const cursorStore = useMemo(() => {
    const store = createCursorStore();
    store.setState({ timeMs: isToday ? null : middayMs });
    return store;
  }, [isToday, middayMs]);
  const initialWidth = useWindowDimensions().width - CARD_HORIZONTAL_INSET;
  const [{ width }, onLayout] = useLayoutSize({ width: initialWidth, height: 0 });

  return (
    <Screen title={TITLE} subtitle={`Times in ${formatZoneName(middayMs, timeZone)}`} hasBackButton>
      <View className="gap-2 px-4">
        <DateSelector
          date={date}
          today={today}
          onChange={(nextDate) => setSelectedDate(nextDate === today ? null : nextDate)}
        />
        <CursorControl cursorStore={cursorStore} dayRange={dayRange} timeZone={timeZone} />
      </View>
      <View onLayout={onLayout} className="mx-[17px]">
        <TimeAxis range={dayRange} timeZone={timeZone} />
      </View>
      <PredictionList
        data={stationVariants}
        keyExtractor={({ station }) => station.id}
        renderItem={({ item }) => (
          <ComparisonRow
            station={item.station}
            date={date}
            axisTimeZone={timeZone}
            chartWidth={width}
            cursorStore={cursorStore}
          />
        )}
      />
    </Screen>
  );
}

export function CompareFavoritesScreen({ navigation }: RootScreenProps<'CompareFavorites'>) {
  const stores = useStores();
  const favorites = useStore(stores.favorites, (state) => state.favorites);
  const { findStation } = useStore(stores.catalog);
  const stationVariants = useMemo(
    () => listFavoriteVariants(favorites, findStation),
    [favorites, findStation],
  );
  if (stationVariants.length > 0) return <Comparison stationVariants={stationVariants} />;

  return (
    <Screen title={TITLE} hasBackButton>
      <PageScrollView>
        <EmptyState
          icon="star-outline"
          title="No favorites to compare"
          description="Tap ☆ on two or more stations to see their curves on one time axis."
          action={{
            label: 'Browse stations',
            onPress: () => navigation.navigate('Main', { screen: 'Stations' }, { pop: true }),
          }}
        />
        <DisclaimerFooter />
      </PageScrollView>
    </Screen>
  );
}
