import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { hasActiveFilters } from '@/domain/stationFilters';
import { formatCount } from '@/domain/units';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStationFilters } from '@/hooks/useStationFilters';
import type { StationResults } from '@/hooks/useStationResults';

function formatSummary({ stations, hiddenCount, isCorrected }: StationResults): string {
  const countText = formatCount(stations.length, 'station');
  return [
    isCorrected ? `${countText} with a similar spelling` : countText,
    hiddenCount > 0 && `${hiddenCount.toLocaleString('en-US')} hidden by filters`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ResultSummary({ results }: { results: StationResults }) {
  const { filters, resetFilters } = useStationFilters();
  const isFiltered = hasActiveFilters(filters);
  const summary = formatSummary(results);
  useAnnouncement(results.isSearching || isFiltered ? summary : null);

  return (
    <View className="min-h-11 flex-row items-center pl-[22px] pr-1">
      <Text variant="caption" color="textSecondary" className="flex-1">
        {summary}
      </Text>
      {isFiltered && <Button label="Reset" variant="plain" isCompact onPress={resetFilters} />}
    </View>
  );
}
