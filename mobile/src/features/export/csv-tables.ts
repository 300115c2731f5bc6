import {
  formatMeasurementsCsv,
  formatPumpingTestsCsv,
  formatServiceEventsCsv,
  formatWellsCsv,
  type CsvOptions,
} from '@well/domain/export';
import type { ExportRecords } from '../../database/archive/export-content.ts';

type CsvTable = {
  label: string;
  description: string;
  formatCsv: (records: ExportRecords, options: CsvOptions) => string;
};

export const CSV_TABLES = {
  measurements: {
    label: 'Measurements',
    description: 'Every level, depth and yield of all wells, with its date and method',
    formatCsv: ({ wells, measurements }, options) =>
      formatMeasurementsCsv(wells, measurements, options),
  },
  wells: {
    label: 'Wells',
    description: 'Each well’s construction, passport values and location',
    formatCsv: ({ wells }, options) => formatWellsCsv(wells, options),
  },
  serviceEvents: {
    label: 'Service work',
    description: 'Cleanings, repairs and pump changes of all wells',
    formatCsv: ({ wells, serviceEvents }, options) =>
      formatServiceEventsCsv(wells, serviceEvents, options),
  },
  pumpingTestReadings: {
    label: 'Pumping tests',
    description: 'Every reading of all pumping tests, with its time and drawdown',
    formatCsv: ({ wells, pumpingTests }, options) =>
      formatPumpingTestsCsv(wells, pumpingTests, options),
  },
} satisfies Record<string, CsvTable>;

export type CsvTableName = keyof typeof CSV_TABLES;
