import { FlashList } from '@shopify/flash-list';
import { isLevelKind, type Measurement } from '@well/domain/records';
import { useRouter } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { CardSegment } from '../../ui/card.tsx';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import type { WellLog } from '../wells/well-loader.tsx';
import { MeasurementRow } from './measurement-row.tsx';
import { WellOverview } from './well-overview.tsx';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'level', label: 'Level' },
  { value: 'depth', label: 'Depth' },
  { value: 'yield', label: 'Yield' },
] as const;

type LogFilter = (typeof FILTER_OPTIONS)[number]['value'];

function matchesFilter({ kind }: Measurement, filter: LogFilter): boolean {
  return filter === 'all' || filter === (isLevelKind(kind) ? 'level' : kind);
}

export function LogTab({ log }: { log: WellLog }) {
  const router = useRouter();
  const [filter, setFilter] = useState<LogFilter>('all');
  const entries = useMemo(
    () => log.measurements.filter((measurement) => matchesFilter(measurement, filter)).reverse(),
    [log.measurements, filter],
  );

  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl }}
      ListHeaderComponent={
        <Column gap="sm" style={{ paddingBottom: SPACING.sm }}>
          <WellOverview log={log} />
          <Row wrap justify="space-between">
            <ChipGroup
              label="Filter the log"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
            <Button
              variant="text"
              icon={Plus}
              label="Add"
              onPress={() =>
                router.navigate(`/wells/${log.well.id}/measurements/new?kind=${filter}`)
              }
            />
          </Row>
        </Column>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          {index > 0 && <Divider />}
          <MeasurementRow measurement={item} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <MessageState
          icon={NotebookPen}
          tone="neutral"
          title={filter === 'all' ? 'No measurements' : `No ${filter} entries`}
          message={
            filter === 'all'
              ? 'Measure the level by sound, or tap Add to enter a reading by hand.'
              : 'Tap Add to enter one, or choose another filter.'
          }
        />
      }
    />
  );
}
