import type { Well } from '@well/domain/records';
import { formatCount } from '@well/domain/text';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow, SwitchRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { formatDistance } from './cell-text.ts';
import { countClientWells, formatSharingCounts } from './sharing-summary.ts';

export function SharingConsentSheet({ wells, onClose }: { wells: Well[]; onClose: () => void }) {
  const database = useDatabase();
  const formatter = useFormatter();
  const [haveClientsAgreed, setHaveClientsAgreed] = useState(false);
  const clientWellCount = countClientWells(wells);
  const shareAction = useAsyncAction(async () => {
    await database.settings.update({ shareToMap: true });
    onClose();
  });

  return (
    <Sheet title="Share your wells?" onDismiss={onClose}>
      <Column>
        <ListRow
          icon={Grid2x2}
          title="Only as part of an area"
          description={`A square of ${formatDistance(500, formatter)}, or ${formatDistance(8000, formatter)} where wells are few, with wells of at least three owners. Each client name counts as an owner.`}
        />
        <ListRow
          icon={Users}
          title="What signed-in users see"
          description="The area’s number of wells, and four rounded values: median water level, median depth, yearly trend and share of wells with warnings. Where few share, someone could work out your rounded values."
        />
        <ListRow
          icon={Lock}
          tone="ok"
          title="What is never shown"
          description="Exact locations, names, clients, notes, photos and your log."
        />
      </Column>
      <Text>
        {`${formatSharingCounts(wells, 'will be shared')} Your own new wells are shared unless you leave them out. New client wells stay out until you include them. Stop at any time: changes show within a day of syncing.`}
      </Text>
      {clientWellCount > 0 && (
        <Card isList>
          <SwitchRow
            title="My clients agree"
            description={`You keep ${formatCount(clientWellCount, 'well')} for clients. Confirm that they agree to sharing.`}
            value={haveClientsAgreed}
            onChange={setHaveClientsAgreed}
          />
        </Card>
      )}
      {shareAction.hasFailed && <WriteErrorNotice />}
      <Column gap="sm">
        <Button
          label="Share my wells"
          isBusy={shareAction.isPending}
          onPress={clientWellCount === 0 || haveClientsAgreed ? shareAction.startAction : undefined}
        />
        <Button variant="secondary" label="Not now" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
