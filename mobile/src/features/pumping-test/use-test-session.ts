import {
  findIntakeWarning,
  listPumpingReadings,
  type TimedLevel,
} from '@well/domain/pumping-schedule';
import {
  MAX_TEST_DURATION_S,
  MAX_TEST_READING_COUNT,
  type PumpingTest,
  type ReadingMethod,
  type Well,
} from '@well/domain/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { useSnackbar } from '../../ui/snackbar.tsx';
import { usePermission } from '../common/use-permission.ts';
import { observeAcousticResult, type AcousticResult } from './acoustic-reading.ts';
import { getDueS, type ReadingFailure } from './due-time.ts';
import { useTestClock } from './use-test-clock.ts';
import { useTestWriter } from './use-test-writer.ts';

/** A reading of at most this age at the stop request serves as the final one. */
const MAX_FINAL_READING_AGE_S = 15;

export type TestSession = ReturnType<typeof useTestSession>;

/** Runs an unfinished test. The schedule follows from the record and the clock, so it survives a restart. */
export function useTestSession(queriedTest: PumpingTest, well: Well) {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const permission = usePermission(services.audio.permission);
  const { test, ...writer } = useTestWriter(queriedTest, well);
  const { elapsedS, getElapsedS, isVisible } = useTestClock(test.startedAt);
  const [failure, setFailure] = useState<ReadingFailure>();
  const [readingRequestS, setReadingRequestS] = useState<number>();
  const [stopRequestS, setStopRequestS] = useState<number>();
  const intakeWarning = findIntakeWarning(test, well.pumpIntakeM ?? well.totalDepthM);

  /** Stopping waits for a final reading, unless the pump is about to run dry. */
  function canStopPump(requestS: number): boolean {
    if (intakeWarning?.type === 'near') return true;
    const reading = listPumpingReadings(test).at(-1);
    return reading !== undefined && reading.elapsedS >= requestS - MAX_FINAL_READING_AGE_S;
  }

  const needsPermission =
    test.method === 'acoustic' && permission.state !== undefined && permission.state !== 'granted';
  const method = needsPermission ? 'manual' : test.method;
  const dueS = readingRequestS ?? getDueS(test, failure, intakeWarning !== undefined);
  const isAtLimit =
    test.readings.length >= MAX_TEST_READING_COUNT || elapsedS >= MAX_TEST_DURATION_S;
  const isDue = elapsedS >= dueS && !isAtLimit && !writer.isFinishing;
  const isRecording = isDue && isVisible && method === 'acoustic' && permission.state === 'granted';
  const isReadyToStop = stopRequestS !== undefined && canStopPump(stopRequestS);

  function applyResult({ reading, problem }: AcousticResult) {
    if (reading) writer.addReading(reading);
    setFailure(problem && { problem, elapsedS: getElapsedS() });
    setReadingRequestS(undefined);
  }

  const startRecording = useEffectEvent(() =>
    observeAcousticResult(services, test, well).subscribe(applyResult),
  );
  useEffect(() => {
    if (!isRecording) return;
    const subscription = startRecording();
    return () => subscription.unsubscribe();
    // dueS restarts the effect when the next reading is due as soon as one ends.
  }, [isRecording, dueS]);

  function requestPermission() {
    permission.requestAccess().catch(services.logError);
  }

  function selectMethod(newMethod: ReadingMethod) {
    writer.updateTest({ method: newMethod });
    // The failed reading becomes due again.
    setFailure(undefined);
    if (newMethod === 'acoustic') requestPermission();
  }

  function requestStop() {
    setStopRequestS(elapsedS);
    if (!canStopPump(elapsedS)) setReadingRequestS(elapsedS);
  }

  function cancelRequests() {
    setStopRequestS(undefined);
    setReadingRequestS(undefined);
  }

  function startRecovery(pumpingDurationS: number) {
    writer.updateTest({ pumpingDurationS });
    showSnackbar({
      text: 'Recovery started',
      action: { label: 'Undo', onPress: () => writer.updateTest({ pumpingDurationS: undefined }) },
    });
    setFailure(undefined);
    cancelRequests();
  }

  return {
    test,
    well,
    writer,
    elapsedS,
    dueS,
    method,
    intakeWarning,
    problem: failure?.problem,
    missingPermission: needsPermission ? permission.state : undefined,
    isPumping: test.pumpingDurationS === undefined,
    isAtLimit,
    isRecording,
    isTapeDue: isDue && method === 'manual' && !isReadyToStop,
    isStopRequested: stopRequestS !== undefined,
    isReadyToStop,
    getElapsedS,
    requestPermission,
    selectMethod,
    requestReading: () => setReadingRequestS(elapsedS),
    addTapeReading: (level: TimedLevel) =>
      applyResult({ reading: { ...level, method: 'manual', isExcluded: false } }),
    requestStop,
    cancelRequests,
    startRecovery,
  };
}
