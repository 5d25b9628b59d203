import { ListCard } from '@/components/ui/Card';
import { LabeledRow } from '@/components/ui/LabeledRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Settings } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

interface SettingRowProps<Key extends keyof Settings> {
  label: string;
  settingKey: Key;
  /** Each value by its label, in display order. */
  values: Record<string, Settings[Key]>;
}

function SettingRow<Key extends keyof Settings>(props: SettingRowProps<Key>) {
  const { settingKey, values } = props;
  const selectedValue = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  return (
    <LabeledRow label={props.label}>
      <SegmentedControl
        label={props.label}
        options={Object.entries(values).map(([label, value]) => ({ label, value }))}
        value={selectedValue}
        onChange={(value) => updateSettings({ [settingKey]: value })}
      />
    </LabeledRow>
  );
}

export function UnitsCard() {
  return (
    <ListCard>
      <SettingRow label="Height" settingKey="heightUnit" values={{ ft: 'ft', m: 'm' }} />
      <SettingRow label="Speed" settingKey="speedUnit" values={{ kn: 'kn', 'm/s': 'm/s' }} />
      <SettingRow label="Distance" settingKey="distanceUnit" values={{ nmi: 'nmi', km: 'km' }} />
      <SettingRow label="Clock" settingKey="clock12h" values={{ '12 h': true, '24 h': false }} />
      <SettingRow
        label="Time zone"
        settingKey="useStationTz"
        values={{ Station: true, Device: false }}
      />
    </ListCard>
  );
}
