import { View } from 'react-native';

import { PredictionErrorState } from '@/components/station/PredictionErrorState';
import { Card, ListCard } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Station } from '@/domain/station';
import { useFavoriteVariant } from '@/hooks/useFavoriteVariant';
import type { RangeState } from '@/hooks/useRangePredictions';

interface RangePlaceholderProps {
  station: Station;
  state: RangeState;
  onRetry: () => void;
}

/** Replaces a list of dated rows while its predictions load, or when they fail. */
export function RangePlaceholder({ station, state, onRetry }: RangePlaceholderProps) {
  const isFavorite = useFavoriteVariant(station) !== null;
  if (state.status === 'failed') {
    return (
      <Card className="mx-4">
        <PredictionErrorState
          errorKind={state.errorKind}
          isFavorite={isFavorite}
          onRetry={onRetry}
        />
      </Card>
    );
  }
  return (
    <ListCard accessible role="progressbar" aria-label="Loading predictions" className="mx-4">
      {[0, 1, 2, 3].map((rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-4 p-4">
          <Skeleton className="h-9 w-10" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-36" />
            <Skeleton className="h-1.5" />
            <Skeleton className="h-2.5 w-20" />
          </View>
        </View>
      ))}
    </ListCard>
  );
}
