import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { useNavigationGuard } from '../common/use-navigation-guard.ts';

const FORM_TEXTS = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before a navigation removes a screen with unsaved changes. The screen renders discardSheet,
 * and navigates through leaveScreen after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, texts = FORM_TEXTS) {
  const { confirmationProps, leaveScreen } = useNavigationGuard({ isEnabled: hasUnsavedChanges });
  const discardSheet = confirmationProps && (
    <ConfirmationSheet {...texts} {...confirmationProps} isDestructive confirmLabel="Discard" />
  );
  return { discardSheet, leaveScreen };
}
