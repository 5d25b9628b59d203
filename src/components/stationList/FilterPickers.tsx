import { useState } from 'react';

import {
  listStationTypeOptions,
  listWaterbodyNameOptions,
  listWaterbodyTypeOptions,
} from '@/domain/filterOptions';
import type { StationFilters } from '@/domain/settings';
import { useStationFilters } from '@/hooks/useStationFilters';

import { STATION_TYPE_FILTER_LABELS, WATERBODY_TYPE_LABELS } from './filterLabels';
import { SearchableOptionList } from './SearchableOptionList';
import { ShortOptionList } from './ShortOptionList';

interface PickerProps {
  onSelect: (change: Partial<StationFilters>) => void;
}

export function WaterbodyTypePicker({ onSelect }: PickerProps) {
  const { stations, filters } = useStationFilters();
  return (
    <ShortOptionList
      allLabel="All types"
      labels={WATERBODY_TYPE_LABELS}
      options={listWaterbodyTypeOptions(stations, filters)}
      selectedValue={filters.waterbodyType}
      onSelect={(waterbodyType) => onSelect({ waterbodyType })}
    />
  );
}

export function WaterbodyNamePicker({ onSelect }: PickerProps) {
  const { stations, filters } = useStationFilters();
  // The other filters cannot change while the sheet is open.
  const [options] = useState(() => listWaterbodyNameOptions(stations, filters));
  return (
    <SearchableOptionList
      role="radio"
      searchLabel="Search waterbodies"
      allLabel="All waterbodies"
      emptyTitle="No waterbodies found"
      emptyDescription="Only waterbodies that match your other filters are listed."
      options={options}
      selectedValues={filters.waterbodyName === null ? [] : [filters.waterbodyName]}
      onSelect={(waterbodyName) => onSelect({ waterbodyName })}
    />
  );
}

export function StationTypePicker({ onSelect }: PickerProps) {
  const { stations, filters } = useStationFilters();
  return (
    <ShortOptionList
      allLabel="Tides and currents"
      labels={STATION_TYPE_FILTER_LABELS}
      options={listStationTypeOptions(stations, filters)}
      selectedValue={filters.stationType}
      onSelect={(stationType) => onSelect({ stationType })}
    />
  );
}
