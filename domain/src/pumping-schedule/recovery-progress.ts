import { COMPLETE_RECOVERY_RATIO } from '../pumping-test/index.ts';
import { roundForComparison } from '../units/index.ts';
import { divideByDrawdown } from '../yield/index.ts';
import { getLatestLevel, listRecoveryReadings, type TestProgress } from './test-progress.ts';

/** Returns the recovered share of the final drawdown per reading; none if that drawdown is too small. */
export function listRecoveredRatios(test: TestProgress): number[] {
  const finalLevelM = getLatestLevel(test, test.pumpingDurationS).levelM;
  return listRecoveryReadings(test).flatMap(
    ({ levelM }) => divideByDrawdown(finalLevelM - levelM, finalLevelM - test.staticLevelM) ?? [],
  );
}

/** Completion takes two consecutive readings, so that one outlier cannot end the test. */
export function getRecoveryStatus(test: TestProgress): 'incomplete' | 'unconfirmed' | 'complete' {
  const results = listRecoveredRatios(test).map(
    (ratio) => roundForComparison(ratio) >= COMPLETE_RECOVERY_RATIO,
  );
  if (!results.at(-1)) return 'incomplete';
  return results.at(-2) ? 'complete' : 'unconfirmed';
}
