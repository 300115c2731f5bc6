import type { RuleContext } from '../context.ts';
import { classifyExcess } from '../severity.ts';
import type { RuleResult } from '../types.ts';

const WATCH_LOSS_RATIO = 0.02;
const WARNING_LOSS_RATIO = 0.05;
const MAX_WARNING_LOSS_M = 1;

export type SiltationResult = RuleResult<
  'measured' | 'no_depth' | 'no_depth_since_cleaning',
  {
    totalDepthM: number;
    measuredDepthM: number;
    lossM: number;
    /** Absent in a well of 50 m or more, where the warning threshold comes first. */
    watchLossM?: number;
    warningLossM: number;
  }
>;

export function evaluateSiltation({
  well: { totalDepthM },
  timelines,
  getLastEventMs,
}: RuleContext): SiltationResult {
  const depth = timelines.depth.at(-1);
  if (!depth || depth.timeMs < getLastEventMs('cleaning')) {
    const reason = depth ? 'no_depth_since_cleaning' : 'no_depth';
    return { state: 'insufficient_data', reason, missingInputs: ['depth'] };
  }
  const lossM = totalDepthM - depth.value;
  const watchLossM = WATCH_LOSS_RATIO * totalDepthM;
  const warningLossM = Math.min(WARNING_LOSS_RATIO * totalDepthM, MAX_WARNING_LOSS_M);
  return {
    state: classifyExcess(lossM, watchLossM, warningLossM),
    reason: 'measured',
    inputs: {
      takenAt: depth.takenAt,
      totalDepthM,
      measuredDepthM: depth.value,
      lossM,
      watchLossM: watchLossM < warningLossM ? watchLossM : undefined,
      warningLossM,
    },
  };
}
