import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { SearchField } from '@/components/ui/SearchField';
import type { GeoSearchResult } from '@/domain/search/geoSearch';
import { MAX_QUERY_LENGTH } from '@/domain/search/textSearch';
import { useGeoSearch } from '@/hooks/useGeoSearch';

import { GeoResults } from './GeoResults';

interface GeoSearchPanelProps {
  onSelect: (result: GeoSearchResult) => void;
}

/** Mounted only while the sheet is open, which keeps the gazetteer off the start-up path. */
function GeoSearchPanel({ onSelect }: GeoSearchPanelProps) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const searchGeoNames = useGeoSearch();

  function selectBestResult() {
    const bestResult = searchGeoNames?.(text)[0];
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
      <GeoResults
        query={query}
        searchGeoNames={searchGeoNames}
        onChangeQuery={setText}
        onSelect={onSelect}
      />
    </View>
  );
}

interface GeoSearchSheetProps extends GeoSearchPanelProps {
  isVisible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function GeoSearchSheet({ isVisible, onClose, onSelect }: GeoSearchSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} isFullHeight title="Find a place" onClose={onClose}>
      <GeoSearchPanel
        onSelect={(result) => {
          onSelect(result);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
