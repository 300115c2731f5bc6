import type { Well } from '@well/domain/records';
import { useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { SwitchRow } from '../../ui/list-row.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { usePreferences } from '../preferences/preferences-provider.tsx';
import { SharingConsentSheet } from './sharing-consent-sheet.tsx';
import { formatSharingCounts } from './sharing-summary.ts';

export function SharingSwitch({ wells }: { wells: Well[] }) {
  const database = useDatabase();
  const { shareToMap = false } = usePreferences().settings;
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const stopAction = useAsyncAction(() => database.settings.update({ shareToMap: false }));
  return (
    <>
      <SwitchRow
        title="Share my wells anonymously"
        description={
          shareToMap
            ? `${formatSharingCounts(wells, 'shared')} Changes show within a day of syncing.`
            : 'Exact locations are never shown.'
        }
        value={shareToMap}
        onChange={(shouldShare) =>
          shouldShare ? setIsConsentOpen(true) : stopAction.startAction()
        }
      />
      {stopAction.hasFailed && <WriteErrorNotice title="Could not stop sharing" />}
      {isConsentOpen && (
        <SharingConsentSheet wells={wells} onClose={() => setIsConsentOpen(false)} />
      )}
    </>
  );
}
