import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FavoriteList } from '@/components/favorites/FavoriteList';
import { NoticeCard } from '@/components/favorites/NoticeCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import { formatCount } from '@/domain/units';

export function FavoritesScreen() {
  const navigation = useNavigation();
  const { favorites, wasRebuilt, acceptRebuiltList } = useStore(useStores().favorites);

  const rebuiltNotice = wasRebuilt && (
    <NoticeCard
      title="Your list could not be read"
      description="Fairtide rebuilt it from the predictions saved on this phone. Check for missing stations."
      action={{ label: 'OK', onPress: acceptRebuiltList }}
    />
  );

  if (favorites.length === 0) {
    return (
      <PageScrollView className="pt-3">
        {rebuiltNotice}
        <EmptyState
          icon="star-outline"
          title="No favorites yet – tap ☆ on a station"
          description="Each favorite keeps 14 days of predictions on this phone, for when you have no signal."
          action={{
            label: 'Browse stations',
            onPress: () => navigation.navigate('Main', { screen: 'Stations' }),
          }}
        />
      </PageScrollView>
    );
  }

  const header = (
    <View className="gap-2.5 px-4 py-2.5">
      {rebuiltNotice}
      {favorites.length >= 2 && (
        <View className="flex-row items-center justify-between gap-3">
          <Text color="textSecondary" className="shrink pl-1">
            {formatCount(favorites.length, 'favorite')}
          </Text>
          <Button
            label="Compare"
            icon="chart-multiple"
            variant="outlined"
            isCompact
            onPress={() => navigation.navigate('CompareFavorites')}
          />
        </View>
      )}
    </View>
  );

  return <FavoriteList favorites={favorites} header={header} />;
}
