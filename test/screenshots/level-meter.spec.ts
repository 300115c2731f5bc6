import { interruptAudio, openApp } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import {
  fillFields,
  pressButton,
  selectOption,
  waitForText,
} from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

function openMeter(page, controls = {}) {
  return openApp(page, {
    hasSampleWells: true,
    url: (ids) => `/wells/${ids['Garden well']}/level-meter`,
    controls,
  });
}

/** Waits for a running measurement to finish first. */
function startCountdown(page) {
  return pressButton(page, /^(Measure|Repeat)$/);
}

test('guidance and countdown', async ({ page }) => {
  await openMeter(page);
  await waitForText(page, 'will ask for the microphone');
  await captureScreen(page, 'meter-permission-request');
  await pressButton(page, 'Measure');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'meter-guidance');
  await captureScreen(page, 'meter-countdown', { enterState: () => startCountdown(page) });
});

test('measuring', async ({ page }) => {
  await openMeter(page, { scenarioName: 'installedPump' });
  await captureScreen(page, 'meter-measuring', {
    enterState: async () => {
      await startCountdown(page);
      await waitForText(page, /Chirp [2-5] of 5/);
    },
  });
});

test('result and tape check', async ({ page }) => {
  await openMeter(page, { scenarioName: 'installedPump' });
  await pressButton(page, 'Measure');
  await waitForText(page, 'High confidence');
  await captureScreen(page, 'meter-result', { height: 1080 });
  await pressButton(page, 'Check against a tape');
  for (const [name, text] of [
    ['wrong-echo', '21'],
    ['correctable', '28.8'],
  ]) {
    await fillFields(page, { 'Depth to water by tape': text });
    await pressButton(page, 'Compare');
    await captureScreen(page, `meter-tape-${name}`);
  }
  await pressButton(page, 'Correct this well');
  await waitForText(page, /^Tape correction/);
  await captureScreen(page, 'meter-tape-corrected');
});

test('two plausible echoes', async ({ page }) => {
  await openMeter(page, { scenarioName: 'ambiguousEchoes' });
  await pressButton(page, 'Measure');
  await selectOption(page, /^Echo A/);
  await captureScreen(page, 'meter-ambiguous');
});

for (const [name, controls, expectedText] of [
  ['denied', { microphoneAnswer: 'blocked' }, 'Microphone access is off'],
  ['low-confidence', { scenarioName: 'lowConfidence' }, 'Low confidence'],
  ['failed-no-sound', { scenarioName: 'mutedSpeaker' }, 'No sound heard'],
  ['failed-too-noisy', { scenarioName: 'tooNoisy' }, 'Too noisy'],
  ['failed-no-echo', { scenarioName: 'noWaterEcho' }, 'No water echo'],
  ['failed-too-close', { scenarioName: 'waterTooClose' }, 'Water too close'],
  ['failed-unsteady', { scenarioName: 'unsteadyLevel' }, 'Level unsteady'],
  ['failed-microphone-busy', { isMicrophoneBusy: true }, 'did not start'],
] as const) {
  test(name, async ({ page }) => {
    await openMeter(page, controls);
    await pressButton(page, 'Measure');
    await waitForText(page, expectedText);
    await captureScreen(page, `meter-${name}`);
  });
}

test('interrupted', async ({ page }) => {
  await openMeter(page);
  await pressButton(page, 'Measure');
  await waitForText(page, /Chirp [2-5] of 5/);
  await interruptAudio(page);
  await captureScreen(page, 'meter-interrupted');
});

test('live tracking', async ({ page }) => {
  await openMeter(page, { scenarioName: 'fallingLevel' });
  await selectOption(page, 'Dynamic (pump on)');
  await pressButton(page, 'Track live');
  await captureScreen(page, 'meter-tracking-start');
  await waitForText(page, /^Falling/, 60_000);
  await captureScreen(page, 'meter-tracking');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'meter-tracking-paused');
});

test('without a well', async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: '/level-meter' });
  await waitForText(page, 'Approximate depth');
  await captureScreen(page, 'meter-no-well');
  await pressButton(page, 'Enter by hand');
  await waitForText(page, 'Cottage');
  await captureScreen(page, 'meter-well-picker');
});
