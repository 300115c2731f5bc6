import { getLatestLevel, isPlausibleLevel, type TimedLevel } from '@well/domain/pumping-schedule';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import type { NumberValue } from '../forms/form-values.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { TestSession } from './use-test-session.ts';

export type TapeForm = ReturnType<typeof useTapeForm>;

/** Times a reading at its last keystroke, since the save can come much later. The screen renders promptSheet. */
export function useTapeForm({ test, well, getElapsedS, addTapeReading }: TestSession) {
  const formatter = useFormatter();
  const { control, formState, handleSubmit, reset, subscribe } = useForm<{ levelM: NumberValue }>({
    defaultValues: { levelM: null },
  });
  const [editedS, setEditedS] = useState(0);
  const [implausibleLevel, setImplausibleLevel] = useState<TimedLevel>();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') setEditedS(getElapsedS());
        },
      }),
    [subscribe, getElapsedS],
  );

  function saveLevel(level: TimedLevel) {
    setImplausibleLevel(undefined);
    addTapeReading(level);
    reset();
  }

  const submitForm = handleSubmit(({ levelM }) => {
    if (levelM === null) throw new TypeError('levelM is required');
    Keyboard.dismiss();
    const level = { levelM, elapsedS: editedS };
    if (isPlausibleLevel(test, level, well.totalDepthM)) saveLevel(level);
    else setImplausibleLevel(level);
  });

  const formatLevel = ({ levelM }: TimedLevel) => formatter.formatQuantity(levelM, 'length');
  const promptSheet = implausibleLevel && (
    <ConfirmationSheet
      title="Is this right?"
      message={`${formatLevel(implausibleLevel)} is unexpected after the previous level, ${formatLevel(getLatestLevel(test))}.`}
      confirmLabel="Save anyway"
      cancelLabel="Check again"
      onConfirm={() => saveLevel(implausibleLevel)}
      onCancel={() => setImplausibleLevel(undefined)}
    />
  );
  return { control, isDirty: formState.isDirty, submitForm: () => void submitForm(), promptSheet };
}
