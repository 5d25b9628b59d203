import { ListCard } from '@/components/ui/Card';
import { LabeledRow } from '@/components/ui/LabeledRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Comparison, PlannerQuery } from '@/domain/planner/query';
import type { StationVariant } from '@/domain/station';
import { useStationFormatter } from '@/hooks/useStationFormatter';

import { ThresholdField } from './ThresholdField';

const HEIGHT_OPTIONS: { value: Comparison; label: string }[] = [
  { value: 'heightBelow', label: 'Below' },
  { value: 'heightAbove', label: 'Above' },
];

interface QueryCardProps extends StationVariant {
  query: PlannerQuery;
  onChange: (changes: Partial<PlannerQuery>) => void;
}

export function QueryCard({ station, variant, query, onChange }: QueryCardProps) {
  const formatter = useStationFormatter(station);
  const isTide = station.type === 'tide';
  return (
    <ListCard>
      {isTide && (
        <LabeledRow label="Tide is">
          <SegmentedControl
            label="Tide is"
            options={HEIGHT_OPTIONS}
            value={query.comparison}
            onChange={(comparison) => onChange({ comparison })}
          />
        </LabeledRow>
      )}
      <ThresholdField
        stationType={station.type}
        variantText={formatter.formatVariant(variant)}
        threshold={query.threshold}
        unit={formatter.unit}
        onChange={(threshold) => onChange({ threshold })}
      />
      <SwitchRow
        label="Daylight only"
        isOn={query.daylightOnly}
        onChange={(daylightOnly) => onChange({ daylightOnly })}
      />
      <SwitchRow
        label="Weekends only"
        isOn={query.weekendsOnly}
        onChange={(weekendsOnly) => onChange({ weekendsOnly })}
      />
    </ListCard>
  );
}
