import { compact } from 'es-toolkit';
import {
  describeAnswer,
  formatReading,
  listPhaseReadings,
  listTestConditions,
  listTestFigures,
  TEST_ASSUMPTIONS,
} from '../../pumping-test/index.ts';
import type { PumpingTest } from '../../records/index.ts';
import type { Formatter } from '../../units/index.ts';
import type { ReportContext } from '../context.ts';
import { createDrawdownChart } from '../drawdown-chart.ts';
import type { Block, TableColumn } from '../types.ts';

const COLUMNS: TableColumn[] = [
  { label: 'Phase', widthPercent: 16 },
  { label: 'Time in phase', widthPercent: 18, isNumeric: true },
  { label: 'Level', widthPercent: 20, isNumeric: true },
  { label: 'Drawdown', widthPercent: 20, isNumeric: true },
  { label: 'Method', widthPercent: 26 },
];

function createReadingTable(test: PumpingTest, formatter: Formatter): Block {
  const rows = listPhaseReadings(test).map((reading) => {
    const { phase, time, level, drawdown, method } = formatReading(reading, formatter);
    return {
      cells: [phase, time, level, drawdown, reading.isExcluded ? `${method}, excluded` : method],
    };
  });
  return { type: 'table', columns: COLUMNS, rows };
}

function createTestBlocks(test: PumpingTest, context: ReportContext): Block[] {
  const { well, formatter } = context;
  const dateText = formatter.formatDate(test.startedAt);
  if (!test.isFinished) {
    return [{ type: 'heading', text: `${dateText}: Not finished, so no result yet` }];
  }

  const { headline, details, caution } = describeAnswer(test, well, formatter);
  const introduction: Block[] = [
    { type: 'heading', text: `${dateText}: ${headline}` },
    { type: 'paragraph', text: compact([caution, ...details]).join(' ') },
    { type: 'facts', facts: listTestConditions(test, formatter) },
  ];
  if (test.readings.length === 0) return introduction;
  return [
    ...introduction,
    createDrawdownChart(test, context),
    { type: 'facts', facts: listTestFigures(test, formatter) },
    { type: 'note', text: `Assumptions: ${TEST_ASSUMPTIONS.join(' ')}` },
    createReadingTable(test, formatter),
  ];
}

export function createPumpingTestBlocks(context: ReportContext): Block[] {
  return context.pumpingTests.flatMap((test) => createTestBlocks(test, context));
}
