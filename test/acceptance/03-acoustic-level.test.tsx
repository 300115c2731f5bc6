import { screen } from '@testing-library/react-native';
import { createDelayedEchoRecorder } from '../support/delayed-echo.ts';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton } from '../support/screen-actions.ts';

it('saves a static level of 20.0 m for an echo delay of 0.1166 s at 20 °C', async () => {
  const app = await renderWell({
    well: { totalDepthM: 40 },
    audio: { createRecording: createDelayedEchoRecorder(0.1166) },
  });

  await pressButton('Measure level');
  await fillFields({ 'Air temperature inside the well': '20' });
  await pressButton('Measure');
  await pressButton('Save level');

  expect(
    await screen.findByRole('button', { name: /^Static level, 20.*by sound/ }),
  ).toBeOnTheScreen();
  expect(await app.getStoredMeasurements()).toMatchObject([
    { kind: 'static_level', method: 'acoustic', valueM: expect.closeTo(20, 1) },
  ]);
});
