import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SELECTABLE_DATE_RANGE } from '@/domain/stationLink';
import { addCalendarDays, type CalendarDate } from '@/domain/time';
import { formatRelativeDate } from '@/domain/timeFormat';

import { CalendarSheet } from './CalendarSheet';

interface DateSelectorProps {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Grows to fill a row. */
export function DateSelector({ date, today, onChange }: DateSelectorProps) {
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const dateText = formatRelativeDate(date, today);

  return (
    <View className="grow flex-row items-center rounded-full border border-border bg-surface">
      <IconButton
        icon="chevron-left"
        label="Previous day"
        variant="plain"
        isDisabled={date <= SELECTABLE_DATE_RANGE.fromDate}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <Pressable
        role="button"
        aria-label={`${dateText}. Choose a date`}
        onPress={() => setIsCalendarVisible(true)}
        className="min-h-11 grow flex-row items-center justify-center gap-1.5 active:opacity-60"
      >
        <View className="hidden min-[360px]:flex">
          <Icon name="calendar-blank-outline" size={16} color="textSecondary" />
        </View>
        <Text weight="medium" maxFontSizeMultiplier={1.6}>
          {dateText}
        </Text>
      </Pressable>
      <IconButton
        icon="chevron-right"
        label="Next day"
        variant="plain"
        isDisabled={date >= SELECTABLE_DATE_RANGE.toDate}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      <CalendarSheet
        isVisible={isCalendarVisible}
        date={date}
        today={today}
        onClose={() => setIsCalendarVisible(false)}
        onSelect={(selectedDate) => {
          setIsCalendarVisible(false);
          onChange(selectedDate);
        }}
      />
    </View>
  );
}
