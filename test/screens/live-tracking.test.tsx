import { screen } from '@testing-library/react-native';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton } from '../support/screen-actions.ts';

const AUDIO_SPEED_FACTOR = 10;

async function startTracking(scenarioName) {
  const startTimeMs = Date.now();
  const app = await renderWell({
    path: '/level-meter',
    controls: { scenarioName },
    audio: { sampleRateHz: 16_000 },
    services: {
      getCurrentTime: () => new Date(startTimeMs + (Date.now() - startTimeMs) * AUDIO_SPEED_FACTOR),
    },
  });
  await pressButton('Track live');
  return app;
}

it.each([
  ['fallingLevel', /^Falling \d\.\d\d m\/min$/],
  ['clearEcho', 'Steady'],
])('shows the rate of the scenario %s', async (scenarioName, expectedText) => {
  await startTracking(scenarioName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('saving a reading', () => {
  async function saveTrackedLevel() {
    const app = await startTracking('clearEcho');
    await screen.findByText('Steady');
    await pressButton('Save level');
    await screen.findByText('Static level saved');
    return app;
  }

  it('stores one measurement', async () => {
    const app = await saveTrackedLevel();

    expect(await app.getStoredMeasurements()).toHaveLength(1);
  });

  it('keeps tracking', async () => {
    const app = await saveTrackedLevel();

    expect(app.isMicrophoneOpen()).toBe(true);
  });
});

it('keeps the screen awake only while it runs', async () => {
  const app = await startTracking('clearEcho');
  await screen.findByText(/High confidence/);
  expect(app.sideEffects.activeWakeLockCount).toBe(1);

  await pressButton('Pause');

  expect(app.sideEffects.activeWakeLockCount).toBe(0);
});

it('continues after a failed reading', async () => {
  const app = await startTracking('mutedSpeaker');
  await screen.findByText('No sound heard');

  await app.controls.setState({ scenarioName: 'clearEcho' });

  expect(await screen.findByText(/High confidence/)).toBeOnTheScreen();
});

it('keeps the series and offers to resume after a call', async () => {
  const app = await startTracking('clearEcho');
  await screen.findByText('Steady');

  await app.controls.interruptAudio();

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Depth to water went from/)).toBeOnTheScreen();
});

it('hides the rate while readings fail', async () => {
  const app = await startTracking('clearEcho');
  await screen.findByText('Steady');

  await app.controls.setState({ scenarioName: 'mutedSpeaker' });
  await screen.findByText('No sound heard');

  expect(screen.queryByText('Steady')).toBeNull();
});

it('marks the level from before a pause as old after resuming', async () => {
  await startTracking('clearEcho');
  await screen.findByText('Steady');
  await pressButton('Pause');

  await pressButton('Resume');

  expect(screen.getByText('No new reading')).toBeOnTheScreen();
});

it.each(['Close', 'End tracking'])('asks before "%s" discards unsaved readings', async (label) => {
  await startTracking('clearEcho');
  await screen.findByText(/High confidence/);
  await pressButton('Pause');

  await pressButton(label);

  expect(await screen.findByText('Discard these readings?')).toBeOnTheScreen();
});

it('cannot save the same reading twice without a well', async () => {
  await renderApp({
    initialUrl: '/level-meter',
    audio: { sampleRateHz: 16_000 },
    seed: (database) => database.wells.insert(buildWellContent({ name: 'Barn' })),
  });
  await fillFields({ 'Approximate depth': '40' });
  await pressButton('Track live');
  await screen.findByText(/High confidence/);
  await pressButton('Pause');

  await pressButton('Save to a well');
  await pressButton('Barn');

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
});
