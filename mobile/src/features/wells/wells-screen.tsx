import { TabHeader } from '../../ui/header.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { OrphanedWellNotice } from '../account/orphaned-well-notice.tsx';
import { SyncBadge } from '../account/sync-badge.tsx';
import { AdBanner } from '../ads/ad-banner.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useWellList } from './use-well-list.ts';
import { WellList } from './well-list.tsx';

export function WellsScreen() {
  const query = useWellList();
  return (
    <Screen
      header={
        <TabHeader title="Wells">
          <SyncBadge />
        </TabHeader>
      }
    >
      <OrphanedWellNotice />
      <Column fill>
        {query.status === 'ready' ? (
          <WellList items={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Column>
      <AdBanner />
    </Screen>
  );
}
