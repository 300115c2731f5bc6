import { FLOW_UNITS, type Settings, type UnitSystem } from '@well/domain/records';
import { FLOW_UNIT_DEFINITIONS, getDefaultFlowUnit } from '@well/domain/units';
import { useDatabase } from '../../database/database-context.ts';
import { Card } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { Section } from '../../ui/section.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { usePreferences } from '../preferences/preferences-provider.tsx';

const SYSTEM_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'us', label: 'US' },
] as const;

const SYSTEM_HINTS = {
  metric: 'Metres, millimetres, litres and °C',
  us: 'Feet, inches, US gallons and °F',
};

const FLOW_OPTIONS = FLOW_UNITS.map((value) => ({
  value,
  label: FLOW_UNIT_DEFINITIONS[value].symbol,
}));

export function UnitsSection() {
  const database = useDatabase();
  const { units } = usePreferences();
  const updateAction = useAsyncAction((changes: Settings) => database.settings.update(changes));

  function selectUnitSystem(unitSystem: UnitSystem) {
    if (unitSystem === units.unitSystem) return;
    updateAction.startAction({ unitSystem, defaultFlowUnit: getDefaultFlowUnit(unitSystem) });
  }

  return (
    <Section title="Units">
      <Card>
        <Field label="Measurements" hint={SYSTEM_HINTS[units.unitSystem]}>
          <SegmentedControl
            label="Measurements"
            options={SYSTEM_OPTIONS}
            value={units.unitSystem}
            onChange={selectUnitSystem}
          />
        </Field>
        <Field label="Flow">
          <SegmentedControl
            label="Flow"
            options={FLOW_OPTIONS}
            value={units.flowUnit}
            onChange={(defaultFlowUnit) => updateAction.startAction({ defaultFlowUnit })}
          />
        </Field>
        {updateAction.hasFailed && <WriteErrorNotice />}
      </Card>
    </Section>
  );
}
