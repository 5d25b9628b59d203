import { IconButton } from '@/components/ui/IconButton';
import { useDependencies } from '@/contexts/DependencyProvider';
import type { PlannerQuery } from '@/domain/planner/query';
import type { PlannerResult } from '@/domain/planner/results';
import { createCalendarFile } from '@/domain/share/calendarEvent';
import type { StationVariant } from '@/domain/station';
import { useShare } from '@/hooks/useShare';
import { useStationFormatter } from '@/hooks/useStationFormatter';

interface ShareCalendarFileButtonProps extends StationVariant {
  query: PlannerQuery;
  result: PlannerResult;
  label: string;
}

export function ShareCalendarFileButton(props: ShareCalendarFileButtonProps) {
  const { station, variant, query, result, label } = props;
  const { clock } = useDependencies();
  const formatter = useStationFormatter(station);
  const share = useShare();

  function shareEvent(): void {
    const file = createCalendarFile({
      stationVariant: { station, variant },
      query,
      result,
      formatter,
      nowMs: clock.getTimeMs(),
    });
    share((shareSheet) =>
      shareSheet.shareFile('Share as calendar file', {
        ...file,
        mimeType: 'text/calendar',
        uniformTypeId: 'com.apple.ical.ics',
      }),
    );
  }

  return (
    <IconButton
      icon="calendar-export"
      label={label}
      variant="plain"
      color="textSecondary"
      onPress={shareEvent}
    />
  );
}
