import { correctReading, formatReading, type PhaseReading } from '@well/domain/pumping-test';
import { LIMITS, type PumpingTest } from '@well/domain/records';
import { useForm } from 'react-hook-form';
import { useDatabase } from '../../database/database-context.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { FormSwitchRow } from '../forms/form-choice-fields.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import type { NumberValue } from '../forms/form-values.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { correctTest } from '../pumping-test/log-entries.ts';

type ReadingFormValues = { levelM: NumberValue; isExcluded: boolean };

type ReadingSheetProps = { test: PumpingTest; reading: PhaseReading; onDismiss: () => void };

export function ReadingSheet({ test, reading, onDismiss }: ReadingSheetProps) {
  const database = useDatabase();
  const { phase, time } = formatReading(reading, useFormatter());
  const { control, handleSubmit } = useForm<ReadingFormValues>({
    defaultValues: { levelM: reading.levelM, isExcluded: reading.isExcluded },
  });
  const saveAction = useAsyncAction(async ({ levelM, isExcluded }: ReadingFormValues) => {
    const correction = { levelM: levelM ?? reading.levelM, isExcluded };
    await correctTest(database, test, ({ readings }) => ({
      readings: correctReading(readings, reading, correction),
    }));
    onDismiss();
  });
  const submitForm = handleSubmit((values) => saveAction.startAction(values));

  return (
    <Sheet title={`${phase}, ${time}`} onDismiss={onDismiss}>
      <FormNumberField
        control={control}
        name="levelM"
        label="Corrected depth to water"
        quantity="length"
        range={LIMITS.levelM}
        requiredMessage="Enter the depth to water."
        hint="From the top of the casing."
      />
      <FormSwitchRow
        control={control}
        name="isExcluded"
        title="Exclude this reading"
        description="It stays in the list, but does not count in the result."
      />
      <SaveFooter label="Save changes" action={saveAction} onPress={() => void submitForm()} />
    </Sheet>
  );
}
