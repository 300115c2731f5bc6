import { getLocalDate, type Well } from '../records/index.ts';
import { WELL_TYPE_LABELS } from '../text/index.ts';
import {
  createQuantityColumn,
  createTextColumn,
  formatCsv,
  type CsvColumn,
  type CsvOptions,
} from './csv-columns.ts';

export function sortWellsByName(wells: Well[]): Well[] {
  return [...wells].sort((first, second) => first.name.localeCompare(second.name));
}

export function formatWellsCsv(wells: Well[], { formatter, decimalSeparator }: CsvOptions): string {
  const columns: CsvColumn<Well>[] = [
    createTextColumn('Well', ({ name }) => name),
    createTextColumn('Type', ({ type }) => WELL_TYPE_LABELS[type]),
    createTextColumn('Client', ({ clientLabel }) => clientLabel),
    createQuantityColumn(formatter, 'Latitude', 'lat', 'coordinate'),
    createQuantityColumn(formatter, 'Longitude', 'lon', 'coordinate'),
    createQuantityColumn(formatter, 'Total depth', 'totalDepthM', 'length'),
    createQuantityColumn(formatter, 'Casing diameter', 'casingDiameterMm', 'diameter'),
    createQuantityColumn(formatter, 'Casing top above ground', 'casingTopHeightM', 'length'),
    createQuantityColumn(formatter, 'Screen top', 'screenTopM', 'length'),
    createQuantityColumn(formatter, 'Screen bottom', 'screenBottomM', 'length'),
    createQuantityColumn(formatter, 'Pump intake', 'pumpIntakeM', 'length'),
    createQuantityColumn(formatter, 'Expected pump flow', 'pumpRatedFlowM3h', 'flow'),
    createQuantityColumn(formatter, 'Passport static level', 'passportStaticLevelM', 'length'),
    createQuantityColumn(formatter, 'Passport dynamic level', 'passportDynamicLevelM', 'length'),
    createQuantityColumn(formatter, 'Passport flow', 'passportFlowM3h', 'flow'),
    createTextColumn('Drilled on', ({ drilledOn }) => drilledOn),
    createTextColumn('Added on', ({ createdAt }) => getLocalDate(createdAt)),
    createTextColumn('Notes', ({ notes }) => notes),
    createTextColumn('Well ID', ({ id }) => id),
  ];
  return formatCsv(sortWellsByName(wells), columns, decimalSeparator);
}
