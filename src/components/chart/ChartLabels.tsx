import { greatest } from 'd3-array';

import { Text } from '@/components/ui/Text';
import type { StationFormatter } from '@/domain/stationFormatter';
import type { EventKind, Sample, TimelineEvent } from '@/domain/timeline';

import type { ChartScales } from './chartScales';

const LABEL_WIDTH = 44;
const LABEL_HEIGHT = 18;
const LABEL_GAP = 5;
const KINDS_LABELED_ABOVE: EventKind[] = ['high', 'maxFlood', 'minEbb'];

interface ExtremeLabelsProps {
  events: TimelineEvent[];
  scales: ChartScales;
  formatter: StationFormatter;
}

export function ExtremeLabels({ events, scales: { x, y, width }, formatter }: ExtremeLabelsProps) {
  return events
    .filter((event) => event.kind !== 'slack')
    .map(({ timeMs, value, kind }) => (
      <Text
        key={timeMs}
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1.2}
        className="absolute text-center"
        style={{
          width: LABEL_WIDTH,
          left: Math.min(Math.max(x(timeMs) - LABEL_WIDTH / 2, -4), width - LABEL_WIDTH + 4),
          top:
            y(value) + (KINDS_LABELED_ABOVE.includes(kind) ? -LABEL_HEIGHT - LABEL_GAP : LABEL_GAP),
        }}
      >
        {formatter.formatNumber(value)}
      </Text>
    ));
}

const CAPTION_WIDTH = 76;
const EDGE_MARGIN = 10;

interface CaptionLabelProps {
  text: string;
  color: 'textSecondary' | 'flood' | 'ebb';
  top: number;
  samples: Sample[];
  scales: ChartScales;
}

/** A label at the horizontal position where the curve stays farthest from it, preferring the left. */
export function CaptionLabel({
  text,
  color,
  top,
  samples,
  scales: { x, y, width },
}: CaptionLabelProps) {
  const sufficientClearance = 2 * LABEL_HEIGHT;

  function getClearance(left: number): number {
    const distances = samples
      .filter(
        (sample) => Math.abs(x(sample.timeMs) - left - CAPTION_WIDTH / 2) < CAPTION_WIDTH * 0.7,
      )
      .map((sample) => Math.abs(y(sample.value) - top - LABEL_HEIGHT / 2));
    return Math.min(sufficientClearance, ...distances);
  }

  const maxLeft = width - CAPTION_WIDTH - EDGE_MARGIN;
  const candidates = [0, 0.25, 0.5, 0.75, 1].map(
    (fraction) => EDGE_MARGIN + fraction * (maxLeft - EDGE_MARGIN),
  );
  return (
    <Text
      variant="chart"
      color={color}
      className="absolute"
      style={{ top, left: greatest(candidates, getClearance) }}
    >
      {text}
    </Text>
  );
}
