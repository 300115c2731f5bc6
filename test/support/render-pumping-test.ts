import { act, waitFor } from '@testing-library/react-native';
import { getNextReadingS } from '@well/domain/pumping-schedule';
import type { PumpingTest, RecordContent, TestReading, Well } from '@well/domain/records';
import { firstValueFrom } from 'rxjs';
import type { DevState } from '../../dev/fakes/dev-controls.ts';
import { SCENARIOS, simulateRecording } from '../../dev/simulator/index.ts';
import { buildWellContent } from './factories.ts';
import { closeApp, renderApp } from './render-app.tsx';
import { createDatabaseTestContext, type DatabaseTestContext } from './test-database.ts';

const STARTED_AT = '2026-06-10T10:00:00Z';
/** With a time constant of this many probe durations, the simulator's exponential fall is linear. */
const LINEAR_FALL_FACTOR = 1000;

const RUNNING_TEST: Omit<RecordContent<PumpingTest>, 'wellId'> = {
  startedAt: STARTED_AT,
  staticLevelM: 20,
  flowM3h: 3,
  casingDiameterMm: 150,
  method: 'acoustic',
  plannedDurationS: 7200,
  isFinished: false,
  readings: [],
};

type Options = {
  well?: Partial<RecordContent<Well>>;
  /** Without it, the app opens the set-up. */
  test?: Partial<RecordContent<PumpingTest>>;
  controls?: Partial<DevState>;
  /** The true level, or null for no echo. */
  getLevelM?: (elapsedS: number) => number | null;
};

export function buildReading(elapsedS: number, levelM: number): TestReading {
  return { elapsedS, levelM, method: 'manual', isExcluded: false };
}

let activeStorage: DatabaseTestContext | undefined;

afterEach(async () => {
  await closeApp();
  await activeStorage?.dispose();
});

/** Starts the app over a simulated well, with a manual clock and a database that survives restartApp. */
export async function renderPumpingTest({
  well,
  test,
  controls,
  getLevelM = () => 20,
}: Options = {}) {
  const storage = createDatabaseTestContext();
  activeStorage = storage;
  let elapsedS = 0;
  let recordingCount = 0;
  let storedTest: PumpingTest | undefined;

  function setElapsedS(timeS: number) {
    elapsedS = timeS;
    storage.setCurrentTime(Date.parse(STARTED_AT) + 1000 * timeS);
  }

  function createRecording(probe: Float32Array, sampleRateHz: number) {
    recordingCount += 1;
    const durationS = probe.length / sampleRateHz;
    const levelM = getLevelM(elapsedS);
    const fallM = (getLevelM(elapsedS + durationS) ?? 0) - (levelM ?? 0);
    const drawdown = {
      finalM: LINEAR_FALL_FACTOR * fallM,
      timeConstantS: LINEAR_FALL_FACTOR * durationS,
    };
    setElapsedS(elapsedS + durationS);
    return simulateRecording(probe, sampleRateHz, {
      ...SCENARIOS.clearEcho,
      levelM,
      drawdown,
      seed: recordingCount,
    });
  }

  setElapsedS(0);
  const database = await storage.openDatabase();
  const { id: wellId } = await database.wells.insert(
    buildWellContent({ casingDiameterMm: 150, ...well }),
  );
  if (test) await database.pumpingTests.insert({ ...RUNNING_TEST, ...test, wellId });
  await database.settings.update({ disclaimerAcceptedAt: STARTED_AT });
  await database.close();

  async function startApp() {
    const startedApp = await renderApp({
      services: storage.services,
      controls: { microphonePermission: 'granted', ...controls },
      audio: { sampleRateHz: 16_000, bufferIntervalMs: 1, createRecording },
      initialUrl: `/wells/${wellId}/pumping-tests/new`,
    });
    // A subscription keeps getStoredTest synchronous. An async waitFor callback overlaps act scopes.
    storedTest = undefined;
    startedApp.database.pumpingTests.observeByWell(wellId).subscribe((tests) => {
      storedTest = tests[0];
    });
    if (test) await waitFor(getStoredTest);
    return startedApp;
  }

  function getStoredTest(): PumpingTest {
    if (!storedTest) throw new Error(`wellId ${wellId} has no pumping test`);
    return storedTest;
  }

  let app = await startApp();

  /** Sets the clock, and runs the timers long enough for the screen to read it. */
  async function advanceClockTo(timeS: number) {
    setElapsedS(timeS);
    await act(() => jest.advanceTimersByTimeAsync(250));
  }

  async function waitForReadingCount(count: number) {
    await waitFor(() => expect(getStoredTest().readings).toHaveLength(count), {
      timeout: 5000,
    });
  }

  return {
    storage,
    getApp: () => app,
    getStoredTest,
    getStoredWell: () => firstValueFrom(app.database.wells.observeById(wellId)),
    getStoredMeasurements: () => firstValueFrom(app.database.measurements.observeByWell(wellId)),
    getElapsedS: () => elapsedS,
    getRecordingCount: () => recordingCount,
    advanceClockTo,
    waitForReadingCount,
    async takeScheduledReading() {
      const previousTest = getStoredTest();
      await advanceClockTo(getNextReadingS(previousTest));
      await waitForReadingCount(previousTest.readings.length + 1);
    },
    async restartApp(timeS: number) {
      await closeApp();
      storage.clearFailures();
      setElapsedS(timeS);
      app = await startApp();
    },
  };
}
