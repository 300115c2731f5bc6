import { listPhaseReadings, type PhaseReading } from '../pumping-test/index.ts';
import type { PumpingTest, Well } from '../records/index.ts';
import {
  createQuantityColumn,
  createTextColumn,
  type CsvColumn,
  type CsvOptions,
} from './csv-columns.ts';
import { formatLogCsv } from './log-csv.ts';

/** Returns one row per reading. Its date and time are those of the start of pumping. */
export function formatPumpingTestsCsv(
  wells: Well[],
  tests: PumpingTest[],
  options: CsvOptions,
): string {
  const { formatter } = options;
  const rows = tests.flatMap((test) => {
    const note = test.isFinished ? undefined : 'Unfinished test';
    return listPhaseReadings(test).map((reading) => ({ ...test, ...reading, note }));
  });
  const columns: CsvColumn<PumpingTest & PhaseReading>[] = [
    createTextColumn('Phase', ({ phase }) => phase),
    createQuantityColumn(formatter, 'Time since pump start', 'elapsedS', 'seconds'),
    createQuantityColumn(formatter, 'Time in phase', 'phaseElapsedS', 'seconds'),
    createQuantityColumn(formatter, 'Depth below casing top', 'levelM', 'length'),
    createQuantityColumn(formatter, 'Drawdown', 'drawdownM', 'length'),
    createTextColumn('Method', ({ method }) => method),
    createTextColumn('Excluded', ({ isExcluded }) => (isExcluded ? 'yes' : 'no')),
    createQuantityColumn(formatter, 'Static level', 'staticLevelM', 'length'),
    createQuantityColumn(formatter, 'Pump flow', 'flowM3h', 'flow'),
    createQuantityColumn(formatter, 'Pumping time', 'pumpingDurationS', 'seconds'),
    createQuantityColumn(formatter, 'Casing diameter', 'casingDiameterMm', 'diameter'),
    createTextColumn('Test ID', ({ id }) => id),
  ];
  return formatLogCsv(
    wells,
    { rows, columns, getTimestamp: ({ startedAt }) => startedAt },
    options,
  );
}
