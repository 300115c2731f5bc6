import type { Well } from '../records/index.ts';

export type CrossSection = Pick<
  Well,
  'totalDepthM' | 'casingTopHeightM' | 'screenTopM' | 'screenBottomM' | 'pumpIntakeM'
> & {
  waterLevelM?: number;
  /** The latest sounded depth. The part of the well below it is drawn as silt. */
  measuredDepthM?: number;
};

export type CrossSectionColors = Record<
  | 'surface'
  | 'text'
  | 'textMuted'
  | 'primary'
  | 'watch'
  | 'water'
  | 'deepWater'
  | 'grass'
  | 'soil'
  | 'aquifer'
  | 'casing'
  | 'silt',
  string
>;

export type CrossSectionStyle = {
  colors: CrossSectionColors;
  /** SVG attributes that select each font, such as `font-family="Inter" font-weight="600"`. */
  fontAttributes: { name: string; value: string };
  /** Must be unique in the document that shows the SVG. */
  gradientId: string;
  formatDepth: (depthM: number) => string;
};
