import { useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStore } from 'zustand';

import { createCursorStore } from '@/components/chart/cursorStore';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ShareDayButton } from '@/components/share/ShareDayButton';
import { DateSelector } from '@/components/station/DateSelector';
import { DisclaimerFooter } from '@/components/station/DisclaimerFooter';
import { StationLinkGuard } from '@/components/station/StationLinkGuard';
import { ConditionTiles } from '@/components/stationDetail/ConditionTiles';
import { DayCard } from '@/components/stationDetail/DayCard';
import { DayFootnote } from '@/components/stationDetail/DayFootnote';
import { DayStrip } from '@/components/stationDetail/DayStrip';
import { StationLinks } from '@/components/stationDetail/StationLinks';
import { StationMetadata } from '@/components/stationDetail/StationMetadata';
import { StationScene } from '@/components/stationDetail/StationScene';
import { StationSummaryCard } from '@/components/stationDetail/StationSummaryCard';
import { StationTopBar } from '@/components/stationDetail/StationTopBar';
import { VariantPicker } from '@/components/stationDetail/VariantPicker';
import { getPredictionWindow } from '@/domain/predictions';
import type { StationLink } from '@/domain/stationLink';
import { createDateRange, type CalendarDate, type TimeRange } from '@/domain/time';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { usePredictions } from '@/hooks/usePredictions';
import { useRecordRecent } from '@/hooks/useRecordRecent';
import { useStationSelection } from '@/hooks/useStationSelection';
import type { RootScreenProps } from '@/navigators/routes';

const SCROLLED_OFFSET = 12;

function StationDetail({ link, highlight }: { link: StationLink; highlight: TimeRange | null }) {
  const { station } = link;
  const { variant, date, today, changeDate, changeVariant } = useStationSelection(link);
  const { state, retry } = usePredictions({
    station,
    variant,
    dateRange: getPredictionWindow(date, today),
    requiredDateRange: createDateRange(date, 1),
    includesCurve: true,
    priority: 'screen',
  });
  const [cursorStore] = useState(createCursorStore);
  const [isScrolledStore] = useState(() => createStore(() => false));
  const scrollRef = useRef<ScrollView>(null);
  const bottomClearance = useBottomClearance();
  useRecordRecent(station.id);

  const loaded = state.status === 'loaded' ? state : null;
  const timeline = loaded?.timeline ?? null;
  const day = { station, variant, date };

  function showDate(nextDate: CalendarDate): void {
    changeDate(nextDate);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <View className="flex-1 bg-background">
      <StationTopBar
        station={station}
        fetchedAtMs={loaded?.fetchedAtMs ?? null}
        isScrolledStore={isScrolledStore}
        onShowToday={date === today ? null : () => showDate(today)}
      >
        <ShareDayButton {...day} timeline={timeline} />
        <FavoriteButton station={station} variant={variant} />
      </StationTopBar>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          isScrolledStore.setState(nativeEvent.contentOffset.y > SCROLLED_OFFSET)
        }
      >
        <StationScene station={station} timeline={timeline}>
          <View className="gap-4 px-4 pb-2.5 pt-16">
            <StationSummaryCard {...day} state={state} cursorStore={cursorStore} />
            <View className="flex-row flex-wrap gap-2">
              <DateSelector date={date} today={today} onChange={changeDate} />
              <VariantPicker station={station} variant={variant} onChange={changeVariant} />
            </View>
          </View>
        </StationScene>
        <View className="gap-3 px-4" style={{ paddingBottom: bottomClearance }}>
          <DayCard
            {...day}
            state={state}
            retry={retry}
            cursorStore={cursorStore}
            highlight={highlight}
            onChangeVariant={changeVariant}
          />
          <DayFootnote {...day} />
          <ConditionTiles station={station} date={date} timeline={timeline} />
          {loaded && (
            <DayStrip station={station} date={date} predictions={loaded} onChangeDate={showDate} />
          )}
          <StationLinks {...day} date={link.date ?? undefined} />
          <StationMetadata station={station} variant={variant} />
          <DisclaimerFooter />
        </View>
      </ScrollView>
    </View>
  );
}

export function StationDetailScreen({ route: { params } }: RootScreenProps<'StationDetail'>) {
  const { highlightStartMs: startMs, highlightEndMs: endMs } = params;
  const highlight = useMemo(
    () => (startMs && endMs && startMs < endMs ? { startMs, endMs } : null),
    [startMs, endMs],
  );
  return (
    <StationLinkGuard params={params}>
      {(link) => <StationDetail key={link.station.id} link={link} highlight={highlight} />}
    </StationLinkGuard>
  );
}
