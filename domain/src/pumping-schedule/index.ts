export { findLatestGap } from './gaps.ts';
export { findIntakeWarning, type IntakeWarning } from './intake-warning.ts';
export { isPlausibleLevel } from './plausibility.ts';
export { getRecoveryStatus, listRecoveredRatios } from './recovery-progress.ts';
export { getNextReadingS } from './schedule.ts';
export {
  computeElapsedS,
  getLatestLevel,
  insertReading,
  listPumpingReadings,
  type TestProgress,
  type TimedLevel,
} from './test-progress.ts';
