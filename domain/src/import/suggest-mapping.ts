import { greatest } from 'd3-array';
import { getCell, listFilledCells, normalizeWords } from './cells.ts';
import { isDateCell, splitDateCell } from './date-cell.ts';
import { findDateColumnIndex, isDateHeader } from './date-column.ts';
import { KIND_KEYWORDS, matchKeyword, STATUS_KEYWORDS } from './keywords.ts';
import { SAMPLE_ROW_COUNT } from './limits.ts';
import { isNumberCell } from './number-cell.ts';
import { parseTime } from './time-cell.ts';
import type { ColumnMapping, Table } from './types.ts';

type Column = { index: number; header: string; cells: string[] };

const WELL_HEADER =
  /^((monitoring|observation|state|local) )?(well|site|station|location|locatie|bore(hole)?|piezometer|brunnen|bohrung|messstelle|puits|pozo|name)( ?(name|id|no|nr|number|code|identifier|ref))?$/;
const TIME_HEADER = /^(time|uhrzeit|zeit|tijd|heure|hora)( of day| utc| local)?$|\btm$/;
/** Excludes other headers, since "AM" and "PM" may be an observer's initials. */
const DAY_PERIOD_HEADER = /^(am[/ ]*pm)?$/;
const DAY_PERIOD = /^[ap]\.?m\.?$/i;
const DURATION_HEADER = /\b(run|duration|elapsed|fill)/;
const FLOW_HEADER = /^(?!specific).*\b(flow|yield|discharge|gpm|lpm)\b/;
/** In order of preference. */
const VALUE_HEADERS = [
  /depth to water|water (level|depth)|\b(static|dtw|swl)\b/,
  /level|\blev\b|stand\b|niveau|nivel|pegel/,
  /depth|tiefe|profond|profund|value|reading|elevation/,
];
const CASING_TOP_HEADER = /\b(mp|b?toc|casing|measuring point)\b/;
const UNRELATED_HEADER =
  /temp|batter|volt|conduct|accuracy|spread|\b(year|month|day|id|no|cd|ph)\b/;

function findByHeader(columns: Column[], pattern: RegExp): number | undefined {
  return columns.find(({ header }) => pattern.test(header))?.index;
}

function filterByContent(columns: Column[], isMatch: (cell: string) => unknown): Column[] {
  return columns.filter(({ cells }) => cells.filter(isMatch).length > cells.length / 2);
}

function findValueColumnIndex(numericColumns: Column[]): number | undefined {
  const candidates = numericColumns.filter(
    ({ header }) =>
      ![UNRELATED_HEADER, FLOW_HEADER, WELL_HEADER].some((pattern) => pattern.test(header)),
  );
  if (candidates.length === 1) return candidates[0]?.index;
  const matches = VALUE_HEADERS.map((pattern) =>
    candidates.filter(({ header }) => pattern.test(header)),
  );
  const bestMatches = matches.find((columns) => columns.length > 0) ?? [];
  return findByHeader(bestMatches, CASING_TOP_HEADER) ?? bestMatches[0]?.index;
}

/** Prefers the column that distinguishes the most wells, since two wells may share a name. */
function findWellColumnIndex(columns: Column[]): number | undefined {
  const candidates = columns.filter(({ header }) => WELL_HEADER.test(header));
  return greatest(candidates, ({ cells }) => new Set(cells).size)?.index;
}

function hasTimeOfDay(dateCell: string): boolean {
  const time = parseTime(splitDateCell(dateCell).timeText)?.time;
  return time !== undefined && time !== '00:00:00';
}

/** Beside dates that have a time, another column of H:MM cells is more likely a duration. */
function findTimeColumnIndex(columns: Column[], dateCells: string[]): number | undefined {
  const candidates = dateCells.some(hasTimeOfDay)
    ? columns.filter(({ header }) => TIME_HEADER.test(header))
    : columns.filter(({ header }) => !DURATION_HEADER.test(header));
  return (
    filterByContent(candidates, (cell) => cell.includes(':') && parseTime(cell))[0] ??
    candidates.find(({ header, cells }) => TIME_HEADER.test(header) && !cells.some(isDateCell))
  )?.index;
}

/** Proposes a column for each field, from headers and evenly spaced rows. The user reviews it. */
export function suggestMapping({ headers, rows }: Table): ColumnMapping {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampleRows = rows.filter((_, index) => index % stride === 0);
  const allColumns = headers.map((header, index) => ({
    index,
    header: normalizeWords(header),
    cells: listFilledCells(sampleRows.map((row) => getCell(row, index))),
  }));

  const namedDateColumns = filterByContent(
    allColumns.filter(({ header }) => isDateHeader(header)),
    isDateCell,
  );
  const dateColumnIndex =
    namedDateColumns.length === 1 ? namedDateColumns[0]?.index : findDateColumnIndex(sampleRows);
  const columns = allColumns.filter(({ index }) => index !== dateColumnIndex);
  const timeColumnIndex = findTimeColumnIndex(
    columns,
    sampleRows.map((row) => getCell(row, dateColumnIndex)),
  );
  const numericColumns = columns.filter(
    ({ index, cells }) => index !== timeColumnIndex && cells.some(isNumberCell),
  );
  const textColumns = columns.filter((column) => !numericColumns.includes(column));
  const statusColumns = textColumns.filter(({ index }) =>
    sampleRows.some((row) => matchKeyword(getCell(row, index), STATUS_KEYWORDS)),
  );
  const noteColumnIndex = findByHeader(
    columns,
    /^(notes?|comments?|remarks?|opmerking|bemerkung)$/,
  );

  return {
    dateColumnIndex,
    timeColumnIndex,
    dayPeriodColumnIndex: findByHeader(
      filterByContent(textColumns, (cell) => DAY_PERIOD.test(cell)),
      DAY_PERIOD_HEADER,
    ),
    timeZoneColumnIndex: findByHeader(columns, /\b(tz|time ?zone|utc offset)\b/),
    valueColumnIndex: findValueColumnIndex(numericColumns),
    unitColumnIndex: findByHeader(textColumns, /^((level|depth|value) )?(units?|uom)\b/),
    flowColumnIndex: findByHeader(columns, FLOW_HEADER),
    wellColumnIndex: findWellColumnIndex(columns),
    kindColumnIndex: filterByContent(textColumns, (cell) => matchKeyword(cell, KIND_KEYWORDS)).find(
      ({ index, cells }) => index !== noteColumnIndex && cells.length > sampleRows.length / 2,
    )?.index,
    statusColumnIndex: findByHeader(statusColumns, /\b(status|condition)\b/),
    methodColumnIndex: findByHeader(textColumns, /^method$/),
    confidenceColumnIndex: findByHeader(textColumns, /^confidence$/),
    turbidColumnIndex: findByHeader(columns, /\b(cloudy|turbid)\b/),
    noteColumnIndex,
  };
}
