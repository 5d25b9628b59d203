import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { EMPTY_FILTERS, type StationFilters } from '@/domain/settings';
import { useStationFilters } from '@/hooks/useStationFilters';

import { FilterChip } from './FilterChip';
import { formatSectors, STATION_TYPE_FILTER_LABELS, WATERBODY_TYPE_LABELS } from './filterLabels';
import { StationTypePicker, WaterbodyNamePicker, WaterbodyTypePicker } from './FilterPickers';
import { SectorPicker } from './SectorPicker';

type FilterKey = keyof StationFilters;

/** The filter chips and the sheet that each one opens. */
export function FilterBar({ resultCount }: { resultCount: number }) {
  const { filters, changeFilters } = useStationFilters();
  const { sectors, waterbodyType, waterbodyName, stationType } = filters;
  const [openKey, setOpenKey] = useState<FilterKey | null>(null);
  const closeSheet = () => setOpenKey(null);

  function applyChange(change: Partial<StationFilters>): void {
    changeFilters(change);
    closeSheet();
  }

  function getChipProps(key: FilterKey) {
    return {
      onOpen: () => {
        Keyboard.dismiss();
        setOpenKey(key);
      },
      onClear: () => changeFilters({ [key]: EMPTY_FILTERS[key] }),
    };
  }

  function getSheetProps(key: FilterKey) {
    return { isVisible: openKey === key, onClose: closeSheet };
  }

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <FilterChip
          name="Type"
          selection={stationType && STATION_TYPE_FILTER_LABELS[stationType]}
          {...getChipProps('stationType')}
        />
        <FilterChip name="Sector" selection={formatSectors(sectors)} {...getChipProps('sectors')} />
        <FilterChip
          name="Water type"
          selection={waterbodyType && WATERBODY_TYPE_LABELS[waterbodyType]}
          {...getChipProps('waterbodyType')}
        />
        <FilterChip name="Waterbody" selection={waterbodyName} {...getChipProps('waterbodyName')} />
      </ScrollView>
      <BottomSheet title="Coast Guard sector" isFullHeight {...getSheetProps('sectors')}>
        <SectorPicker resultCount={resultCount} onDone={closeSheet} />
      </BottomSheet>
      <BottomSheet title="Waterbody type" {...getSheetProps('waterbodyType')}>
        <WaterbodyTypePicker onSelect={applyChange} />
      </BottomSheet>
      <BottomSheet title="Waterbody" isFullHeight {...getSheetProps('waterbodyName')}>
        <WaterbodyNamePicker onSelect={applyChange} />
      </BottomSheet>
      <BottomSheet title="Station type" {...getSheetProps('stationType')}>
        <StationTypePicker onSelect={applyChange} />
      </BottomSheet>
    </View>
  );
}
