import type { Well } from '@well/domain/records';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { StackHeader } from '../../ui/header.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { useCloseScreen } from '../../ui/use-close-screen.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { BasicFields } from './basic-fields.tsx';
import { DeleteWellButton } from './delete-well-button.tsx';
import { EquipmentSection } from './equipment-section.tsx';
import { GeometryPreview } from './geometry-preview.tsx';
import { LocationSection } from './location-section.tsx';
import { OwnerSection } from './owner-section.tsx';
import { PassportSection } from './passport-section.tsx';
import { useLinkedFieldFocus } from './use-linked-field-focus.ts';
import { useStoredDepthConversion } from './use-stored-depth-conversion.ts';
import {
  convertToWellContent,
  createWellFormValues,
  type WellFormValues,
} from './well-form-values.ts';

/** Edits the given well, or adds a new one. */
export function WellFormScreen({ well }: { well?: Well }) {
  const { afterSave } = useLocalSearchParams<{ afterSave?: 'back' }>();
  const { getCurrentTime } = useServices();
  const database = useDatabase();
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const form = useForm({ defaultValues: createWellFormValues(well), mode: 'onTouched' });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  useStoredDepthConversion(form, well);
  useLinkedFieldFocus(form);

  const saveAction = useAsyncAction(async (values: WellFormValues) => {
    const content = convertToWellContent(values);
    if (well) {
      await database.wells.update(well.id, content);
      leaveScreen(closeScreen);
      return;
    }
    const createdAt = getCurrentTime().toISOString();
    const { id } = await database.wells.insert({ ...content, createdAt });
    leaveScreen(afterSave === 'back' ? closeScreen : () => router.replace(`/wells/${id}`));
  });
  const submitForm = form.handleSubmit((values) => saveAction.startAction(values));

  return (
    <Screen
      header={<StackHeader isTask title={well ? 'Edit well' : 'New well'} subtitle={well?.name} />}
      footer={
        <SaveFooter label="Save well" action={saveAction} onPress={() => void submitForm()} />
      }
    >
      <ScrollBody>
        <BasicFields form={form} />
        <GeometryPreview form={form} />
        <EquipmentSection form={form} />
        <PassportSection form={form} />
        <LocationSection form={form} />
        <OwnerSection form={form} well={well} />
        {well && (
          <DeleteWellButton
            well={well}
            onDeleted={() => leaveScreen(() => router.dismissTo('/'))}
          />
        )}
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
