import { useRouter } from 'expo-router';
import Stamp from 'lucide-react-native/icons/stamp';
import { Card } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { ScrollBody } from '../../ui/screen.tsx';
import { ChipGroup } from '../../ui/chip-group.tsx';
import type { Option } from '../../ui/segmented-control.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { usePhotos } from '../photos/use-photos.ts';
import { usePreferences } from '../preferences/preferences-provider.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { PeriodField } from './period-field.tsx';
import { PeriodNotice } from './period-notice.tsx';
import { countRecords } from './record-counts.ts';
import type { ReportOptions } from './report-options.ts';
import { SectionSwitches } from './section-switches.tsx';

const FORMAT_OPTIONS: Option<ReportOptions['format']>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'text', label: 'Plain text' },
];

type ReportOptionsTabProps = {
  log: WellLog;
  options: ReportOptions;
  onChange: (changes: Partial<ReportOptions>) => void;
};

export function ReportOptionsTab({ log, options, onChange }: ReportOptionsTabProps) {
  const router = useRouter();
  const { settings } = usePreferences();
  const photoQuery = usePhotos(log.well.id);
  if (photoQuery.status !== 'ready') return <QueryFallback query={photoQuery} />;

  const counts = countRecords(log, photoQuery.data, options.period);
  return (
    <ScrollBody>
      <PeriodField value={options} onChange={onChange} />
      <PeriodNotice
        options={options}
        counts={counts}
        onShowAll={() => onChange({ periodPreset: 'all', period: {} })}
      />
      <Field
        label="Format"
        hint={options.format === 'text' ? 'Describes charts and photos in words.' : undefined}
      >
        <ChipGroup
          label="Format"
          options={FORMAT_OPTIONS}
          value={options.format}
          onChange={(format) => onChange({ format })}
        />
      </Field>
      <Field label="Sections">
        <SectionSwitches
          well={log.well}
          counts={counts}
          value={options.sectionIds}
          onChange={(sectionIds) => onChange({ sectionIds })}
        />
      </Field>
      <Card isList>
        <LinkRow
          icon={Stamp}
          title="Letterhead"
          description={settings.reportFirmName ?? 'Your firm’s name, contact line and logo'}
          onPress={() => router.navigate('/letterhead')}
        />
      </Card>
    </ScrollBody>
  );
}
