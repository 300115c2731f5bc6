import { findPlausibilityWarning, type PlausibilityWarning } from '@well/domain/geometry';
import { formatLocalTimestamp } from '@well/domain/records';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { USER_EDIT_OPTIONS } from '../forms/user-edit-options.ts';
import { EmbeddedLevelMeter, type AcousticLevel } from '../level-meter/embedded-level-meter.tsx';
import { PlausibilitySheet } from '../measurements/plausibility-sheet.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { PhaseSteps } from './phase-steps.tsx';
import { SetupFields } from './setup-fields.tsx';
import { createSetupFormValues, createTestDraft, type TestDraft } from './setup-form-values.ts';
import { StartSheet } from './start-sheet.tsx';
import { TestHelpButton } from './test-help-button.tsx';

export function SetupScreen({ log }: { log: WellLog }) {
  const { well, measurements } = log;
  const { audio, getCurrentTime, logError } = useServices();
  const form = useForm({ mode: 'onTouched', defaultValues: createSetupFormValues(well) });
  const hasStaticLevel = useWatch({ control: form.control, name: 'staticLevelM' }) !== null;
  const [isMeterOpen, setIsMeterOpen] = useState(false);
  const [acousticLevel, setAcousticLevel] = useState<AcousticLevel>();
  const [prompt, setPrompt] = useState<{ draft: TestDraft; warning?: PlausibilityWarning }>();
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    // If the permission is denied, the test prompts for tape readings.
    if (values.method === 'acoustic') await audio.permission.requestAccess().catch(logError);
    const draft = createTestDraft(values, acousticLevel);
    const takenAt = formatLocalTimestamp(getCurrentTime());
    const reading = { kind: 'static_level', takenAt, valueM: draft.staticLevelM } as const;
    setPrompt({ draft, warning: findPlausibilityWarning(reading, well, measurements) });
  });

  function openMeter() {
    Keyboard.dismiss();
    setIsMeterOpen(true);
  }

  function applyAcousticLevel(level: AcousticLevel) {
    setAcousticLevel(level);
    form.setValue('staticLevelM', level.levelM, USER_EDIT_OPTIONS);
    form.setValue('airTempC', level.airTempC);
    form.clearErrors('airTempC');
    setIsMeterOpen(false);
  }

  const closePrompt = () => setPrompt(undefined);
  return (
    <>
      <Column fill aria-hidden={isMeterOpen}>
        <Screen
          header={
            <StackHeader isTask title="Pumping test" subtitle={well.name}>
              <TestHelpButton />
            </StackHeader>
          }
          footer={<Button label="Continue" onPress={() => void submitForm()} />}
        >
          <ScrollBody>
            <PhaseSteps phase="Static level" fraction={hasStaticLevel ? 1 : 0} />
            <SetupFields
              form={form}
              well={well}
              acousticLevel={acousticLevel}
              onOpenMeter={openMeter}
            />
          </ScrollBody>
        </Screen>
      </Column>
      {isMeterOpen && (
        <EmbeddedLevelMeter
          log={log}
          kind="static_level"
          onMeasured={applyAcousticLevel}
          onClose={() => setIsMeterOpen(false)}
        />
      )}
      {prompt?.warning && (
        <PlausibilitySheet
          warning={prompt.warning}
          onConfirm={() => setPrompt({ draft: prompt.draft })}
          onCancel={closePrompt}
        />
      )}
      {prompt && !prompt.warning && (
        <StartSheet well={well} draft={prompt.draft} onCancel={closePrompt} />
      )}
      {discardSheet}
    </>
  );
}
