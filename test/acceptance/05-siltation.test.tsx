import { screen } from '@testing-library/react-native';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectTab } from '../support/screen-actions.ts';

it('warns of siltation when a 40 m well measures 37.5 m', async () => {
  await renderWell({ well: { totalDepthM: 40 } });

  await pressButton('Add');
  await pressButton('Depth');
  await fillFields({ 'Depth to bottom': '37.5' });
  await pressButton('Save measurement');
  await selectTab('Diagnostics');

  expect(await screen.findByRole('heading', { name: 'Siltation: Warning' })).toBeOnTheScreen();
});
