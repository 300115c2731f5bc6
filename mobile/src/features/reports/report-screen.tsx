import { useMemo, useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { StackHeader } from '../../ui/header.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl, type Option } from '../../ui/segmented-control.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { ReportFooter } from './report-footer.tsx';
import { ReportOptionsTab } from './report-options-tab.tsx';
import { DEFAULT_REPORT_OPTIONS } from './report-options.ts';
import { ReportPreview } from './report-preview.tsx';

type Tab = 'options' | 'preview';

const TAB_OPTIONS: Option<Tab>[] = [
  { value: 'options', label: 'Options' },
  { value: 'preview', label: 'Preview' },
];

export function ReportScreen({ log }: { log: WellLog }) {
  const database = useDatabase();
  const services = useServices();
  const formatter = useFormatter();
  const [tab, setTab] = useState<Tab>('options');
  const [options, setOptions] = useState(DEFAULT_REPORT_OPTIONS);
  const request = useMemo(
    () => ({ log, options, formatter, database, services }),
    [log, options, formatter, database, services],
  );

  return (
    <Screen
      header={<StackHeader title="Report" subtitle={log.well.name} />}
      footer={<ReportFooter request={request} />}
    >
      <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
        <SegmentedControl
          role="tab"
          label="Report view"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === 'options' ? (
        <ReportOptionsTab
          log={log}
          options={options}
          onChange={(changes) => setOptions({ ...options, ...changes })}
        />
      ) : (
        <ReportPreview request={request} />
      )}
    </Screen>
  );
}
