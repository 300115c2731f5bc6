import { upperFirst } from 'es-toolkit';
import type { Measurement } from '../../records/index.ts';
import {
  describeMethod,
  describeTapeCorrection,
  formatCount,
  formatMeasurementValue,
  MEASUREMENT_KIND_LABELS,
  listQualifiers,
} from '../../text/index.ts';
import type { Formatter } from '../../units/index.ts';
import type { ReportContext } from '../context.ts';
import type { Block, TableColumn, TableRow } from '../types.ts';

const COLUMNS: TableColumn[] = [
  { label: 'Date and time', widthPercent: 22 },
  { label: 'Measurement', widthPercent: 14 },
  { label: 'Result', widthPercent: 14, isNumeric: true },
  { label: 'Method', widthPercent: 16 },
  { label: 'Confidence', widthPercent: 12 },
  { label: 'Details', widthPercent: 22 },
];

export function formatResult(measurement: Measurement, formatter: Formatter): string {
  const { value, unit } = formatMeasurementValue(measurement, formatter);
  return unit === undefined ? value : `${value}\u00A0${unit}`;
}

function listDetails(measurement: Measurement, formatter: Formatter): string[] {
  const { kind, valueM, pumpRunMin, spreadM, soundSpeedFactor, levelStatus, turbid } = measurement;
  const details = listQualifiers({ levelStatus, turbid });
  if (kind === 'yield' && valueM !== undefined) {
    details.push(
      `${MEASUREMENT_KIND_LABELS.dynamic_level} ${formatter.formatQuantity(valueM, 'length')}`,
    );
  }
  if (pumpRunMin !== undefined) {
    details.push(`Pump ran ${formatter.formatShortQuantity(pumpRunMin, 'minutes')}`);
  }
  if (spreadM !== undefined) details.push(`Spread ${formatter.formatQuantity(spreadM, 'length')}`);
  if (soundSpeedFactor !== undefined && soundSpeedFactor !== 1) {
    details.push(describeTapeCorrection(soundSpeedFactor, formatter));
  }
  return details;
}

function createRow(measurement: Measurement, formatter: Formatter): TableRow {
  const { takenAt, kind, confidence, note } = measurement;
  const cells = [
    `${formatter.formatDate(takenAt)}, ${formatter.formatTime(takenAt)}`,
    MEASUREMENT_KIND_LABELS[kind],
    formatResult(measurement, formatter),
    upperFirst(describeMethod(measurement, formatter)),
    upperFirst(confidence),
    listDetails(measurement, formatter).join('\n'),
  ];
  return { cells, note };
}

export function createMeasurementBlocks({ measurements, formatter }: ReportContext): Block[] {
  if (measurements.length === 0) return [{ type: 'note', text: 'No measurements in this period.' }];
  const countText = formatCount(measurements.length, 'measurement');
  return [
    {
      type: 'note',
      text: `${countText}, oldest first, in local time at the well. Levels and depths start at the top of the casing.`,
    },
    {
      type: 'table',
      columns: COLUMNS,
      rows: measurements.map((measurement) => createRow(measurement, formatter)),
    },
  ];
}
