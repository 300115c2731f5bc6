import type { CellSizeM, MapCell } from '@well/domain/map';
import type { Formatter } from '@well/domain/units';
import { round } from 'es-toolkit';
import { isWideCell } from './geography.ts';
import { classifyTrend, TREND_CLASSES } from './trend-classes.ts';

const METERS_PER_MILE = 1609.344;

export const WARNING_SHARE_TEXTS: Record<MapCell['warningShare'], string> = {
  0.25: 'A quarter or fewer',
  0.5: 'About half',
  0.75: 'Three quarters or more',
};

export const ROUNDING_NOTE = 'Values are rounded for privacy.';

export const EMPTY_REGION_TEXT = {
  title: 'No shared areas here yet',
  message:
    'An area appears once three different owners share wells in it, so that no single well stands out. Look further afield, or ask your neighbours to join.',
};

function convertDistance(distanceM: number, formatter: Formatter) {
  if (formatter.getSymbol('length') === 'ft') {
    return { value: distanceM / METERS_PER_MILE, symbol: 'mi' };
  }
  return distanceM < 950
    ? { value: Math.round(distanceM / 100) * 100, symbol: 'm' }
    : { value: distanceM / 1000, symbol: 'km' };
}

function formatDistanceValue(value: number, formatter: Formatter): string {
  const hasFraction = value < 10 && !Number.isInteger(round(value, 1));
  return formatter.formatDecimal(value, hasFraction ? 1 : 0);
}

/** Returns "500 m", "1.2 km" or "5 mi". */
export function formatDistance(distanceM: number, formatter: Formatter): string {
  const { value, symbol } = convertDistance(distanceM, formatter);
  return `${formatDistanceValue(value, formatter)}\u00A0${symbol}`;
}

function formatSides(cellSizeM: CellSizeM, formatter: Formatter): string {
  const { value } = convertDistance(cellSizeM, formatter);
  return `${formatDistanceValue(value, formatter)} × ${formatDistance(cellSizeM, formatter)}`;
}

export function formatCellSize(cell: MapCell, formatter: Formatter): string {
  const sides = formatSides(cell.cellSizeM, formatter);
  return isWideCell(cell) ? `Wider area, ${sides}` : sides;
}

export function formatTrend(trendMPerYear: number | null, formatter: Formatter): string {
  const trendClass = classifyTrend(trendMPerYear);
  if (trendMPerYear === null || trendClass === TREND_CLASSES.steady) return trendClass.label;
  const rate = formatter.formatQuantity(Math.abs(trendMPerYear), 'length', 1);
  return `${trendMPerYear < 0 ? 'Rising' : 'Falling'} ${rate} a year`;
}
