import {
  getCell,
  inspectTable,
  listFilledCells,
  type ColumnMapping,
  type TableInspection,
  type TablePreview,
} from '@well/domain/import';
import { formatCount } from '@well/domain/text';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { ContinueFooter } from './continue-footer.tsx';
import type { ImportFile } from './file-step.tsx';
import { getColumnName, quoteText } from './import-text.ts';
import { SelectField } from './select-field.tsx';
import { StepFrame } from './step-frame.tsx';

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_CELL_COUNT = 2;

const COLUMN_FIELDS: { key: keyof ColumnMapping; label: string; isAlwaysShown?: boolean }[] = [
  { key: 'dateColumnIndex', label: 'Date', isAlwaysShown: true },
  { key: 'timeColumnIndex', label: 'Time of day' },
  { key: 'dayPeriodColumnIndex', label: 'AM or PM' },
  { key: 'timeZoneColumnIndex', label: 'Time zone' },
  { key: 'valueColumnIndex', label: 'Level or depth', isAlwaysShown: true },
  { key: 'unitColumnIndex', label: 'Unit' },
  { key: 'flowColumnIndex', label: 'Flow' },
  { key: 'wellColumnIndex', label: 'Well name', isAlwaysShown: true },
  { key: 'kindColumnIndex', label: 'Kind of reading', isAlwaysShown: true },
  { key: 'statusColumnIndex', label: 'Status: dry, flowing or recovering' },
  { key: 'methodColumnIndex', label: 'Method' },
  { key: 'confidenceColumnIndex', label: 'Confidence' },
  { key: 'turbidColumnIndex', label: 'Cloudy water' },
  { key: 'noteColumnIndex', label: 'Note' },
];

export type MappedTable = {
  table: TablePreview;
  mapping: ColumnMapping;
  inspection: TableInspection;
};

type ColumnsStepProps = {
  wellName: string;
  file: ImportFile;
  previous: MappedTable | undefined;
  onBack: () => void;
  onContinue: (mappedTable: MappedTable) => void;
};

function listColumnOptions(table: TablePreview) {
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const options = table.headers.map((_, index) => {
    const cells = new Set(listFilledCells(sampleRows.map((row) => getCell(row, index))));
    const sampleText = [...cells].slice(0, SAMPLE_CELL_COUNT).map(quoteText).join(', ');
    return {
      value: index,
      label: getColumnName(table, index),
      description: sampleText || 'Empty in the first rows',
    };
  });
  return [{ value: undefined, label: 'None' }, ...options];
}

function listTableOptions(tables: TablePreview[]) {
  return tables.map((table, index) => ({
    value: table,
    label: table.sheetName ?? table.preamble.at(-1) ?? `Table ${index + 1}`,
    description: `${formatCount(table.rows.length, 'row')}, from row ${table.rowNumbers[0] ?? 1}`,
  }));
}

function findMissingColumn(mapping: ColumnMapping): string | undefined {
  if (mapping.dateColumnIndex === undefined) return 'Choose the column with the date.';
  const readingColumnIndex = mapping.valueColumnIndex ?? mapping.flowColumnIndex;
  if (readingColumnIndex === undefined) return 'Choose the column with the level or the flow.';
  return readingColumnIndex === mapping.dateColumnIndex
    ? 'The date and the reading need different columns.'
    : undefined;
}

export function ColumnsStep({ wellName, file, previous, onBack, onContinue }: ColumnsStepProps) {
  const { getCurrentTime } = useServices();
  const { tables } = file.preview;
  const [table, setTable] = useState(tables.length === 1 ? tables[0] : previous?.table);
  const [mapping, setMapping] = useState(previous?.mapping ?? table?.suggestedMapping ?? {});
  const [isExpanded, setIsExpanded] = useState(false);

  const inspectAction = useAsyncAction(async () => {
    if (!table) return;
    if (previous?.mapping === mapping) onContinue(previous);
    else
      onContinue({
        table,
        mapping,
        inspection: await inspectTable(table, mapping, getCurrentTime()),
      });
  });

  function selectTable(selectedTable: TablePreview) {
    setTable(selectedTable);
    setMapping(selectedTable.suggestedMapping);
  }

  const columnOptions = table && listColumnOptions(table);
  const fields = COLUMN_FIELDS.filter(
    ({ key, isAlwaysShown }) => isExpanded || isAlwaysShown || mapping[key] !== undefined,
  );
  const missingText = table ? findMissingColumn(mapping) : 'Choose the table to import.';
  return (
    <StepFrame
      wellName={wellName}
      step="Columns"
      onBack={inspectAction.isPending ? undefined : onBack}
      footer={<ContinueFooter label="Continue" action={inspectAction} missingText={missingText} />}
    >
      <Card isList>
        <ListRow
          icon={FileSpreadsheet}
          title={file.name}
          description={
            table
              ? `${formatCount(table.rows.length, 'row')}. Check which column holds what.`
              : `It has ${tables.length} tables of readings.`
          }
        />
      </Card>
      {tables.length > 1 && (
        <SelectField
          label="Sheet or table"
          options={listTableOptions(tables)}
          value={table}
          onChange={selectTable}
        />
      )}
      {columnOptions &&
        fields.map(({ key, label }) => (
          <SelectField
            key={key}
            label={label}
            options={columnOptions}
            value={mapping[key]}
            onChange={(columnIndex) => setMapping({ ...mapping, [key]: columnIndex })}
          />
        ))}
      {table && !isExpanded && (
        <Button variant="text" label="More columns" onPress={() => setIsExpanded(true)} />
      )}
    </StepFrame>
  );
}
