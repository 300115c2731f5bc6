import { formatCount } from '@well/domain/text';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { signOut } from '../../sync/session/sign-in.ts';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { useAccount, useSyncStatus } from './account-context.ts';
import { countUnsyncedChanges } from './sync-text.ts';

export function SignOutRow() {
  const services = useServices();
  const { sessionStore } = useAccount();
  const status = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutAction = useAsyncAction(() => signOut(sessionStore, services));
  const unsyncedCount = status ? countUnsyncedChanges(status) : 0;
  return (
    <>
      <LinkRow icon={LogOut} title="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          title="Sign out?"
          message="Your wells are hidden on this phone until you sign in again."
          confirmLabel="Sign out now"
          cancelLabel="Stay signed in"
          isBusy={signOutAction.isPending}
          onConfirm={signOutAction.startAction}
          onCancel={() => setIsConfirming(false)}
        >
          {unsyncedCount > 0 && (
            <Notice
              tone="watch"
              title={`${formatCount(unsyncedCount, 'change')} not synced`}
              message="Unsynced changes stay on this phone, and sync when you sign in here again. Uninstalling the app would lose them."
            />
          )}
          {signOutAction.hasFailed && <WriteErrorNotice title="Could not sign out" />}
        </ConfirmationSheet>
      )}
    </>
  );
}
