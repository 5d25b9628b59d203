import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ExtremeLabels } from '@/components/chart/ChartLabels';
import { createChartScales } from '@/components/chart/chartScales';
import { CursorGestureArea } from '@/components/chart/CursorGestureArea';
import type { CursorStore } from '@/components/chart/cursorStore';
import { CurvePath } from '@/components/chart/CurvePath';
import { DaylightShading } from '@/components/chart/DaylightShading';
import { TimeMarker } from '@/components/chart/TimeMarker';
import { ZeroLine } from '@/components/chart/ZeroLine';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeProvider';
import { listDaylightRanges } from '@/domain/astronomy';
import { describeDay } from '@/domain/daySummary';
import type { Station } from '@/domain/station';
import type { StationFormatter } from '@/domain/stationFormatter';
import type { TimeRange } from '@/domain/time';
import { isEstimated, listEvents, sampleTimeline, type Timeline } from '@/domain/timeline';

export const CHART_HEIGHT = 96;
const PADDING_Y = 24;

interface ComparisonChartProps {
  station: Station;
  timeline: Timeline;
  range: TimeRange;
  width: number;
  formatter: StationFormatter;
  cursorStore: CursorStore;
}

export function ComparisonChart(props: ComparisonChartProps) {
  const { station, timeline, range, width, formatter, cursorStore } = props;
  const { colors } = useTheme();
  const samples = sampleTimeline(timeline, range);
  const events = listEvents(timeline, range);
  const slackTimesMs = events.filter(({ kind }) => kind === 'slack').map(({ timeMs }) => timeMs);
  const scales = createChartScales({
    width,
    height: CHART_HEIGHT,
    range,
    samples,
    paddingY: PADDING_Y,
    includesZero: true,
  });
  const { x, y } = scales;

  return (
    <View accessible role="img" aria-label={`Chart. ${describeDay(events, formatter)}`}>
      <CursorGestureArea cursorStore={cursorStore} range={range} width={width} isPersistent>
        <View className="select-none overflow-hidden">
          <Svg width={width} height={CHART_HEIGHT}>
            <DaylightShading daylightRanges={listDaylightRanges(station, range)} scales={scales} />
            <ZeroLine scales={scales} />
            <CurvePath
              samples={samples}
              scales={scales}
              stationType={station.type}
              strokeWidth={2}
              isEstimate={isEstimated(timeline, range)}
            />
            {slackTimesMs.map((timeMs) => (
              <Circle key={timeMs} cx={x(timeMs)} cy={y(0)} r={3.5} fill={colors.slack} />
            ))}
          </Svg>
          <TimeMarker
            cursorStore={cursorStore}
            timeline={timeline}
            stationType={station.type}
            range={range}
            scales={scales}
          />
          <ExtremeLabels events={events} scales={scales} formatter={formatter} />
        </View>
      </CursorGestureArea>
      {slackTimesMs.length > 0 && (
        <Text variant="caption" className="px-3.5 py-1.5">
          <Text variant="caption" weight="medium" color="slack">
            Slack
          </Text>{' '}
          {slackTimesMs.map(formatter.formatTime).join(' · ')}
        </Text>
      )}
    </View>
  );
}
