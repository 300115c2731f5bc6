import type {
  Confidence,
  FlowUnit,
  LevelStatus,
  Measurement,
  MeasurementKind,
} from '../records/index.ts';
import { normalizeWords } from './cells.ts';
import type { LengthUnit } from './types.ts';

// Each pattern applies to the result of normalizeWords.

export const LENGTH_UNIT_KEYWORDS: Record<LengthUnit, RegExp> = {
  m: /(^| )(m|met(er|re)s?|masl|mbgl|mbtoc)( |$)/,
  cm: /\b(cm|centimet(er|re)s?)\b/,
  mm: /\b(mm|millimet(er|re)s?)\b/,
  ft: /\b(ft|feet|foot)\b|^'$/,
  in: /\binch(es)?\b|\bin$|^"$/,
};

export const FLOW_UNIT_KEYWORDS: Record<FlowUnit, RegExp> = {
  m3h: /\bm[3³][/ ]?h/,
  lpm: /\b(l[/ ]min|lpm)\b/,
  gpm: /\b(gal[/ ]min|gpm)\b/,
};

export const KIND_KEYWORDS: Record<MeasurementKind, RegExp> = {
  static_level: /^(static|rest|resting|swl)\b/,
  dynamic_level: /^(dynamic|pwl)\b|^pumping($| (water )?level)/,
  depth: /^((total|well|bottom) )?depth$/,
  yield: /^(yield|flow|discharge)\b/,
};

export const STATUS_KEYWORDS: Record<LevelStatus | 'normal', RegExp> = {
  dry: /^(well )?dry( well)?$/,
  flowing: /^((over)?flowing|artesian)$/,
  recovering: /^(recovering|recently pumped)$/,
  normal: /^(static|normal|ok)?$/,
};

export const CONFIDENCE_KEYWORDS: Record<Confidence, RegExp> = {
  high: /^(high)?$/,
  medium: /^medium$/,
  low: /^low$/,
};

export const METHOD_KEYWORDS: Record<Exclude<Measurement['method'], 'manual'>, RegExp> = {
  acoustic: /^(acoustic|(by )?sound)$/,
  calculated: /^calculated$/,
};

/** Returns the key whose pattern matches text, or undefined unless exactly one does. */
export function matchKeyword<Key extends string>(
  text: string,
  patterns: Record<Key, RegExp>,
): Key | undefined {
  const words = normalizeWords(text);
  const keys = (Object.keys(patterns) as Key[]).filter((key) => patterns[key].test(words));
  return keys.length === 1 ? keys[0] : undefined;
}
