/** elapsedS counts from the start of pumping, and drawdownM from the static level. */
export type DrawdownReading = { elapsedS: number; drawdownM: number };

export type AnalysisInput = {
  flowM3h: number;
  /** Later readings belong to the recovery. */
  pumpingDurationS: number;
  casingDiameterMm: number;
  /** In any order. */
  readings: readonly DrawdownReading[];
};

export type FitFailureReason =
  | 'too_few_readings'
  | 'casing_storage'
  | 'too_short'
  | 'no_trend'
  | 'not_straight'
  | 'flow_mismatch';

/** start and end are the fitted line's values at the first and last reading that it uses. */
export type SuccessfulFit = {
  transmissivityM2PerDay: number;
  drawdownPerLogCycleM: number;
  readingCount: number;
  start: DrawdownReading;
  end: DrawdownReading;
};

export type Fit = SuccessfulFit | { transmissivityM2PerDay: null; reason: FitFailureReason };

/** A value is null when the readings do not support it. */
export type PumpingTestAnalysis = {
  transmissivityM2PerDay: number | null;
  /** Present when transmissivityM2PerDay is null. */
  reason?: FitFailureReason | 'methods_disagree';
  cooperJacob: Fit;
  theisRecovery: Fit;
  /** The last reading before the pump stopped. */
  finalReading: DrawdownReading | null;
  /** How long casing storage affects the level after the pump starts or stops. */
  casingStorageDurationS: number;
  specificYieldM3hPerM: number | null;
  /** What the aquifer delivered at the final drawdown, without the water stored in the casing. */
  inflowM3h: number | null;
  /** The early recovery is too slow for flowM3h. inflowM3h is then the refill rate. */
  hasFlowMismatch: boolean;
  /** From the stop of the pump until 90 % of the final drawdown has returned. */
  recoveryTimeS: number | null;
  /** The level recovered between two distant readings, and recoveryTimeS is the later one. */
  isRecoveryTimeUpperBound: boolean;
  /** The share of the final drawdown that had returned at the last reading. */
  recoveredRatio: number | null;
};
