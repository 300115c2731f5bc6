import type { Well } from '@well/domain/records';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { useSaveMeasurement } from '../measurements/use-save-measurement.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { WellPickerSheet } from '../wells/well-picker-sheet.tsx';
import type { MeterController } from './meter-controller.ts';
import { createAcousticDraft } from './meter-form.ts';
import { MeterView } from './meter-view.tsx';
import { useMeterSession } from './use-meter-session.ts';

const DISCARD_TEXTS = {
  title: 'Discard this level?',
  message: 'The measured level has not been saved.',
  cancelLabel: 'Keep it',
};

/** Measures the level of the given well or, without one, of a well that is chosen on saving. */
export function LevelMeterScreen({ log }: { log?: WellLog }) {
  const router = useRouter();
  const { form, state, permission, actions } = useMeterSession(log?.well, 'static_level');
  const [isPickingWell, setIsPickingWell] = useState(false);
  const hasResult = state.type === 'finished' && state.recording.estimate.status === 'ok';
  const { discardSheet, leaveScreen } = useDiscardGuard(
    hasResult && log !== undefined,
    DISCARD_TEXTS,
  );

  const { saveMeasurement, saveAction, promptSheet } = useSaveMeasurement({
    well: log?.well,
    onSaved: (well) => {
      if (state.type !== 'tracking') leaveScreen(() => router.dismissTo(`/wells/${well.id}`));
    },
  });

  function openManualForm(well: Well) {
    setIsPickingWell(false);
    leaveScreen(() =>
      router.replace(`/wells/${well.id}/measurements/new?kind=${form.getValues('kind')}`),
    );
  }

  const meter: MeterController = {
    ...actions,
    log,
    control: form.control,
    saveLabel: log ? 'Save level' : 'Save to a well',
    saveAction,
    saveReading: (timedReading) =>
      saveMeasurement(createAcousticDraft(timedReading, form.getValues(), log?.well)),
    openManualEntry: () => (log ? openManualForm(log.well) : setIsPickingWell(true)),
  };

  return (
    <>
      <MeterView meter={meter} state={state} permission={permission} />
      {isPickingWell && (
        <WellPickerSheet onSelect={openManualForm} onDismiss={() => setIsPickingWell(false)} />
      )}
      {promptSheet}
      {discardSheet}
    </>
  );
}
