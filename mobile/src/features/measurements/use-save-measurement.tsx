import { findPlausibilityWarning, type PlausibilityWarning } from '@well/domain/geometry';
import type { Measurement, RecordContent, Well } from '@well/domain/records';
import { MEASUREMENT_KIND_LABELS } from '@well/domain/text';
import { useState } from 'react';
import { firstValueFrom } from 'rxjs';
import { useDatabase } from '../../database/database-context.ts';
import { useSnackbar } from '../../ui/snackbar.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WellPickerSheet } from '../wells/well-picker-sheet.tsx';
import { PlausibilitySheet } from './plausibility-sheet.tsx';

export type MeasurementDraft = Omit<RecordContent<Measurement>, 'wellId'>;

type Prompt = { draft: MeasurementDraft } & (
  { type: 'well' } | { type: 'plausibility'; well: Well; warning: PlausibilityWarning }
);

type SaveOptions = {
  /** Without a well, saving first asks for one. */
  well: Well | undefined;
  /** The record to update. Without it, saving inserts one. */
  original?: Measurement;
  onSaved: (well: Well, draft: MeasurementDraft) => void;
};

/** The one path by which screens store a measurement. The screen renders promptSheet. */
export function useSaveMeasurement({ well: presetWell, original, onSaved }: SaveOptions) {
  const database = useDatabase();
  const showSnackbar = useSnackbar();
  const [prompt, setPrompt] = useState<Prompt>();

  async function findWarning(draft: MeasurementDraft, well: Well) {
    if (original?.kind === draft.kind && original.valueM === draft.valueM) return undefined;
    const measurements = await firstValueFrom(database.measurements.observeByWell(well.id));
    const history = measurements.filter(({ id }) => id !== original?.id);
    return findPlausibilityWarning(draft, well, history);
  }

  async function writeDraft(draft: MeasurementDraft, well: Well) {
    if (original) return database.measurements.update(original.id, draft);
    // A draft made without a well did not start from well.airTempC, so it must not replace it.
    const canUpdateAirTemp = presetWell !== undefined || well.airTempC === undefined;
    // The insert comes last, so that a retry after a failure cannot store the measurement twice.
    if (canUpdateAirTemp && draft.airTempC !== undefined && draft.airTempC !== well.airTempC) {
      await database.wells.update(well.id, { airTempC: draft.airTempC });
    }
    return database.measurements.insert({ ...draft, wellId: well.id });
  }

  const saveAction = useAsyncAction(
    async (draft: MeasurementDraft, well: Well, isConfirmed: boolean) => {
      setPrompt(undefined);
      const warning = isConfirmed ? undefined : await findWarning(draft, well);
      if (warning) {
        setPrompt({ type: 'plausibility', draft, well, warning });
        return;
      }
      await writeDraft(draft, well);
      showSnackbar({ text: `${MEASUREMENT_KIND_LABELS[draft.kind]} saved` });
      onSaved(well, draft);
    },
  );

  function saveMeasurement(draft: MeasurementDraft, well = presetWell) {
    if (well) saveAction.startAction(draft, well, false);
    else setPrompt({ type: 'well', draft });
  }

  const promptSheet = (
    <>
      {prompt?.type === 'well' && (
        <WellPickerSheet
          onSelect={(well) => saveMeasurement(prompt.draft, well)}
          onDismiss={() => setPrompt(undefined)}
        />
      )}
      {prompt?.type === 'plausibility' && (
        <PlausibilitySheet
          warning={prompt.warning}
          onConfirm={() => saveAction.startAction(prompt.draft, prompt.well, true)}
          onCancel={() => setPrompt(undefined)}
        />
      )}
    </>
  );
  return { saveMeasurement, saveAction, promptSheet };
}
