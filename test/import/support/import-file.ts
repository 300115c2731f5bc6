import { inspectTable, planImport, previewImport, type ImportOptions } from '@well/domain/import';
import type { Measurement } from '@well/domain/records';

const NOW = new Date('2027-01-08T10:00:00Z');

export function previewFile(content: string | Uint8Array) {
  return previewImport(Buffer.from(content));
}

export async function inspectFile(content: string) {
  const table = await previewFile(content);
  return inspectTable(table, table.suggestedMapping, NOW);
}

/** Plans static levels in metres below the casing top of a 40 m well, unless options differ. */
export async function planFile(
  content: string | Uint8Array,
  options: Partial<ImportOptions> = {},
  storedMeasurements: Measurement[] = [],
) {
  const table = await previewFile(content);
  const plan = await planImport(
    table,
    {
      mapping: table.suggestedMapping,
      kind: 'static_level',
      reference: { type: 'casing_top' },
      lengthUnit: 'm',
      utcOffset: '+00:00',
      ...options,
    },
    { well: { totalDepthM: 40 }, measurements: storedMeasurements, now: NOW },
  );
  return { ...plan, measurements: plan.acceptedRows.map(({ measurement }) => measurement) };
}
