import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

const NAME_WIDTH_CLASSES = ['w-36', 'w-48', 'w-28', 'w-40'];

/** The outline of the station cards, while the device looks for its position. */
export function NearbySkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Finding your location" className="gap-2.5">
      {NAME_WIDTH_CLASSES.map((widthClass) => (
        <Card key={widthClass} className="gap-4 p-3.5">
          <View className="flex-row items-center gap-3">
            <View className="h-9 w-9 rounded-full bg-text/10" />
            <View className="gap-2">
              <Skeleton className={`h-3.5 ${widthClass}`} />
              <Skeleton className="h-3 w-24" />
            </View>
          </View>
          <View className="flex-row items-center justify-between">
            <View className="gap-2">
              <Skeleton className="h-3 w-20" />
              <Skeleton className="h-3.5 w-40" />
            </View>
            <Skeleton className="h-9 w-20" />
          </View>
        </Card>
      ))}
    </View>
  );
}
