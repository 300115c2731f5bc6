import { act, screen, waitFor } from '@testing-library/react-native';
import type { PumpingTest } from '@well/domain/records';
import { buildReading, renderPumpingTest } from '../support/render-pumping-test.ts';
import { fillFields, pressButton, toggleSwitch } from '../support/screen-actions.ts';

const PUMPING_READINGS = [buildReading(1200, 22.9), buildReading(1800, 23)];

async function finishTest(overrides: Partial<PumpingTest> = {}) {
  const context = await renderPumpingTest({
    test: { pumpingDurationS: 1805, readings: PUMPING_READINGS, ...overrides },
  });
  await pressButton('Finish the test');
  await pressButton('Finish now');
  await screen.findByText('Conditions and assumptions');
  return context;
}

async function submitFlow(text: string) {
  await pressButton('Correct the flow');
  await fillFields({ 'Flow rate': text });
  await pressButton('Use this flow');
}

describe('the yield in the log', () => {
  it('has low confidence after an aborted test', async () => {
    const context = await finishTest({ pumpingDurationS: 35, readings: [buildReading(30, 20.4)] });

    expect(await context.getStoredMeasurements()).toMatchObject([{ confidence: 'low' }]);
  });

  it('has low confidence when the recovery contradicts the flow', async () => {
    const context = await finishTest({
      readings: [...PUMPING_READINGS, buildReading(1835, 22.99), buildReading(2400, 22.7)],
    });

    expect(await context.getStoredMeasurements()).toMatchObject([{ confidence: 'low' }]);
  });

  it('has high confidence once an estimated flow is confirmed', async () => {
    const context = await finishTest({ isFlowEstimated: true });

    await pressButton('Enter the measured flow');
    await pressButton('Use this flow');
    await screen.findByText('Correct the flow');

    expect(await context.getStoredMeasurements()).toMatchObject([{ confidence: 'high' }]);
  });

  it('follows a corrected flow', async () => {
    const context = await finishTest();

    await submitFlow('6');
    await screen.findByText(/refills at about 6.0/);

    expect(await context.getStoredMeasurements()).toMatchObject([{ kind: 'yield', flowM3h: 6 }]);
  });

  it('follows the exclusion of the final reading', async () => {
    const context = await finishTest();

    await pressButton(/^Pumping, 30\smin/);
    await toggleSwitch('Exclude this reading');
    await pressButton('Save changes');
    await screen.findByText('Excluded');

    expect(await context.getStoredMeasurements()).toMatchObject([{ valueM: 22.9, pumpRunMin: 20 }]);
  });

  it('stays deleted after a correction', async () => {
    const context = await finishTest();
    const ids = (await context.getStoredMeasurements()).map(({ id }) => id);
    await act(() => context.getApp().database.measurements.markDeleted(ids[0]!));

    await submitFlow('6');
    await waitFor(() => expect(context.getStoredTest().flowM3h).toBe(6));

    expect(await context.getStoredMeasurements()).toEqual([]);
  });
});

it('keeps the typed flow when its write fails', async () => {
  const context = await finishTest();
  context.storage.failStatements();

  await submitFlow('6');
  await screen.findByText('Could not save');

  expect(screen.getByLabelText('Flow rate')).toHaveDisplayValue('6');
});
