import { compact } from 'es-toolkit';
import { createTimelines } from '../../records/index.ts';
import { describeCleaningEffect, SERVICE_EVENT_LABELS } from '../../text/index.ts';
import { findCleaningEffect, listSpecificYields } from '../../yield/index.ts';
import type { ReportContext } from '../context.ts';
import type { Block, TableColumn } from '../types.ts';

const COLUMNS: TableColumn[] = [
  { label: 'Date', widthPercent: 22 },
  { label: 'Work', widthPercent: 20 },
  { label: 'Notes', widthPercent: 58 },
];

export function createServiceHistoryBlocks({
  serviceEvents,
  history,
  formatter,
}: ReportContext): Block[] {
  if (serviceEvents.length === 0) return [];
  const specificYields = listSpecificYields(
    createTimelines(history.measurements, { startMs: -Infinity, endMs: Infinity }),
  );
  const rows = serviceEvents.map((event) => {
    const effect =
      event.kind === 'cleaning'
        ? findCleaningEffect(event, history.serviceEvents, specificYields)
        : {};
    const cells = [
      formatter.formatDate(event.occurredAt),
      SERVICE_EVENT_LABELS[event.kind],
      compact([event.note, describeCleaningEffect(effect, formatter)]).join('\n'),
    ];
    return { cells };
  });
  return [{ type: 'table', columns: COLUMNS, rows }];
}
