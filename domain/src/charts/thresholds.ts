import type { Diagnoses } from '../diagnostics/index.ts';
import type { ChartKind, ChartThreshold } from './types.ts';

/** Positions each rule's own limits on the value axis. A rule without inputs has none. */
export function getThresholds([siltation, clogging, depletion]: Diagnoses) {
  const thresholds: Record<ChartKind, ChartThreshold[]> = {
    levels: [],
    specificYield: [],
    totalDepth: [],
  };

  if (depletion.inputs?.decline) {
    const { reference, referenceLevelM, watchDeclineM, warningDeclineM } = depletion.inputs.decline;
    const seasonAt = reference === 'season' ? depletion.inputs.takenAt : undefined;
    thresholds.levels.push(
      { severity: 'watch', value: referenceLevelM + watchDeclineM, seasonAt },
      { severity: 'warning', value: referenceLevelM + warningDeclineM, seasonAt },
    );
  }
  if (clogging.inputs) {
    const { warningSpecificYield: value, baselineSpecificYield } = clogging.inputs;
    const baselineRatio = value / baselineSpecificYield;
    thresholds.specificYield.push({ severity: 'warning', value, baselineRatio });
  }
  if (siltation.inputs) {
    const { totalDepthM, watchLossM, warningLossM } = siltation.inputs;
    if (watchLossM !== undefined) {
      thresholds.totalDepth.push({ severity: 'watch', value: totalDepthM - watchLossM });
    }
    thresholds.totalDepth.push({ severity: 'warning', value: totalDepthM - warningLossM });
  }
  return thresholds;
}
