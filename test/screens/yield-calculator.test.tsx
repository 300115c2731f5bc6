import { screen } from '@testing-library/react-native';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectOption, toggleSwitch } from '../support/screen-actions.ts';

const START_TIME = '2026-06-10T10:00:00Z';
const STATIC_LEVEL = { takenAt: '2026-06-09T10:00:00Z', valueM: 12 };
const FLOW_FIELDS = { Container: '100', 'Time to fill': '60' };
const US_LOCALE = { regionCode: 'US', decimalSeparator: '.' } as const;

function renderCalculator(options: Parameters<typeof renderWell>[0] = {}) {
  return renderWell({
    path: '/yield-calculator',
    currentTime: START_TIME,
    measurements: [STATIC_LEVEL],
    audio: { sampleRateHz: 16_000 },
    ...options,
  });
}

async function saveYield(app: Awaited<ReturnType<typeof renderWell>>) {
  await pressButton('Save to Garden well');
  await screen.findByText('Yield saved');
  return (await app.getStoredMeasurements()).at(-1);
}

async function startAcousticMeasurement() {
  await pressButton('Measure level by sound');
  await pressButton('Measure');
}

describe('flow', () => {
  it.each([
    ['Container', '0', /out of range/],
    ['Container', '10001', /out of range/],
    ['Container', '1x', /^Enter one number/],
    ['Time to fill', '0', /out of range/],
    ['Time to fill', '3601', /out of range/],
    ['Time to fill', '', /^Enter how long/],
  ])('is replaced by an error when %s is "%s"', async (label, text, expectedError) => {
    await renderCalculator();
    await fillFields(FLOW_FIELDS);

    await fillFields({ [label]: text });

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByText('– m³/h')).toBeOnTheScreen();
  });

  it('follows a gallon preset in all three units for a US user', async () => {
    await renderCalculator({ locale: US_LOCALE });

    await selectOption(/^5\sgal/);
    await fillFields({ 'Time to fill': '30' });

    expect(await screen.findByText('10.0 gpm')).toBeOnTheScreen();
    expect(screen.getByText('2.27 m³/h')).toBeOnTheScreen();
    expect(screen.getByText('37.9 L/min')).toBeOnTheScreen();
  });

  it('is shown first in the default flow unit', async () => {
    await renderApp({
      initialUrl: '/yield-calculator',
      seed: (database) => database.settings.update({ defaultFlowUnit: 'lpm' }),
    });

    await fillFields(FLOW_FIELDS);

    expect(screen.getAllByText(/^[\d.]+ (m³\/h|L\/min)$/)[0]).toHaveTextContent('100.0 L/min');
  });
});

describe('specific yield', () => {
  it('uses the recent static level', async () => {
    await renderCalculator();

    await fillFields({ ...FLOW_FIELDS, 'Dynamic level': '20' });

    expect(await screen.findByText('0.75 m³/h per m')).toBeOnTheScreen();
  });

  it.each([
    ['Specific yield needs a static level', '20', { takenAt: '2026-06-02T10:00:00Z' }],
    ['Specific yield needs the dynamic level', '', {}],
    ['Too little drawdown for a specific yield', '12.05', {}],
    ['Check the dynamic level', '301', {}],
  ])('is replaced by "%s"', async (expectedText, levelText, staticLevelOverrides) => {
    await renderCalculator({ measurements: [{ ...STATIC_LEVEL, ...staticLevelOverrides }] });

    await fillFields({ ...FLOW_FIELDS, 'Dynamic level': levelText });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/m³\/h per m/)).not.toBeOnTheScreen();
  });

  it('needs a well', async () => {
    await renderApp({ initialUrl: '/yield-calculator' });

    await fillFields({ ...FLOW_FIELDS, 'Dynamic level': '20' });

    expect(await screen.findByText('Specific yield needs a well')).toBeOnTheScreen();
  });
});

describe('stopwatch', () => {
  it('shows the time elapsed on the clock', async () => {
    const app = await renderCalculator();
    await pressButton('Stopwatch');

    app.setCurrentTime('2026-06-10T10:00:12.300Z');

    expect(await screen.findByText('12.3 s')).toBeOnTheScreen();
  });

  it('includes the time spent in the background', async () => {
    const app = await renderCalculator();
    await pressButton('Stopwatch');

    await app.setAppState('background');
    app.setCurrentTime('2026-06-10T10:05:00.400Z');
    await app.setAppState('active');
    await pressButton('Container is full');

    expect(screen.getByLabelText('Time to fill')).toHaveDisplayValue('300.4');
  });

  it('holds a wake lock only while it runs', async () => {
    const { sideEffects } = await renderCalculator();

    await pressButton('Stopwatch');
    expect(sideEffects.activeWakeLockCount).toBe(1);

    await pressButton('Stop');
    expect(sideEffects.activeWakeLockCount).toBe(0);
  });

  it('reports a time that is out of range', async () => {
    const app = await renderCalculator();
    await pressButton('Stopwatch');

    app.setCurrentTime('2026-06-10T11:00:01Z');
    await pressButton('Stop');

    expect(await screen.findByText(/^3601\ss is out of range/)).toBeOnTheScreen();
  });

  it('keeps the previous time when cancelled', async () => {
    await renderCalculator();
    await fillFields(FLOW_FIELDS);

    await pressButton('Stopwatch');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Time to fill')).toHaveDisplayValue('60');
  });

  it('keeps running while the level is measured', async () => {
    const app = await renderCalculator();
    await selectOption(/^100\sL/);
    await pressButton('Stopwatch');

    await startAcousticMeasurement();
    await pressButton('Use this level');
    app.setCurrentTime('2026-06-10T10:01:00Z');
    await pressButton('Stop');

    expect(await screen.findByText('6.00 m³/h')).toBeOnTheScreen();
  });
});

describe('acoustic dynamic level', () => {
  it('is saved with the typed values', async () => {
    const app = await renderCalculator();
    await fillFields(FLOW_FIELDS);

    await startAcousticMeasurement();
    await pressButton('Use this level');

    expect(await saveYield(app)).toMatchObject({
      flowM3h: 6,
      valueM: expect.closeTo(20, 1),
      airTempC: 10,
    });
  });

  it('cannot be used at low confidence', async () => {
    await renderCalculator({ controls: { scenarioName: 'lowConfidence' }, audio: {} });

    await startAcousticMeasurement();

    expect(await screen.findByText(/^Low confidence/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this level' })).toBeDisabled();
  });

  it('offers neither a static level nor tracking', async () => {
    await renderCalculator();

    await pressButton('Measure level by sound');
    await screen.findByRole('button', { name: 'Measure' });

    expect(screen.queryByText('Static (pump off)')).not.toBeOnTheScreen();
    expect(screen.queryByText('Track live')).not.toBeOnTheScreen();
  });

  it('releases the microphone when the meter is closed during a recording', async () => {
    const app = await renderCalculator();
    await startAcousticMeasurement();
    await screen.findByLabelText(/^Chirp 1: \d/);

    await pressButton('Close');

    expect(screen.getByText('Measure yield')).toBeOnTheScreen();
    expect(app.isMicrophoneOpen()).toBe(false);
  });

  it('returns to the typed values when the microphone is denied', async () => {
    await renderCalculator({ controls: { microphoneAnswer: 'blocked' } });
    await fillFields(FLOW_FIELDS);
    await startAcousticMeasurement();
    await screen.findByText('Microphone access is off');

    await pressButton('Enter by hand');

    expect(screen.getByText('6.00 m³/h')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores every input with the calculated flow', async () => {
    const app = await renderCalculator();
    await fillFields({ ...FLOW_FIELDS, 'Dynamic level': '20,5', 'Pump run time': '30' });
    await toggleSwitch('Water is cloudy');

    expect(await saveYield(app)).toMatchObject({
      kind: 'yield',
      method: 'calculated',
      confidence: 'high',
      flowM3h: 6,
      containerL: 100,
      fillTimeS: 60,
      valueM: 20.5,
      pumpRunMin: 30,
      turbid: true,
    });
  });

  it('stores nothing from an empty form', async () => {
    const app = await renderCalculator({ measurements: [] });

    await pressButton('Save to Garden well');

    expect(await screen.findByText('Enter how much the container holds.')).toBeOnTheScreen();
    expect(await app.getStoredMeasurements()).toEqual([]);
  });

  it('keeps the values after a failed write', async () => {
    const app = await renderCalculator();
    await fillFields(FLOW_FIELDS);
    await app.controls.setState({ isWriteFailing: true });
    await pressButton('Save to Garden well');
    await screen.findByText('Could not save');

    await app.controls.setState({ isWriteFailing: false });

    expect(await saveYield(app)).toMatchObject({ flowM3h: 6 });
  });

  it('asks for a well when there is none', async () => {
    await renderApp({
      initialUrl: '/yield-calculator',
      seed: (database) => database.wells.insert(buildWellContent({ name: 'Barn' })),
    });
    await fillFields(FLOW_FIELDS);

    await pressButton('Save to a well');
    await pressButton('Barn');

    expect(await screen.findByRole('button', { name: /^Yield, 6\.00/ })).toBeOnTheScreen();
  });
});

describe('discard guard', () => {
  it.each([
    ['a typed value', () => fillFields({ Container: '15' })],
    ['a selected preset', () => selectOption(/^20\sL/)],
    ['a running stopwatch', () => pressButton('Stopwatch')],
  ])('protects %s', async (_description, editForm) => {
    await renderCalculator();
    await editForm();

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
