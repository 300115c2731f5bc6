import { insertWell, loadUrl, openApp, setControls } from '../browser/support/dev-app.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
  waitForText,
} from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';
import { LONG_NAME_WELL } from './support/long-name-well.ts';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200">
  <rect width="200" height="200" rx="44" fill="#08638F"/>
  <path d="M100 32L138 98A44 44 0 1 1 62 98Z" fill="white"/>
</svg>`;

test('letterhead, options and previews', async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: '/tools' });
  await waitForText(page, 'Yield calculator');
  await captureScreen(page, 'report-tools');
  await pressButton(page, 'Report');
  await pressButton(page, 'Garden well');
  await waitForText(page, 'Sections');
  await captureScreen(page, 'report-options');

  await pressButton(page, 'Letterhead');
  await fillFields(page, {
    'Firm name': 'Hartley Well Services',
    'Contact line': '01632 960123 · office@hartley.example',
  });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose logo');
  await (
    await fileChooser
  ).setFiles({ name: 'logo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(LOGO_SVG) });
  await waitForText(page, 'Remove logo');
  await captureScreen(page, 'report-letterhead');
  await pressButton(page, 'Save letterhead');

  const preview = page.getByTitle('Report preview').contentFrame();
  for (const [format, name] of [
    ['PDF', 'report-preview'],
    ['Plain text', 'report-preview-text'],
  ] as const) {
    await selectTab(page, 'Options');
    await selectOption(page, format);
    await selectTab(page, 'Preview');
    await expect(preview.getByText('Hartley Well Services')).toBeVisible();
    await captureScreen(page, name);
  }
});

test('empty period, failure and progress', async ({ page }) => {
  await openApp(page);
  await loadUrl(page, `/wells/${await insertWell(page, LONG_NAME_WELL, [{}])}/report`);
  await selectOption(page, '3 months');
  await selectOption(page, 'Custom');
  await waitForText(page, 'Nothing in this period');
  await captureScreen(page, 'report-empty-period');

  await pressButton(page, 'Show all dates');
  await setControls(page, { isWriteFailing: true });
  await pressButton(page, 'Share PDF');
  await waitForText(page, 'Could not make the report');
  await captureScreen(page, 'report-failed');

  await setControls(page, { isWriteFailing: false });
  // A print frame that is never attached never loads, so the action stays pending.
  await page.evaluate(() => {
    document.body.append = () => undefined;
  });
  await pressButton(page, 'Share PDF');
  await waitForText(page, 'Making the report…');
  await captureScreen(page, 'report-generating');
});
