import { computeElapsedS } from '@well/domain/pumping-schedule';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../platform/services-context.ts';

/** Shorter than a second, so that the countdown skips no value. */
const POLL_INTERVAL_MS = 250;

/**
 * Derives elapsedS from the wall clock, because timers are suspended in the background. It holds a
 * wake lock while the screen is visible.
 */
export function useTestClock(startedAt: string) {
  const { getCurrentTime, acquireWakeLock } = useServices();
  const getElapsedS = useCallback(
    () => computeElapsedS({ startedAt }, getCurrentTime()),
    [startedAt, getCurrentTime],
  );
  const [elapsedS, setElapsedS] = useState(() => Math.floor(getElapsedS()));
  const [appState, setAppState] = useState(AppState.currentState);
  const isVisible = useIsFocused() && appState !== 'background';

  useEffect(() => {
    const intervalId = setInterval(() => setElapsedS(Math.floor(getElapsedS())), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [getElapsedS]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => (isVisible ? acquireWakeLock() : undefined), [isVisible, acquireWakeLock]);

  return { elapsedS, getElapsedS, isVisible };
}
