import { IconButton } from '@/components/ui/IconButton';
import { formatDayText } from '@/domain/share/dayText';
import type { StationVariant } from '@/domain/station';
import type { CalendarDate } from '@/domain/time';
import { formatDate } from '@/domain/timeFormat';
import type { Timeline } from '@/domain/timeline';
import { useShare } from '@/hooks/useShare';
import { useStationFormatter } from '@/hooks/useStationFormatter';

interface ShareDayButtonProps extends StationVariant {
  date: CalendarDate;
  /** Null while the date's predictions are not loaded. */
  timeline: Timeline | null;
}

export function ShareDayButton({ station, variant, date, timeline }: ShareDayButtonProps) {
  const formatter = useStationFormatter(station);
  const share = useShare();

  function shareDay(): void {
    if (!timeline) return;
    const title = `${station.name}, ${formatDate(date, 'monthDayYear')}`;
    const text = formatDayText({ station, variant }, timeline, date, formatter);
    share((shareSheet) => shareSheet.shareText(title, text));
  }

  return (
    <IconButton
      icon="export-variant"
      label="Share this day"
      variant="overlay"
      isDisabled={!timeline}
      onPress={shareDay}
    />
  );
}
