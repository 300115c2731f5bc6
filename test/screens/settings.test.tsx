import { screen } from '@testing-library/react-native';
import { renderWell } from '../support/render-well.ts';
import { pressButton, selectOption, selectTab } from '../support/screen-actions.ts';

it.each([
  ['US', /^Static level, 100.00 ft/],
  ['US', /^Yield, 26.4 gpm/],
  ['L/min', /^Yield, 100.0 L\/min/],
])('after choosing %s, the log shows %s', async (option, expectedEntry) => {
  await renderWell({ measurements: [{ valueM: 30.48 }, { kind: 'yield', flowM3h: 6 }] });
  await screen.findByText('Measure level');
  await pressButton('Back');

  await selectTab('Settings');
  await selectOption(option);
  await selectTab('Wells');
  await pressButton(/^Garden well/);

  expect(await screen.findByRole('button', { name: expectedEntry })).toBeOnTheScreen();
});
