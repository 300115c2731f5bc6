import type { PumpingTest } from '@well/domain/records';
import { useRouter } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useServices } from '../../platform/services-context.ts';
import { Card } from '../../ui/card.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';

export function NewPumpingTestLink({ wellId }: { wellId: string }) {
  const router = useRouter();
  return (
    <Card isList>
      <LinkRow
        icon={ChartSpline}
        title="Run a pumping test"
        description="Find out how fast the well refills"
        onPress={() => router.navigate(`/wells/${wellId}/pumping-tests/new`)}
      />
    </Card>
  );
}

export function RunningPumpingTestLink({ test }: { test: PumpingTest }) {
  const router = useRouter();
  const colors = useColors();
  const startText = useFormatter().formatRecentDate(test.startedAt, useServices().getCurrentTime());
  return (
    <Card isList style={{ backgroundColor: colors.watchContainer, borderColor: colors.watchFill }}>
      <LinkRow
        icon={ChartSpline}
        tone="watch"
        title="Continue pumping test"
        description={`${startText} · Readings are taken only while it is open`}
        onPress={() => router.navigate(`/wells/${test.wellId}/pumping-tests/${test.id}`)}
      />
    </Card>
  );
}
