import { clsx } from 'clsx';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeProvider';
import { SELECTABLE_DATE_RANGE } from '@/domain/stationLink';
import { addCalendarMonths, containsDate, type CalendarDate } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const MONTH_STEPS = [
  { icon: 'chevron-double-left', label: 'Previous year', monthCount: -12 },
  { icon: 'chevron-left', label: 'Previous month', monthCount: -1 },
  { icon: 'chevron-right', label: 'Next month', monthCount: 1 },
  { icon: 'chevron-double-right', label: 'Next year', monthCount: 12 },
] as const;

interface MonthPickerProps {
  date: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

function MonthPicker({ date, today, onSelect }: MonthPickerProps) {
  const { colors } = useTheme();
  const [visibleDate, setVisibleDate] = useState(date);

  const stepButtons = MONTH_STEPS.map(({ icon, label, monthCount }) => {
    const targetDate = addCalendarMonths(visibleDate, monthCount);
    return (
      <IconButton
        key={label}
        icon={icon}
        label={label}
        variant="plain"
        isDisabled={!containsDate(SELECTABLE_DATE_RANGE, targetDate)}
        onPress={() => setVisibleDate(targetDate)}
      />
    );
  });

  function renderDay({ date: day }: { date?: DateData }) {
    if (!day) return null;
    const isSelected = day.dateString === date;
    return (
      <Pressable
        role="button"
        aria-label={`${formatDate(day.dateString, 'full')}${isSelected ? ', selected' : ''}`}
        onPress={() => onSelect(day.dateString)}
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full border active:opacity-60',
          isSelected ? 'bg-primary' : 'bg-transparent',
          day.dateString === today ? 'border-primary' : 'border-transparent',
        )}
      >
        <Text
          weight="medium"
          color={isSelected ? 'background' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {day.day}
        </Text>
      </Pressable>
    );
  }

  return (
    <ScrollView showsVerticalScrollIndicator={false}>
      <View className="flex-row items-center px-2">
        {stepButtons.slice(0, 2)}
        <Text variant="rowTitle" className="flex-1 text-center">
          {formatDate(visibleDate, 'monthYear')}
        </Text>
        {stepButtons.slice(2)}
      </View>
      <View aria-hidden className="flex-row px-[5px] py-1">
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="chart" color="textSecondary" className="flex-1 text-center">
            {label}
          </Text>
        ))}
      </View>
      {/* Six weeks high, so that the buttons above keep their position from month to month. */}
      <View className="h-[276px]">
        <Calendar
          key={visibleDate}
          initialDate={visibleDate}
          hideExtraDays
          customHeader={() => null}
          dayComponent={renderDay}
          theme={{ calendarBackground: colors.surface, weekVerticalMargin: 1 }}
        />
      </View>
      <Button label="Go to today" variant="plain" isCompact onPress={() => onSelect(today)} />
    </ScrollView>
  );
}

interface CalendarSheetProps extends MonthPickerProps {
  isVisible: boolean;
  onClose: () => void;
}

export function CalendarSheet({ isVisible, onClose, ...pickerProps }: CalendarSheetProps) {
  return (
    <BottomSheet title="Choose a date" isVisible={isVisible} onClose={onClose}>
      <MonthPicker {...pickerProps} />
    </BottomSheet>
  );
}
