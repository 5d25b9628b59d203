import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListRenderItemInfo,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { useHeaderScrollHandler } from '@/components/home/HomeContext';
import { FadeInView } from '@/components/ui/FadeInView';
import { Text } from '@/components/ui/Text';
import { ThemedRefreshControl } from '@/components/ui/ThemedRefreshControl';
import { useStores } from '@/contexts/DependencyProvider';
import { describeRefreshes } from '@/domain/cacheSummary';
import { getStationId, type Favorite } from '@/domain/favorites';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useFavoriteActions } from '@/hooks/useFavoriteActions';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useSnackbar } from '@/hooks/useSnackbar';

import { DRAG_DELAY_MS, FavoriteRow } from './FavoriteRow';
import { NoticeCard } from './NoticeCard';

// The pan must start after the row's long press, or it would take over swipes and pull to refresh.
const PAN_DELAY_MS = DRAG_DELAY_MS + 40;
const INITIAL_ROW_COUNT = 5;
const DRAGGED_CELL_STYLE = { opacity: 1 };

function UnlistedFavoriteRow({ stationId }: { stationId: string }) {
  const { removeFavorite } = useFavoriteActions();
  const title = `Station ${stationId}`;
  return (
    <NoticeCard
      title={title}
      description="NOAA no longer lists this station."
      action={{
        label: 'Remove',
        accessibilityLabel: `Remove ${title}`,
        onPress: () => removeFavorite(stationId, title),
      }}
    />
  );
}

interface FavoriteListProps {
  favorites: Favorite[];
  header: ReactElement;
}

export function FavoriteList({ favorites, header }: FavoriteListProps) {
  const stores = useStores();
  const findStation = useStore(stores.catalog, (state) => state.findStation);
  const refreshAll = useRefreshAll();
  const showSnackbar = useSnackbar();
  const handleScroll = useHeaderScrollHandler();
  const bottomClearance = useBottomClearance();
  const [isDragging, setIsDragging] = useState(false);
  const [hasReordered, setHasReordered] = useState(false);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const listRef = useRef<FlatList<Favorite>>(null);
  useScrollToTop(listRef);

  const refreshProps = usePullToRefresh(async () => {
    const refreshes = await refreshAll();
    if (refreshes) showSnackbar({ text: describeRefreshes(refreshes) });
  });

  function handleDragStart(): void {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }

  function handleDragEnd(): void {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    setHasReordered(true);
    const favorite = favorites[from];
    if (favorite) stores.favorites.getState().moveFavorite(favorite.stationId, to);
  }

  function renderFavorite({ item: favorite, index }: ReorderableListRenderItemInfo<Favorite>) {
    const station = findStation(favorite.stationId);
    const row = (
      <View className="px-4 pb-2.5">
        {station ? (
          <FavoriteRow
            favorite={favorite}
            station={station}
            isLast={index === favorites.length - 1}
          />
        ) : (
          <UnlistedFavoriteRow stationId={favorite.stationId} />
        )}
      </View>
    );
    // The list remounts the rows that a drag moves, which would fade them in again.
    const isAnimated = !hasReordered && index < INITIAL_ROW_COUNT;
    return isAnimated ? <FadeInView index={index}>{row}</FadeInView> : row;
  }

  return (
    <ReorderableList
      ref={listRef}
      data={favorites}
      keyExtractor={getStationId}
      renderItem={renderFavorite}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={11}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomClearance }}
      autoscrollThresholdOffset={{ end: bottomClearance }}
      cellAnimations={DRAGGED_CELL_STYLE}
      panGesture={panGesture}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      // A header that slides during a drag would move the row away from the finger.
      onScroll={isDragging ? undefined : handleScroll}
      onReorder={handleReorder}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" className="px-4 pt-1 text-center">
          Hold a card to move it. Swipe left to remove it.
        </Text>
      }
      refreshControl={
        <ThemedRefreshControl
          {...refreshProps}
          // On Android a downward drag would also pull the indicator.
          enabled={refreshProps.refreshing || !isDragging}
        />
      }
    />
  );
}
