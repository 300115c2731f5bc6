import type { PumpingTest } from '@well/domain/records';
import Gauge from 'lucide-react-native/icons/gauge';
import { Card } from '../../ui/card.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

export function FlowRow({ test, onPress }: { test: PumpingTest; onPress: () => void }) {
  const flowText = useFormatter().formatQuantity(test.flowM3h, 'flow');
  return (
    <Card isList>
      {test.isFlowEstimated ? (
        <LinkRow
          icon={Gauge}
          tone="watch"
          title="Check the flow"
          description={`${flowText} is your estimate. Every result depends on it.`}
          onPress={onPress}
        />
      ) : (
        <LinkRow icon={Gauge} title="Correct the flow" description={flowText} onPress={onPress} />
      )}
    </Card>
  );
}
