import { WELL_TYPE_LABELS } from '../../text/index.ts';
import type { ReportContext } from '../context.ts';
import type { Block, Fact } from '../types.ts';

const NUMERIC_FIELDS = [
  { name: 'totalDepthM', label: 'Total depth', quantity: 'length' },
  { name: 'casingDiameterMm', label: 'Casing diameter', quantity: 'diameter' },
  { name: 'casingTopHeightM', label: 'Casing top above ground', quantity: 'length' },
  { name: 'screenTopM', label: 'Screen top', quantity: 'length' },
  { name: 'screenBottomM', label: 'Screen bottom', quantity: 'length' },
  { name: 'pumpIntakeM', label: 'Pump intake', quantity: 'length' },
  { name: 'pumpRatedFlowM3h', label: 'Pump rated flow', quantity: 'flow' },
  { name: 'passportStaticLevelM', label: 'Static level', quantity: 'length' },
  { name: 'passportDynamicLevelM', label: 'Dynamic level', quantity: 'length' },
  { name: 'passportFlowM3h', label: 'Tested yield', quantity: 'flow' },
] as const;

export function createPassportBlocks({ well, formatter }: ReportContext): Block[] {
  const facts: Fact[] = [{ label: 'Type', value: WELL_TYPE_LABELS[well.type] }];
  if (well.drilledOn !== undefined) {
    facts.push({ label: 'Drilling date', value: formatter.formatDate(well.drilledOn) });
  }
  for (const { name, label, quantity } of NUMERIC_FIELDS) {
    const value = well[name];
    if (value !== undefined) {
      facts.push({ label, value: formatter.formatQuantity(value, quantity) });
    }
  }
  const blocks: Block[] = [
    { type: 'note', text: 'Depths and levels are measured down from the top of the casing.' },
    { type: 'facts', facts },
  ];
  if (well.notes !== undefined) blocks.push({ type: 'paragraph', text: well.notes });
  return blocks;
}
