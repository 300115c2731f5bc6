import type { Well } from '@well/domain/records';
import { REPORT_SECTIONS, type SectionId } from '@well/domain/reports';
import { xor } from 'es-toolkit';
import { Fragment } from 'react';
import { Card } from '../../ui/card.tsx';
import { Divider } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/list-row.tsx';
import type { RecordCounts } from './record-counts.ts';

function describeCount(count: number): string {
  return `${count === 0 ? 'None' : count} in this period`;
}

function describeSections(counts: RecordCounts): Record<SectionId, string> {
  const { photoCount, includedPhotoCount } = counts;
  const photoPrefix = includedPhotoCount < photoCount ? `The latest ${includedPhotoCount} of ` : '';
  return {
    summary: 'Condition, cross-section and what to do',
    passport: 'Construction, pump and your notes',
    coordinates: 'Shows readers exactly where the well is',
    charts: 'Level, specific yield and depth over time',
    measurements: describeCount(counts.measurementCount),
    diagnoses: 'Each check with its values',
    pumpingTests: describeCount(counts.pumpingTestCount),
    serviceHistory: describeCount(counts.eventCount),
    photos: photoPrefix + describeCount(photoCount),
  };
}

type SectionSwitchesProps = {
  well: Well;
  counts: RecordCounts;
  value: SectionId[];
  onChange: (sectionIds: SectionId[]) => void;
};

export function SectionSwitches({ well, counts, value, onChange }: SectionSwitchesProps) {
  const descriptions = describeSections(counts);
  const sections = REPORT_SECTIONS.filter(
    ({ id }) => id !== 'coordinates' || well.lat !== undefined,
  );
  return (
    <Card isList>
      {sections.map(({ id, title }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <SwitchRow
            title={title}
            description={descriptions[id]}
            value={value.includes(id)}
            onChange={() => onChange(xor(value, [id]))}
          />
        </Fragment>
      ))}
    </Card>
  );
}
