import type { Page } from '@playwright/test';
import { insertWell, loadUrl, openApp, setControls } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import {
  fillFields,
  pressButton,
  selectOption,
  waitForText,
} from '../browser/support/page-actions.ts';
import { buildHourlyCsv } from '../import/support/build-files.ts';
import { captureScreen } from './support/capture-screen.ts';
import { LONG_NAME_WELL } from './support/long-name-well.ts';

const FIELD_BOOK = `Field book
Well;Date;Time;Water level (m);Notes
North;03.04.2025;08:15;12,40;
North;02.05.2025;09:00;12,85;After rain
North;02.05.2025;09:00;12,85;
North;06.06.2025;08:40;n/a;Tape stuck
North;04.07.2025;07:55;dry;
North;01.08.2025;08:10;291,0;
North;05.09.2052;08:30;13,10;
South;03.04.2025;10:00;7,20;`;

async function openImport(page: Page) {
  await openApp(page);
  await loadUrl(page, `/wells/${await insertWell(page, LONG_NAME_WELL, [])}/import`);
  await waitForText(page, 'Bring in earlier readings');
}

async function chooseFile(page: Page, text: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'Field book 2025.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

test('from the file choice to undo', async ({ page }) => {
  await openImport(page);
  await captureScreen(page, 'import-file');
  await chooseFile(page, FIELD_BOOK);
  await waitForText(page, 'More columns');
  await captureScreen(page, 'import-columns', { height: 1000 });
  await pressButton(page, /^Level or depth/);
  await captureScreen(page, 'import-column-sheet');
  await selectOption(page, 'Water level (m)');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Which well/);
  for (const name of ['North', 'Depth from the ground', 'Static level'])
    await selectOption(page, name);
  await fillFields(page, { 'Casing top above ground': '0.4' });
  await captureScreen(page, 'import-meaning', { height: 1300 });
  await selectOption(page, 'Day first');
  await pressButton(page, 'Preview');
  await waitForText(page, 'In your log');
  await captureScreen(page, 'import-check', { height: 1300 });
  await setControls(page, { isWriteFailing: true });
  await pressButton(page, 'Import 3 readings');
  await waitForText(page, 'Could not finish the import');
  await captureScreen(page, 'import-failed');
  await setControls(page, { isWriteFailing: false });
  await pressButton(page, 'Try again');
  await waitForText(page, '3 readings imported');
  await captureScreen(page, 'import-done');
  await pressButton(page, 'Undo import');
  await waitForText(page, 'Import undone');
  await captureScreen(page, 'import-undone');
});

test('a refused file, pressure head and no valid row', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'Date,Level');
  await waitForText(page, /No readings were found/);
  await captureScreen(page, 'import-refused');
  await chooseFile(page, 'Logger 17\nDate,LEVEL\n2025-04-03,950.5');
  await pressButton(page, 'Continue');
  await selectOption(page, 'Pressure head');
  await captureScreen(page, 'import-pressure-head');
  for (const name of ['Depth from the casing top', /^m$/, 'Static level'])
    await selectOption(page, name);
  await pressButton(page, 'Preview');
  await waitForText(page, 'Nothing to import');
  await captureScreen(page, 'import-nothing');
});

test('progress', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, buildHourlyCsv(15_000));
  await pressButton(page, 'Continue');
  await selectOption(page, 'Depth from the casing top');
  await pressButton(page, 'Preview');
  await pressButton(page, /^Import 15/);
  await waitForText(page, /^[1-9]\d* of 15/);
  await captureScreen(page, 'import-progress');
});
