import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getMonthRange } from '@/domain/monthTable';
import { SELECTABLE_DATE_RANGE } from '@/domain/stationLink';
import type { CalendarDate, DateRange } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';

interface MonthSelectorProps {
  monthRange: DateRange;
  /** Receives the first date of the selected month. */
  onChange: (date: CalendarDate) => void;
}

export function MonthSelector({ monthRange: { fromDate, toDate }, onChange }: MonthSelectorProps) {
  const monthText = formatDate(fromDate, 'monthYear');
  useChangeAnnouncement(monthText);

  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface">
      <IconButton
        icon="chevron-left"
        label="Previous month"
        variant="plain"
        isDisabled={fromDate <= SELECTABLE_DATE_RANGE.fromDate}
        onPress={() => onChange(getMonthRange(fromDate, -1).fromDate)}
      />
      <Text weight="medium" maxFontSizeMultiplier={1.6} className="flex-1 text-center">
        {monthText}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next month"
        variant="plain"
        isDisabled={toDate >= SELECTABLE_DATE_RANGE.toDate}
        onPress={() => onChange(getMonthRange(fromDate, 1).fromDate)}
      />
    </View>
  );
}
