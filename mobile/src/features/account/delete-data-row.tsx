import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { useAccount } from './account-context.ts';

const ACCOUNT_TEXTS = {
  label: 'Delete my account and data',
  message:
    'Your account and all its wells, measurements and photos will be deleted from this phone, the cloud and the other devices where you are signed in. We confirm it by email.',
  failure: 'This needs a connection and a current sign-in. Try again.',
};

const GUEST_TEXTS = {
  label: 'Delete my data',
  message:
    'All wells, measurements and photos that you entered without an account will be deleted from this phone.',
  failure: 'Nothing was deleted. Try again.',
};

export function DeleteDataRow() {
  const { session, sessionStore, api } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const userId = session.type === 'account' ? session.user.id : undefined;
  const texts = userId === undefined ? GUEST_TEXTS : ACCOUNT_TEXTS;

  const deleteAction = useAsyncAction(async () => {
    if (userId !== undefined && !api) throw new Error('Deleting an account requires a server');
    await api?.requestJson('/account', { method: 'DELETE' });
    await sessionStore.updateSession(() => ({ type: 'erasing', userId }));
  });

  /** A sent request cannot be withdrawn, so the sheet stays open until its result is known. */
  function cancelDeletion() {
    if (!deleteAction.isPending) setIsConfirming(false);
  }

  return (
    <>
      <LinkRow
        icon={Trash}
        tone="warning"
        title={texts.label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title="Delete everything?"
          message={`${texts.message} This cannot be undone.`}
          confirmLabel="Delete everything"
          cancelLabel="Keep my data"
          isBusy={deleteAction.isPending}
          onConfirm={deleteAction.startAction}
          onCancel={cancelDeletion}
        >
          {deleteAction.isPending && (
            <Notice tone="info" message="The deletion has started and cannot be stopped." />
          )}
          {deleteAction.hasFailed && (
            <Notice tone="warning" title="Could not delete" message={texts.failure} />
          )}
        </ConfirmationSheet>
      )}
    </>
  );
}
