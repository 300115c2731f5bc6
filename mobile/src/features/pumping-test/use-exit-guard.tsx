import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { Notice } from '../../ui/notice.tsx';

const PUMPING_TEXT =
  'Until you come back, the app takes no readings and cannot warn you before the pump runs dry.';
const RECOVERY_TEXT = 'Until you come back, the app takes no readings.';

type ExitGuardOptions = { isPumping: boolean; hasUnsavedChanges: boolean };

/** Blocks any navigation that removes the screen. Returns the sheet that asks for confirmation. */
export function useExitGuard({ isPumping, hasUnsavedChanges }: ExitGuardOptions) {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(!isLeaving, setBlockedNavigation);
  if (!blockedNavigation || isLeaving) return null;

  const leaveScreen = () => {
    setIsLeaving(true);
    disablePrevention();
    blockedNavigation.repeat();
  };
  return (
    <ConfirmationSheet
      title="Leave the test?"
      message={`${isPumping ? PUMPING_TEXT : RECOVERY_TEXT} The clock keeps running, and you can continue from the well’s page.`}
      confirmLabel="Leave"
      cancelLabel="Stay in the test"
      isDestructive
      onConfirm={leaveScreen}
      onCancel={() => setBlockedNavigation(undefined)}
    >
      {hasUnsavedChanges && (
        <Notice
          tone="warning"
          message="Your latest changes are not saved and will be lost. The earlier readings are safe."
        />
      )}
    </ConfirmationSheet>
  );
}
