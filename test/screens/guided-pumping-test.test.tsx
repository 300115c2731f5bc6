import { act, screen, waitFor } from '@testing-library/react-native';
import { getRecoveryStatus } from '@well/domain/pumping-schedule';
import { analyzeStoredTest } from '@well/domain/pumping-test';
import { buildReading, renderPumpingTest } from '../support/render-pumping-test.ts';
import { fillFields, pressButton, selectOption } from '../support/screen-actions.ts';

const RETRY_TIMEOUT = { timeout: 5000 };

async function startPumping() {
  await pressButton('Continue');
  await pressButton('Pump is on: start');
  await screen.findByText('Next reading in');
}

async function saveTapeReading(text: string) {
  await fillFields({ 'Depth to water': text });
  await pressButton('Save reading');
}

describe('a simulated two-hour test', () => {
  const TRANSMISSIVITY_M2_PER_DAY = 20;

  /** The Theis solution for small u at 3 m³/h, with an exponential lag for casing storage. */
  function computeDrawdownM(elapsedS: number): number {
    if (elapsedS <= 0) return 0;
    const [flowM3PerS, radiusM, storativity, lagS] = [3 / 3600, 0.075, 1e-3, 60];
    const transmissivityM2PerS = TRANSMISSIVITY_M2_PER_DAY / 86_400;
    const wellFunction = Math.log(
      (2.25 * transmissivityM2PerS * elapsedS) / (radiusM ** 2 * storativity),
    );
    return (
      (flowM3PerS / (4 * Math.PI * transmissivityM2PerS)) *
      wellFunction *
      (1 - Math.exp(-elapsedS / lagS))
    );
  }

  it('recovers the transmissivity within 10 % through the real estimator', async () => {
    let stopS = Infinity;
    const context = await renderPumpingTest({
      getLevelM: (elapsedS) => 20 + computeDrawdownM(elapsedS) - computeDrawdownM(elapsedS - stopS),
    });
    await fillFields({ 'Static level': '20', 'Flow rate': '3' });
    await startPumping();

    while (context.getElapsedS() < 7200) await context.takeScheduledReading();
    await pressButton('Stop pumping');
    await pressButton('Pump is off: start recovery');
    stopS = context.getElapsedS();
    await waitFor(() => expect(context.getStoredTest().pumpingDurationS).toBeCloseTo(stopS));
    while (getRecoveryStatus(context.getStoredTest()) !== 'complete')
      await context.takeScheduledReading();
    await screen.findByText(/refills at about/);

    const test = context.getStoredTest();
    const { transmissivityM2PerDay } = analyzeStoredTest(test);
    expect(transmissivityM2PerDay).toBeGreaterThan(0.9 * TRANSMISSIVITY_M2_PER_DAY);
    expect(transmissivityM2PerDay).toBeLessThan(1.1 * TRANSMISSIVITY_M2_PER_DAY);
  });
});

describe('set-up', () => {
  it('logs a static level that was measured by sound', async () => {
    const context = await renderPumpingTest();
    await pressButton('Measure level by sound');
    await pressButton('Measure');
    await screen.findByText('Use this level', {}, RETRY_TIMEOUT);
    await pressButton('Use this level');
    await fillFields({ 'Flow rate': '3' });

    await startPumping();

    await waitFor(() => expect(context.getStoredTest().pendingStaticLevel).toBeUndefined());
    expect(await context.getStoredMeasurements()).toMatchObject([
      { kind: 'static_level', method: 'acoustic' },
    ]);
    expect(context.getStoredTest().staticLevelM).toBeCloseTo(20, 1);
  });

  it('stores the diameter that the well lacked', async () => {
    const context = await renderPumpingTest({ well: { casingDiameterMm: undefined } });
    await fillFields({ 'Static level': '20', 'Flow rate': '3', 'Casing diameter': '125' });

    await startPumping();

    expect(await context.getStoredWell()).toMatchObject({ casingDiameterMm: 125 });
  });

  it('rejects a static level below the bottom', async () => {
    await renderPumpingTest();
    await fillFields({ 'Static level': '41', 'Flow rate': '3' });

    await pressButton('Continue');

    expect(await screen.findByText('That is below the bottom of this well.')).toBeOnTheScreen();
  });
});

describe('a reading by sound', () => {
  it('is timed at the middle of its chirps', async () => {
    const context = await renderPumpingTest({ test: {} });

    await context.takeScheduledReading();

    expect(context.getStoredTest().readings).toMatchObject([{ elapsedS: 33 }]);
  });

  it('is attempted three times when it fails', async () => {
    const context = await renderPumpingTest({ test: {}, getLevelM: () => null });

    await context.advanceClockTo(30);
    await screen.findByText('No water echo', {}, RETRY_TIMEOUT);
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(context.getRecordingCount()).toBe(3);
  });

  it('replaces an implausible level with that of the retry', async () => {
    const context = await renderPumpingTest({
      test: {},
      getLevelM: (): number => (context.getRecordingCount() === 1 ? 12 : 21),
    });

    await context.takeScheduledReading();

    expect(context.getStoredTest().readings[0]?.levelM).toBeCloseTo(21, 1);
  });

  it('is stored as excluded when it stays implausible', async () => {
    const context = await renderPumpingTest({ test: {}, getLevelM: () => 12 });

    await context.takeScheduledReading();

    expect(screen.getByText('Unexpected level')).toBeOnTheScreen();
    expect(context.getStoredTest().readings).toMatchObject([{ isExcluded: true }]);
  });

  it('resumes after a call without waiting for the schedule', async () => {
    const context = await renderPumpingTest({ test: {}, controls: { isMicrophoneBusy: true } });
    await context.advanceClockTo(3600);
    await screen.findByText(/microphone or speaker did not start/, {}, RETRY_TIMEOUT);

    await context.getApp().controls.setState({ isMicrophoneBusy: false });
    await context.advanceClockTo(3630);
    await context.waitForReadingCount(1);

    expect(context.getStoredTest().readings).toMatchObject([{ elapsedS: 3633 }]);
  });

  it('waits until the screen is unlocked', async () => {
    const context = await renderPumpingTest({ test: {} });
    await screen.findByText('Next reading in');
    await context.getApp().setAppState('background');
    await context.advanceClockTo(30);
    await context.advanceClockTo(600);

    await context.getApp().setAppState('active');
    await context.waitForReadingCount(1);

    expect(context.getStoredTest().readings).toMatchObject([{ elapsedS: 603 }]);
  });
});

describe('a tape reading', () => {
  it('is prompted with a vibration after a switch from sound', async () => {
    const context = await renderPumpingTest({ test: {} });
    await selectOption('By tape');

    await context.advanceClockTo(30);

    expect(await screen.findByText('Read the tape now')).toBeOnTheScreen();
    await waitFor(() => expect(context.getApp().sideEffects.haptics).toContain('error'));
  });

  it('is prompted when the microphone is blocked', async () => {
    const context = await renderPumpingTest({
      test: {},
      controls: { microphonePermission: 'blocked' },
    });

    await context.advanceClockTo(30);

    expect(await screen.findByText('Read the tape now')).toBeOnTheScreen();
  });

  it('is timed at its entry, not at its save', async () => {
    const context = await renderPumpingTest({ test: { method: 'manual' } });
    await context.advanceClockTo(34);
    await fillFields({ 'Depth to water': '21' });
    await context.advanceClockTo(55);

    await pressButton('Save reading');
    await context.waitForReadingCount(1);

    expect(context.getStoredTest().readings).toEqual([buildReading(34, 21)]);
  });

  it('needs a confirmation when it is implausible', async () => {
    const context = await renderPumpingTest({ test: { method: 'manual' } });
    await context.advanceClockTo(30);

    await saveTapeReading('2.1');

    expect(await screen.findByText('Is this right?')).toBeOnTheScreen();
  });

  it('is kept through failed writes until one succeeds', async () => {
    const context = await renderPumpingTest({ test: { method: 'manual' } });
    await context.advanceClockTo(30);
    context.storage.failStatements();
    await saveTapeReading('21');
    await screen.findByText('Could not save');
    await context.advanceClockTo(60);
    await saveTapeReading('21.5');

    context.storage.clearFailures();
    await context.waitForReadingCount(2);

    expect(context.getStoredTest().readings).toEqual([
      buildReading(30, 21),
      buildReading(60, 21.5),
    ]);
    expect(screen.queryByText('Could not save')).toBeNull();
  });
});

describe('pumping', () => {
  it('holds a wake lock between readings', async () => {
    const context = await renderPumpingTest({ test: {} });

    await screen.findByText('0:30');

    expect(context.getApp().sideEffects.activeWakeLockCount).toBe(1);
  });

  it('replaces the estimated flow with that of a container test', async () => {
    const context = await renderPumpingTest({ test: { isFlowEstimated: true } });
    await pressButton('Check the flow');
    await pressButton('Time a container');
    await fillFields({ Container: '100', 'Time to fill': '60' });

    await pressButton('Use this flow');

    await waitFor(() =>
      expect(context.getStoredTest()).toMatchObject({ flowM3h: 6, isFlowEstimated: false }),
    );
  });

  it('warns before the level reaches the intake', async () => {
    await renderPumpingTest({
      well: { pumpIntakeM: 24 },
      test: { readings: [buildReading(30, 21)] },
    });

    expect(await screen.findByText(/reaches the pump intake in about 2\smin/)).toBeOnTheScreen();
  });

  it('warns when an excluded reading by sound is near the intake', async () => {
    const context = await renderPumpingTest({
      well: { pumpIntakeM: 30 },
      test: { readings: [buildReading(3000, 22.9), buildReading(3600, 23)] },
      getLevelM: () => 29.5,
    });

    await context.takeScheduledReading();

    expect(screen.getByText('Water may be near the pump intake')).toBeOnTheScreen();
  });

  it('measures at least every two minutes near the intake', async () => {
    const context = await renderPumpingTest({
      well: { pumpIntakeM: 23.5 },
      test: { readings: [buildReading(3600, 23)] },
    });

    await context.advanceClockTo(3660);

    expect(await screen.findByText('1:00')).toBeOnTheScreen();
  });

  it('stops without a final reading near the intake', async () => {
    const context = await renderPumpingTest({
      well: { pumpIntakeM: 23.5 },
      test: { readings: [buildReading(3600, 23)] },
    });
    await context.advanceClockTo(3660);

    await pressButton('Stop pumping');

    expect(screen.getByText('Switch the pump off')).toBeOnTheScreen();
    expect(context.getRecordingCount()).toBe(0);
  });

  it('explains how to stop when the final reading fails', async () => {
    await renderPumpingTest({ test: {}, getLevelM: () => null });

    await pressButton('Stop pumping');

    expect(await screen.findByText('The last reading failed', {}, RETRY_TIMEOUT)).toBeOnTheScreen();
  });

  it('continues after an accidental stop is undone', async () => {
    const context = await renderPumpingTest({ test: { readings: [buildReading(3600, 23)] } });
    await context.advanceClockTo(3605);
    await pressButton('Stop pumping');
    await pressButton('Pump is off: start recovery');

    await pressButton('Undo');

    expect(await screen.findByText(/60 of 120 minutes/)).toBeOnTheScreen();
  });

  it('takes a final reading before it asks to stop the pump', async () => {
    const context = await renderPumpingTest({
      test: { readings: [buildReading(3600, 23)] },
      getLevelM: () => 23.1,
    });
    await context.advanceClockTo(4200);

    await pressButton('Stop pumping');
    await screen.findByText('Switch the pump off');
    await context.waitForReadingCount(2);

    expect(context.getStoredTest().readings[1]).toMatchObject({
      elapsedS: 4203,
      isExcluded: false,
    });
  });
});

describe('leaving the screen', () => {
  it('warns that the readings and the intake warning pause', async () => {
    await renderPumpingTest({ test: {} });

    await pressButton('Close');

    expect(await screen.findByText(/takes no readings and cannot warn you/)).toBeOnTheScreen();
  });

  it('warns about an unsaved tape reading', async () => {
    const context = await renderPumpingTest({ test: { method: 'manual' } });
    await context.advanceClockTo(30);
    await fillFields({ 'Depth to water': '21' });

    await pressButton('Close');

    expect(await screen.findByText(/not saved and will be lost/)).toBeOnTheScreen();
  });

  it('needs no confirmation once the test has finished', async () => {
    await renderPumpingTest({ test: { pumpingDurationS: 1805 } });
    await pressButton('Finish the test');
    await pressButton('Finish now');

    await pressButton('Done');

    await waitFor(() =>
      expect(
        screen.queryByText('Conditions and assumptions', { includeHiddenElements: true }),
      ).toBeNull(),
    );
  });

  it('releases the wake lock once confirmed', async () => {
    const context = await renderPumpingTest({ test: {} });
    await pressButton('Close');

    await pressButton('Leave');

    await waitFor(() => expect(context.getApp().sideEffects.activeWakeLockCount).toBe(0));
  });
});

describe('a restart', () => {
  it('loses no reading and shows the gap', async () => {
    const context = await renderPumpingTest({ test: {}, getLevelM: () => 21 });
    await context.takeScheduledReading();
    await context.takeScheduledReading();
    const { readings } = context.getStoredTest();

    await context.restartApp(1260);
    await context.waitForReadingCount(3);

    expect(context.getStoredTest().readings).toMatchObject([...readings, { elapsedS: 1263 }]);
    expect(screen.getByText('No readings for 20 min after 10:01')).toBeOnTheScreen();
  });

  it('accepts the time at which the pump stopped during the gap', async () => {
    const context = await renderPumpingTest({ test: { method: 'manual' } });
    await context.restartApp(3600);

    await pressButton('No, it stopped');
    await fillFields({ 'Pump run time': '45' });
    await pressButton('Start recovery');

    expect(await screen.findByText('Pump off for 15 min')).toBeOnTheScreen();
  });

  it('logs the static level once after a crash that followed its insert', async () => {
    const context = await renderPumpingTest();
    context.storage.setStatementHook((_, parameters) => {
      const text = parameters.join();
      if (text.includes('"isFinished"') && !text.includes('pendingStaticLevel'))
        throw new Error('disk I/O error');
    });
    await fillFields({ 'Static level': '20', 'Flow rate': '3' });
    await startPumping();
    await screen.findByText('Could not save');

    await context.restartApp(10);

    await waitFor(() => expect(context.getStoredTest().pendingStaticLevel).toBeUndefined());
    expect(await context.getStoredMeasurements()).toMatchObject([
      { kind: 'static_level', valueM: 20 },
    ]);
  });

  it('logs the yield once after a crash that followed its insert', async () => {
    const context = await renderPumpingTest({
      test: { pumpingDurationS: 1805, readings: [buildReading(1800, 23)] },
    });
    context.storage.setStatementHook((_, parameters) => {
      if (parameters.join().includes('"isFinished":true')) throw new Error('disk I/O error');
    });
    await pressButton('Finish the test');
    await pressButton('Finish now');
    await screen.findByText('Could not save');

    await context.restartApp(1810);
    await pressButton('Finish the test');
    await pressButton('Finish now');

    await waitFor(() => expect(context.getStoredTest().isFinished).toBe(true));
    expect(await context.getStoredMeasurements()).toMatchObject([
      { kind: 'yield', flowM3h: 3, valueM: 23, pumpRunMin: 30 },
    ]);
  });
});
