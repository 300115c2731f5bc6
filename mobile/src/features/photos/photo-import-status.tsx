import { formatCount } from '@well/domain/text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useMemo, useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useQuery } from '../common/use-query.ts';

export function PhotoImportStatus({ wellId }: { wellId: string }) {
  const { photoImports } = useDatabase();
  const query = useQuery(useMemo(() => photoImports.observeCounts(wellId), [photoImports, wellId]));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardPhotos() {
    setIsConfirmingDiscard(false);
    photoImports.discardFailed(wellId);
  }

  if (query.status !== 'ready') return null;
  const { pendingCount, failedCount } = query.data;
  if (pendingCount > 0) {
    return (
      <Notice
        tone="neutral"
        icon={Hourglass}
        message={`Saving ${formatCount(pendingCount, 'photo')}…`}
      />
    );
  }
  if (failedCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`Could not save ${formatCount(failedCount, 'photo')}`}
      message="The phone may be full, or the photo damaged. Free some storage and try again before you close the app."
    >
      <Row wrap>
        <Button grow variant="text" label="Discard" onPress={() => setIsConfirmingDiscard(true)} />
        <Button
          grow
          variant="text"
          label="Try again"
          onPress={() => void photoImports.retryFailed(wellId)}
        />
      </Row>
      {isConfirmingDiscard && (
        <ConfirmationSheet
          isDestructive
          title={`Discard ${formatCount(failedCount, 'photo')}?`}
          message="Photos taken in this app will be lost. Photos from your library stay there."
          confirmLabel="Discard unsaved photos"
          cancelLabel="Keep"
          onConfirm={discardPhotos}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Notice>
  );
}
