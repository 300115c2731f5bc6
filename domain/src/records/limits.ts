export type Range = { min: number; max: number };

/** Inclusive limits in storage units. The forms and the record schemas both read them. */
export const LIMITS = {
  totalDepthM: { min: 1, max: 1000 },
  depthM: { min: 0, max: 1000 },
  levelM: { min: 0, max: 300 },
  casingDiameterMm: { min: 25, max: 5000 },
  casingTopHeightM: { min: -10, max: 10 },
  flowM3h: { min: 0, max: 36_000 },
  expectedFlowM3h: { min: 0.01, max: 36_000 },
  containerL: { min: 1, max: 10_000 },
  fillTimeS: { min: 1, max: 3600 },
  pumpRunMin: { min: 0, max: 100_000 },
  airTempC: { min: -30, max: 60 },
  soundSpeedFactor: { min: 0.95, max: 1.05 },
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
} as const satisfies Record<string, Range>;

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}
