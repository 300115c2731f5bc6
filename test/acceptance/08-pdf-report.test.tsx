import { waitFor } from '@testing-library/react-native';
import { chromiumPrinter, readPdfText } from '../support/chromium-printer.ts';
import { renderWell } from '../support/render-well.ts';
import { pressButton } from '../support/screen-actions.ts';

it('shares a PDF that lists all five measurements and the diagnoses', async () => {
  const { sideEffects } = await renderWell({
    controls: { isOffline: true },
    services: { pdfPrinter: chromiumPrinter },
    measurements: [
      { takenAt: '2026-02-01T09:00:00Z', valueM: 12.31 },
      { takenAt: '2026-03-01T09:00:00Z', valueM: 12.42, method: 'acoustic', confidence: 'medium' },
      { takenAt: '2026-04-01T09:00:00Z', valueM: 12.28, method: 'acoustic' },
      {
        takenAt: '2026-04-01T10:00:00Z',
        kind: 'yield',
        method: 'calculated',
        valueM: 16,
        flowM3h: 2.4,
        containerL: 20,
        fillTimeS: 30,
      },
      { takenAt: '2026-05-01T09:00:00Z', kind: 'depth', valueM: 37.5 },
    ],
  });

  await pressButton('Report');
  await pressButton('Share PDF');

  await waitFor(() => expect(sideEffects.sharedFiles).toHaveLength(1));
  const file = sideEffects.sharedFiles[0]!;
  expect([file.name, file.mimeType]).toEqual([
    'Garden well report 2026-06-15.pdf',
    'application/pdf',
  ]);
  const text = readPdfText(file);
  for (const expectedText of [
    '1 Feb 2026, 09:00 Static level 12.31 m By hand High',
    '1 Mar 2026, 09:00 Static level 12.42 m By sound Medium',
    '1 Apr 2026, 09:00 Static level 12.28 m By sound High',
    '1 Apr 2026, 10:00 Yield 2.40 m³/h 20 L in 30 s High',
    '1 May 2026, 09:00 Depth 37.50 m By hand High',
    'Siltation Warning',
    'Filter clogging Needs data',
    'Aquifer depletion OK',
    'Casing leak OK',
    'Pump fault Needs data',
  ]) {
    expect(text).toContain(expectedText);
  }
});
