import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { StationCard } from '@/components/station/StationCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import { getFavoriteVariant, type Favorite } from '@/domain/favorites';
import type { Station } from '@/domain/station';
import { useFavoriteActions } from '@/hooks/useFavoriteActions';
import { useRowVariant } from '@/hooks/useRowVariant';
import { useStationFormatter } from '@/hooks/useStationFormatter';
import { playLongPressHaptic } from '@/services/haptics';

import { CacheStatusLine } from './CacheStatusLine';

export const DRAG_DELAY_MS = 350;
const REMOVE_THRESHOLD = 120;
// The card slides across the page margin.
const SWIPE_CONTAINER_STYLE = { overflow: 'visible' } as const;

interface FavoriteRowProps {
  favorite: Favorite;
  station: Station;
  isLast: boolean;
}

/** Fills the row, so that a completed swipe carries the card off the screen. */
function renderRemoveAction() {
  return (
    <View aria-hidden className="flex-1 items-end justify-center rounded-card bg-error px-7">
      <View className="items-center gap-1">
        <Icon name="star-off-outline" size={24} color="background" />
        <Text variant="caption" weight="semibold" color="background">
          Remove
        </Text>
      </View>
    </View>
  );
}

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
  station,
  isLast,
}: FavoriteRowProps) {
  const navigation = useNavigation();
  const { favorites } = useStores();
  const { removeFavorite } = useFavoriteActions();
  const { formatVariant } = useStationFormatter(station);
  const startDrag = useReorderableDrag();
  const [isSwiping, setIsSwiping] = useState(false);
  const variant = useRowVariant(station);

  const accessibilityActions = [
    ...(favorite.position > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
    { name: 'remove', label: 'Remove from favorites' },
  ];

  function moveBy(offset: number): void {
    const position = favorite.position + offset;
    favorites.getState().moveFavorite(station.id, position);
    AccessibilityInfo.announceForAccessibility(`${station.name} is now number ${position + 1}`);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'moveUp') moveBy(-1);
    if (actionName === 'moveDown') moveBy(1);
    if (actionName === 'remove') removeFavorite(station.id, station.name);
  }

  // A swipe starts as a press, which must neither open the station nor start a drag.
  function handlePress(): void {
    if (!isSwiping) navigation.navigate('StationDetail', { stationId: station.id });
  }

  function handleLongPress(): void {
    if (isSwiping) return;
    playLongPressHaptic();
    startDrag();
  }

  return (
    <Swipeable
      renderRightActions={renderRemoveAction}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      containerStyle={SWIPE_CONTAINER_STYLE}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => removeFavorite(station.id, station.name)}
    >
      <StationCard
        station={station}
        variant={variant}
        subtitle={`${formatVariant(variant)} · ${station.waterbodyName ?? station.id}`}
        trailing={<Icon name="drag-horizontal-variant" color="textSecondary" />}
        footer={
          <CacheStatusLine
            station={station}
            variant={getFavoriteVariant(favorite, station)}
            alwaysShowsBadge
          />
        }
        onPress={handlePress}
        onLongPress={handleLongPress}
        delayLongPress={DRAG_DELAY_MS}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
      />
    </Swipeable>
  );
});
