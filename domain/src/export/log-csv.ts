import { group } from 'd3-array';
import {
  sortByTimestamp,
  type Measurement,
  type ServiceEvent,
  type Well,
} from '../records/index.ts';
import { MEASUREMENT_KIND_LABELS, SERVICE_EVENT_LABELS } from '../text/index.ts';
import {
  createQuantityColumn,
  createTextColumn,
  createTimestampColumns,
  formatCsv,
  type CsvColumn,
  type CsvOptions,
} from './csv-columns.ts';
import { sortWellsByName } from './wells-csv.ts';

type LogTable<Row> = { rows: Row[]; getTimestamp: (row: Row) => string; columns: CsvColumn<Row>[] };

/** Adds the columns that all log entries share, and orders the rows by well, then by time. */
export function formatLogCsv<Row extends { wellId: string; note?: string }>(
  wells: Well[],
  { rows, getTimestamp, columns }: LogTable<Row>,
  { decimalSeparator }: CsvOptions,
): string {
  const namesById = new Map(wells.map(({ id, name }) => [id, name]));
  const rowsByWellId = group(sortByTimestamp(rows, getTimestamp), ({ wellId }) => wellId);
  const sortedRows = sortWellsByName(wells).flatMap(({ id }) => rowsByWellId.get(id) ?? []);
  const allColumns: CsvColumn<Row>[] = [
    createTextColumn('Well', ({ wellId }) => namesById.get(wellId)),
    ...createTimestampColumns(getTimestamp),
    ...columns,
    createTextColumn('Note', ({ note }) => note),
    createTextColumn('Well ID', ({ wellId }) => wellId),
  ];
  return formatCsv(sortedRows, allColumns, decimalSeparator);
}

export function formatMeasurementsCsv(
  wells: Well[],
  rows: Measurement[],
  options: CsvOptions,
): string {
  const { formatter } = options;
  const columns: CsvColumn<Measurement>[] = [
    createTextColumn('Kind', ({ kind }) => MEASUREMENT_KIND_LABELS[kind]),
    createQuantityColumn(formatter, 'Depth below casing top', 'valueM', 'length'),
    createTextColumn('Status', ({ levelStatus }) => levelStatus),
    createQuantityColumn(formatter, 'Flow', 'flowM3h', 'flow'),
    createQuantityColumn(formatter, 'Container', 'containerL', 'volume'),
    createQuantityColumn(formatter, 'Fill time', 'fillTimeS', 'seconds'),
    createQuantityColumn(formatter, 'Pump run time', 'pumpRunMin', 'minutes'),
    createTextColumn('Method', ({ method }) => method),
    createTextColumn('Confidence', ({ confidence }) => confidence),
    createQuantityColumn(formatter, 'Air temperature', 'airTempC', 'temperature'),
    createQuantityColumn(formatter, 'Spread', 'spreadM', 'length'),
    createTextColumn('Cloudy water', ({ turbid }) => (turbid ? 'yes' : 'no')),
  ];
  return formatLogCsv(wells, { rows, columns, getTimestamp: ({ takenAt }) => takenAt }, options);
}

export function formatServiceEventsCsv(
  wells: Well[],
  rows: ServiceEvent[],
  options: CsvOptions,
): string {
  const columns = [
    createTextColumn<ServiceEvent>('Work', ({ kind }) => SERVICE_EVENT_LABELS[kind]),
  ];
  return formatLogCsv(
    wells,
    { rows, columns, getTimestamp: ({ occurredAt }) => occurredAt },
    options,
  );
}
