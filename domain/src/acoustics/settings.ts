import type { MeasurementSettings } from './types.ts';

function assertInRange(name: string, value: number, min: number, max: number): void {
  if (!Number.isFinite(value) || value < min || value > max) {
    throw new RangeError(`${name} must be ${min} to ${max}, received ${value}`);
  }
}

/** Throws a RangeError that names the first invalid parameter. */
export function validateSettings(settings: MeasurementSettings): void {
  assertInRange('sampleRateHz', settings.sampleRateHz, 16_000, 96_000);
  assertInRange('totalDepthM', settings.totalDepthM, 1, 1000);
  assertInRange('airTempC', settings.airTempC, -50, 60);
  if (settings.casingDiameterMm !== undefined) {
    assertInRange('casingDiameterMm', settings.casingDiameterMm, 10, 10_000);
  }
  if (settings.soundSpeedFactor !== undefined) {
    assertInRange('soundSpeedFactor', settings.soundSpeedFactor, 0.8, 1.2);
  }
}
