import type { Well } from '../records/index.ts';
import type { Formatter } from '../units/index.ts';

export const WELL_TYPE_LABELS = { private: 'Private', industrial: 'Industrial' };

/** Returns "Private · 40 m deep", with the client's name in place of the type when there is one. */
export function describeWell(well: Well, formatter: Formatter): string {
  const depthText = formatter.formatShortQuantity(well.totalDepthM, 'length', 1);
  return `${well.clientLabel ?? WELL_TYPE_LABELS[well.type]} · ${depthText} deep`;
}
