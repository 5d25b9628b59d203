import { ScrollView } from 'react-native';

import { OptionRow } from '@/components/ui/OptionRow';
import type { FilterOption } from '@/domain/filterOptions';
import { formatCount } from '@/domain/units';

interface ShortOptionListProps<Value extends string> {
  /** The title of the row that turns the filter off. */
  allLabel: string;
  labels: Record<Value, string>;
  options: FilterOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

/** A single choice among a few fixed values. */
export function ShortOptionList<Value extends string>({
  allLabel,
  labels,
  options,
  selectedValue,
  onSelect,
}: ShortOptionListProps<Value>) {
  return (
    <ScrollView showsVerticalScrollIndicator={false}>
      <OptionRow
        title={allLabel}
        isSelected={selectedValue === null}
        onPress={() => onSelect(null)}
      />
      {options.map(({ value, stationCount }) => (
        <OptionRow
          key={value}
          title={labels[value]}
          detail={formatCount(stationCount, 'station')}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}
