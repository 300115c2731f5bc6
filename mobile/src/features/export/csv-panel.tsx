import { formatCount } from '@well/domain/text';
import Info from 'lucide-react-native/icons/info';
import Table from 'lucide-react-native/icons/table';
import { Card } from '../../ui/card.tsx';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Section } from '../../ui/section.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { CSV_TABLES, type CsvTableName } from './csv-tables.ts';
import { useRecordCounts } from './use-record-counts.ts';

const TABLE_OPTIONS = Object.entries(CSV_TABLES).map(([name, { label }]) => ({
  value: name as CsvTableName,
  label,
}));

type CsvPanelProps = { tableName: CsvTableName; onChange: (tableName: CsvTableName) => void };

export function CsvPanel({ tableName, onChange }: CsvPanelProps) {
  const query = useRecordCounts();
  if (query.status !== 'ready') return <QueryFallback query={query} />;
  return (
    <Section
      title="Your log as a table"
      description="A CSV file in your units, for Excel, Numbers or Google Sheets."
    >
      <ChipGroup label="Table" options={TABLE_OPTIONS} value={tableName} onChange={onChange} />
      <Card isList>
        <ListRow
          icon={Table}
          title={formatCount(query.data[tableName], 'row')}
          description={CSV_TABLES[tableName].description}
        />
      </Card>
      <Notice
        tone="neutral"
        icon={Info}
        message="A spreadsheet has no photos or settings. For a backup, save an archive."
      />
    </Section>
  );
}
