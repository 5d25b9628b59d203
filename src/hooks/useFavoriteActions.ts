import { useStores } from '@/contexts/DependencyProvider';
import { findFavorite, MAX_FAVORITE_COUNT } from '@/domain/favorites';

import { useSnackbar } from './useSnackbar';

const LIMIT_MESSAGE = `You have ${MAX_FAVORITE_COUNT} favorites, the most Fairtide can keep. Remove one to add another.`;

/** Changes of the favorites list, with the messages that go with them. */
export function useFavoriteActions() {
  const { favorites } = useStores();
  const showSnackbar = useSnackbar();

  /** Returns false, and says why, when the list is full. */
  function addFavorite(stationId: string, variant: string): boolean {
    const isAdded = favorites.getState().addFavorite(stationId, variant) === 'added';
    if (!isAdded) showSnackbar({ text: LIMIT_MESSAGE });
    return isAdded;
  }

  function removeFavorite(stationId: string, stationName: string): void {
    const favorite = findFavorite(favorites.getState().favorites, stationId);
    if (!favorite) return;
    favorites.getState().removeFavorite(stationId);
    const restoreFavorite = () => {
      const result = favorites.getState().restoreFavorite(favorite);
      if (result === 'limitReached') showSnackbar({ text: LIMIT_MESSAGE });
    };
    showSnackbar({
      text: `Removed ${stationName} from favorites`,
      action: { label: 'Undo', onPress: restoreFavorite },
    });
  }

  return { addFavorite, removeFavorite };
}
