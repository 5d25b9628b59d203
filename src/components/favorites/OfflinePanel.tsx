import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon, type IconProps } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import { countFinishedRefreshes, formatSize, type CacheSummary } from '@/domain/cacheSummary';
import { formatDate } from '@/domain/timeFormat';
import { formatCount } from '@/domain/units';
import { useCacheSummary } from '@/hooks/useCacheSummary';
import { useRefreshAll } from '@/hooks/useRefreshAll';

import { RefreshReport } from './RefreshReport';

function describeCoverage({ cacheableCount, cachedCount, toDate }: CacheSummary): string {
  if (cacheableCount === 0) return 'Tap ☆ on a station to keep 14 days offline';
  if (toDate === undefined) return 'Nothing is saved for today';
  const untilText = `cached until ${formatDate(toDate, 'monthDay')}`;
  return cachedCount < cacheableCount
    ? `${cachedCount} of ${cacheableCount} ${untilText}`
    : untilText;
}

function getCoverageIcon({ cacheableCount, cachedCount }: CacheSummary): IconProps {
  if (cacheableCount === 0) return { name: 'cloud-outline', color: 'textSecondary' };
  return cachedCount < cacheableCount
    ? { name: 'cloud-alert-outline', color: 'warning' }
    : { name: 'cloud-check-outline', color: 'success' };
}

/** The Settings card for the offline cache. */
export function OfflinePanel() {
  const { cache } = useStores();
  const summary = useCacheSummary();
  const refreshes = useStore(cache, (state) => state.manualRefreshes);
  const refreshAll = useRefreshAll();

  return (
    <ListCard>
      <View className="min-h-[72px] flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 p-3.5">
        <View accessible className="min-w-[160px] flex-1 flex-row items-center gap-3">
          <View className="w-9 items-center">
            <Icon {...getCoverageIcon(summary)} size={26} />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle" weight="medium">
              {formatCount(summary.favoriteCount, 'favorite')} · {formatSize(summary.sizeBytes)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeCoverage(summary)}
            </Text>
          </View>
        </View>
        {summary.favoriteCount > 0 && (
          <Button
            label="Refresh all"
            isCompact
            isDisabled={countFinishedRefreshes(refreshes) < refreshes.length}
            onPress={() => void refreshAll()}
          />
        )}
      </View>
      {refreshes.length > 0 && (
        <RefreshReport refreshes={refreshes} onDismiss={cache.getState().clearManualRefreshes} />
      )}
    </ListCard>
  );
}
