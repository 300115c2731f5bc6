/** Returns an empty string for an unmapped column or a short row. */
export function getCell(row: readonly string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row[columnIndex] ?? '');
}

export function listFilledCells(row: readonly string[]): string[] {
  return row.filter((cell) => cell !== '');
}

/** Turns "waterLevel_ft" and "Water level (ft)" into "water level ft". */
export function normalizeWords(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\s_.,:;#()[\]-]+/g, ' ')
    .trim()
    .toLowerCase();
}
