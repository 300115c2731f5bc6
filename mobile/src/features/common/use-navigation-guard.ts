import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/**
 * While isEnabled, blocks any navigation that removes the screen, including the Android back button
 * and the swipe gesture. confirmationProps is defined while a blocked navigation awaits the user's
 * decision. leaveScreen navigates without a confirmation.
 */
export function useNavigationGuard({ isEnabled }: { isEnabled: boolean }) {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const disablePrevention = usePreventRemove(isEnabled && !isLeaving, setBlockedNavigation);

  function leaveScreen(navigateAway: () => void) {
    setBlockedNavigation(undefined);
    setIsLeaving(true);
    disablePrevention();
    navigateAway();
  }

  const confirmationProps = blockedNavigation && {
    onConfirm: () => leaveScreen(blockedNavigation.repeat),
    onCancel: () => setBlockedNavigation(undefined),
  };
  return { confirmationProps, leaveScreen };
}
