import { formatLocalTimestamp } from '@well/domain/records';
import { useRouter } from 'expo-router';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { FieldRow } from '../../ui/field.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { FormSwitchRow } from '../forms/form-choice-fields.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { useDiscardGuard } from '../forms/use-discard-guard.tsx';
import { USER_EDIT_OPTIONS } from '../forms/user-edit-options.ts';
import { EmbeddedLevelMeter, type AcousticLevel } from '../level-meter/embedded-level-meter.tsx';
import { useSaveMeasurement } from '../measurements/use-save-measurement.tsx';
import { YIELD_FIELD_PROPS } from '../measurements/yield-field-props.ts';
import type { WellLog } from '../wells/well-loader.tsx';
import { ContainerField } from './container-field.tsx';
import { FillTimeField } from './fill-time-field.tsx';
import { SpecificYieldNotice } from './specific-yield-notice.tsx';
import { StopwatchCard } from './stopwatch-card.tsx';
import { useStopwatch } from './use-stopwatch.ts';
import { useYieldResult } from './use-yield-result.ts';
import { YieldCard } from './yield-card.tsx';
import { YieldFooter } from './yield-footer.tsx';
import { createYieldDraft, EMPTY_YIELD_FORM_VALUES } from './yield-form-values.ts';
import { YieldHelpButton } from './yield-help-button.tsx';

/** Calculates the yield of the given well or, without one, of a well that is chosen on saving. */
export function YieldCalculatorScreen({ log }: { log?: WellLog }) {
  const { getCurrentTime } = useServices();
  const router = useRouter();
  const { control, formState, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    defaultValues: EMPTY_YIELD_FORM_VALUES,
  });
  const result = useYieldResult(control, log);
  const stopwatch = useStopwatch((elapsedS) => setValue('fillTimeS', elapsedS, USER_EDIT_OPTIONS));
  const [isMeterOpen, setIsMeterOpen] = useState(false);
  const [acousticLevel, setAcousticLevel] = useState<AcousticLevel>();
  const isLevelAcoustic = useWatch({ control, name: 'valueM' }) === acousticLevel?.levelM;
  const { discardSheet, leaveScreen } = useDiscardGuard(
    formState.isDirty || stopwatch.startTime !== undefined,
  );
  const { saveMeasurement, saveAction, promptSheet } = useSaveMeasurement({
    well: log?.well,
    onSaved: (well) => leaveScreen(() => router.dismissTo(`/wells/${well.id}`)),
  });

  const submitForm = handleSubmit((values) =>
    saveMeasurement({
      ...createYieldDraft(values, formatLocalTimestamp(getCurrentTime())),
      airTempC: isLevelAcoustic ? acousticLevel.airTempC : undefined,
    }),
  );

  function openMeter() {
    Keyboard.dismiss();
    setIsMeterOpen(true);
  }

  function applyAcousticLevel(level: AcousticLevel) {
    setAcousticLevel(level);
    setValue('valueM', level.levelM, USER_EDIT_OPTIONS);
    setIsMeterOpen(false);
  }

  return (
    <>
      <Column fill aria-hidden={isMeterOpen}>
        <Screen
          header={
            <StackHeader isTask title="Measure yield" subtitle={log?.well.name}>
              <YieldHelpButton />
            </StackHeader>
          }
          footer={
            <YieldFooter
              well={log?.well}
              stopwatch={stopwatch}
              saveAction={saveAction}
              onSave={() => void submitForm()}
            />
          }
        >
          <ScrollBody>
            {stopwatch.startTime ? (
              <StopwatchCard startTime={stopwatch.startTime} />
            ) : (
              <YieldCard result={result} hasFieldError={Object.keys(formState.errors).length > 0} />
            )}
            <ContainerField
              control={control}
              onSelectPreset={(containerL) => setValue('containerL', containerL, USER_EDIT_OPTIONS)}
            />
            <FillTimeField control={control} stopwatch={stopwatch} />
            <FieldRow>
              <FormNumberField
                control={control}
                {...YIELD_FIELD_PROPS.valueM}
                hint={isLevelAcoustic ? 'Measured by sound' : YIELD_FIELD_PROPS.valueM.hint}
              />
              <FormNumberField control={control} {...YIELD_FIELD_PROPS.pumpRunMin} />
            </FieldRow>
            <Button
              variant="secondary"
              icon={AudioWaveform}
              label="Measure level by sound"
              onPress={openMeter}
            />
            {result && !stopwatch.startTime && (
              <SpecificYieldNotice specificYield={result.specificYield} />
            )}
            <Card isList>
              <FormSwitchRow control={control} name="turbid" title="Water is cloudy" />
            </Card>
          </ScrollBody>
        </Screen>
      </Column>
      {isMeterOpen && (
        <EmbeddedLevelMeter
          log={log}
          kind="dynamic_level"
          onMeasured={applyAcousticLevel}
          onClose={() => setIsMeterOpen(false)}
        />
      )}
      {discardSheet}
      {promptSheet}
    </>
  );
}
