import { formatCount } from '@well/domain/text';
import { useState } from 'react';
import type { OrphanedWell, SyncEngine } from '../../sync/types.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { useAccount, useSyncStatus } from './account-context.ts';

function ResolutionPrompt({ well, syncEngine }: { well: OrphanedWell; syncEngine: SyncEngine }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const resolveAction = useAsyncAction((choice: 'keep' | 'discard') => {
    setIsConfirming(false);
    return syncEngine.resolveOrphanedWell(well.wellId, choice);
  });
  const changeText = formatCount(well.recordCount, 'change');
  return (
    <Notice
      tone="watch"
      title={`“${well.name}” was deleted on another device`}
      message={`You made ${changeText} to it here that the other device had not seen.`}
    >
      <Row wrap gap="md" justify="flex-end">
        <Button variant="text" label="Discard" onPress={() => setIsConfirming(true)} />
        <Button
          variant="text"
          label="Keep well"
          onPress={() => resolveAction.startAction('keep')}
        />
      </Row>
      {resolveAction.hasFailed && <WriteErrorNotice />}
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={`Discard ${changeText}?`}
          message="The well stays deleted. This cannot be undone."
          confirmLabel="Discard for good"
          cancelLabel="Not now"
          onConfirm={() => resolveAction.startAction('discard')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

/** Asks about one well at a time. */
export function OrphanedWellNotice() {
  const { syncEngine } = useAccount();
  const well = useSyncStatus()?.orphanedWells[0];
  if (!well || !syncEngine) return null;
  return (
    <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
      <ResolutionPrompt key={well.wellId} well={well} syncEngine={syncEngine} />
    </Column>
  );
}
