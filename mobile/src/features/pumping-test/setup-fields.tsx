import { LIMITS, type Well } from '@well/domain/records';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { FormChoiceField } from '../forms/form-choice-fields.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { USER_EDIT_OPTIONS } from '../forms/user-edit-options.ts';
import type { AcousticLevel } from '../level-meter/embedded-level-meter.tsx';
import { AIR_TEMP_FIELD_PROPS } from '../level-meter/meter-form.ts';
import { FlowCalculator } from '../yield-calculator/flow-calculator.tsx';
import { FLOW_FIELD_PROPS, METHOD_FIELD_PROPS } from './field-props.ts';
import type { SetupFormValues } from './setup-form-values.ts';

const DURATION_OPTIONS = [
  { value: 1800, label: '30 min' },
  ...[1, 2, 4, 8].map((hours) => ({ value: hours * 3600, label: `${hours} h` })),
];

type SetupFieldsProps = {
  form: UseFormReturn<SetupFormValues>;
  well: Well;
  acousticLevel: AcousticLevel | undefined;
  onOpenMeter: () => void;
};

export function SetupFields({ form, well, acousticLevel, onOpenMeter }: SetupFieldsProps) {
  const { control, setValue } = form;
  const isLevelAcoustic = useWatch({ control, name: 'staticLevelM' }) === acousticLevel?.levelM;

  /** Two temperatures would offset every drawdown. */
  function findTemperatureConflict({ staticLevelM, airTempC }: SetupFormValues) {
    return staticLevelM === acousticLevel?.levelM && airTempC !== acousticLevel.airTempC
      ? 'The static level was measured at another temperature. Measure it again.'
      : undefined;
  }

  return (
    <>
      <Card gap="sm">
        <FormNumberField
          control={control}
          name="staticLevelM"
          label="Static level"
          quantity="length"
          range={LIMITS.levelM}
          requiredMessage="Measure the level by sound, or enter a tape reading."
          findConflict={({ staticLevelM }) =>
            (staticLevelM ?? 0) > well.totalDepthM
              ? 'That is below the bottom of this well.'
              : undefined
          }
          hint={
            isLevelAcoustic
              ? 'Measured by sound'
              : 'Depth to water after a few hours with the pump off.'
          }
        />
        <Button
          variant="secondary"
          icon={AudioWaveform}
          label="Measure level by sound"
          onPress={onOpenMeter}
        />
      </Card>
      <Card gap="sm">
        <FormNumberField
          control={control}
          {...FLOW_FIELD_PROPS}
          hint="An estimate will do. Correct it once the pump runs."
        />
        <FlowCalculator
          onCalculated={(flowM3h) => setValue('flowM3h', flowM3h, USER_EDIT_OPTIONS)}
        />
      </Card>
      <Card>
        {well.casingDiameterMm === undefined && (
          <FormNumberField
            control={control}
            name="casingDiameterMm"
            label="Casing diameter"
            quantity="diameter"
            range={LIMITS.casingDiameterMm}
            requiredMessage="Enter how wide the well is inside."
            hint="The inside width. It tells stored water from inflow."
          />
        )}
        <FormChoiceField
          control={control}
          name="plannedDurationS"
          label="Pump for"
          appearance="chips"
          options={DURATION_OPTIONS}
        />
        <FormChoiceField
          control={control}
          name="method"
          {...METHOD_FIELD_PROPS}
          hint="By sound, the phone measures on its own, fixed over the opening. By tape, it prompts you."
        />
        <FormNumberField
          control={control}
          {...AIR_TEMP_FIELD_PROPS}
          findConflict={findTemperatureConflict}
        />
      </Card>
    </>
  );
}
