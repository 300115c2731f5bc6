import {
  formatLocalTimestamp,
  MAX_NOTE_LENGTH,
  MEASUREMENT_KINDS,
  type Measurement,
  type Well,
} from '@well/domain/records';
import { MEASUREMENT_KIND_LABELS } from '@well/domain/text';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { Card } from '../../ui/card.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { DeleteButton } from '../common/delete-button.tsx';
import { useDeleteAction } from '../common/use-delete-action.ts';
import { FormChoiceField, FormSwitchRow } from '../forms/form-choice-fields.tsx';
import { FormTextField } from '../forms/form-text-field.tsx';
import { FormTimestampField } from '../forms/form-timestamp-field.tsx';
import { SaveFooter } from '../forms/save-footer.tsx';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { AcousticOriginNotice } from './acoustic-origin-notice.tsx';
import {
  convertToMeasurementDraft,
  createMeasurementFormValues,
} from './measurement-form-values.ts';
import { MeasurementValueFields } from './measurement-value-fields.tsx';
import { useSaveMeasurement } from './use-save-measurement.tsx';

const KIND_OPTIONS = MEASUREMENT_KINDS.map((value) => ({
  value,
  label: MEASUREMENT_KIND_LABELS[value],
}));

const KIND_HINTS = {
  static_level: 'Static level: pump off for a few hours.',
  dynamic_level: 'Dynamic level: while the pump is running.',
  depth: 'Depth: lower a weighted tape until it touches the bottom.',
  yield: 'Yield: how much water the pump delivers.',
};

type MeasurementFormScreenProps = { well: Well; original?: Measurement };

/** Edits the original measurement, or adds one by hand. */
export function MeasurementFormScreen({ well, original }: MeasurementFormScreenProps) {
  const params = useLocalSearchParams<{ kind?: string; turbid?: string; isRecovering?: string }>();
  const { getCurrentTime } = useServices();
  const router = useRouter();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: createMeasurementFormValues(
      original ?? {
        kind: MEASUREMENT_KINDS.find((kind) => kind === params.kind) ?? 'static_level',
        takenAt: formatLocalTimestamp(getCurrentTime()),
        turbid: params.turbid === 'true',
        levelStatus: params.isRecovering === 'true' ? 'recovering' : undefined,
      },
    ),
  });
  const kind = useWatch({ control, name: 'kind' });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);

  function returnToWell() {
    leaveScreen(() => router.dismissTo(`/wells/${well.id}`));
  }
  const { saveMeasurement, saveAction, promptSheet } = useSaveMeasurement({
    well,
    original,
    onSaved: returnToWell,
  });
  const deleteAction = useDeleteAction(
    useDatabase().measurements,
    'Measurement deleted',
    returnToWell,
  );
  const submitForm = handleSubmit((values) =>
    saveMeasurement(convertToMeasurementDraft(values, original)),
  );

  return (
    <Screen
      header={
        <StackHeader
          isTask
          title={original ? 'Edit measurement' : 'Enter by hand'}
          subtitle={well.name}
        />
      }
      footer={
        <SaveFooter
          label="Save measurement"
          action={saveAction}
          onPress={() => void submitForm()}
        />
      }
    >
      <ScrollBody>
        <FormChoiceField
          control={control}
          name="kind"
          label="What did you measure?"
          appearance="chips"
          options={KIND_OPTIONS}
          hint={KIND_HINTS[kind]}
        />
        <MeasurementValueFields
          control={control}
          isCalculated={original?.method === 'calculated'}
        />
        {original?.method === 'acoustic' && <AcousticOriginNotice measurement={original} />}
        <FormTimestampField control={control} name="takenAt" label="Measured at" />
        <Card isList>
          <FormSwitchRow control={control} name="turbid" title="Water is cloudy" />
        </Card>
        <FormTextField
          control={control}
          name="note"
          label="Note"
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
        {original && (
          <DeleteButton label="Delete measurement" action={deleteAction} recordId={original.id} />
        )}
      </ScrollBody>
      {discardSheet}
      {promptSheet}
    </Screen>
  );
}
