import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CursorStore } from '@/components/chart/cursorStore';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { CURSOR_STEP_MINUTES, stepCursor } from '@/domain/comparison';
import type { TimeRange } from '@/domain/time';
import { formatClockTime } from '@/domain/timeFormat';
import { getZoneAbbreviation } from '@/domain/timeZoneNames';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCursorTime } from '@/hooks/useCursorTime';
import { useSetting } from '@/hooks/useSettings';

interface CursorControlProps {
  cursorStore: CursorStore;
  dayRange: TimeRange;
  timeZone: string;
}

/** Shows the cursor's time, and moves it for those who cannot drag. */
export function CursorControl({ cursorStore, dayRange, timeZone }: CursorControlProps) {
  const clock12h = useSetting('clock12h');
  const timeMs = useCursorTime(cursorStore);
  const timeText = formatClockTime(timeMs, timeZone, clock12h);
  const zoneText = getZoneAbbreviation(timeMs, timeZone);
  // An unset cursor follows the clock, which must not be spoken every minute.
  const isCursorSet = useStore(cursorStore, (cursor) => cursor.timeMs !== null);
  useAnnouncement(isCursorSet ? `${timeText} ${zoneText}` : null);

  const moveCursor = (direction: 1 | -1) =>
    cursorStore.setState({ timeMs: stepCursor(timeMs, dayRange, direction) });

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="minus"
        label={`${CURSOR_STEP_MINUTES} minutes earlier`}
        onPress={() => moveCursor(-1)}
      />
      <Text variant="value" className="flex-1 text-center">
        {timeText} <Text color="textSecondary">{zoneText}</Text>
      </Text>
      <IconButton
        icon="plus"
        label={`${CURSOR_STEP_MINUTES} minutes later`}
        onPress={() => moveCursor(1)}
      />
    </View>
  );
}
