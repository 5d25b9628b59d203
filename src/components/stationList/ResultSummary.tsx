import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { hasActiveFilters } from '@/domain/stationFilters';
import { formatCount } from '@/domain/units';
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
  return (
    <View className="min-h-11 flex-row items-center pl-[22px] pr-1">
      <Text aria-live="polite" variant="caption" color="textSecondary" className="flex-1">
        {formatSummary(results)}
      </Text>
      {hasActiveFilters(filters) && (
        <Button label="Reset" variant="plain" isCompact onPress={resetFilters} />
      )}
    </View>
  );
}
