import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Station } from '@/domain/station';
import {
  createSections,
  type SectionedStations,
  type StationListItem,
} from '@/domain/stationSections';
import { useBottomClearance } from '@/hooks/useBottomClearance';

import { LetterIndex } from './LetterIndex';
import { StationListRow } from './StationListRow';

/** A shorter list is as quick to scroll as to index. */
const MIN_INDEXED_ITEM_COUNT = 50;

function isStation(item: StationListItem | undefined): item is Station {
  return typeof item === 'object';
}

function getItemKey(item: StationListItem): string {
  return isStation(item) ? item.id : item;
}

function getItemType(item: StationListItem): string {
  return isStation(item) ? 'station' : 'header';
}

function SectionHeader({ letter }: { letter: string }) {
  return (
    <View className="bg-background px-1.5 pb-1.5 pt-2">
      <Text role="heading" weight="semibold" color="textSecondary">
        {letter}
      </Text>
    </View>
  );
}

interface SectionListProps extends SectionedStations {
  initialScrollIndex: number | undefined;
}

const SectionList = memo(function SectionList({
  items,
  sections,
  initialScrollIndex,
}: SectionListProps) {
  const paddingBottom = useBottomClearance();
  const listRef = useRef<FlashListRef<StationListItem>>(null);
  useScrollToTop(listRef);
  const headerIndexes = useMemo(() => sections.map(({ itemIndex }) => itemIndex), [sections]);

  function renderItem({ item, index }: ListRenderItemInfo<StationListItem>) {
    if (!isStation(item)) return <SectionHeader letter={item} />;
    return (
      <StationListRow
        station={item}
        isFirst={!isStation(items[index - 1])}
        isLast={!isStation(items[index + 1])}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      initialScrollIndex={initialScrollIndex}
      stickyHeaderIndices={headerIndexes}
      contentContainerStyle={{ paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
});

/** Stations under sticky letter headers, with an index that jumps to a letter. */
export function AlphabeticalList({ stations }: { stations: Station[] }) {
  const { items, sections } = useMemo(() => createSections(stations), [stations]);
  // A jump remounts the list. Across thousands of rows of unequal height, FlashList's
  // scrollToIndex lands in the wrong section, whereas initialScrollIndex is exact.
  const [latestJump, setLatestJump] = useState<{ id: number; itemIndex?: number }>({ id: 0 });
  const jump = useDeferredValue(latestJump);
  const hasLetterIndex = sections.length > 1 && items.length >= MIN_INDEXED_ITEM_COUNT;

  return (
    <View className={clsx('flex-1 overflow-hidden pl-4', hasLetterIndex ? 'pr-7' : 'pr-4')}>
      <SectionList
        key={jump.id}
        items={items}
        sections={sections}
        initialScrollIndex={jump.itemIndex}
      />
      {hasLetterIndex && (
        <LetterIndex
          sections={sections}
          onSelect={({ itemIndex }) => setLatestJump(({ id }) => ({ id: id + 1, itemIndex }))}
        />
      )}
    </View>
  );
}
