import Pencil from 'lucide-react-native/icons/pencil';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { Divider } from '../../ui/layout.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { FormSwitchRow } from '../forms/form-choice-fields.tsx';
import type { MeterController } from './meter-controller.ts';

const KIND_OPTIONS = [
  { value: 'static_level', label: 'Static (pump off)' },
  { value: 'dynamic_level', label: 'Dynamic (pump on)' },
] as const;

export function LevelKindControl({ meter: { control } }: { meter: MeterController }) {
  const { value, onChange } = useController({ control, name: 'kind' }).field;
  return (
    <SegmentedControl
      label="Kind of level"
      options={KIND_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

export function WaterConditionRows({ meter: { control } }: { meter: MeterController }) {
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <FormSwitchRow control={control} name="turbid" title="Water is cloudy" />
      {kind === 'static_level' && (
        <>
          <Divider />
          <FormSwitchRow
            control={control}
            name="isRecovering"
            title="The pump ran shortly before"
            description="The water may still be rising"
          />
        </>
      )}
    </>
  );
}

export function ManualEntryButton({ meter }: { meter: MeterController }) {
  return (
    <Button
      grow
      variant="secondary"
      icon={Pencil}
      label="Enter by hand"
      onPress={meter.openManualEntry}
    />
  );
}
