export { analyzePumpingTest } from './analyze-pumping-test.ts';
export { COMPLETE_RECOVERY_RATIO } from './recovery.ts';
export type * from './types.ts';
