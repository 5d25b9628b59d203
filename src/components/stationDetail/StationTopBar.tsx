import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';

import { SceneStatusBar } from '@/components/scene/SceneStatusBar';
import { useScenePalette } from '@/components/scene/useScenePalette';
import { BackButton } from '@/components/ui/BackButton';
import { Text } from '@/components/ui/Text';
import type { Station } from '@/domain/station';
import { getCalendarDate } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { useToday } from '@/hooks/useCurrentTime';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePresentSky } from '@/hooks/usePresentSky';
import { useStationFormatter } from '@/hooks/useStationFormatter';

function UpdatedStamp({ station, fetchedAtMs }: { station: Station; fetchedAtMs: number }) {
  const formatter = useStationFormatter(station);
  const fetchDate = getCalendarDate(fetchedAtMs, formatter.timeZone);
  const isToday = useToday(formatter.timeZone) === fetchDate;
  const isNarrow = useIsNarrowLayout();
  const timeText = isNarrow
    ? formatter.formatTime(fetchedAtMs)
    : formatter.formatZonedTime(fetchedAtMs);
  return (
    <Text
      variant={isNarrow ? 'chart' : 'caption'}
      color="onScene"
      maxFontSizeMultiplier={1.2}
      className="text-right"
    >
      Updated {isToday ? timeText : formatDate(fetchDate, 'monthDay')}
    </Text>
  );
}

interface StationTopBarProps {
  station: Station;
  fetchedAtMs: number | null;
  /**
   * True once the page has scrolled under the bar, which then takes the sky's color and names the station.
   * A store, so that the start of a scroll renders only the bar.
   */
  isScrolledStore: StoreApi<boolean>;
  /** Null while today is shown. */
  onShowToday: (() => void) | null;
  /** Buttons at the right. */
  children: ReactNode;
}

export function StationTopBar({
  station,
  fetchedAtMs,
  isScrolledStore,
  onShowToday,
  children,
}: StationTopBarProps) {
  const isScrolled = useStore(isScrolledStore);
  const insets = useSafeAreaInsets();
  const [skyColor] = useScenePalette(usePresentSky(station)).sky;
  return (
    <View
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: insets.top, backgroundColor: isScrolled ? skyColor : undefined }}
    >
      <SceneStatusBar />
      <View className="h-[60px] flex-row items-center gap-1.5 px-4">
        <BackButton variant="overlay" />
        {onShowToday && (
          <Pressable
            role="button"
            aria-label="Go to today"
            onPress={onShowToday}
            className="h-11 justify-center rounded-full border border-on-scene/30 bg-scrim/60 px-2.5 active:opacity-60"
          >
            <Text variant="caption" weight="semibold" color="onScene" maxFontSizeMultiplier={1.2}>
              Today
            </Text>
          </Pressable>
        )}
        <View className="flex-1">
          {isScrolled ? (
            <Text variant="rowTitle" color="onScene" numberOfLines={2} maxFontSizeMultiplier={1.2}>
              {station.name}
            </Text>
          ) : (
            fetchedAtMs !== null && (
              // The fill keeps stars out from behind the text.
              <View
                className="self-end rounded-xl px-1.5 py-0.5"
                style={{ backgroundColor: skyColor }}
              >
                <UpdatedStamp station={station} fetchedAtMs={fetchedAtMs} />
              </View>
            )
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
