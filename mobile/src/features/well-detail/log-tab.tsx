import { FlashList } from '@shopify/flash-list';
import type { Well } from '@well/domain/records';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, useState, type ReactNode } from 'react';
import { CardSegment } from '../../ui/card.tsx';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import type { Option } from '../../ui/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { ReminderCard } from '../reminders/reminder-card.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { AddEntryButton } from './add-entry-button.tsx';
import { listLogEntries, type LogEntry } from './log-entries.ts';
import { MeasurementRow } from './measurement-row.tsx';
import { PumpingTestRow } from './pumping-test-row.tsx';
import { ServiceEventRow } from './service-event-row.tsx';

type LogFilter = 'all' | LogEntry['category'];

const FILTER_OPTIONS: Option<LogFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'level', label: 'Level' },
  { value: 'depth', label: 'Depth' },
  { value: 'yield', label: 'Yield' },
  { value: 'service', label: 'Service' },
];

function EntryRow({ entry, well }: { entry: LogEntry; well: Well }) {
  if ('test' in entry) return <PumpingTestRow test={entry.test} well={well} />;
  return entry.category === 'service' ? (
    <ServiceEventRow event={entry.event} cleaningEffect={entry.cleaningEffect} />
  ) : (
    <MeasurementRow measurement={entry.measurement} />
  );
}

/** The overview scrolls with the entries. */
export function LogTab({ log, overview }: { log: WellLog; overview: ReactNode }) {
  const [filter, setFilter] = useState<LogFilter>('all');
  const allEntries = useMemo(() => listLogEntries(log), [log]);
  const entries = useMemo(
    () => allEntries.filter(({ category }) => filter === 'all' || category === filter),
    [allEntries, filter],
  );

  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl }}
      ListHeaderComponent={
        <Column style={{ paddingBottom: SPACING.xs }}>
          {overview}
          <ReminderCard log={log} />
          <Row justify="space-between" style={{ marginTop: SPACING.xs, marginBottom: -SPACING.sm }}>
            <Text role="heading" variant="subheading">
              History
            </Text>
            <AddEntryButton wellId={log.well.id} />
          </Row>
          {allEntries.length > 0 && (
            <ChipGroup
              label="Filter the log"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          {index > 0 && <Divider />}
          <EntryRow entry={item} well={log.well} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <MessageState
          icon={NotebookPen}
          tone="neutral"
          title={allEntries.length === 0 ? 'No measurements' : `No ${filter} entries`}
          message={
            allEntries.length === 0
              ? 'Measure the level by sound, or tap Add to enter a reading by hand.'
              : 'Tap Add to enter one, or choose another filter.'
          }
        />
      }
    />
  );
}
