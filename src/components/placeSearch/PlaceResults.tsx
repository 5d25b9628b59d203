import { memo, useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchResultList } from '@/components/ui/SearchResultList';
import type { PlaceSearch, PlaceSearchResult } from '@/domain/search/placeSearch';

import { PlaceResultRow } from './PlaceResultRow';
import { PlaceResultsSkeleton } from './PlaceResultsSkeleton';
import { PlaceSuggestions } from './PlaceSuggestions';

interface PlaceResultsProps {
  query: string;
  /** Undefined until the search is ready. */
  searchPlaces: PlaceSearch | undefined;
  onChangeQuery: (query: string) => void;
  onSelect: (result: PlaceSearchResult) => void;
}

/** Memoized, so that a keystroke reaches the field before the rows render for the deferred `query`. */
export const PlaceResults = memo(function PlaceResults({
  query,
  searchPlaces,
  onChangeQuery,
  onSelect,
}: PlaceResultsProps) {
  const results = useMemo(() => searchPlaces?.(query), [searchPlaces, query]);
  if (query.trim() === '') return <PlaceSuggestions onSelect={onChangeQuery} />;
  if (!results) return <PlaceResultsSkeleton />;
  return (
    <SearchResultList
      data={results}
      renderItem={({ item }) => <PlaceResultRow result={item} onPress={() => onSelect(item)} />}
      ListEmptyComponent={
        <EmptyState
          icon="map-search-outline"
          title="No places found"
          description="Check the spelling, or try a nearby town. Search covers the U.S. and its territories."
          action={{ label: 'Start over', onPress: () => onChangeQuery('') }}
        />
      }
    />
  );
});
