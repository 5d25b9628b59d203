import { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';
import { listDaylightRanges } from '@/domain/astronomy';
import { describeDay } from '@/domain/daySummary';
import type { StationVariant } from '@/domain/station';
import { getDayRange, type CalendarDate, type TimeRange } from '@/domain/time';
import { isEstimated, listEvents, sampleTimeline, type Timeline } from '@/domain/timeline';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStationFormatter } from '@/hooks/useStationFormatter';

import { CaptionLabel, ExtremeLabels } from './ChartLabels';
import { createChartScales } from './chartScales';
import { CursorGestureArea } from './CursorGestureArea';
import type { CursorStore } from './cursorStore';
import { CurvePath } from './CurvePath';
import { DaylightShading } from './DaylightShading';
import { TimeAxis } from './TimeAxis';
import { TimeMarker } from './TimeMarker';
import { ZeroLine } from './ZeroLine';

const PLOT_HEIGHT = 156;
const PADDING_Y = 28;
/** The page margins and the card's borders. */
export const CARD_HORIZONTAL_INSET = 34;

interface DayChartProps extends StationVariant {
  date: CalendarDate;
  timeline: Timeline;
  cursorStore: CursorStore;
  highlight: TimeRange | null;
}

export const DayChart = memo(function DayChart(props: DayChartProps) {
  const { station, variant, date, timeline, cursorStore, highlight } = props;
  const { colors } = useTheme();
  const formatter = useStationFormatter(station);
  const initialWidth = useWindowDimensions().width - CARD_HORIZONTAL_INSET;
  const [{ width }, onLayout] = useLayoutSize({ width: initialWidth, height: PLOT_HEIGHT });

  const range = useMemo(() => getDayRange(date, formatter.timeZone), [date, formatter.timeZone]);
  const samples = sampleTimeline(timeline, range);
  const events = listEvents(timeline, range);
  const scales = createChartScales({
    width,
    height: PLOT_HEIGHT,
    range,
    samples,
    paddingY: PADDING_Y,
    includesZero: true,
  });
  const { x, y } = scales;
  const captionProps = { samples, scales };

  return (
    <View accessible role="img" aria-label={`Chart. ${describeDay(events, formatter)}`}>
      <CursorGestureArea cursorStore={cursorStore} range={range} width={width}>
        <View onLayout={onLayout} className="select-none overflow-hidden">
          <Svg width={width} height={PLOT_HEIGHT}>
            <DaylightShading daylightRanges={listDaylightRanges(station, range)} scales={scales} />
            {highlight && (
              <Rect
                testID="chart-highlight"
                x={x(highlight.startMs)}
                y={-1}
                width={x(highlight.endMs) - x(highlight.startMs)}
                height={PLOT_HEIGHT + 2}
                fill={colors.slack}
                fillOpacity={0.16}
                stroke={colors.slack}
              />
            )}
            <ZeroLine scales={scales} />
            <CurvePath
              samples={samples}
              scales={scales}
              stationType={station.type}
              isEstimate={isEstimated(timeline, range)}
            />
            {events.map(({ timeMs, value, kind }) => (
              <Circle
                key={timeMs}
                cx={x(timeMs)}
                cy={y(value)}
                r={kind === 'slack' ? 4 : 3.5}
                fill={kind === 'slack' ? colors.slack : colors.text}
              />
            ))}
          </Svg>
          {station.type === 'tide' ? (
            <CaptionLabel
              text={`0 ${formatter.unit} ${variant}`}
              color="textSecondary"
              top={y(0) + 2}
              {...captionProps}
            />
          ) : (
            <>
              <CaptionLabel text="Flood" color="flood" top={6} {...captionProps} />
              <CaptionLabel text="Ebb" color="ebb" top={PLOT_HEIGHT - 20} {...captionProps} />
            </>
          )}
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
      <TimeAxis range={range} timeZone={formatter.timeZone} />
    </View>
  );
});
