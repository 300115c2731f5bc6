import type { FlowUnit, Measurement, MeasurementKind, RecordContent } from '../records/index.ts';
import type { DecimalSeparator } from '../units/index.ts';

/** Trimmed cells. rows includes empty rows, so that an index gives the row number. */
export type Sheet = { name?: string; rows: string[][] };

export type Table = {
  sheetName?: string;
  /** The title and comment lines above the header. */
  preamble: string[];
  /** One per column; empty where the file names none. */
  headers: string[];
  /** The cell count of a header row that ends in a name. A longer row may be misaligned. */
  expectedCellCount?: number;
  /** The data rows only. */
  rows: string[][];
  /** The 1-based spreadsheet row number of each element of rows. */
  rowNumbers: number[];
};

export type ColumnMapping = {
  dateColumnIndex?: number;
  timeColumnIndex?: number;
  /** The column that holds only AM or PM. */
  dayPeriodColumnIndex?: number;
  timeZoneColumnIndex?: number;
  valueColumnIndex?: number;
  unitColumnIndex?: number;
  flowColumnIndex?: number;
  wellColumnIndex?: number;
  kindColumnIndex?: number;
  statusColumnIndex?: number;
  methodColumnIndex?: number;
  confidenceColumnIndex?: number;
  turbidColumnIndex?: number;
  noteColumnIndex?: number;
};

export type TablePreview = Table & { suggestedMapping: ColumnMapping };

export type DateOrder = 'dmy' | 'mdy' | 'ymd';
export type LengthUnit = 'm' | 'cm' | 'mm' | 'ft' | 'in';

/** What the numbers of the value column are measured from. */
export type ValueReference =
  | { type: 'casing_top' }
  | { type: 'ground'; casingTopHeightM: number }
  | { type: 'elevation'; casingTopElevationM: number };

/** The user's answers. A row that depends on an absent answer becomes a RowError. */
export type ImportOptions = {
  mapping: ColumnMapping;
  /** Selects the rows with this text in the well column. */
  wellName?: string;
  /** Applies when there is no kind column. */
  kind?: MeasurementKind;
  reference?: ValueReference;
  lengthUnit?: LengthUnit;
  flowUnit?: FlowUnit;
  /** True when -12 means 12 below the reference. */
  isDepthNegated?: boolean;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** For rows that state no time zone, as ±HH:MM. The default is the device's time zone. */
  utcOffset?: string;
};

export type ImportedMeasurement = Omit<RecordContent<Measurement>, 'wellId'>;
