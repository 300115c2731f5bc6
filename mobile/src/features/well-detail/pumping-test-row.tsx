import { describeAnswer } from '@well/domain/pumping-test';
import type { PumpingTest, Well } from '@well/domain/records';
import { formatCount } from '@well/domain/text';
import { useRouter } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useServices } from '../../platform/services-context.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { LogRow } from './log-row.tsx';

export function PumpingTestRow({ test, well }: { test: PumpingTest; well: Well }) {
  const router = useRouter();
  const formatter = useFormatter();
  const dateText = formatter.formatRecentDate(test.startedAt, useServices().getCurrentTime());
  const answer = test.isFinished ? describeAnswer(test, well, formatter) : undefined;
  return (
    <LogRow
      recordId={test.id}
      icon={ChartSpline}
      title="Pumping test"
      description={`${dateText} · ${formatCount(test.readings.length, 'reading')}`}
      result={answer?.headline ?? 'In progress'}
      qualifiers={answer?.caution === undefined ? [] : ['Check the flow']}
      onPress={() => router.navigate(`/wells/${well.id}/pumping-tests/${test.id}`)}
    />
  );
}
