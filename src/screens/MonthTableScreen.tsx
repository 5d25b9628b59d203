import { useMemo } from 'react';
import { View } from 'react-native';

import { MonthDayRow } from '@/components/monthTable/MonthDayRow';
import { MonthLegend } from '@/components/monthTable/MonthLegend';
import { MonthSelector } from '@/components/monthTable/MonthSelector';
import { CachedRangeNotice } from '@/components/planner/CachedRangeNotice';
import { CardSegment } from '@/components/planner/CardSegment';
import { PredictionList } from '@/components/planner/PredictionList';
import { RangePlaceholder } from '@/components/planner/RangePlaceholder';
import { StationLinkGuard } from '@/components/station/StationLinkGuard';
import { Screen } from '@/components/ui/Screen';
import { createMonthRows, getMonthRange } from '@/domain/monthTable';
import type { StationLink } from '@/domain/stationLink';
import type { CalendarDate } from '@/domain/time';
import { useToday } from '@/hooks/useCurrentTime';
import { useLinkVariant } from '@/hooks/useLinkVariant';
import { useRangePredictions } from '@/hooks/useRangePredictions';
import { useStationFormatter } from '@/hooks/useStationFormatter';
import type { RootScreenProps } from '@/navigators/routes';

interface MonthTableProps {
  link: StationLink;
  onChangeDate: (date: CalendarDate) => void;
}

function MonthTable({ link, onChangeDate }: MonthTableProps) {
  const { station } = link;
  const variant = useLinkVariant(link);
  const formatter = useStationFormatter(station);
  const today = useToday(formatter.timeZone);
  const date = link.date ?? today;
  const monthRange = getMonthRange(date);
  const { state, retry } = useRangePredictions({
    station,
    variant,
    dateRange: monthRange,
    includesCurve: false,
  });

  const timeline = state.status === 'loaded' ? state.timeline : null;
  const { fromDate, toDate } = state.status === 'loaded' ? state.dateRange : monthRange;
  const rows = useMemo(
    () =>
      timeline
        ? createMonthRows({ station, variant }, timeline, { fromDate, toDate }, formatter)
        : [],
    [station, variant, timeline, fromDate, toDate, formatter],
  );
  const dateIndex = rows.findIndex((row) => row.date === date);

  return (
    <Screen title="Month table" subtitle={station.name} hasBackButton>
      <View className="gap-2 px-4 pb-2">
        <MonthSelector monthRange={monthRange} onChange={onChangeDate} />
        <MonthLegend station={station} variant={variant} monthRange={monthRange} />
        <CachedRangeNotice state={state} onRetry={retry} />
      </View>
      <PredictionList
        // The initial index applies only when the list mounts.
        key={rows[0]?.date}
        initialScrollIndex={dateIndex > 0 ? dateIndex : undefined}
        data={rows}
        keyExtractor={(row) => row.date}
        renderItem={({ item, index }) => (
          <CardSegment index={index} rowCount={rows.length}>
            <MonthDayRow station={station} variant={variant} row={item} today={today} />
          </CardSegment>
        )}
        ListEmptyComponent={<RangePlaceholder station={station} state={state} onRetry={retry} />}
      />
    </Screen>
  );
}

export function MonthTableScreen({ route, navigation }: RootScreenProps<'MonthTable'>) {
  return (
    <StationLinkGuard params={route.params}>
      {(link) => <MonthTable link={link} onChangeDate={(date) => navigation.setParams({ date })} />}
    </StationLinkGuard>
  );
}
