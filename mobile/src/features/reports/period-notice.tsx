import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import type { RecordCounts } from './record-counts.ts';
import { isPeriodReversed, type ReportOptions } from './report-options.ts';

/** About 50 pages. */
const LONG_REPORT_ROW_COUNT = 2000;

type PeriodNoticeProps = { options: ReportOptions; counts: RecordCounts; onShowAll: () => void };

/** Warns about a period that is empty or very long. */
export function PeriodNotice({ options, counts, onShowAll }: PeriodNoticeProps) {
  const { measurementCount, eventCount, pumpingTestCount, photoCount } = counts;
  if (measurementCount > LONG_REPORT_ROW_COUNT && options.sectionIds.includes('measurements')) {
    return (
      <Notice
        tone="watch"
        title="This will be a long report"
        message={`It lists ${measurementCount} measurements. For a faster, smaller file, choose a shorter period or turn off Measurements.`}
      />
    );
  }
  if (
    measurementCount + eventCount + pumpingTestCount + photoCount > 0 ||
    isPeriodReversed(options.period)
  )
    return null;
  if (options.periodPreset === 'all') {
    return (
      <Notice
        tone="info"
        title="Nothing recorded yet"
        message="The report cannot assess this well until you measure it."
      />
    );
  }
  return (
    <Notice
      tone="watch"
      title="Nothing in this period"
      message="It has no measurements, service work or photos."
    >
      <Button variant="text" label="Show all dates" onPress={onShowAll} />
    </Notice>
  );
}
