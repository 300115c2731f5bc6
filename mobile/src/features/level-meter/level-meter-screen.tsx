import type { Well } from '@well/domain/records';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { useSaveMeasurement } from '../measurements/use-save-measurement.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { WellPickerSheet } from '../wells/well-picker-sheet.tsx';
import { RESULT_DISCARD_TEXTS, TRACKING_DISCARD_TEXTS } from './discard-texts.ts';
import type { MeterController } from './meter-controller.ts';
import { createAcousticDraft } from './meter-form.ts';
import type { MeterState } from './meter-states.ts';
import { MeterView } from './meter-view.tsx';
import { useMeterSession } from './use-meter-session.ts';

function hasUnsavedLevel(state: MeterState, savedTakenAt: string | undefined): boolean {
  if (state.type === 'tracking') {
    return state.latest !== undefined && state.latest.takenAt !== savedTakenAt;
  }
  return state.type === 'finished' && state.recording.estimate.status === 'ok';
}

/** Measures the level of the given well or, without one, of a well that is chosen on saving. */
export function LevelMeterScreen({ log }: { log?: WellLog }) {
  const router = useRouter();
  const { form, state, permission, actions } = useMeterSession(log?.well, 'static_level');
  const [isPickingWell, setIsPickingWell] = useState(false);
  const [savedTakenAt, setSavedTakenAt] = useState<string>();
  const { discardSheet, leaveScreen } = useDiscardGuard(
    hasUnsavedLevel(state, savedTakenAt),
    state.type === 'tracking' ? TRACKING_DISCARD_TEXTS : RESULT_DISCARD_TEXTS,
  );

  const { saveMeasurement, saveAction, promptSheet } = useSaveMeasurement({
    well: log?.well,
    onSaved: (well, { takenAt }) => {
      if (state.type === 'tracking') setSavedTakenAt(takenAt);
      else leaveScreen(() => router.dismissTo(`/wells/${well.id}`));
    },
  });

  function openManualForm(well: Well) {
    setIsPickingWell(false);
    const { kind, turbid, isRecovering } = form.getValues();
    router.replace({
      pathname: `/wells/${well.id}/measurements/new`,
      params: { kind, turbid: String(turbid), isRecovering: String(isRecovering) },
    });
  }

  const meter: MeterController = {
    ...actions,
    log,
    control: form.control,
    saveLabel: log ? 'Save level' : 'Save to a well',
    saveAction,
    savedTakenAt,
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
