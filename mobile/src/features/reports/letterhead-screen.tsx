import { MAX_CONTACT_LINE_LENGTH, MAX_NAME_LENGTH } from '@well/domain/records';
import { pickBy } from 'es-toolkit';
import { Controller, useForm } from 'react-hook-form';
import { useDatabase } from '../../database/database-context.ts';
import { StackHeader } from '../../ui/header.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useCloseScreen } from '../../ui/use-close-screen.ts';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { FormTextField } from '../forms/form-text-field.tsx';
import { toOptionalText } from '../forms/form-values.ts';
import { SaveFooter } from '../forms/save-footer.tsx';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { usePreferences } from '../preferences/preferences-provider.tsx';
import { useDeviceSettings } from '../preferences/use-device-settings.ts';
import { LogoField } from './logo-field.tsx';

type LetterheadValues = {
  reportFirmName: string;
  reportContactLine: string;
  logoDataUri: string | null;
};

const HEADER = <StackHeader isTask title="Letterhead" />;

function LetterheadForm({ storedLogoDataUri }: { storedLogoDataUri?: string }) {
  const database = useDatabase();
  const { settings } = usePreferences();
  const closeScreen = useCloseScreen();
  const { control, formState, handleSubmit } = useForm<LetterheadValues>({
    mode: 'onChange',
    defaultValues: {
      reportFirmName: settings.reportFirmName ?? '',
      reportContactLine: settings.reportContactLine ?? '',
      logoDataUri: storedLogoDataUri ?? null,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty);
  const saveAction = useAsyncAction(async (values: LetterheadValues) => {
    const texts = {
      reportFirmName: toOptionalText(values.reportFirmName),
      reportContactLine: toOptionalText(values.reportContactLine),
    };
    // Writing an unedited field would overwrite a change from another device.
    await database.settings.update(pickBy(texts, (_, name) => dirtyFields[name] === true));
    await database.deviceSettings.update({ reportLogoDataUri: values.logoDataUri ?? undefined });
    leaveScreen(closeScreen);
  });
  const submitForm = handleSubmit((values) => saveAction.startAction(values));

  return (
    <Screen
      header={HEADER}
      footer={
        <SaveFooter label="Save letterhead" action={saveAction} onPress={() => void submitForm()} />
      }
    >
      <ScrollBody>
        <Text color="textMuted">Shown at the top of every report. Each part is optional.</Text>
        <FormTextField
          control={control}
          name="reportFirmName"
          label="Firm name"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        <FormTextField
          control={control}
          name="reportContactLine"
          label="Contact line"
          hint="How a client reaches you: phone, email or address."
          autoCapitalize="none"
          maxLength={MAX_CONTACT_LINE_LENGTH}
          multiline
        />
        <Controller
          control={control}
          name="logoDataUri"
          render={({ field }) => <LogoField value={field.value} onChange={field.onChange} />}
        />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}

export function LetterheadScreen() {
  const query = useDeviceSettings();
  if (query.status === 'ready')
    return <LetterheadForm storedLogoDataUri={query.data.reportLogoDataUri} />;
  return (
    <Screen header={HEADER}>
      <QueryFallback query={query} />
    </Screen>
  );
}
