import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { listSectorOptions } from '@/domain/filterOptions';
import { formatCount } from '@/domain/units';
import { useStationFilters } from '@/hooks/useStationFilters';

import { SearchableOptionList } from './SearchableOptionList';

interface SectorPickerProps {
  /** The number of stations that the list behind the sheet shows. */
  resultCount: number;
  onDone: () => void;
}

/** Each change applies at once, and the sheet stays open for the next one. */
export function SectorPicker({ resultCount, onDone }: SectorPickerProps) {
  const { stations, filters, changeFilters } = useStationFilters();
  const { sectors } = filters;
  // The counts do not depend on the selected sectors, and a stable array keeps the scroll position.
  const [options] = useState(() => listSectorOptions(stations, filters));

  function toggleSector(sector: string | null): void {
    if (sector === null) return changeFilters({ sectors: [] });
    const otherSectors = sectors.filter((selectedSector) => selectedSector !== sector);
    changeFilters({ sectors: sectors.includes(sector) ? otherSectors : [...sectors, sector] });
  }

  return (
    <>
      <SearchableOptionList
        role="checkbox"
        searchLabel="Search sectors"
        allLabel="All sectors"
        emptyTitle="No sectors found"
        emptyDescription="The Coast Guard names each sector for a port or a region."
        options={options}
        selectedValues={sectors}
        onSelect={toggleSector}
      />
      <Button
        label={`Show ${formatCount(resultCount, 'station')}`}
        className="mx-4 mt-2"
        onPress={onDone}
      />
    </>
  );
}
