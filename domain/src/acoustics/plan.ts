import {
  computeCutoffFrequencyHz,
  computeSoundSpeed,
  computeWallLossNp,
  type Pipe,
} from './physics.ts';
import { validateSettings } from './settings.ts';
import type { MeasurementSettings } from './types.ts';

export const CHIRP_COUNT = 5;
export const MIN_VALID_CHIRP_COUNT = 3;
export const MIN_LEVEL_M = 1;
const MAX_LEVEL_M = 300;
/** The search window ends 10 % below the passport depth. */
const DEPTH_TOLERANCE_FACTOR = 1.1;
/** The trace continues below the search window, where it shows repeats and the noise floor. */
const TRACE_MARGIN_M = 20;
/** The most common domestic casing. */
const DEFAULT_CASING_DIAMETER_MM = 150;
/** A wider shaft disperses nearly every frequency that a phone can play. */
const MAX_PIPE_DIAMETER_MM = 400;

/** The pauses differ, so a late echo of one chirp lands at another depth in each trace. */
const PAUSES_S = [0.02, 0.071, 0.037, 0.094, 0.11];

/** A phone speaker emits almost nothing below this frequency. */
const PIPE_START_HZ = 200;
/** A narrower sweep cannot separate an echo at 1 m from the direct sound. */
const MIN_PIPE_END_HZ = 1000;
/** Above this frequency a fitting of a few centimetres reflects nearly as much as water. */
const MAX_PIPE_END_HZ = 1400;
/** Pulse compression fades out the end of the sweep, so it may pass the cutoff by this factor. */
const CUTOFF_EXCESS_FACTOR = 1.1;
/** Frequencies that lose more than 60 dB on the round trip do not return above the noise. */
const MAX_USEFUL_LOSS_NP = 6.9;
/** A wide sweep resolves the leading edge of a shaft's echo to about 10 cm. */
const SHAFT_BAND = { startHz: 400, endHz: 2400 };
/** The narrowest band whose compressed pulse ends within 1 m. */
const LOW_BANDWIDTH_HZ = 500;

export type Band = { startHz: number; endHz: number };

/** Everything that the probe and the estimator derive from the settings. */
export type MeasurementPlan = {
  sampleRateHz: number;
  pipe: Pipe;
  isWideShaft: boolean;
  maxLevelM: number;
  band: Band;
  /** The start of the sweep, which thin fittings hardly reflect. */
  lowBand: Band;
  chirpDurationS: number;
  echoWindowS: number;
  chirpStartTimesS: number[];
  probeDurationS: number;
};

export function getCenterHz(band: Band): number {
  return (band.startHz + band.endHz) / 2;
}

function selectPipeBand(pipe: Pipe, maxLevelM: number): Band {
  const dispersionLimitHz = CUTOFF_EXCESS_FACTOR * computeCutoffFrequencyHz(pipe);
  const lossLimitHz = (MAX_USEFUL_LOSS_NP / computeWallLossNp(pipe, 1, maxLevelM)) ** 2;
  const endHz = Math.min(dispersionLimitHz, lossLimitHz, MAX_PIPE_END_HZ);
  return { startHz: PIPE_START_HZ, endHz: Math.max(endHz, MIN_PIPE_END_HZ) };
}

function sumPausesS(pauseCount: number): number {
  return PAUSES_S.slice(0, pauseCount).reduce((totalS, pauseS) => totalS + pauseS, 0);
}

export function createMeasurementPlan(settings: MeasurementSettings): MeasurementPlan {
  validateSettings(settings);
  const { casingDiameterMm = DEFAULT_CASING_DIAMETER_MM, soundSpeedFactor = 1 } = settings;
  const pipe = {
    radiusM: casingDiameterMm / 2000,
    soundSpeedMPerS: computeSoundSpeed(settings.airTempC) * soundSpeedFactor,
  };
  const isWideShaft = casingDiameterMm > MAX_PIPE_DIAMETER_MM;
  const maxLevelM = Math.min(settings.totalDepthM * DEPTH_TOLERANCE_FACTOR, MAX_LEVEL_M);
  const band = isWideShaft ? SHAFT_BAND : selectPipeBand(pipe, maxLevelM);
  const echoWindowS = (2 * (maxLevelM + TRACE_MARGIN_M)) / pipe.soundSpeedMPerS;

  // A longer chirp carries more energy, so the chirps take all the time that the echoes leave.
  const probeDurationS = 4 + Math.min(settings.totalDepthM, MAX_LEVEL_M) / 20;
  const periodS = (probeDurationS - sumPausesS(CHIRP_COUNT)) / CHIRP_COUNT;

  return {
    sampleRateHz: settings.sampleRateHz,
    pipe,
    isWideShaft,
    maxLevelM,
    band,
    lowBand: { startHz: band.startHz, endHz: band.startHz + LOW_BANDWIDTH_HZ },
    chirpDurationS: periodS - echoWindowS,
    echoWindowS,
    chirpStartTimesS: PAUSES_S.map((_, index) => index * periodS + sumPausesS(index)),
    probeDurationS,
  };
}
