import { createChartData } from '@well/domain/charts';
import { subMonths } from 'date-fns';
import { useMemo, useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { ScrollBody } from '../../ui/screen.tsx';
import type { Option } from '../../ui/segmented-control.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { ChartCard } from './chart-card.tsx';

type MonthCount = number | 'all';

const RANGE_OPTIONS: Option<MonthCount>[] = [
  { value: 3, label: '3 months' },
  { value: 12, label: '1 year' },
  { value: 'all', label: 'All' },
];

export function ChartsTab({ log }: { log: WellLog }) {
  const { getCurrentTime } = useServices();
  const [monthCount, setMonthCount] = useState<MonthCount>(12);
  const chartData = useMemo(() => {
    const now = getCurrentTime();
    const startMs = monthCount === 'all' ? -Infinity : subMonths(now, monthCount).getTime();
    return createChartData(
      { ...log, evaluatedAt: now.toISOString() },
      { startMs, endMs: now.getTime() },
    );
  }, [log, monthCount, getCurrentTime]);

  return (
    <ScrollBody>
      <ChipGroup
        label="Period"
        options={RANGE_OPTIONS}
        value={monthCount}
        onChange={setMonthCount}
      />
      {Object.values(chartData).map((chart) => (
        <ChartCard
          key={chart.kind}
          chart={chart}
          wellId={log.well.id}
          onShowAll={() => setMonthCount('all')}
        />
      ))}
    </ScrollBody>
  );
}
