import { MAX_CAPTION_LENGTH, type Photo } from '@well/domain/records';
import { useForm } from 'react-hook-form';
import { useDatabase } from '../../database/database-context.ts';
import { StackHeader } from '../../ui/header.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { useCloseScreen } from '../../ui/use-close-screen.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { FormTextField } from '../forms/form-text-field.tsx';
import { toOptionalText } from '../forms/form-values.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { PhotoThumbnail } from './photo-thumbnail.tsx';

export function CaptionFormScreen({ photo }: { photo: Photo }) {
  const database = useDatabase();
  const closeScreen = useCloseScreen();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { caption: photo.caption ?? '' },
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);
  const saveAction = useAsyncAction(async (caption: string) => {
    await database.photos.update(photo.id, { caption: toOptionalText(caption) });
    leaveScreen(closeScreen);
  });
  const submitForm = handleSubmit(({ caption }) => saveAction.startAction(caption));

  return (
    <Screen
      header={<StackHeader isTask title="Photo caption" />}
      footer={
        <SaveFooter label="Save caption" action={saveAction} onPress={() => void submitForm()} />
      }
    >
      <ScrollBody>
        <PhotoThumbnail photoId={photo.id} aspectRatio={4 / 3} />
        <FormTextField
          control={control}
          name="caption"
          label="Caption"
          hint="What the photo shows, such as “Pump label”."
          maxLength={MAX_CAPTION_LENGTH}
          multiline
        />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
