import type { Measurement, MeasurementKind } from '../records/index.ts';
import type { Formatter } from '../units/index.ts';

export const MEASUREMENT_KIND_LABELS: Record<MeasurementKind, string> = {
  static_level: 'Static level',
  dynamic_level: 'Dynamic level',
  depth: 'Depth',
  yield: 'Yield',
};

/** Returns a measurement's main figure: its flow, its depth, or "Dry" or "Flowing". */
export function formatMeasurementValue(
  {
    kind,
    valueM,
    flowM3h,
    levelStatus,
  }: Pick<Measurement, 'kind' | 'valueM' | 'flowM3h' | 'levelStatus'>,
  formatter: Formatter,
): { value: string; unit?: string } {
  const quantity = kind === 'yield' ? 'flow' : 'length';
  const value = kind === 'yield' ? flowM3h : valueM;
  if (value === undefined) return { value: levelStatus === 'flowing' ? 'Flowing' : 'Dry' };
  return { value: formatter.formatValue(value, quantity), unit: formatter.getSymbol(quantity) };
}

/** Returns "by sound", "by hand" or "20 L in 30 s". */
export function describeMethod(
  { method, containerL, fillTimeS }: Measurement,
  formatter: Formatter,
): string {
  if (containerL === undefined || fillTimeS === undefined) {
    return method === 'acoustic' ? 'by sound' : 'by hand';
  }
  const volumeText = formatter.formatShortQuantity(containerL, 'volume');
  return `${volumeText} in ${formatter.formatShortQuantity(fillTimeS, 'seconds')}`;
}

/** Returns the caveats that must accompany a measurement's value. */
export function listQualifiers(
  measurement: Partial<Pick<Measurement, 'confidence' | 'levelStatus' | 'turbid'>>,
): string[] {
  const qualifiers: string[] = [];
  if (measurement.confidence === 'low') qualifiers.push('Low confidence');
  if (measurement.levelStatus === 'recovering') qualifiers.push('Recovering');
  if (measurement.turbid) qualifiers.push('Cloudy');
  return qualifiers;
}

/** Returns "Tape correction +1.2 %". */
export function describeTapeCorrection(soundSpeedFactor: number, formatter: Formatter): string {
  const percentText = formatter.formatDecimal(Math.abs(soundSpeedFactor - 1) * 100, 1);
  return `Tape correction ${soundSpeedFactor < 1 ? '−' : '+'}${percentText}\u00A0%`;
}
