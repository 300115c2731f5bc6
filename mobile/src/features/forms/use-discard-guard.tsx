import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';

const FORM_TEXTS = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before any navigation, including the Android back button and the swipe gesture, removes a
 * screen with unsaved changes. The screen renders discardSheet, and navigates through leaveScreen
 * after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, texts = FORM_TEXTS) {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeaving, setBlockedNavigation);

  function leaveScreen(navigateAway: () => void) {
    setBlockedNavigation(undefined);
    setIsLeaving(true);
    disablePrevention();
    navigateAway();
  }

  const discardSheet = blockedNavigation && (
    <ConfirmationSheet
      {...texts}
      isDestructive
      confirmLabel="Discard"
      onConfirm={() => leaveScreen(blockedNavigation.repeat)}
      onCancel={() => setBlockedNavigation(undefined)}
    />
  );
  return { discardSheet, leaveScreen };
}
