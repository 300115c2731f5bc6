import {
  formatLocalTimestamp,
  LIMITS,
  MAX_NOTE_LENGTH,
  SERVICE_EVENT_KINDS,
  type ServiceEvent,
  type ServiceEventKind,
  type Well,
} from '@well/domain/records';
import { SERVICE_EVENT_HINTS, SERVICE_EVENT_LABELS } from '@well/domain/text';
import { useForm, useWatch } from 'react-hook-form';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { StackHeader } from '../../ui/header.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { useCloseScreen } from '../../ui/use-close-screen.ts';
import { DeleteButton } from '../common/delete-button.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { useDeleteAction } from '../common/use-delete-action.ts';
import { FormChoiceField } from '../forms/form-choice-fields.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { FormTextField } from '../forms/form-text-field.tsx';
import { FormTimestampField } from '../forms/form-timestamp-field.tsx';
import { toOptionalText, type NumberValue } from '../forms/form-values.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

const KIND_OPTIONS = SERVICE_EVENT_KINDS.map((value) => ({
  value,
  label: SERVICE_EVENT_LABELS[value],
}));

type FormValues = {
  kind: ServiceEventKind;
  occurredAt: string;
  note: string;
  totalDepthM: NumberValue;
};

/** Edits the original event, or adds one. */
export function ServiceEventFormScreen({
  well,
  original,
}: {
  well: Well;
  original?: ServiceEvent;
}) {
  const database = useDatabase();
  const { getCurrentTime } = useServices();
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const { control, formState, handleSubmit } = useForm<FormValues>({
    mode: 'onTouched',
    defaultValues: {
      kind: original?.kind ?? 'cleaning',
      occurredAt: original?.occurredAt ?? formatLocalTimestamp(getCurrentTime()),
      note: original?.note ?? '',
      totalDepthM: null,
    },
  });
  const kind = useWatch({ control, name: 'kind' });
  const needsNewDepth = kind === 'deepening' && original?.kind !== 'deepening';
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);
  const deleteAction = useDeleteAction(database.serviceEvents, 'Service entry deleted', () =>
    leaveScreen(closeScreen),
  );

  const saveAction = useAsyncAction(async ({ totalDepthM, ...values }: FormValues) => {
    const content = { ...values, wellId: well.id, note: toOptionalText(values.note) };
    // The event comes last, so that a retry after a failure cannot store it twice.
    if (needsNewDepth && totalDepthM !== null)
      await database.wells.update(well.id, { totalDepthM });
    await (original
      ? database.serviceEvents.update(original.id, content)
      : database.serviceEvents.insert(content));
    leaveScreen(closeScreen);
  });
  const submitForm = handleSubmit((values) => saveAction.startAction(values));

  return (
    <Screen
      header={
        <StackHeader
          isTask
          title={original ? 'Edit service work' : 'Service work'}
          subtitle={well.name}
        />
      }
      footer={
        <SaveFooter label="Save entry" action={saveAction} onPress={() => void submitForm()} />
      }
    >
      <ScrollBody>
        <FormChoiceField
          control={control}
          name="kind"
          label="What was done?"
          appearance="chips"
          options={KIND_OPTIONS}
          hint={SERVICE_EVENT_HINTS[kind]}
        />
        {needsNewDepth && (
          <FormNumberField
            control={control}
            name="totalDepthM"
            label="New total depth"
            quantity="length"
            range={{ min: well.totalDepthM, max: LIMITS.totalDepthM.max }}
            requiredMessage="Enter the depth after the work."
            hint="Down from the top of the casing. It replaces the well’s total depth."
          />
        )}
        <FormTimestampField control={control} name="occurredAt" label="Finished at" />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
        {original?.kind === 'deepening' && (
          <Notice
            tone="info"
            message={`The well’s total depth stays ${formatter.formatShortQuantity(well.totalDepthM, 'length')} if you change or delete this entry. Edit the well to correct it, or the siltation check will be wrong.`}
          />
        )}
        {original && (
          <DeleteButton label="Delete entry" action={deleteAction} recordId={original.id} />
        )}
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
