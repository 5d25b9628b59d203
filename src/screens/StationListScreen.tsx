import { useState } from 'react';
import { View } from 'react-native';

import { AlphabeticalList } from '@/components/stationList/AlphabeticalList';
import { FilterBar } from '@/components/stationList/FilterBar';
import { NoStationsState } from '@/components/stationList/NoStationsState';
import { RankedList } from '@/components/stationList/RankedList';
import { ResultSummary } from '@/components/stationList/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_QUERY_LENGTH } from '@/domain/search/textSearch';
import { useSetting } from '@/hooks/useSettings';
import { useStationResults } from '@/hooks/useStationResults';

export function StationListScreen() {
  const [text, setText] = useState('');
  const filters = useSetting('filters');
  const results = useStationResults(text);
  const { stations } = results;

  function renderResults() {
    if (stations.length === 0) {
      return <NoStationsState results={results} onClearSearch={() => setText('')} />;
    }
    if (results.isSearching) return <RankedList stations={stations} />;
    // The key returns the list to its top when a filter changes.
    return <AlphabeticalList key={JSON.stringify(filters)} stations={stations} />;
  }

  return (
    <Screen title="Stations">
      <View className="px-4 pb-2">
        <SearchField
          placeholder="Search by name or ID"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FilterBar resultCount={stations.length} />
      {stations.length > 0 && <ResultSummary results={results} />}
      {renderResults()}
    </Screen>
  );
}
