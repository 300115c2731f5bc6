import { formatPumpingTestsCsv } from '@well/domain/export';
import Papa from 'papaparse';
import { firstValueFrom } from 'rxjs';
import { expect, it, onTestFinished } from 'vitest';
import { buildWell, buildWellContent } from '../support/factories.ts';
import { buildFinishedTest, buildFinishedTestContent } from '../support/finished-pumping-test.ts';
import { buildReportInput } from '../support/report-input.ts';
import { createDatabaseTestContext } from '../support/test-database.ts';
import { exportArchive, restoreArchive } from './support/archive-actions.ts';

function openEmptyDatabase() {
  const testContext = createDatabaseTestContext();
  onTestFinished(testContext.dispose);
  return testContext.openDatabase();
}

function exportCsvRows() {
  const well = buildWell();
  const { formatter } = buildReportInput();
  const tests = [buildFinishedTest({ wellId: well.id })];
  const csv = formatPumpingTestsCsv([well], tests, { formatter, decimalSeparator: '.' });
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

it('restores a pumping test with every reading on another device', async () => {
  const source = await openEmptyDatabase();
  const well = await source.wells.insert(buildWellContent());
  const test = await source.pumpingTests.insert(buildFinishedTestContent(well.id));
  const archive = await exportArchive(source);
  await source.close();
  const target = await openEmptyDatabase();

  await restoreArchive(target, archive);

  expect(await firstValueFrom(target.pumpingTests.observeByWell(well.id))).toEqual([test]);
});

it('writes a CSV row for each reading', () => {
  expect(exportCsvRows()).toHaveLength(30);
});

it('marks an excluded reading in the CSV file', () => {
  expect(exportCsvRows().filter((row) => row.Excluded === 'yes')).toMatchObject([
    { 'Depth below casing top (m)': '48.2', 'Drawdown (m)': '6.52' },
  ]);
});

it('gives both times of a recovery reading in the CSV file', () => {
  expect(exportCsvRows().at(-1)).toMatchObject({
    Phase: 'recovery',
    'Time since pump start (s)': '10200',
    'Time in phase (s)': '3000',
  });
});
