import type { Formatter } from '../../units/index.ts';
import {
  MAX_STATIC_LEVEL_SHIFT_M,
  MIN_SPECIFIC_YIELD_RATIO,
  type CloggingResult,
} from '../rules/clogging.ts';
import { createRatioGauge, formatPercent, type RuleDescription } from './description.ts';

const TEXTS: Record<CloggingResult['reason'], RuleDescription> = {
  no_specific_yield: {
    explanation:
      'This check needs a yield with its dynamic level, and a static level from the week before.',
  },
  no_baseline: {
    explanation:
      'This check needs three yields with their levels, or the static level, dynamic level and tested yield from the passport.',
  },
  no_test_since_cleaning: {
    explanation: 'This check needs a yield with its levels, taken after the cleaning.',
  },
  normal: {
    explanation: 'Water flows into the well about as easily as it did.',
    action: 'Repeat the yield test once or twice a year.',
  },
  clogged: {
    explanation:
      'Water flows in less easily although the static level is steady. The screen is probably clogged.',
    action: 'Ask a well contractor to clean the screen. Cleaning works best when it is done early.',
  },
  static_level_moved: {
    explanation:
      'Water flows in less easily, but the static level has moved too. The cause may be the aquifer and not the screen.',
    action: 'Repeat the yield test when the static level is back to normal.',
  },
  run_times_differ: {
    explanation:
      'Water seems to flow in less easily, but the pump ran over twice as long in one test as in the other. That alone can change the result.',
    action: 'Repeat the yield test with the same pump run time as your first tests.',
  },
};

export function describeClogging(
  { state, reason, inputs }: CloggingResult,
  formatter: Formatter,
): RuleDescription {
  if (!inputs) return TEXTS[reason];
  const shiftText = formatter.formatShortQuantity(MAX_STATIC_LEVEL_SHIFT_M, 'length');
  return {
    action: TEXTS[reason].action,
    explanation: `${TEXTS[reason].explanation} Specific yield is ${formatPercent(inputs.ratio)} of its baseline.`,
    gauge: createRatioGauge(
      inputs.ratio,
      MIN_SPECIFIC_YIELD_RATIO,
      state === 'watch' ? 'watch' : 'warning',
    ),
    thresholdText: `Warning below ${formatPercent(MIN_SPECIFIC_YIELD_RATIO)}, if the static level moved at most ${shiftText}`,
    values: [
      {
        label: inputs.isPassportBaseline ? 'Passport baseline' : 'Baseline',
        value: inputs.baselineSpecificYield,
        quantity: 'specificYield',
      },
      { label: 'Latest test', value: inputs.specificYield, quantity: 'specificYield' },
      { label: 'Static level moved', value: inputs.staticLevelShiftM, quantity: 'length' },
    ],
  };
}
