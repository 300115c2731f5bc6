import type { Formatter } from '../../units/index.ts';
import {
  DRY_RUNNING_SUBMERGENCE_M,
  MIN_FLOW_RATIO,
  SUFFICIENT_SUBMERGENCE_M,
  type PumpFaultResult,
} from '../rules/pump-fault.ts';
import { createRatioGauge, formatPercent, type RuleDescription } from './description.ts';

const TEXTS: Record<PumpFaultResult['reason'], RuleDescription> = {
  missing_inputs: {
    explanation:
      'This check compares a yield and its dynamic level with the pump’s rated flow and intake depth.',
  },
  normal: {
    explanation: 'The pump’s flow is within its normal range, with enough water above it.',
    action: 'Repeat the yield test once or twice a year.',
  },
  low_flow: {
    explanation:
      'The pump delivers too little although it has plenty of water above it. It may be worn or blocked, or its pipe may leak.',
    action: 'Check that valves are open and filters are clean, then have the pump inspected.',
  },
  low_flow_and_level: {
    explanation:
      'The pump delivers too little, and there is little water above it. The well may be the limit and not the pump.',
    action: 'Let the well recover for a few hours, then repeat the yield test.',
  },
  dry_running_risk: {
    explanation:
      'While pumping, the water falls close to the pump’s intake or below it. The pump could run dry.',
    action: 'Throttle the flow or pump for shorter periods, and ask about dry-run protection.',
  },
};

export function describePumpFault(
  { state, reason, inputs }: PumpFaultResult,
  formatter: Formatter,
): RuleDescription {
  if (!inputs) return TEXTS[reason];
  const { flow, submergenceM } = inputs;
  const submergence = {
    label: submergenceM < 0 ? 'Water below intake' : 'Water above intake',
    value: Math.abs(submergenceM),
    quantity: 'length',
  } as const;
  if (!flow) {
    const limitText = formatter.formatShortQuantity(DRY_RUNNING_SUBMERGENCE_M, 'length');
    return {
      ...TEXTS[reason],
      thresholdText: `Watch with ${limitText} of water or less above the intake`,
      values: [submergence],
    };
  }
  const sufficientText = formatter.formatShortQuantity(SUFFICIENT_SUBMERGENCE_M, 'length');
  return {
    ...TEXTS[reason],
    gauge: createRatioGauge(flow.ratio, MIN_FLOW_RATIO, state === 'watch' ? 'watch' : 'warning'),
    thresholdText: `Warning below ${formatPercent(MIN_FLOW_RATIO)} of the rated flow, with at least ${sufficientText} of water above the intake`,
    values: [
      { label: 'Rated flow', value: flow.ratedFlowM3h, quantity: 'flow' },
      { label: 'Measured flow', value: flow.flowM3h, quantity: 'flow' },
      submergence,
    ],
  };
}
