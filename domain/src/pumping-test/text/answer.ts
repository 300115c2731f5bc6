import type { PumpingTest, Well } from '../../records/index.ts';
import type { Formatter } from '../../units/index.ts';
import { MIN_PUMPING_DURATION_S } from '../inflow.ts';
import { COMPLETE_RECOVERY_RATIO } from '../recovery.ts';
import { analyzeStoredTest } from '../stored-test.ts';
import type { PumpingTestAnalysis } from '../types.ts';
import { describeDuration, formatEstimate } from './format-values.ts';

const FLOW_MISMATCH_TEXT =
  'The water came back too slowly for the flow that was entered, so this rate is taken from the rising level. The pump may have slowed or drawn air, or the casing may be wider than entered.';
const INTAKE_TEXT =
  'The level reached the pump intake. If the pump slowed or drew air there, the well gives less than this.';
const ESTIMATED_FLOW_TEXT =
  'The pump flow was not confirmed during the test. If it is wrong, this rate is wrong too.';
/** A pump draws air before the level is at its intake. */
const AIR_ENTRY_SUBMERGENCE_M = 0.3;

/** The result in the owner's words. inflow is absent when the readings do not support one. */
export type TestAnswer = {
  headline: string;
  details: string[];
  inflow?: { value: string; unit: string };
  caution?: string;
};

/** Returns "in 35 minutes", or "within 35 minutes" for an upper bound. */
export function describeRecoveryTime({
  recoveryTimeS,
  isRecoveryTimeUpperBound,
}: PumpingTestAnalysis): string | undefined {
  if (recoveryTimeS === null) return undefined;
  return isRecoveryTimeUpperBound
    ? `within ${describeDuration(recoveryTimeS, Math.ceil)}`
    : `in ${describeDuration(recoveryTimeS)}`;
}

export function explainRecovery({ recoveryTimeS, recoveredRatio }: PumpingTestAnalysis): string {
  if (recoveryTimeS !== null) {
    return `Recovered means that ${COMPLETE_RECOVERY_RATIO * 100}\u00A0% of the drop has come back.`;
  }
  if (recoveredRatio === null) return 'The readings do not show how fast the level recovers.';
  if (recoveredRatio <= 0) return 'The level had not risen at the last reading.';
  return `At the last reading, ${Math.floor(recoveredRatio * 100)}\u00A0% of the drop had come back.`;
}

function explainMissingInflow({
  finalReading,
  specificYieldM3hPerM,
}: PumpingTestAnalysis): TestAnswer {
  const headline = 'Too little data for a result';
  if (!finalReading || finalReading.elapsedS < MIN_PUMPING_DURATION_S) {
    const durationText = describeDuration(MIN_PUMPING_DURATION_S);
    return {
      headline,
      details: [
        `The readings must cover at least ${durationText} of pumping. Let the well rest, then run a longer test.`,
      ],
    };
  }
  if (specificYieldM3hPerM === null) {
    return {
      headline: 'The level did not drop measurably',
      details: [
        'Either the well easily keeps up with this pump, or the readings missed the water. Check the level with a tape while the pump runs.',
      ],
    };
  }
  return {
    headline,
    details: [
      'These readings cannot tell fresh inflow from the water stored in the casing. Repeat the test, and follow the recovery for longer.',
    ],
  };
}

function findFlowCaution(
  { readings, isFlowEstimated }: PumpingTest,
  { pumpIntakeM = Infinity }: Well,
): string | undefined {
  const hasReachedIntake = readings.some(
    ({ levelM, isExcluded }) => !isExcluded && pumpIntakeM - levelM <= AIR_ENTRY_SUBMERGENCE_M,
  );
  if (hasReachedIntake) return INTAKE_TEXT;
  return isFlowEstimated ? ESTIMATED_FLOW_TEXT : undefined;
}

export function describeAnswer(test: PumpingTest, well: Well, formatter: Formatter): TestAnswer {
  const analysis = analyzeStoredTest(test);
  const { inflowM3h, finalReading, hasFlowMismatch } = analysis;
  if (inflowM3h === null || !finalReading) return explainMissingInflow(analysis);

  const { scale, symbol } = formatter.units.flow;
  const value = formatEstimate(inflowM3h * scale, formatter);
  const recoveryText = describeRecoveryTime(analysis);
  const recoveryClause = recoveryText === undefined ? '' : ` and recovers ${recoveryText}`;
  const drawdownText = formatter.formatQuantity(finalReading.drawdownM, 'length');
  return {
    headline: `The well refills at about ${value}\u00A0${symbol}${recoveryClause}`,
    details: [
      `That rate held with the water ${drawdownText} below its resting level, after ${describeDuration(finalReading.elapsedS)} of pumping. Over days, or in a dry season, the well may give less.`,
      explainRecovery(analysis),
    ],
    inflow: { value, unit: symbol },
    caution: hasFlowMismatch ? FLOW_MISMATCH_TEXT : findFlowCaution(test, well),
  };
}
