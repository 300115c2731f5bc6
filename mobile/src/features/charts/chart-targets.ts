import {
  CHART_DEFINITIONS,
  MARK_ROW_HEIGHT,
  MARK_STYLES,
  SERIES_STYLES,
  type Chart,
  type ChartLayout,
  type MarkKind,
} from '@well/domain/charts';
import { getLocalDate } from '@well/domain/records';
import type { Formatter } from '@well/domain/units';
import { minBy, uniqBy } from 'es-toolkit';
import type { ColorName } from '../../ui/theme/colors.ts';
import { SERVICE_EVENT_LABELS } from '@well/domain/text';

/** A drag follows the time axis, and its height only decides between close targets. */
const VERTICAL_DISTANCE_WEIGHT = 0.2;

export type Position = { x: number; y: number };

/** A point or a mark that the user can select. */
export type ChartTarget = Position & {
  timestamp: string;
  text: string;
  color: ColorName;
  markKind?: MarkKind;
};

export function listTargets(
  chart: Chart,
  { getX, getY, top, bottom }: ChartLayout,
  formatter: Formatter,
): ChartTarget[] {
  const { quantity } = CHART_DEFINITIONS[chart.kind];

  function createMark(markKind: MarkKind, timeMs: number, timestamp: string, text: string) {
    const y = markKind === 'dry' ? bottom + MARK_ROW_HEIGHT / 2 : top - MARK_ROW_HEIGHT / 2;
    return { x: getX(timeMs), y, timestamp, text, markKind, color: MARK_STYLES[markKind].color };
  }

  const pointTargets = chart.series.flatMap(({ kind, points }) => {
    const { label, color } = SERIES_STYLES[kind];
    const prefix = chart.series.length > 1 ? `${label} ` : '';
    return points.map(({ takenAt, timeMs, value }) => ({
      x: getX(timeMs),
      y: getY(value),
      timestamp: takenAt,
      text: prefix + formatter.formatQuantity(value, quantity),
      color,
    }));
  });
  const statusTargets = uniqBy(
    chart.statusMarks,
    ({ status, timeMs }) => `${status} ${Math.round(getX(timeMs))}`,
  ).map(({ status, timeMs, takenAt }) =>
    createMark(status, timeMs, takenAt, MARK_STYLES[status].label),
  );
  const eventTargets = chart.events.map(({ timeMs, occurredAt }) => {
    // The events of one visit share a position, so each target names all of them.
    const labels = chart.events
      .filter((event) => getLocalDate(event.occurredAt) === getLocalDate(occurredAt))
      .map(({ kind }) => SERVICE_EVENT_LABELS[kind]);
    return createMark('service', timeMs, occurredAt, labels.join(', '));
  });
  return [...pointTargets, ...statusTargets, ...eventTargets];
}

export function findNearestTarget(targets: ChartTarget[], position: Position) {
  return minBy(targets, ({ x, y }) =>
    Math.hypot(x - position.x, (y - position.y) * VERTICAL_DISTANCE_WEIGHT),
  );
}
