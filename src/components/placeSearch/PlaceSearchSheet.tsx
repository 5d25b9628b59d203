import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { SearchField } from '@/components/ui/SearchField';
import type { PlaceSearchResult } from '@/domain/search/placeSearch';
import { MAX_QUERY_LENGTH } from '@/domain/search/textSearch';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';

import { PlaceResults } from './PlaceResults';

interface PlaceSearchPanelProps {
  onSelect: (result: PlaceSearchResult) => void;
}

/** Mounted only while the sheet is open, which keeps the gazetteer off the start-up path. */
function PlaceSearchPanel({ onSelect }: PlaceSearchPanelProps) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const searchPlaces = usePlaceSearch();

  function selectBestResult() {
    const bestResult = searchPlaces?.(text)[0];
    if (bestResult) onSelect(bestResult);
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
      <PlaceResults
        query={query}
        searchPlaces={searchPlaces}
        onChangeQuery={setText}
        onSelect={onSelect}
      />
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
