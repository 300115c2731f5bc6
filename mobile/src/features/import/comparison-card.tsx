import {
  getCell,
  listFilledCells,
  type AcceptedRow,
  type ColumnMapping,
} from '@well/domain/import';
import { formatMeasurementValue, MEASUREMENT_KIND_LABELS } from '@well/domain/text';
import { maxBy, minBy } from 'es-toolkit';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment } from 'react';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

/** Includes the extremes, where a wrong unit or separator is most visible. */
function selectSampleRows(rows: AcceptedRow[]): AcceptedRow[] {
  const depthRows = rows.filter(({ measurement }) => measurement.valueM !== undefined);
  const getDepthM = ({ measurement }: AcceptedRow) => measurement.valueM ?? 0;
  const samples = new Set([
    rows[0],
    rows[1],
    minBy(depthRows, getDepthM),
    maxBy(depthRows, getDepthM),
    rows.at(-1),
  ]);
  return rows.filter((row) => samples.has(row));
}

function ComparisonRow({ row, mapping }: { row: AcceptedRow; mapping: ColumnMapping }) {
  const formatter = useFormatter();
  const { rowNumber, cells, measurement } = row;
  const { kind, takenAt, valueM } = measurement;
  const timeCells = [
    mapping.dateColumnIndex,
    mapping.timeColumnIndex,
    mapping.dayPeriodColumnIndex,
    mapping.timeZoneColumnIndex,
  ].map((index) => getCell(cells, index));
  const valueCell =
    getCell(cells, mapping.valueColumnIndex) || getCell(cells, mapping.statusColumnIndex);
  const hasDynamicLevel = kind === 'yield' && valueM !== undefined;
  return (
    <Row accessible gap="sm" align="flex-start">
      <Column fill>
        <Figure
          variant="subheading"
          color="textMuted"
          value={kind === 'yield' ? getCell(cells, mapping.flowColumnIndex) : valueCell}
        />
        {hasDynamicLevel && (
          <Text variant="caption" color="textMuted">
            {valueCell}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          Row {rowNumber}
        </Text>
        <Text variant="caption" color="textMuted">
          {listFilledCells(timeCells).join(' ')}
        </Text>
      </Column>
      <Icon icon={ArrowRight} color="textMuted" />
      <Column fill align="flex-end">
        <Figure variant="subheading" {...formatMeasurementValue(measurement, formatter)} />
        {hasDynamicLevel && (
          <Text variant="caption">at {formatter.formatQuantity(valueM, 'length')}</Text>
        )}
        <Text variant="caption" color="textMuted">
          {MEASUREMENT_KIND_LABELS[kind]}
        </Text>
        <Text
          variant="caption"
          align="right"
        >{`${formatter.formatDate(takenAt)}, ${formatter.formatTime(takenAt)}`}</Text>
      </Column>
    </Row>
  );
}

/** Shows raw and parsed values side by side. */
export function ComparisonCard({ rows, mapping }: { rows: AcceptedRow[]; mapping: ColumnMapping }) {
  const sampleRows = selectSampleRows(rows);
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="label">In the file</Text>
        <Text variant="label">In your log</Text>
      </Row>
      {sampleRows.map((row) => (
        <Fragment key={row.rowNumber}>
          <Divider />
          <ComparisonRow row={row} mapping={mapping} />
        </Fragment>
      ))}
      <Divider />
      <Text variant="caption" color="textMuted">
        {sampleRows.length < rows.length &&
          'These are the first, last, shallowest and deepest rows. '}
        Your log measures down from the top of the casing.
      </Text>
    </Card>
  );
}
