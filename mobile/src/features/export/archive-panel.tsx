import Info from 'lucide-react-native/icons/info';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Divider, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Section } from '../../ui/section.tsx';
import { Statistic } from '../../ui/statistic.tsx';
import { Text } from '../../ui/text.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useRecordCounts } from './use-record-counts.ts';

const COUNTED_COLLECTIONS = [
  { name: 'wells', label: 'Wells' },
  { name: 'measurements', label: 'Measurements' },
  { name: 'serviceEvents', label: 'Service work' },
  { name: 'pumpingTests', label: 'Pumping tests' },
  { name: 'photos', label: 'Photos' },
] as const;

export function ArchivePanel() {
  const query = useRecordCounts();
  if (query.status !== 'ready') return <QueryFallback query={query} />;
  const message =
    query.data.wells === 0
      ? 'There are no wells yet. Add one, or open Restore if you have an archive.'
      : 'Keep a copy somewhere other than this phone. Anyone who has the file can see your wells and their locations.';
  return (
    <Section
      title="Everything in one file"
      description="For a backup, or for moving to another phone. No account is needed."
    >
      <Card>
        <Row wrap gap="md" align="flex-start">
          {COUNTED_COLLECTIONS.map(({ name, label }) => (
            <Statistic key={name} label={label} style={{ minWidth: '45%' }}>
              <Figure variant="title" value={String(query.data[name])} />
            </Statistic>
          ))}
        </Row>
        <Divider />
        <Text variant="caption" color="textMuted">
          ZIP file, with your units and letterhead
        </Text>
      </Card>
      <Notice tone="neutral" icon={Info} message={message} />
    </Section>
  );
}
