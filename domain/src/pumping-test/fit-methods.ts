import { canFitLine, fitLine, fitTransmissivity, type LogPoint } from './line-fit.ts';
import type { DrawdownReading, Fit } from './types.ts';

/** The straight line approximates the Theis curve within 2 % while u is below this value. */
const MAX_THEIS_U = 0.05;
/** u = 2.25 t0 / (4 t), where the line crosses zero drawdown at t0. */
const START_TIME_FACTOR = 2.25 / 4 / MAX_THEIS_U;

/** Both durations count from the start of a phase: pumping or recovery. */
export type FitConditions = {
  flowM3h: number;
  casingStorageDurationS: number;
  straightLineStartS: number;
};

type PhasePoint = LogPoint & { phaseElapsedS: number };

function convertToPumpingPoints(readings: readonly DrawdownReading[]): PhasePoint[] {
  return readings.map((reading) => ({
    ...reading,
    phaseElapsedS: reading.elapsedS,
    logTime: Math.log10(reading.elapsedS),
  }));
}

/** Returns the time from which drawdown is linear in log time. In a pumped well it is near 0. */
export function estimateStraightLineStartS(
  pumpingReadings: readonly DrawdownReading[],
  casingStorageDurationS: number,
): number {
  const points = convertToPumpingPoints(
    pumpingReadings.filter(({ elapsedS }) => elapsedS >= casingStorageDurationS),
  );
  if (!canFitLine(points)) return 0;
  const { slope, intercept } = fitLine(points);
  return slope > 0 ? START_TIME_FACTOR * 10 ** (-intercept / slope) : 0;
}

function fitPhase(points: PhasePoint[], conditions: FitConditions): Fit {
  if (!canFitLine(points)) return { transmissivityM2PerDay: null, reason: 'too_few_readings' };
  const aquiferPoints = points.filter(
    ({ phaseElapsedS }) => phaseElapsedS >= conditions.casingStorageDurationS,
  );
  if (!canFitLine(aquiferPoints)) return { transmissivityM2PerDay: null, reason: 'casing_storage' };
  const linearPoints = aquiferPoints.filter(
    ({ phaseElapsedS }) => phaseElapsedS >= conditions.straightLineStartS,
  );
  if (!canFitLine(linearPoints)) return { transmissivityM2PerDay: null, reason: 'too_short' };
  return fitTransmissivity(linearPoints, conditions.flowM3h);
}

/** Fits drawdown against log t. */
export function fitCooperJacob(
  pumpingReadings: readonly DrawdownReading[],
  conditions: FitConditions,
): Fit {
  return fitPhase(convertToPumpingPoints(pumpingReadings), conditions);
}

/** Fits residual drawdown against log(t / t'), where t' counts from the stop of the pump. */
export function fitTheisRecovery(
  recoveryReadings: readonly DrawdownReading[],
  pumpingDurationS: number,
  conditions: FitConditions,
): Fit {
  const points = recoveryReadings.map((reading) => {
    const phaseElapsedS = reading.elapsedS - pumpingDurationS;
    return { ...reading, phaseElapsedS, logTime: Math.log10(reading.elapsedS / phaseElapsedS) };
  });
  return fitPhase(points, conditions);
}
