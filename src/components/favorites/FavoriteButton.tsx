import { IconButton } from '@/components/ui/IconButton';
import { useDependencies, useStores } from '@/contexts/DependencyProvider';
import { isWeakAndVariable, type StationVariant } from '@/domain/station';
import { findRecord, selectStationCache } from '@/domain/stationCache';
import { useFavoriteActions } from '@/hooks/useFavoriteActions';
import { useFavoriteVariant } from '@/hooks/useFavoriteVariant';
import { useSnackbar } from '@/hooks/useSnackbar';
import { playSelectionHaptic } from '@/services/haptics';

/** The star on the station screen's scene. */
export function FavoriteButton({ station, variant }: StationVariant) {
  const isFavorite = useFavoriteVariant(station) !== null;
  const { addFavorite, removeFavorite } = useFavoriteActions();
  const { networkMonitor } = useDependencies();
  const { cache } = useStores();
  const showSnackbar = useSnackbar();

  function getAddedMessage(): string {
    const stationCache = selectStationCache(cache.getState().stationCaches, station.id);
    if (isWeakAndVariable({ station, variant }) || findRecord(stationCache, variant)) {
      return 'Added to favorites';
    }
    return networkMonitor.isOnline()
      ? 'Added to favorites. Saving 14 days for offline use.'
      : 'Added to favorites. Predictions are not saved yet: you are offline.';
  }

  function toggleFavorite(): void {
    playSelectionHaptic();
    if (isFavorite) removeFavorite(station.id, station.name);
    else if (addFavorite(station.id, variant)) showSnackbar({ text: getAddedMessage() });
  }

  return (
    <IconButton
      variant="overlay"
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'starOnScene' : undefined}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      onPress={toggleFavorite}
    />
  );
}
