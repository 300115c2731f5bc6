import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/render-app.tsx';
import { fillFields, pressButton } from '../support/screen-actions.ts';

it('lists the first well of a guest with "No measurements"', async () => {
  await renderApp({ isDisclaimerAccepted: false });

  await pressButton('Use without account');
  await pressButton('Add well');
  await fillFields({ Name: 'Garden well', 'Total depth': '40' });
  await pressButton('Save well');
  await screen.findByText('Measure level');
  await pressButton('Back');

  const card = await screen.findByRole('button', { name: /^Garden well/ });
  expect(within(card).getByText('No measurements')).toBeOnTheScreen();
});
