import { EmptyState } from '@/components/ui/EmptyState';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { formatCount } from '@/domain/units';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStationFilters } from '@/hooks/useStationFilters';
import type { StationResults } from '@/hooks/useStationResults';

interface NoStationsStateProps {
  results: StationResults;
  onClearSearch: () => void;
}

function formatTitle({ isSearching, hiddenCount }: StationResults): string {
  if (!isSearching) return 'No stations match these filters';
  if (hiddenCount === 0) return 'No stations found';
  return `Your filters hide ${formatCount(hiddenCount, 'matching station')}`;
}

/** Says whether the search or the filters left the list empty, and offers to undo that one. */
export function NoStationsState({ results, onClearSearch }: NoStationsStateProps) {
  const { resetFilters } = useStationFilters();
  const { isSearching, hiddenCount } = results;
  const title = formatTitle(results);
  useAnnouncement(title);

  return (
    <PageScrollView keyboardDismissMode="on-drag">
      {isSearching && hiddenCount === 0 ? (
        <EmptyState
          icon="magnify"
          title={title}
          description="Try part of a name, a station ID, a waterbody or a state."
          action={{ label: 'Start over', onPress: onClearSearch }}
        />
      ) : (
        <EmptyState
          icon="filter-off-outline"
          title={title}
          description="Remove a filter, or reset them all."
          action={{ label: 'Reset filters', onPress: resetFilters }}
        />
      )}
    </PageScrollView>
  );
}
