import type { RecordMetadata } from '@well/domain/records';
import type { RecordWriter } from '../../database/types.ts';
import { useServices } from '../../platform/services-context.ts';
import { useSnackbar } from '../../ui/snackbar.tsx';
import { useAsyncAction } from './use-async-action.ts';

/** Returns an action that deletes a record by id, and then offers to undo it. */
export function useDeleteAction(
  repository: Pick<RecordWriter<RecordMetadata>, 'markDeleted' | 'restore'>,
  successText: string,
  onDeleted: () => void,
) {
  const { logError } = useServices();
  const showSnackbar = useSnackbar();

  function offerRestore(id: string, text: string, label: string) {
    function restoreRecord() {
      repository.restore(id).catch((error: unknown) => {
        logError(error);
        offerRestore(id, 'Could not undo', 'Try again');
      });
    }
    showSnackbar({ text, action: { label, onPress: restoreRecord } });
  }

  return useAsyncAction(async (id: string) => {
    await repository.markDeleted(id);
    onDeleted();
    offerRestore(id, successText, 'Undo');
  });
}
