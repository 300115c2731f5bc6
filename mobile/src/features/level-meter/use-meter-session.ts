import type { LevelKind, Well } from '@well/domain/records';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../platform/services-context.ts';
import { usePermission } from '../common/use-permission.ts';
import type { WellAcoustics } from './level-recorder.ts';
import { createMeterFormValues, getWellAcoustics } from './meter-form.ts';
import { useLevelMeter } from './use-level-meter.ts';

export type MeterActions = ReturnType<typeof useMeterSession>['actions'];

/** Adds the settings form and the microphone permission, which both precede a recording. */
export function useMeterSession(well: Well | undefined, initialKind: LevelKind) {
  const permission = usePermission(useServices().audio.permission);
  const form = useForm({
    defaultValues: createMeterFormValues(well, initialKind),
    mode: 'onTouched',
  });
  const { state, showError, ...levelMeter } = useLevelMeter();

  function startWhenReady(startRecording: (acoustics: WellAcoustics) => void) {
    const submitForm = form.handleSubmit(async (values) => {
      Keyboard.dismiss();
      if (await permission.requestAccess()) startRecording(getWellAcoustics(values, well));
      else levelMeter.showGuidance();
    });
    submitForm().catch(showError);
  }

  const actions = {
    ...levelMeter,
    startMeasurement: () => startWhenReady(levelMeter.startMeasurement),
    startTracking: () => startWhenReady(levelMeter.startTracking),
    requestPermission: () => void permission.requestAccess().catch(showError),
  };
  return { form, state, permission: permission.state, actions };
}
