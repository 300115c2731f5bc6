import { screen } from '@testing-library/react-native';
import { createAccountOptions } from '../support/account-options.ts';
import { closeApp, renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton } from '../support/screen-actions.ts';

it('syncs a measurement from an offline device to a second device after reconnecting', async () => {
  const firstDevice = await renderWell({
    ...(await createAccountOptions('dev-owner')),
    controls: { isOffline: true },
    path: '/measurements/new',
  });
  await fillFields({ 'Depth to water': '12.34' });
  await pressButton('Save measurement');
  expect(
    await screen.findByRole('button', { name: /^Static level, 12.34 m.*Pending$/ }),
  ).toBeOnTheScreen();

  await pressButton('Back');
  await firstDevice.controls.setState({ isOffline: false });
  expect(await screen.findByText('Synced')).toBeOnTheScreen();

  await closeApp();
  await renderApp(await createAccountOptions('dev-owner'));
  expect(await screen.findByText('12.34 m to water')).toBeOnTheScreen();
});
