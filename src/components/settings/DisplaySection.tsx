import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useSettingsStore } from '../../stores/settingsStore';
import { Card } from '../ui/Card';
import { ENTRY_ICONS } from '../ui/Icon';
import { Section } from '../ui/Section';
import { createOptions } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';

import { SegmentedRow } from './SegmentedRow';

const WEIGHT_UNIT_OPTIONS = [...createOptions(['g', 'oz']), { value: 'lboz', label: 'lb + oz' } as const];
const DISTANCE_UNIT_OPTIONS = createOptions(['km', 'mi']);
const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection() {
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Units and display">
      <Card isList>
        <SegmentedRow
          icon={ENTRY_ICONS.weight}
          label="Weight"
          options={WEIGHT_UNIT_OPTIONS}
          value={settings.weightUnit}
          onChange={(weightUnit) => updateSettings({ weightUnit })}
        />
        {settings.weightUnit === 'g' && (
          <SwitchRow
            icon="decimal"
            title="Tenths of a gram"
            subtitle="For small birds"
            value={settings.showGramTenths}
            onChange={(showGramTenths) => updateSettings({ showGramTenths })}
          />
        )}
        <SegmentedRow
          icon="ruler"
          label="Distance"
          options={DISTANCE_UNIT_OPTIONS}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => updateSettings({ distanceUnit })}
        />
        <SegmentedRow
          icon="theme-light-dark"
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Card>
    </Section>
  );
}
