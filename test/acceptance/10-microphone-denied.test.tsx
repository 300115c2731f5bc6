import { screen } from '@testing-library/react-native';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton } from '../support/screen-actions.ts';

it('explains a denied microphone and accepts a level by hand', async () => {
  await renderWell({ controls: { microphonePermission: 'blocked' } });

  await pressButton('Measure level');
  expect(await screen.findByText(/needs the microphone to hear the echo/)).toBeOnTheScreen();
  await pressButton('Enter by hand');
  await fillFields({ 'Depth to water': '12.5' });
  await pressButton('Save measurement');

  expect(await screen.findByRole('button', { name: /^Static level, 12.50 m/ })).toBeOnTheScreen();
});
