import { Screen } from '@/components/ui/Screen';

export function FavoritesScreen() {
  return <Screen title="Favorites">{null}</Screen>;
}
