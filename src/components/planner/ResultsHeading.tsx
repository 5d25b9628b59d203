import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { ESTIMATE_NOTICE, formatCondition } from '@/domain/planner/plannerText';
import { hasPublishedCurve, type StationVariant } from '@/domain/station';
import { isEstimated } from '@/domain/timeline';
import { formatCount } from '@/domain/units';
import { formatZoneSpan } from '@/domain/zoneSpan';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Planner } from '@/hooks/usePlanner';
import { useStationFormatter } from '@/hooks/useStationFormatter';

interface ResultsHeadingProps extends StationVariant {
  planner: Planner;
}

/** States the query that the results answer, their time zone, and whether they are estimates. */
export function ResultsHeading({ station, variant, planner }: ResultsHeadingProps) {
  const formatter = useStationFormatter(station);
  const { state, query, search, retry } = planner;
  const summary = search
    ? [
        formatCount(search.results.length, 'result'),
        formatCondition(query, variant, formatter),
        formatZoneSpan(search.range, formatter.timeZone),
      ].join(' · ')
    : null;
  useAnnouncement(summary);

  if (state.status !== 'loaded' || !search) return <SectionTitle>Matching times</SectionTitle>;
  return (
    <View>
      <SectionTitle>Matching times</SectionTitle>
      <Text variant="caption" color="textSecondary" className="px-1">
        {summary}
      </Text>
      {isEstimated(state.timeline, search.range) && (
        <View className="flex-row items-center pl-1 pt-1">
          <Text variant="caption" color="warning" className="flex-1">
            {ESTIMATE_NOTICE}
          </Text>
          {hasPublishedCurve({ station, variant }) && (
            <Button label="Load curve" variant="plain" isCompact onPress={retry} />
          )}
        </View>
      )}
    </View>
  );
}
