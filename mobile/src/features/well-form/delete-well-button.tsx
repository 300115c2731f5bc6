import type { Well } from '@well/domain/records';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { useDeleteAction } from '../common/use-delete-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';

export function DeleteWellButton({ well, onDeleted }: { well: Well; onDeleted: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAction = useDeleteAction(useDatabase().wells, 'Well deleted', onDeleted);
  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete well"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title="Delete this well?"
          message={`“${well.name}” will be deleted with all its measurements and photos.`}
          confirmLabel="Delete"
          cancelLabel="Keep well"
          isBusy={deleteAction.isPending}
          onConfirm={() => deleteAction.startAction(well.id)}
          onCancel={() => setIsConfirming(false)}
        >
          {deleteAction.hasFailed && <WriteErrorNotice title="Could not delete" />}
        </ConfirmationSheet>
      )}
    </>
  );
}
