import { isInRange, LIMITS } from '@well/domain/records';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import type { NumberValue } from '../forms/form-values.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { formatTestTimestamp } from './time-text.ts';
import type { TestSession } from './use-test-session.ts';

const MIN_RUN_TIME_MIN = 0.1;

type StopTimeSheetProps = { session: TestSession; onDismiss: () => void };

export function StopTimeSheet({ session, onDismiss }: StopTimeSheetProps) {
  const formatter = useFormatter();
  const [openedS] = useState(session.getElapsedS);
  const { control, handleSubmit } = useForm<{ runTimeMin: NumberValue }>({
    defaultValues: { runTimeMin: null },
  });
  const runTimeMin = useWatch({ control, name: 'runTimeMin' });
  const elapsedMin = session.elapsedS / 60;
  const range = { min: MIN_RUN_TIME_MIN, max: Math.min(elapsedMin, LIMITS.pumpRunMin.max) };

  function formatClockTime(elapsedS: number): string {
    return formatter.formatTime(formatTestTimestamp(session.test, elapsedS));
  }

  function startRecovery(pumpingDurationS: number) {
    session.startRecovery(pumpingDurationS);
    onDismiss();
  }

  const submitForm = handleSubmit((values) => {
    if (values.runTimeMin === null) throw new TypeError('runTimeMin is required');
    startRecovery(values.runTimeMin * 60);
  });

  const isValid = runTimeMin !== null && isInRange(runTimeMin, range);
  return (
    <Sheet title="When did it stop?" onDismiss={onDismiss}>
      <Text>{`The pump started at ${formatClockTime(0)}, ${Math.floor(elapsedMin)} min ago. Readings after the stop count as recovery.`}</Text>
      <FormNumberField
        control={control}
        name="runTimeMin"
        label="Pump run time"
        quantity="minutes"
        range={range}
        requiredMessage="Enter how long the pump ran."
        hint={
          isValid
            ? `It stopped at ${formatClockTime(runTimeMin * 60)}.`
            : 'From its start to its stop.'
        }
      />
      <Button label="Start recovery" onPress={() => void submitForm()} />
      {isInRange(elapsedMin, LIMITS.pumpRunMin) && (
        <Button
          variant="secondary"
          label="It stopped just now"
          onPress={() => startRecovery(openedS)}
        />
      )}
    </Sheet>
  );
}
