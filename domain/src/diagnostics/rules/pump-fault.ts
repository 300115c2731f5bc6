import { listDynamicLevels, type TimedValue, type TimedYield } from '../../records/index.ts';
import { roundForComparison } from '../../units/index.ts';
import { findDynamicLevelM } from '../../yield/index.ts';
import type { RuleContext } from '../context.ts';
import type { DiagnosedWell, MissingInput, RuleResult } from '../types.ts';

export const MIN_FLOW_RATIO = 0.7;
/** With this much water above the intake, a lack of water cannot explain a low flow. */
export const SUFFICIENT_SUBMERGENCE_M = 2;
export const DRY_RUNNING_SUBMERGENCE_M = 1;

type PumpInputs = {
  flow?: { flowM3h: number; ratedFlowM3h: number; ratio: number };
  /** The height of the water above the intake while pumping. */
  submergenceM: number;
};

export type PumpFaultResult = RuleResult<
  'normal' | 'low_flow' | 'low_flow_and_level' | 'dry_running_risk' | 'missing_inputs',
  PumpInputs
>;

function computeSubmergenceM({ pumpIntakeM }: DiagnosedWell, levelM: number | undefined) {
  return pumpIntakeM === undefined || levelM === undefined
    ? undefined
    : roundForComparison(pumpIntakeM - levelM);
}

function compareFlow(
  { pumpRatedFlowM3h: ratedFlowM3h }: DiagnosedWell,
  flowM3h: number,
): PumpInputs['flow'] {
  if (ratedFlowM3h === undefined) return undefined;
  return { flowM3h, ratedFlowM3h, ratio: roundForComparison(flowM3h / ratedFlowM3h) };
}

function reportDryRunningRisk(takenAt: string, submergenceM: number): PumpFaultResult {
  return { state: 'watch', reason: 'dry_running_risk', inputs: { takenAt, submergenceM } };
}

function evaluateFlow(
  well: DiagnosedWell,
  test: TimedYield | undefined,
  dynamicLevels: TimedValue[],
): PumpFaultResult {
  const levelM = test && findDynamicLevelM(test, dynamicLevels);
  const submergenceM = computeSubmergenceM(well, levelM);
  const flow = test && compareFlow(well, test.value);
  if (!flow || submergenceM === undefined) {
    const missingInputs: MissingInput[] = [];
    if (well.pumpRatedFlowM3h === undefined) missingInputs.push('pumpRatedFlowM3h');
    if (well.pumpIntakeM === undefined) missingInputs.push('pumpIntakeM');
    if (levelM === undefined) missingInputs.push(test ? 'dynamic_level' : 'yield');
    return { state: 'insufficient_data', reason: 'missing_inputs', missingInputs };
  }
  const inputs = { takenAt: test.takenAt, flow, submergenceM };
  if (submergenceM <= DRY_RUNNING_SUBMERGENCE_M) {
    return reportDryRunningRisk(test.takenAt, submergenceM);
  }
  if (flow.ratio >= MIN_FLOW_RATIO) return { state: 'ok', reason: 'normal', inputs };
  return submergenceM >= SUFFICIENT_SUBMERGENCE_M
    ? { state: 'warning', reason: 'low_flow', inputs }
    : { state: 'watch', reason: 'low_flow_and_level', inputs };
}

/** Rates the latest dynamic level, whether it stands alone or belongs to a yield. */
function findDryRunningRisk(
  well: DiagnosedWell,
  tests: TimedYield[],
  dynamicLevels: TimedValue[],
): PumpFaultResult | undefined {
  const level = listDynamicLevels({ dynamic_level: dynamicLevels, yield: tests }).at(-1);
  const submergenceM = computeSubmergenceM(well, level?.value);
  if (!level || submergenceM === undefined || submergenceM > DRY_RUNNING_SUBMERGENCE_M) {
    return undefined;
  }
  return reportDryRunningRisk(level.takenAt, submergenceM);
}

export function evaluatePumpFault({
  well,
  timelines,
  getLastEventMs,
}: RuleContext): PumpFaultResult {
  const startMs = getLastEventMs('pump_replacement');
  const tests = timelines.yield.filter(({ timeMs }) => timeMs >= startMs);
  const dynamicLevels = timelines.dynamic_level.filter(({ timeMs }) => timeMs >= startMs);
  const flowResult = evaluateFlow(well, tests.at(-1), dynamicLevels);
  if (flowResult.state === 'warning') return flowResult;
  return findDryRunningRisk(well, tests, dynamicLevels) ?? flowResult;
}
