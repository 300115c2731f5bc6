import { screen } from '@testing-library/react-native';
import { getChirpStartTimesS } from '@well/domain/acoustics';
import { createDelayedEchoRecorder } from '../support/delayed-echo.ts';
import { renderWell } from '../support/render-well.ts';
import { pressButton } from '../support/screen-actions.ts';

it('shows "Measurement failed" and saves nothing when 2 of 5 chirps give an echo', async () => {
  const chirpStartTimesS = getChirpStartTimesS({
    sampleRateHz: 48_000,
    totalDepthM: 40,
    airTempC: 10,
  });
  const app = await renderWell({
    path: '/level-meter',
    audio: { createRecording: createDelayedEchoRecorder(0.1166, chirpStartTimesS[2]) },
  });

  await pressButton('Measure');

  expect(await screen.findByText('Measurement failed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save level' })).toBeNull();
  expect(await app.getStoredMeasurements()).toEqual([]);
});
