import { View } from 'react-native';

import type { CursorStore } from '@/components/chart/cursorStore';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { CURSOR_STEP_MINUTES, stepCursor } from '@/domain/comparison';
import type { TimeRange } from '@/domain/time';
import { formatClockTime } from '@/domain/timeFormat';
import { getZoneAbbreviation } from '@/domain/timeZoneNames';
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
  const moveCursor = (direction: 1 | -1) =>
    cursorStore.setState({ timeMs: stepCursor(timeMs, dayRange, direction) });

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="minus"
        label={`${CURSOR_STEP_MINUTES} minutes earlier`}
        onPress={() => moveCursor(-1)}
      />
      <Text aria-live="polite" variant="value" className="flex-1 text-center">
        {formatClockTime(timeMs, timeZone, clock12h)}{' '}
        <Text color="textSecondary">{getZoneAbbreviation(timeMs, timeZone)}</Text>
      </Text>
      <IconButton
        icon="plus"
        label={`${CURSOR_STEP_MINUTES} minutes later`}
        onPress={() => moveCursor(1)}
      />
    </View>
  );
}
