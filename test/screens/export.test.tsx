import { screen, waitFor } from '@testing-library/react-native';
import type { Services } from '../../mobile/src/platform/services.ts';
import {
  buildArchive,
  collectBytes,
  insertFullWell,
  parseArchive,
} from '../export/support/archive-actions.ts';
import { buildMeasurement, buildWell } from '../support/factories.ts';
import { buildPickedFile } from '../support/picked-file.ts';
import { renderApp } from '../support/render-app.tsx';
import { pressButton, selectOption, selectTab } from '../support/screen-actions.ts';

async function renderExport(services: Partial<Services> = {}) {
  const savedFiles: Buffer[] = [];
  const saveFile: Services['saveFile'] = async ({ content }) => {
    savedFiles.push(await collectBytes(content));
    return true;
  };
  const app = await renderApp({
    initialUrl: '/export',
    seed: insertFullWell,
    services: { saveFile, ...services },
  });
  return { app, savedFiles };
}

async function renderRestore(content?: string) {
  const well = buildWell();
  const archive = await buildArchive({
    wells: [well],
    measurements: [buildMeasurement({ wellId: well.id })],
  });
  const { app } = await renderExport({
    pickFile: async () => buildPickedFile('archive.zip', content ?? archive),
  });
  await selectTab('Restore');
  return app;
}

it('saves a readable archive', async () => {
  const { app, savedFiles } = await renderExport();

  await pressButton('Save to files');

  expect(await screen.findByText('Well archive 2026-06-15.zip')).toBeOnTheScreen();
  expect((await parseArchive(savedFiles[0])).records.wells).toEqual([app.seeded.well]);
});

it('shares the selected table', async () => {
  const { sharedFiles } = (await renderExport()).app.sideEffects;
  await selectTab('Spreadsheet');
  await selectOption('Service work');

  await pressButton('Share');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(String(await collectBytes(sharedFiles[0].content))).toMatch(/^\uFEFFWell,.*Gespült/s);
});

it('reports the photos that an archive lacks', async () => {
  const { app } = await renderExport();
  await app.database.replica.photoFiles.deleteAllFiles();

  await pressButton('Save to files');

  expect(await screen.findByText('Exported without 1 photo')).toBeOnTheScreen();
});

it('shows progress while it exports', async () => {
  await renderExport({ saveFile: () => new Promise(() => undefined) });

  await pressButton('Save to files');

  expect(await screen.findByRole('progressbar', { name: 'Packing the archive' })).toBeOnTheScreen();
});

it('reports no success for a cancelled save', async () => {
  await renderExport({ saveFile: async () => false });

  await pressButton('Save to files');

  await screen.findByRole('button', { name: 'Save to files' });
  expect(screen.queryByText('File saved')).toBeNull();
});

it('reports a failed export', async () => {
  await renderExport({ saveFile: () => Promise.reject(new Error('ENOSPC')) });

  await pressButton('Save to files');

  expect(await screen.findByText('Could not export')).toBeOnTheScreen();
});

it('reports that a second restore added nothing', async () => {
  await renderRestore();
  await pressButton('Choose archive');
  await screen.findByText('1 well, 1 measurement.');

  await pressButton('Choose archive');

  expect(await screen.findByText('Nothing new to restore')).toBeOnTheScreen();
});

it('refuses a file that is no archive', async () => {
  await renderRestore('Date,Level');

  await pressButton('Choose archive');

  expect(await screen.findByText('This is not a well archive')).toBeOnTheScreen();
});

it('reports an interrupted restore', async () => {
  const app = await renderRestore();
  await app.controls.setState({ isWriteFailing: true });

  await pressButton('Choose archive');

  expect(await screen.findByText('The restore did not finish')).toBeOnTheScreen();
});
