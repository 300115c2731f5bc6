import { upperFirst } from 'es-toolkit';
import type { PumpingTest } from '../../records/index.ts';
import type { Formatter } from '../../units/index.ts';
import { analyzeStoredTest } from '../stored-test.ts';
import type { Fit, PumpingTestAnalysis } from '../types.ts';
import { describeRecoveryTime, explainRecovery } from './answer.ts';
import { describeDuration, formatMinutes, formatTransmissivity } from './format-values.ts';

const MISSING_VALUE = 'No value';

const REASON_TEXTS: Record<NonNullable<PumpingTestAnalysis['reason']>, string> = {
  too_few_readings: 'There are too few readings to fit a line.',
  casing_storage: 'Too few readings follow the time in which casing storage affects the level.',
  too_short: 'The readings end before the curve becomes a straight line.',
  no_trend: 'The level changes too little against the scatter of the readings.',
  not_straight: 'The curve bends, as it does near a boundary or when the flow changes.',
  flow_mismatch: 'The recovery is too slow for the entered flow and casing diameter.',
  methods_disagree: 'The two methods differ more than twofold, so their assumptions do not hold.',
};

export const TEST_ASSUMPTIONS = [
  'The level was at rest before the test, the flow was constant, and no water ran back after the stop.',
  'Both methods assume a confined, uniform aquifer without a nearby boundary, screened over its full thickness.',
  'Levels are read in the pumped well, so specific yield includes well losses. The inflow is not a sustainable yield.',
];

export type TestFigure = { label: string; value: string; detail?: string };

/** phaseStartS is the elapsedS from which the fitted range is counted. */
function describeFit(fit: Fit, phaseStartS: number, formatter: Formatter) {
  if (fit.transmissivityM2PerDay === null)
    return { value: MISSING_VALUE, detail: REASON_TEXTS[fit.reason] };
  const startText = formatMinutes(fit.start.elapsedS - phaseStartS, formatter);
  const endText = formatMinutes(fit.end.elapsedS - phaseStartS, formatter);
  const slopeText = formatter.formatQuantity(fit.drawdownPerLogCycleM, 'length');
  return {
    value: formatTransmissivity(fit.transmissivityM2PerDay, formatter),
    detail: `Fitted to ${fit.readingCount} readings from ${startText} to ${endText}, at ${slopeText} per log cycle.`,
  };
}

function describeTransmissivity(
  { transmissivityM2PerDay, reason }: PumpingTestAnalysis,
  formatter: Formatter,
) {
  if (transmissivityM2PerDay === null)
    return { value: MISSING_VALUE, detail: reason && REASON_TEXTS[reason] };
  return {
    value: formatTransmissivity(transmissivityM2PerDay, formatter),
    detail: 'How easily the aquifer passes water.',
  };
}

function describeSpecificYield(analysis: PumpingTestAnalysis, formatter: Formatter) {
  const { specificYieldM3hPerM, finalReading, hasFlowMismatch } = analysis;
  if (specificYieldM3hPerM === null || !finalReading) {
    const detail = hasFlowMismatch ? REASON_TEXTS.flow_mismatch : 'No drawdown was measured.';
    return { value: MISSING_VALUE, detail };
  }
  const drawdownText = formatter.formatQuantity(finalReading.drawdownM, 'length');
  return {
    value: formatter.formatQuantity(specificYieldM3hPerM, 'specificYield'),
    detail: `Pump flow over the drawdown of ${drawdownText} at ${formatMinutes(finalReading.elapsedS, formatter)}.`,
  };
}

export function listTestFigures(test: PumpingTest, formatter: Formatter): TestFigure[] {
  const analysis = analyzeStoredTest(test);
  const { cooperJacob, theisRecovery, casingStorageDurationS, specificYieldM3hPerM } = analysis;
  return [
    { label: 'Transmissivity', ...describeTransmissivity(analysis, formatter) },
    { label: 'Cooper-Jacob', ...describeFit(cooperJacob, 0, formatter) },
    {
      label: 'Theis recovery',
      ...describeFit(theisRecovery, test.pumpingDurationS ?? 0, formatter),
    },
    { label: 'Specific yield', ...describeSpecificYield(analysis, formatter) },
    {
      label: 'Recovered',
      value: upperFirst(describeRecoveryTime(analysis) ?? MISSING_VALUE),
      detail: explainRecovery(analysis),
    },
    {
      label: 'Casing storage',
      value:
        specificYieldM3hPerM === null ? MISSING_VALUE : describeDuration(casingStorageDurationS),
      detail: 'Readings this soon after the pump starts or stops are not fitted.',
    },
  ];
}

export function listTestConditions(test: PumpingTest, formatter: Formatter): TestFigure[] {
  const { staticLevelM, flowM3h, pumpingDurationS, casingDiameterMm } = test;
  return [
    { label: 'Static level', value: formatter.formatQuantity(staticLevelM, 'length') },
    { label: 'Pump flow', value: formatter.formatQuantity(flowM3h, 'flow') },
    {
      label: 'Pumping time',
      value:
        pumpingDurationS === undefined ? MISSING_VALUE : formatMinutes(pumpingDurationS, formatter),
    },
    {
      label: 'Casing diameter',
      value: formatter.formatShortQuantity(casingDiameterMm, 'diameter'),
    },
  ];
}
