import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Badge } from '../../ui/badge.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useIsOnline } from '../common/use-is-online.ts';
import { useWellList } from './use-well-list.ts';
import { WellList } from './well-list.tsx';

export function WellsScreen() {
  const query = useWellList();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={
        <TabHeader title="Wells">
          {!isOnline && <Badge tone="neutral" icon={CloudOff} label="Offline" />}
        </TabHeader>
      }
    >
      {query.status === 'ready' ? <WellList items={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
