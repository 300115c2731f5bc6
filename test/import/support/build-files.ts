import { strToU8, zipSync } from 'fflate';

/** A serial is stored with a date and time format. */
type Cell = string | number | { serial: number };

const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatCell(cell: Cell, address: string): string {
  if (typeof cell === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  }
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
}

function formatSheet(rows: Cell[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

export function buildWorkbook(rowsBySheetName: Record<string, Cell[][]>): Uint8Array {
  const sheets = Object.entries(rowsBySheetName);
  const sheetElements = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationships = sheets.map(
    (_, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationships.join('')}<Relationship Id="styles" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/></Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ),
    ...Object.fromEntries(
      sheets.map(([, rows], index) => [
        `xl/worksheets/sheet${index}.xml`,
        strToU8(formatSheet(rows)),
      ]),
    ),
  });
}

function getLevelM(index: number): number {
  return (1200 + (index % 90)) / 100;
}

/** Hourly static levels in metres, from 2010. */
export function buildHourlyCsv(rowCount: number): string {
  const lines = Array.from(
    { length: rowCount },
    (_, index) =>
      `${new Date(Date.UTC(2010, 0, 1, index)).toISOString().slice(0, 16)},${getLevelM(index)}`,
  );
  return ['Date,Static level (m)', ...lines].join('\n');
}

/** The readings of buildHourlyCsv, as an XLSX file. */
export function buildHourlyWorkbook(rowCount: number): Uint8Array {
  const rows = Array.from({ length: rowCount }, (_, index) => [
    { serial: 40_179 + index / 24 },
    getLevelM(index),
  ]);
  return buildWorkbook({ Levels: [['Date', 'Static level (m)'], ...rows] });
}
