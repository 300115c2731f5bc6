import { act, screen } from '@testing-library/react-native';
import { estimateWaterLevel } from '@well/domain/acoustics';
import { decodeRecording } from '@well/domain/recordings';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectOption, toggleSwitch } from '../support/screen-actions.ts';

async function startMeasurement(options = {}) {
  const app = await renderWell({
    path: '/level-meter',
    audio: { sampleRateHz: 16_000 },
    ...options,
  });
  await pressButton('Measure');
  return app;
}

async function saveLevel(app) {
  await pressButton('Save level');
  await screen.findByText(/level saved$/);
  return (await app.getStoredMeasurements()).at(-1);
}

describe('result', () => {
  it('fills in chirp levels while it records', async () => {
    await startMeasurement();

    expect(await screen.findByLabelText(/^Chirp 3: (19|20)\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('Chirp 5: waiting')).toBeOnTheScreen();
  });

  it('saves the chosen kind and cloudiness', async () => {
    const app = await startMeasurement();

    await toggleSwitch('Water is cloudy');
    await selectOption('Dynamic (pump on)');

    expect(await saveLevel(app)).toMatchObject({ kind: 'dynamic_level', turbid: true });
  });

  it('remembers the air temperature for the well', async () => {
    const app = await renderWell({ path: '/level-meter' });
    await fillFields({ 'Air temperature inside the well': '12' });
    await pressButton('Measure');
    await saveLevel(app);

    await pressButton('Measure level');

    expect(await screen.findByLabelText('Air temperature inside the well')).toHaveDisplayValue(
      '12',
    );
  });

  it('keeps the result after a failed write', async () => {
    const app = await startMeasurement();
    await app.controls.setState({ isWriteFailing: true });
    await pressButton('Save level');
    await screen.findByText('Could not save');

    await app.controls.setState({ isWriteFailing: false });
    await saveLevel(app);

    expect(await app.getStoredMeasurements()).toMatchObject([{ valueM: expect.closeTo(20, 1) }]);
  });

  it('asks before it discards an unsaved level', async () => {
    await startMeasurement();
    await screen.findByText(/High confidence/);

    await pressButton('Close');

    expect(await screen.findByText('Discard this level?')).toBeOnTheScreen();
  });

  it('asks before "Enter by hand" discards an unsaved level', async () => {
    await startMeasurement();
    await screen.findByText(/High confidence/);

    await pressButton('Enter by hand');

    expect(await screen.findByText('Discard this level?')).toBeOnTheScreen();
  });

  it('passes the state of the water to the manual form', async () => {
    await startMeasurement();
    await toggleSwitch('Water is cloudy');
    await toggleSwitch('The pump ran shortly before');

    await pressButton('Enter by hand');
    await pressButton('Discard');

    expect(await screen.findByRole('radio', { name: 'Recovering' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Water is cloudy' })).toBeChecked();
  });

  it('lets the unit inherit the font scale limit of the level', async () => {
    await startMeasurement();
    await screen.findByText(/High confidence/);

    expect(screen.getByText('m').props.maxFontSizeMultiplier).toBeUndefined();
  });

  it('shares a recording that replays to the same level', async () => {
    const app = await startMeasurement();

    await pressButton('Share recording');

    const { samples, settings } = decodeRecording(app.sideEffects.sharedFiles[0].content);
    expect(estimateWaterLevel(samples, settings).levelM).toBeCloseTo(
      (await saveLevel(app)).valueM,
      3,
    );
  });
});

describe('microphone', () => {
  it.each([
    ['the result', () => screen.findByText(/High confidence/)],
    ['"Cancel"', () => pressButton('Cancel')],
    ['leaving the screen', () => pressButton('Close')],
    ['a call', (app) => app.controls.interruptAudio()],
    ['backgrounding', (app) => app.setAppState('background')],
  ])('is released, with nothing saved, after %s', async (_description, endRecording) => {
    const app = await startMeasurement();
    await screen.findByText(/Chirp 2 of 5/);
    expect(app.isMicrophoneOpen()).toBe(true);

    await endRecording(app);

    expect(app.isMicrophoneOpen()).toBe(false);
    expect(await app.getStoredMeasurements()).toEqual([]);
  });

  it('stays closed when access is granted after the screen has closed', async () => {
    const request = Promise.withResolvers();
    const audio = {
      permission: { getState: async () => 'undetermined', requestAccess: () => request.promise },
      openSession: jest.fn(),
    };
    await renderWell({ path: '/level-meter', services: { audio } });
    await pressButton('Track live');
    await pressButton('Close');

    await act(async () => request.resolve('granted'));

    expect(audio.openSession).not.toHaveBeenCalled();
  });

  it('links to the settings after a refusal', async () => {
    const app = await startMeasurement({ controls: { microphoneAnswer: 'blocked' } });

    await pressButton('Open phone settings');

    expect(app.sideEffects.settingsOpenCount).toBe(1);
  });

  it('offers to measure after access is granted in the settings', async () => {
    const app = await renderWell({
      path: '/level-meter',
      controls: { microphonePermission: 'blocked' },
    });
    await screen.findByText('Microphone access is off');

    await app.controls.setState({ microphonePermission: 'granted' });
    await app.setAppState('active');

    expect(await screen.findByRole('button', { name: 'Measure' })).toBeOnTheScreen();
  });
});

it.each([
  [{ scenarioName: 'mutedSpeaker' }, 'No sound heard'],
  [{ scenarioName: 'tooNoisy' }, 'Too noisy'],
  [{ scenarioName: 'noWaterEcho' }, 'No water echo'],
  [{ scenarioName: 'waterTooClose' }, 'Water too close'],
  [{ scenarioName: 'unsteadyLevel' }, 'Level unsteady'],
  [{ isMicrophoneBusy: true }, 'The microphone or speaker did not start'],
])('with %j fails with the cause "%s"', async (controls, expectedCause) => {
  await startMeasurement({ controls });

  expect(await screen.findByText('Measurement failed')).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

describe('two plausible echoes', () => {
  const controls = { scenarioName: 'ambiguousEchoes' };

  it('cannot be saved before the user picks one, even with a previous level', async () => {
    await startMeasurement({ controls, measurements: [{ valueM: 20 }] });

    expect(await screen.findByRole('button', { name: 'Save level' })).toBeDisabled();
  });

  it.each([12, 20])('offers the echo nearest to a previous level of %d m first', async (valueM) => {
    const app = await startMeasurement({ controls, measurements: [{ valueM }] });

    await selectOption(/^Echo A/);

    expect((await saveLevel(app)).valueM).toBeCloseTo(valueM, 0);
  });

  it('saves the picked echo with medium confidence', async () => {
    const app = await startMeasurement({ controls });

    await selectOption(/^Echo B/);

    expect((await saveLevel(app)).confidence).toBe('medium');
  });
});

describe('tape check', () => {
  async function compareWithTape(text) {
    const app = await startMeasurement();
    await pressButton('Check against a tape');
    await fillFields({ 'Depth to water by tape': text });
    await pressButton('Compare');
    return app;
  }

  it('stores the correction in the well', async () => {
    const app = await compareWithTape('20,4');

    await pressButton('Correct this well');

    expect((await app.getStoredWell()).soundSpeedFactor).toBeCloseTo(1.02, 2);
  });

  it('corrects the shown result to the tape', async () => {
    const app = await compareWithTape('20.4');

    await pressButton('Correct this well');

    expect((await saveLevel(app)).valueM).toBeCloseTo(20.4, 1);
  });

  it('reports a large difference as a wrong echo and offers no correction', async () => {
    await compareWithTape('26');

    expect(await screen.findByText(/took a wrong echo/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Correct this well' })).toBeNull();
  });

  it('saves a wrong echo with low confidence', async () => {
    const app = await compareWithTape('26');

    await pressButton('Done');

    expect(screen.getByText('The tape disagrees with this level')).toBeOnTheScreen();
    expect((await saveLevel(app)).confidence).toBe('low');
  });

  it('restores the confidence after a mistyped tape reading is corrected', async () => {
    const app = await compareWithTape('26');

    await fillFields({ 'Depth to water by tape': '20' });
    await pressButton('Compare');
    await pressButton('Done');

    expect((await saveLevel(app)).confidence).toBe('high');
  });

  it('warns when the air temperature differs from that of the correction', async () => {
    await renderWell({ path: '/level-meter', well: { soundSpeedFactor: 1.02, airTempC: 10 } });

    await fillFields({ 'Air temperature inside the well': '22' });

    expect(screen.getByText(/made at another air temperature/)).toBeOnTheScreen();
  });

  it('is disclosed by a later result', async () => {
    await startMeasurement({ well: { soundSpeedFactor: 0.98 } });

    await screen.findByText(/High confidence/);

    expect(screen.getByText('Tape correction −2.0 %')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const app = await renderWell({ path: '/level-meter', well: { soundSpeedFactor: 0.98 } });

    await pressButton('Remove correction');

    expect(await app.getStoredWell()).not.toHaveProperty('soundSpeedFactor');
  });
});

describe('without a well', () => {
  it('requires an approximate depth', async () => {
    await renderApp({ initialUrl: '/level-meter' });

    await pressButton('Measure');

    expect(await screen.findByText('Enter about how deep the well is.')).toBeOnTheScreen();
  });

  it('asks before it discards an unsaved level', async () => {
    await renderApp({ initialUrl: '/level-meter', audio: { sampleRateHz: 16_000 } });
    await fillFields({ 'Approximate depth': '40' });
    await pressButton('Measure');
    await screen.findByText(/High confidence/);

    await pressButton('Close');

    expect(await screen.findByText('Discard this level?')).toBeOnTheScreen();
  });

  it('keeps the air temperature of the chosen well', async () => {
    await renderApp({
      initialUrl: '/level-meter',
      audio: { sampleRateHz: 16_000 },
      seed: (database) => database.wells.insert(buildWellContent({ name: 'Barn', airTempC: 18 })),
    });
    await fillFields({ 'Approximate depth': '40' });
    await pressButton('Measure');

    await pressButton('Save to a well');
    await pressButton('Barn');
    await pressButton('Measure level');

    expect(await screen.findByLabelText('Air temperature inside the well')).toHaveDisplayValue(
      '18',
    );
  });

  it('saves the level to a well that is added afterwards', async () => {
    await renderApp({ initialUrl: '/level-meter' });
    await fillFields({ 'Approximate depth': '40' });
    await pressButton('Measure');

    await pressButton('Save to a well');
    await pressButton('Add well');
    await fillFields({ Name: 'Barn', 'Total depth': '40' });
    await pressButton('Save well');
    await pressButton('Barn');

    expect(
      await screen.findByRole('button', { name: /^Static level.*by sound/ }),
    ).toBeOnTheScreen();
  });
});

it('requires the width of a shallow well without a stored diameter', async () => {
  await startMeasurement({ well: { totalDepthM: 12 } });

  expect(await screen.findByText('Enter about how wide the well is.')).toBeOnTheScreen();
});
