import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon, type IconProps } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/DependencyProvider';
import { OUTCOME_TEXTS } from '@/domain/cacheStatusText';
import {
  countFinishedRefreshes,
  describeRefreshes,
  hasRefreshFailed,
  type StationRefresh,
} from '@/domain/cacheSummary';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';

const COLLAPSED_ROW_COUNT = 5;

function getOutcomeIcon(refresh: StationRefresh): IconProps {
  if (hasRefreshFailed(refresh)) return { name: 'alert-circle-outline', color: 'error' };
  if (refresh.outcome === 'saved') return { name: 'check-circle-outline', color: 'success' };
  const name = refresh.outcome === 'pending' ? 'timer-sand' : 'minus-circle-outline';
  return { name, color: 'textSecondary' };
}

const OutcomeRow = memo(function OutcomeRow({ refresh }: { refresh: StationRefresh }) {
  const { stationId, outcome } = refresh;
  const name = useStore(useStores().catalog, (state) => state.findStation(stationId)?.name);
  return (
    <View accessible className="flex-row items-center gap-3 py-1.5">
      <View className="w-9 items-center">
        <Icon {...getOutcomeIcon(refresh)} />
      </View>
      <View className="flex-1">
        <Text>{name ?? `Station ${stationId}`}</Text>
        <Text variant="caption" color="textSecondary">
          {outcome === 'pending' ? 'Waiting' : OUTCOME_TEXTS[outcome]}
        </Text>
      </View>
    </View>
  );
});

function OutcomeAnnouncer({ text }: { text: string | null }) {
  useChangeAnnouncement(text);
  return null;
}

interface RefreshReportProps {
  refreshes: StationRefresh[];
  onDismiss: () => void;
}

/** The progress of "Refresh all" and each station's outcome. */
export function RefreshReport({ refreshes, onDismiss }: RefreshReportProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isFocused = useIsFocused();
  const finishedCount = countFinishedRefreshes(refreshes);
  const isRunning = finishedCount < refreshes.length;
  const summary = describeRefreshes(refreshes);
  const isCollapsed = !isExpanded && refreshes.length > COLLAPSED_ROW_COUNT;
  // A shortened list must not hide the failures.
  const visibleRefreshes = isCollapsed
    ? [...refreshes]
        .sort((first, second) => Number(hasRefreshFailed(second)) - Number(hasRefreshFailed(first)))
        .slice(0, COLLAPSED_ROW_COUNT)
    : refreshes;

  return (
    <View className="px-3.5 pb-2">
      {/* Pull to refresh on the Favorites tab updates this report too, and has its own message. */}
      {isFocused && <OutcomeAnnouncer text={isRunning ? null : summary} />}
      <View className="min-h-11 flex-row items-center">
        <Text weight="medium" className="flex-1 pl-1.5">
          {summary}
        </Text>
        {!isRunning && (
          <IconButton icon="close" label="Hide the results" variant="plain" onPress={onDismiss} />
        )}
      </View>
      {isRunning && (
        <View
          accessible
          role="progressbar"
          aria-label="Refreshing favorites"
          aria-valuemin={0}
          aria-valuemax={refreshes.length}
          aria-valuenow={finishedCount}
          className="mx-1.5 mb-2 h-1.5 overflow-hidden rounded-full bg-primary/15"
        >
          <View
            className="h-full rounded-full bg-primary"
            style={{ width: `${(100 * finishedCount) / refreshes.length}%` }}
          />
        </View>
      )}
      {visibleRefreshes.map((refresh) => (
        <OutcomeRow key={refresh.stationId} refresh={refresh} />
      ))}
      {isCollapsed && (
        <Button
          label={`Show all ${refreshes.length}`}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
