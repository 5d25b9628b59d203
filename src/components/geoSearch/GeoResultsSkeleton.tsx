import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const TITLE_WIDTH_CLASSES = ['w-40', 'w-28', 'w-48', 'w-32'];

export function GeoResultsSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading places"
      className="overflow-hidden px-5"
    >
      {TITLE_WIDTH_CLASSES.map((widthClass) => (
        <View key={widthClass} className="h-[62px] flex-row items-center gap-3">
          <View className="h-9 w-9 rounded-full bg-text/10" />
          <View className="gap-2">
            <Skeleton className={`h-3.5 ${widthClass}`} />
            <Skeleton className="h-3 w-20" />
          </View>
        </View>
      ))}
    </View>
  );
}
