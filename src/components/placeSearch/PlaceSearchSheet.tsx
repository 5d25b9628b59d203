import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SearchResultList } from '@/components/ui/SearchResultList';
import type { PlaceSearchResult } from '@/domain/search/placeSearch';
import { MAX_QUERY_LENGTH } from '@/domain/search/textSearch';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';

import { PlaceResultRow } from './PlaceResultRow';
import { PlaceResultsSkeleton } from './PlaceResultsSkeleton';
import { PlaceSuggestions } from './PlaceSuggestions';

interface PlaceSearchPanelProps {
  onSelect: (result: PlaceSearchResult) => void;
}

/** Mounted only while the sheet is open, which keeps the gazetteer off the start-up path. */
function PlaceSearchPanel({ onSelect }: PlaceSearchPanelProps) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const searchPlaces = usePlaceSearch();
  const results = useMemo(() => searchPlaces?.(query), [searchPlaces, query]);

  function selectBestResult() {
    const bestResult = searchPlaces?.(text)[0];
    if (bestResult) onSelect(bestResult);
  }

  function renderContent() {
    if (query.trim() === '') return <PlaceSuggestions onSelect={setText} />;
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
            action={{ label: 'Start over', onPress: () => setText('') }}
          />
        }
      />
    );
  }

  return (
    <View className="flex-1 gap-1.5">
      <View className="px-4">
        <SearchField
          autoFocus
          aria-label="Search places"
          placeholder="Town, waterbody or station"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={selectBestResult}
        />
      </View>
      {renderContent()}
    </View>
  );
}

interface PlaceSearchSheetProps extends PlaceSearchPanelProps {
  isVisible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function PlaceSearchSheet({ isVisible, onClose, onSelect }: PlaceSearchSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} isFullHeight title="Find a place" onClose={onClose}>
      <PlaceSearchPanel
        onSelect={(result) => {
          onSelect(result);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
