import { screen } from '@testing-library/react-native';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectTab } from '../support/screen-actions.ts';
import { confirmDateTimePicker } from '../support/test-date-time-picker.tsx';

it('warns of depletion when the static level falls from 10.0 to 11.2 m over four dates', async () => {
  await renderWell();

  for (const [monthIndex, level] of ['10.0', '10.4', '10.8', '11.2'].entries()) {
    await pressButton('Add');
    await pressButton('Water level');
    await fillFields({ 'Depth to water': level });
    await pressButton(/^Date:/);
    await confirmDateTimePicker(new Date(2026, monthIndex, 1));
    await pressButton('Save measurement');
  }
  await selectTab('Diagnostics');

  expect(
    await screen.findByRole('heading', { name: 'Aquifer depletion: Warning' }),
  ).toBeOnTheScreen();
});
