import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openApp } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import { pressButton, selectTab, waitForText } from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

const FIXTURE_PATH = `${import.meta.dirname}/../export/fixtures/version-1.zip`;

async function restoreFile(page: Page, buffer: Buffer) {
  await selectTab(page, 'Restore');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose archive');
  await (await chooser).setFiles({ name: 'archive.zip', mimeType: 'application/zip', buffer });
}

test('archive and spreadsheet', async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: '/export' });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save to files');
  await waitForText(page, 'File saved');
  await waitForText(page, 'Everything in one file');
  await captureScreen(page, 'export-saved');
  await selectTab(page, 'Spreadsheet');
  await waitForText(page, 'Your log as a table');
  await captureScreen(page, 'export-csv');
  await restoreFile(page, await readFile(await (await download).path()));
  await waitForText(page, 'Nothing new to restore');
  await captureScreen(page, 'export-unchanged');
});

test('empty, damaged, restored and in progress', async ({ page }) => {
  const archive = await readFile(FIXTURE_PATH);
  await openApp(page, { url: '/export' });
  await waitForText(page, 'There are no wells yet');
  await captureScreen(page, 'export-empty');
  await restoreFile(page, archive.subarray(0, -1));
  await waitForText(page, 'This archive is damaged');
  await captureScreen(page, 'export-damaged');
  await restoreFile(page, archive);
  await waitForText(page, 'Archive restored');
  await captureScreen(page, 'export-restored');

  await page.evaluate(() => {
    window.dev!.database.photoFiles.readBytes = () => new Promise(() => undefined);
  });
  await selectTab(page, 'Archive');
  await pressButton(page, 'Save to files');
  await waitForText(page, /[1-9]\d\s%/);
  await captureScreen(page, 'export-progress');
});
