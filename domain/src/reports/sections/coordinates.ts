import type { ReportContext } from '../context.ts';
import type { Block } from '../types.ts';

const SOURCE_LABELS = { gps: 'Phone GPS', manual: 'Entered by hand' };

export function createCoordinateBlocks({ well, formatter }: ReportContext): Block[] {
  if (well.lat === undefined || well.lon === undefined) return [];
  const facts = [
    { label: 'Latitude', value: `${formatter.formatValue(well.lat, 'coordinate')}°` },
    { label: 'Longitude', value: `${formatter.formatValue(well.lon, 'coordinate')}°` },
  ];
  if (well.locationSource) {
    facts.push({ label: 'Source', value: SOURCE_LABELS[well.locationSource] });
  }
  return [{ type: 'facts', facts }];
}
