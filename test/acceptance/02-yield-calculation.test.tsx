import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app.tsx';
import { fillFields, pressButton, selectTab } from '../support/screen-actions.ts';

it('shows 6.00 m³/h and 100.0 L/min for 100 L in 60 s', async () => {
  await renderApp();

  await selectTab('Tools');
  await pressButton(/^Yield calculator/);
  await fillFields({ Container: '100', 'Time to fill': '60' });

  expect(await screen.findByText('6.00 m³/h')).toBeOnTheScreen();
  expect(screen.getByText('100.0 L/min')).toBeOnTheScreen();
});
