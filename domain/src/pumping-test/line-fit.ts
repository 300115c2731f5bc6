import { linearRegression, variance } from 'simple-statistics';
import type { DrawdownReading, Fit } from './types.ts';

const MIN_READING_COUNT = 4;
/** The time axis must span a factor of 1.5, or the scatter decides the slope. */
const MIN_LOG_SPAN = Math.log10(1.5);
/** A line that moves less than this is within the error of the readings. */
const MIN_DRAWDOWN_CHANGE_M = 0.03;
const MAX_RELATIVE_SLOPE_ERROR = 0.1;
/** A barrier doubles the slope and a recharge source flattens it; both void the method. */
const MAX_SLOPE_RATIO = 1.5;

/** logTime is the base-10 logarithm of the method's time axis. */
export type LogPoint = DrawdownReading & { logTime: number };

/** slopeError is the standard error of the slope. */
export function fitLine(points: readonly LogPoint[]) {
  const { m: slope, b: intercept } = linearRegression(
    points.map(({ logTime, drawdownM }) => [logTime, drawdownM]),
  );
  const residuals = points.map(({ logTime, drawdownM }) => drawdownM - intercept - slope * logTime);
  const logTimeVariance = variance(points.map(({ logTime }) => logTime));
  const slopeError = Math.sqrt(variance(residuals) / logTimeVariance / (points.length - 2));
  return { slope, intercept, slopeError };
}

export function canFitLine(points: readonly LogPoint[]): boolean {
  const logTimes = points.map(({ logTime }) => logTime);
  return (
    points.length >= MIN_READING_COUNT &&
    Math.max(...logTimes) - Math.min(...logTimes) >= MIN_LOG_SPAN
  );
}

/** Compares the slopes of the two halves, which share their middle points. */
function isBent(points: readonly LogPoint[]): boolean {
  const halfCount = Math.floor(points.length / 2) + 1;
  const early = fitLine(points.slice(0, halfCount));
  const late = fitLine(points.slice(-halfCount));
  const isSignificant =
    Math.abs(early.slope - late.slope) > 2 * Math.hypot(early.slopeError, late.slopeError);
  return (
    isSignificant &&
    Math.max(early.slope, late.slope) > MAX_SLOPE_RATIO * Math.min(early.slope, late.slope)
  );
}

/** Applies T = ln(10) Q / (4 π Δs), which both methods share, to points that pass canFitLine. */
export function fitTransmissivity(points: readonly LogPoint[], flowM3h: number): Fit {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) throw new RangeError('points must not be empty');
  if (isBent(points)) return { transmissivityM2PerDay: null, reason: 'not_straight' };

  const { slope, intercept, slopeError } = fitLine(points);
  const drawdownChangeM = slope * Math.abs(last.logTime - first.logTime);
  if (drawdownChangeM < MIN_DRAWDOWN_CHANGE_M || slopeError > MAX_RELATIVE_SLOPE_ERROR * slope) {
    return { transmissivityM2PerDay: null, reason: 'no_trend' };
  }
  return {
    transmissivityM2PerDay: (Math.LN10 * flowM3h * 24) / (4 * Math.PI * slope),
    drawdownPerLogCycleM: slope,
    readingCount: points.length,
    start: { elapsedS: first.elapsedS, drawdownM: intercept + slope * first.logTime },
    end: { elapsedS: last.elapsedS, drawdownM: intercept + slope * last.logTime },
  };
}
