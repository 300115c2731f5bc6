import { openApp } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import { pressButton, waitForText } from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

test('render error', async ({ context }) => {
  // The page fixture fails on the console error through which React reports a caught error.
  const page = await context.newPage();
  await openApp(page);
  await pressButton(page, 'Dev controls');
  await pressButton(page, 'Throw a render error');
  await waitForText(page, 'Something went wrong');
  await captureScreen(page, 'render-error');
  await pressButton(page, 'Restart the app');
  await waitForText(page, 'No wells yet');
});
