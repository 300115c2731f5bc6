import { max } from 'd3-array';
import { computeCasingAreaM2 } from './casing-area.ts';
import { divideByDrawdown } from '../yield/index.ts';
import { estimateStraightLineStartS, fitCooperJacob, fitTheisRecovery } from './fit-methods.ts';
import { analyzeInflow } from './inflow.ts';
import { analyzeRecovery } from './recovery.ts';
import type { AnalysisInput, Fit, PumpingTestAnalysis } from './types.ts';

/** Casing storage matters until the pump has delivered this multiple of the drained volume. */
const CASING_VOLUME_COUNT = 15;
/** Methods that differ by more than this factor show that their assumptions do not hold. */
const MAX_METHOD_RATIO = 2;

function validateInput({ readings, ...parameters }: AnalysisInput): void {
  for (const name of ['flowM3h', 'pumpingDurationS', 'casingDiameterMm'] as const) {
    const value = parameters[name];
    if (!Number.isFinite(value) || value < 0)
      throw new RangeError(`${name} must be finite and not negative, received ${value}`);
  }
  if (parameters.flowM3h === 0) throw new RangeError('flowM3h must be positive, received 0');
  const index = readings.findIndex(
    ({ elapsedS, drawdownM }) => !Number.isFinite(elapsedS) || !Number.isFinite(drawdownM),
  );
  if (index >= 0)
    throw new RangeError(`readings[${index}] must have a finite elapsedS and drawdownM`);
}

/** Prefers Cooper-Jacob, because a recovery that ends at 90 % leaves a shorter range to fit. */
function selectTransmissivity(
  cooperJacob: Fit,
  theisRecovery: Fit,
): Pick<PumpingTestAnalysis, 'transmissivityM2PerDay' | 'reason'> {
  const recoveryValue = theisRecovery.transmissivityM2PerDay;
  if (cooperJacob.transmissivityM2PerDay === null) {
    // A bend in the pumping curve voids the assumptions of both methods.
    const isRecoveryValid = recoveryValue !== null && cooperJacob.reason !== 'not_straight';
    return isRecoveryValid ? { transmissivityM2PerDay: recoveryValue } : cooperJacob;
  }
  const { transmissivityM2PerDay } = cooperJacob;
  const ratio = transmissivityM2PerDay / (recoveryValue ?? transmissivityM2PerDay);
  return Math.max(ratio, 1 / ratio) > MAX_METHOD_RATIO
    ? { transmissivityM2PerDay: null, reason: 'methods_disagree' }
    : { transmissivityM2PerDay };
}

function omitFlowDependentValues(analysis: PumpingTestAnalysis): PumpingTestAnalysis {
  const fit: Fit = { transmissivityM2PerDay: null, reason: 'flow_mismatch' };
  return { ...analysis, ...fit, cooperJacob: fit, theisRecovery: fit, specificYieldM3hPerM: null };
}

export function analyzePumpingTest(input: AnalysisInput): PumpingTestAnalysis {
  validateInput(input);
  const { flowM3h, pumpingDurationS, casingDiameterMm } = input;
  const readings = input.readings
    .filter(({ elapsedS }) => elapsedS > 0)
    .sort((first, second) => first.elapsedS - second.elapsedS);
  const pumpingReadings = readings.filter(({ elapsedS }) => elapsedS <= pumpingDurationS);
  const recoveryReadings = readings.slice(pumpingReadings.length);

  const casingAreaM2 = computeCasingAreaM2(casingDiameterMm);
  const drainedVolumeM3 =
    casingAreaM2 * Math.max(0, max(readings, ({ drawdownM }) => drawdownM) ?? 0);
  const casingStorageDurationS = ((CASING_VOLUME_COUNT * drainedVolumeM3) / flowM3h) * 3600;
  const straightLineStartS = estimateStraightLineStartS(pumpingReadings, casingStorageDurationS);
  const conditions = { flowM3h, casingStorageDurationS, straightLineStartS };
  const cooperJacob = fitCooperJacob(pumpingReadings, conditions);
  const theisRecovery = fitTheisRecovery(recoveryReadings, pumpingDurationS, conditions);

  const finalReading = pumpingReadings.at(-1) ?? null;
  const specificYieldM3hPerM = divideByDrawdown(flowM3h, finalReading?.drawdownM ?? 0) ?? null;
  const measurableReading = specificYieldM3hPerM === null ? null : finalReading;
  const inflow = analyzeInflow(measurableReading, {
    flowM3h,
    casingAreaM2,
    pumpingDurationS,
    readings,
  });
  const analysis = {
    ...selectTransmissivity(cooperJacob, theisRecovery),
    ...inflow,
    ...analyzeRecovery(measurableReading, recoveryReadings, pumpingDurationS),
    cooperJacob,
    theisRecovery,
    finalReading,
    casingStorageDurationS,
    specificYieldM3hPerM,
  };
  return inflow.hasFlowMismatch ? omitFlowDependentValues(analysis) : analysis;
}
