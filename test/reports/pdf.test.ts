import { beforeAll, describe, expect, it } from 'vitest';
import { LONG_NAME_WELL } from '../screenshots/support/long-name-well.ts';
import { buildMeasurement, buildWell } from '../support/factories.ts';
import { printPdf, readPdfPages } from '../support/pdf.ts';
import { createHtml } from './support.ts';

const ROW_COUNT = 500;

describe.each([
  { regionCode: 'GB', widthPt: 595, heightPt: 842 },
  { regionCode: 'US', widthPt: 612, heightPt: 792 },
])('a PDF of 500 measurements in region $regionCode', ({ regionCode, ...pageSize }) => {
  let pages: Awaited<ReturnType<typeof readPdfPages>>;

  beforeAll(async () => {
    const measurements = Array.from({ length: ROW_COUNT }, (_, index) =>
      buildMeasurement({
        takenAt: new Date(Date.UTC(2025, 0, index)).toISOString(),
        note: 'First line\nLast line',
      }),
    );
    const letterhead = { firmName: 'Hartley Well Services', contactLine: '01632 960123' };
    const html = createHtml(
      { well: buildWell(LONG_NAME_WELL), measurements, letterhead },
      { regionCode },
    );
    pages = await readPdfPages(await printPdf(html));
  }, 120_000);

  it('has the paper size of the region', () => {
    expect(pages[0]).toMatchObject(pageSize);
  });

  it('fits the summary on the first page', () => {
    expect(pages[0]?.text).toMatch(/Recommended actions.*Pump fault\./);
  });

  it('repeats the header on every page of the table', () => {
    const tablePages = pages.filter(({ text }) => text.includes('First line'));
    expect(tablePages.length).toBeGreaterThan(1);
    for (const { text } of tablePages) expect(text).toContain('Result Method Confidence');
  });

  it('keeps each row on one page', () => {
    const rows = pages.flatMap(
      ({ text }) => text.match(/By hand High First line Last line/g) ?? [],
    );
    expect(rows).toHaveLength(ROW_COUNT);
  });
});
