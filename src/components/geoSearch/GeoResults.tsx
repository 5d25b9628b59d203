import { memo, useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchResultList } from '@/components/ui/SearchResultList';
import type { GeoSearch, GeoSearchResult } from '@/domain/search/geoSearch';

import { GeoResultRow } from './GeoResultRow';
import { GeoResultsSkeleton } from './GeoResultsSkeleton';
import { GeoSuggestions } from './GeoSuggestions';

interface GeoResultsProps {
  query: string;
  /** Undefined until the search is ready. */
  searchGeoNames: GeoSearch | undefined;
  onChangeQuery: (query: string) => void;
  onSelect: (result: GeoSearchResult) => void;
}

/** Memoized, so that a keystroke reaches the field before the rows render for the deferred `query`. */
export const GeoResults = memo(function GeoResults({
  query,
  searchGeoNames,
  onChangeQuery,
  onSelect,
}: GeoResultsProps) {
  const results = useMemo(() => searchGeoNames?.(query), [searchGeoNames, query]);
  if (query.trim() === '') return <GeoSuggestions onSelect={onChangeQuery} />;
  if (!results) return <GeoResultsSkeleton />;
  return (
    <SearchResultList
      data={results}
      renderItem={({ item }) => <GeoResultRow result={item} onPress={() => onSelect(item)} />}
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
