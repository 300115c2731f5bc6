import type { Formatter } from '../../units/index.ts';
import type { SiltationResult } from '../rules/siltation.ts';
import { createExcessGauge, type RuleDescription } from './description.ts';

const ACTIONS = {
  ok: 'Measure the depth again in a year.',
  watch: 'Measure the depth again in three months, and look for sand in the water.',
  warning: 'Ask a well contractor to clean it before silt covers the screen.',
  insufficient_data: undefined,
};

export function describeSiltation(
  { state, reason, inputs }: SiltationResult,
  formatter: Formatter,
): RuleDescription {
  if (!inputs) {
    const suffix = reason === 'no_depth_since_cleaning' ? ' taken after the cleaning' : '';
    return { explanation: `This check needs a depth to the bottom${suffix}.` };
  }
  const { watchLossM, warningLossM } = inputs;
  const lossM = Math.max(0, inputs.lossM);
  const lossText = formatter.formatShortQuantity(lossM, 'length');
  const watchText =
    watchLossM === undefined
      ? ''
      : `watch over ${formatter.formatShortQuantity(watchLossM, 'length')}, `;
  const description: RuleDescription = {
    explanation:
      state === 'ok'
        ? 'The well has kept its depth.'
        : `The well is ${lossText} shallower than when it was drilled. Silt is probably building up.`,
    action: ACTIONS[state],
    gauge: createExcessGauge(lossM, lossText, watchLossM, warningLossM),
    thresholdText: `Lost depth: ${watchText}warning over ${formatter.formatShortQuantity(warningLossM, 'length')}`,
    values: [
      { label: 'Passport depth', value: inputs.totalDepthM, quantity: 'length' },
      { label: 'Measured depth', value: inputs.measuredDepthM, quantity: 'length' },
    ],
  };
  const excessDepthM = -inputs.lossM;
  if (excessDepthM <= (watchLossM ?? warningLossM)) return description;
  return {
    ...description,
    explanation: `The well measures ${formatter.formatShortQuantity(excessDepthM, 'length')} deeper than its passport says, so this check could miss silt.`,
    action: 'Check the measurement and the well’s total depth.',
  };
}
