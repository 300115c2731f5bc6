import type { Formatter } from '../../units/index.ts';
import { MAX_NORMAL_RISE_M, type CasingLeakResult } from '../rules/casing-leak.ts';
import type { RuleDescription } from './description.ts';

const TEXTS: Record<CasingLeakResult['reason'], RuleDescription> = {
  too_few_levels: {
    explanation: 'This check needs two static levels, taken after any work on the casing.',
  },
  unchecked_turbidity: {
    explanation:
      'The water was cloudy recently. To check for a leak, measure the static level twice within two days while it is cloudy, ideally before and after rain.',
  },
  no_leak: {
    explanation: 'Your readings show no sudden rise together with cloudy water.',
    action: 'If the water turns cloudy after rain, measure the static level on two days in a row.',
  },
  recent_leak: {
    explanation: 'Surface water may be leaking in through the casing.',
    action:
      'Do not drink the water until it has been tested. Ask a well contractor to inspect the casing.',
  },
  uninspected_leak: {
    explanation: 'That was over 30 days ago, and no casing inspection has been logged since.',
    action: 'Have the water tested and the casing inspected, then add the inspection to the log.',
  },
};

export function describeCasingLeak(
  { reason, inputs }: CasingLeakResult,
  formatter: Formatter,
): RuleDescription {
  if (!inputs) return TEXTS[reason];
  const limitText = formatter.formatShortQuantity(MAX_NORMAL_RISE_M, 'length');
  const thresholdText = `Warning for a rise of over ${limitText} in 48 hours with cloudy water`;
  if (!inputs.rise) return { ...TEXTS[reason], thresholdText };

  const { beforeM, afterM } = inputs.rise;
  const riseText = formatter.formatShortQuantity(beforeM - afterM, 'length');
  return {
    action: TEXTS[reason].action,
    explanation: `The water rose ${riseText} within two days and was cloudy. ${TEXTS[reason].explanation}`,
    thresholdText,
    values: [
      { label: 'Level before', value: beforeM, quantity: 'length' },
      { label: 'Level after', value: afterM, quantity: 'length' },
    ],
  };
}
