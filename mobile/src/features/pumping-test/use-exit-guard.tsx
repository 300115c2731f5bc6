import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useNavigationGuard } from '../common/use-navigation-guard.ts';

const PUMPING_TEXT =
  'Until you come back, the app takes no readings and cannot warn you before the pump runs dry.';
const RECOVERY_TEXT = 'Until you come back, the app takes no readings.';

type ExitGuardOptions = { isPumping: boolean; hasUnsavedChanges: boolean };

/** Blocks any navigation that removes the screen. Returns the sheet that asks for confirmation. */
export function useExitGuard({ isPumping, hasUnsavedChanges }: ExitGuardOptions) {
  const { confirmationProps } = useNavigationGuard({ isEnabled: true });
  if (!confirmationProps) return null;

  return (
    <ConfirmationSheet
      title="Leave the test?"
      message={`${isPumping ? PUMPING_TEXT : RECOVERY_TEXT} The clock keeps running, and you can continue from the well’s page.`}
      confirmLabel="Leave"
      cancelLabel="Stay in the test"
      isDestructive
      {...confirmationProps}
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
