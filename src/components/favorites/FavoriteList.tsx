import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListRenderItemInfo,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { ThemedRefreshControl } from '@/components/ui/ThemedRefreshControl';
import { useStores } from '@/contexts/DependencyProvider';
import { describeRefreshes } from '@/domain/cacheSummary';
import { getStationId, type Favorite } from '@/domain/favorites';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useFavoriteActions } from '@/hooks/useFavoriteActions';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useSnackbar } from '@/hooks/useSnackbar';

import { DRAG_DELAY_MS, FavoriteRow } from './FavoriteRow';
import { NoticeCard } from './NoticeCard';

// The pan must start after the row's long press, or it would take over swipes and pull to refresh.
const PAN_DELAY_MS = DRAG_DELAY_MS + 40;
const DRAGGED_CELL_STYLE = { opacity: 1 };

interface FavoriteListProps {
  favorites: Favorite[];
  header: ReactElement;
}

export function FavoriteList({ favorites, header }: FavoriteListProps) {
  const stores = useStores();
  const findStation = useStore(stores.catalog, (state) => state.findStation);
  const { removeFavorite } = useFavoriteActions();
  const refreshAll = useRefreshAll();
  const showSnackbar = useSnackbar();
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const refreshes = await refreshAll();
    setIsRefreshing(false);
    if (refreshes) showSnackbar({ text: describeRefreshes(refreshes) });
  }

  function handleDragStart(): void {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }

  function handleDragEnd(): void {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const favorite = favorites[from];
    if (favorite) stores.favorites.getState().moveFavorite(favorite.stationId, to);
  }

  function renderFavorite({ item: favorite, index }: ReorderableListRenderItemInfo<Favorite>) {
    const station = findStation(favorite.stationId);
    const title = `Station ${favorite.stationId}`;
    return (
      <View className="px-4 pb-2.5">
        {station ? (
          <FavoriteRow
            favorite={favorite}
            station={station}
            isLast={index === favorites.length - 1}
          />
        ) : (
          <NoticeCard
            title={title}
            description="NOAA no longer lists this station."
            action={{
              label: 'Remove',
              accessibilityLabel: `Remove ${title}`,
              onPress: () => removeFavorite(favorite.stationId, title),
            }}
          />
        )}
      </View>
    );
  }

  return (
    <ReorderableList
      data={favorites}
      keyExtractor={getStationId}
      renderItem={renderFavorite}
      initialNumToRender={5}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomClearance }}
      autoscrollThresholdOffset={{ end: bottomClearance }}
      cellAnimations={DRAGGED_CELL_STYLE}
      panGesture={panGesture}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      onReorder={handleReorder}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" className="px-4 pt-1 text-center">
          Hold a card to move it. Swipe left to remove it.
        </Text>
      }
      refreshControl={
        <ThemedRefreshControl
          refreshing={isRefreshing}
          // On Android a downward drag would also pull the indicator.
          enabled={isRefreshing || !isDragging}
          onRefresh={handleRefresh}
        />
      }
    />
  );
}
