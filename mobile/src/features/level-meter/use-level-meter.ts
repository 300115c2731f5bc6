import { estimateWaterLevel } from '@well/domain/acoustics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Observable, Subscription } from 'rxjs';
import { useServices } from '../../platform/services-context.ts';
import { concatenateBuffers, type WellAcoustics } from './level-recorder.ts';
import {
  observeMeasurementStates,
  observeTrackingStates,
  type MeterState,
} from './meter-states.ts';

function getStoppedState(state: MeterState): MeterState {
  if (state.type === 'tracking') return { ...state, isRunning: false };
  return state.type === 'countdown' || state.type === 'progress' ? { type: 'guidance' } : state;
}

/** An error during tracking keeps the series. */
function getErrorState(state: MeterState): MeterState {
  return state.type === 'tracking' && state.latest
    ? { ...state, isRunning: false, problem: 'interrupted' }
    : { type: 'error' };
}

export function useLevelMeter() {
  const services = useServices();
  const [state, setState] = useState<MeterState>({ type: 'guidance' });
  const subscriptionRef = useRef<Subscription>(undefined);
  const isFocusedRef = useRef(false);

  const stopRecording = useCallback(() => {
    subscriptionRef.current?.unsubscribe();
    setState(getStoppedState);
  }, []);
  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        stopRecording();
      };
    }, [stopRecording]),
  );

  // An effect runs after the microphone is released, so the vibration is never recorded.
  const finalStatus = state.type === 'finished' ? state.recording.estimate.status : undefined;
  useEffect(() => {
    if (finalStatus) services.playHaptic(finalStatus === 'ok' ? 'success' : 'error');
  }, [finalStatus, services]);

  function showError(error: unknown) {
    services.logError(error);
    setState(getErrorState);
  }

  function subscribeToStates(states: Observable<MeterState>) {
    // A permission request can resolve after the screen has closed, when nothing would unsubscribe.
    if (!isFocusedRef.current) return;
    subscriptionRef.current?.unsubscribe();
    subscriptionRef.current = states.subscribe({ next: setState, error: showError });
  }

  function startMeasurement(acoustics: WellAcoustics) {
    subscribeToStates(observeMeasurementStates(services, acoustics));
  }

  function startTracking(acoustics: WellAcoustics) {
    subscribeToStates(observeTrackingStates(services, acoustics, state));
  }

  function showGuidance() {
    stopRecording();
    setState({ type: 'guidance' });
  }

  /** Estimates the finished recording again with a new tape correction. */
  function applySoundSpeedFactor(soundSpeedFactor: number) {
    if (state.type !== 'finished') return;
    const { buffers } = state.recording;
    const settings = { ...state.recording.settings, soundSpeedFactor };
    const estimate = estimateWaterLevel(concatenateBuffers(buffers), settings);
    setState({ ...state, recording: { ...state.recording, estimate, settings } });
  }

  return {
    state,
    startMeasurement,
    startTracking,
    stopRecording,
    showGuidance,
    showError,
    applySoundSpeedFactor,
  };
}
