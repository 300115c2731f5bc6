import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../platform/services-context.ts';

const RESOLUTION_MS = 100;

export type Stopwatch = ReturnType<typeof useStopwatch>;

/** Subtracts clock readings, because timers are suspended while the screen is locked. */
function computeElapsedS(startTime: Date, currentTime: Date): number {
  const elapsedMs = Math.max(0, currentTime.getTime() - startTime.getTime());
  return (Math.round(elapsedMs / RESOLUTION_MS) * RESOLUTION_MS) / 1000;
}

/** startTime is defined, and a wake lock is held, while the stopwatch runs. */
export function useStopwatch(onStop: (elapsedS: number) => void) {
  const { getCurrentTime, acquireWakeLock, playHaptic } = useServices();
  const [startTime, setStartTime] = useState<Date>();

  useEffect(() => (startTime ? acquireWakeLock() : undefined), [startTime, acquireWakeLock]);

  function startTiming() {
    setStartTime(getCurrentTime());
    Keyboard.dismiss();
    playHaptic('selection');
  }

  function stopTiming() {
    if (!startTime) return;
    onStop(computeElapsedS(startTime, getCurrentTime()));
    setStartTime(undefined);
    playHaptic('selection');
  }

  return { startTime, startTiming, stopTiming, cancelTiming: () => setStartTime(undefined) };
}

/** Re-renders the calling component every RESOLUTION_MS. */
export function useElapsedS(startTime: Date): number {
  const { getCurrentTime } = useServices();
  const [elapsedS, setElapsedS] = useState(() => computeElapsedS(startTime, getCurrentTime()));
  useEffect(() => {
    const intervalId = setInterval(
      () => setElapsedS(computeElapsedS(startTime, getCurrentTime())),
      RESOLUTION_MS,
    );
    return () => clearInterval(intervalId);
  }, [startTime, getCurrentTime]);
  return elapsedS;
}
