import { memo } from 'react';

import { SearchResultList } from '@/components/ui/SearchResultList';
import type { Station } from '@/domain/station';
import { useBottomClearance } from '@/hooks/useBottomClearance';

import { StationListRow } from './StationListRow';

const PAGE_MARGIN = 16;

/** Search results in one card. */
export const RankedList = memo(function RankedList({ stations }: { stations: Station[] }) {
  const paddingBottom = useBottomClearance();
  return (
    <SearchResultList
      data={stations}
      keyExtractor={(station) => station.id}
      renderItem={({ item, index }) => (
        <StationListRow
          station={item}
          isFirst={index === 0}
          isLast={index === stations.length - 1}
        />
      )}
      contentContainerStyle={{ paddingBottom, paddingHorizontal: PAGE_MARGIN }}
    />
  );
});
