import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { SearchResultList } from '@/components/ui/SearchResultList';
import type { FilterOption } from '@/domain/filterOptions';
import { MAX_QUERY_LENGTH, searchTable } from '@/domain/search/textSearch';
import { createTextTable } from '@/domain/search/textTable';
import { formatCount } from '@/domain/units';

interface SearchableOptionListProps {
  role: 'radio' | 'checkbox';
  searchLabel: string;
  /** The title of the row that turns the filter off. */
  allLabel: string;
  emptyTitle: string;
  emptyDescription: string;
  /** A new array scrolls the list to its top. */
  options: FilterOption[];
  selectedValues: string[];
  onSelect: (value: string | null) => void;
}

export function SearchableOptionList({
  role,
  searchLabel,
  allLabel,
  emptyTitle,
  emptyDescription,
  options,
  selectedValues,
  onSelect,
}: SearchableOptionListProps) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trimStart();
  const table = useMemo(
    () =>
      createTextTable(
        options.map(({ value, formerName }) => ({ title: value, keywords: formerName })),
      ),
    [options],
  );
  const visibleOptions = useMemo(
    () =>
      query === ''
        ? options
        : searchTable(table, query).matches.flatMap(({ rowIndex }) => options[rowIndex] ?? []),
    [options, query, table],
  );

  const allRow = (
    <OptionRow
      role={role}
      title={allLabel}
      isSelected={selectedValues.length === 0}
      onPress={() => onSelect(null)}
    />
  );

  return (
    <View className="flex-1 gap-1.5">
      <View className="px-4">
        <SearchField
          placeholder={searchLabel}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <SearchResultList
        data={visibleOptions}
        keyExtractor={(option) => option.value}
        ListHeaderComponent={query === '' ? allRow : null}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={emptyTitle}
            description={emptyDescription}
            action={query === '' ? undefined : { label: 'Start over', onPress: () => setText('') }}
          />
        }
        renderItem={({ item: { value, formerName, stationCount } }) => (
          <OptionRow
            role={role}
            title={value}
            description={formerName && `Formerly ${formerName}`}
            detail={formatCount(stationCount, 'station')}
            isSelected={selectedValues.includes(value)}
            onPress={() => onSelect(value)}
          />
        )}
      />
    </View>
  );
}
