import type { MeasurementSettings } from '@well/domain/acoustics';
import { LIMITS, type Well } from '@well/domain/records';
import { evaluateTapeCheck, type TapeCheck } from '@well/domain/tape-check';
import { describeTapeCorrection } from '@well/domain/text';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDatabase } from '../../database/database-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { FormNumberField } from '../forms/form-number-field.tsx';
import type { NumberValue } from '../forms/form-values.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

function TapeCheckNotice({ check }: { check: TapeCheck }) {
  const formatter = useFormatter();
  const differenceText = formatter.formatQuantity(Math.abs(check.differenceM), 'length');
  const title = `The tape reads ${differenceText} ${check.differenceM > 0 ? 'deeper' : 'shallower'}`;
  switch (check.outcome) {
    case 'agrees':
      return (
        <Notice
          tone="ok"
          title="Sound and tape agree"
          message={`They differ by ${differenceText}, so there is nothing to correct.`}
        />
      );
    case 'correctable':
      return (
        <Notice
          tone="info"
          title={title}
          message={`The air in the well can explain that. ${describeTapeCorrection(check.soundSpeedFactor, formatter)} would apply to this result and later ones.`}
        />
      );
    case 'wrong_echo':
      return (
        <Notice
          tone="warning"
          title={title}
          message="That is too much for air temperature to explain, so the meter probably took a wrong echo. Do not save it: enter the tape reading by hand."
        />
      );
  }
}

type TapeCheckSheetProps = {
  well: Well;
  acousticLevelM: number;
  settings: MeasurementSettings;
  onCompared?: (check: TapeCheck) => void;
  onCorrected: (soundSpeedFactor: number) => void;
  onDismiss: () => void;
};

export function TapeCheckSheet({
  well,
  acousticLevelM,
  settings,
  onCompared,
  onCorrected,
  onDismiss,
}: TapeCheckSheetProps) {
  const database = useDatabase();
  const { control, handleSubmit } = useForm<{ tapeLevelM: NumberValue }>({
    defaultValues: { tapeLevelM: null },
  });
  const tapeLevelM = useWatch({ control, name: 'tapeLevelM' });
  const [submittedLevelM, setSubmittedLevelM] = useState<NumberValue>(null);

  function compareWithTape(levelM: number): TapeCheck {
    const { soundSpeedFactor } = settings;
    return evaluateTapeCheck({ acousticLevelM, tapeLevelM: levelM, soundSpeedFactor });
  }

  const submitForm = handleSubmit((values) => {
    setSubmittedLevelM(values.tapeLevelM);
    if (values.tapeLevelM !== null) onCompared?.(compareWithTape(values.tapeLevelM));
  });
  const check =
    tapeLevelM !== null && tapeLevelM === submittedLevelM ? compareWithTape(tapeLevelM) : undefined;

  const saveAction = useAsyncAction(async (soundSpeedFactor: number) => {
    // The factor holds only together with the temperature that it was measured at.
    await database.wells.update(well.id, { soundSpeedFactor, airTempC: settings.airTempC });
    onCorrected(soundSpeedFactor);
    onDismiss();
  });

  return (
    <Sheet title="Check against a tape" onDismiss={onDismiss}>
      <FormNumberField
        control={control}
        name="tapeLevelM"
        label="Depth to water by tape"
        quantity="length"
        range={LIMITS.levelM}
        requiredMessage="Enter the tape reading."
        hint="Measure it now, from the top of the casing."
      />
      {check && <TapeCheckNotice check={check} />}
      {check?.outcome === 'correctable' ? (
        <SaveFooter
          label="Correct this well"
          action={saveAction}
          onPress={() => saveAction.startAction(check.soundSpeedFactor)}
        />
      ) : (
        <Button
          label={check ? 'Done' : 'Compare'}
          onPress={check ? onDismiss : () => void submitForm()}
        />
      )}
    </Sheet>
  );
}
